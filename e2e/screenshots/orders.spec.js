import { createShopActions } from '../support/createShopActions';
import { expect, test } from '../support/fixtures';

const A4_VIEWPORT = { width: 794, height: 1123 };

test('order form, mail, history and detail', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const { press, fill, getButton, shareOrder, openMailSheet, verifyEmail } = createShopActions(
    page,
    t,
  );
  await press(t('dashboard:lowStock.order'));
  await expect(getButton(t('orders:form.markSent'))).toBeVisible();
  await capture('form');

  const sheet = await shareOrder(0, 'pdf');
  await press(t('common:actions.share'));
  await capture('share');
  await press(t('orders:mail.title'));
  await capture('mail-unverified');
  await verifyEmail();
  await openMailSheet();
  await capture('mail');
  await page.route('**/mail/order', (route) => route.abort());
  await press(t('orders:mail.send'));
  await expect(page.getByText(t('orders:errors.network_unreachable'))).toBeVisible();
  await capture('mail-offline');
  await page.keyboard.press('Escape');

  const roseQuantity = t('orders:line.quantity', { name: 'Rose Red Naomi' });
  await fill(roseQuantity, '1');
  await fill(t('orders:line.quantity', { name: 'Eucalyptus cinerea' }), '0');
  await press(t('orders:form.markSent'));
  await page.getByText(t('orders:form.addItem')).click();
  await capture('add-item');
  await press(t('catalogue:form.newTitle'));
  await fill(t('catalogue:form.name'), 'Delphinium Dewi Blue Star 90 cm');
  await page.getByRole('dialog').last().getByRole('button').last().click();
  await expect(page.getByText(t('orders:noSupplier'))).toBeVisible();
  await capture('form-edited');
  await press(t('orders:form.chooseSupplier'));
  await capture('choose-supplier');
  await page.getByRole('dialog').getByText('Valcourbe Fleurs').click();
  await expect(getButton(t('orders:form.markSent'))).toHaveCount(1);
  await fill(t('orders:line.quantity', { name: 'Eucalyptus cinerea' }), '4');
  await press(t('orders:form.markSent'));
  await expect(page.getByText(t('orders:empty.coveredMessage'))).toBeVisible();
  await capture('all-ordered');

  await press(t('orders:history.open'));
  await capture('history');
  await press(/^Valcourbe Fleurs/);
  await capture('detail');
  await press(t('orders:detail.cancel'));
  await capture('detail-cancelled');
  await press(t('common:actions.back'));
  await press(new RegExp(t('orders:status.received')));
  await capture('detail-received');

  await page.goto('about:blank');
  await page.setViewportSize(A4_VIEWPORT);
  await page.setContent(sheet);
  await capture('pdf');
});
