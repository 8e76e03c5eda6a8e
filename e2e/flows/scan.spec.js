import { signIn, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import {
  choosePhotos,
  openPurchases,
  pressButton,
  UK_INVOICE_PHOTO,
  waitForReview,
} from '../support/scan';
import { completeSetup } from '../support/setup';

const LINE_COUNT = 9;

/** Creates an item for each line, prices unlabelled ones by the stem, and accepts repairs. */
async function createItems(page, t) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const answer = getButton(t('scan:question.per.stem')).or(getButton(t('common:actions.yes')));
  for (let count = 1; count <= LINE_COUNT; count += 1) {
    const matchedHeading = page.getByText(t('scan:review.matched', { count }));
    await pressButton(page, t('scan:line.createItem'));
    await pressButton(page, t('catalogue:form.create'));
    await expect(matchedHeading.or(answer)).toBeVisible();
    while (await answer.isVisible()) await answer.click();
    await expect(matchedHeading).toBeVisible();
  }
}

test('acceptance 8: a real photo becomes a purchase, whose photo a second phone shows', async ({
  openDevice,
  t,
}) => {
  test.slow();
  const phoneA = await openDevice();
  const credentials = await signUp(phoneA, t);
  await completeSetup(phoneA, t);
  await openPurchases(phoneA, t);
  await pressButton(phoneA, t('purchases:scan'));
  await pressButton(phoneA, t('premium:startTrial', { dayCount: 14 }));

  await choosePhotos(phoneA, t('scan:capture.takePhoto'), UK_INVOICE_PHOTO);
  await pressButton(phoneA, t('scan:capture.read'));
  await waitForReview(phoneA, t);
  await pressButton(phoneA, t('scan:supplier.create'));
  await createItems(phoneA, t);
  await expect(phoneA.getByText(t('scan:total.matching'))).toBeVisible();
  await pressButton(phoneA, t('purchases:form.confirm'));
  await expect(phoneA.getByText(t('purchases:form.saved'))).toBeVisible();

  const phoneB = await openDevice();
  await signIn(phoneB, t, credentials);
  await phoneB.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await expect(phoneB.getByRole('button', { name: /Rose Freedom/ })).toContainText('50');
  await expect(phoneB.getByRole('button', { name: /Carnation/ })).toContainText('40');
  await openPurchases(phoneB, t);
  await phoneB.getByRole('button', { name: /Marsh Wholesale.*252\.50/ }).click();
  await phoneB.getByRole('button', { name: t('purchases:photo.title') }).click();
  const photo = phoneB.getByRole('dialog').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(500);
});
