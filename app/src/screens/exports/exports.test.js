import { screen } from '@testing-library/react-native';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { addItem, addPurchase, addSale } from '../../../test/shopBuilders';

async function seedMarch(store) {
  await grantPremium(store);
  await addSale(store, { rawName: 'Posy', date: '2027-03-05', totalTTC: 36 });
  await addPurchase(store, { date: '2027-03-04', lines: [{ itemId: (await addItem(store)).id }] });
}

const openExports = () => renderApp({ seed: seedMarch, route: { name: 'Exports' } });

test("shares last month's list by default", async () => {
  const { services } = await openExports();
  await screen.findByText('€30.00');

  await pressControl('Share the file');

  expect(services.sharing.sharedFiles).toMatchObject([
    {
      name: 'sales-and-purchases_2027-03-01_2027-03-31.csv',
      content: expect.stringContaining('Posy;30,00;20;6,00;36,00'),
    },
  ]);
});

test('says how many purchases have no tax amount', async () => {
  await openExports();
  expect(await screen.findByText(/1 purchase has no VAT amount/)).toBeVisible();
});

test('has nothing to share for a period with no entries', async () => {
  await openExports();
  await pressControl('This month');
  expect(screen.getByRole('button', { name: 'Share the file' })).toBeDisabled();
});

test('writes an edited account code into the journal', async () => {
  const app = await openExports();
  await pressControl(/Journal/, 'radio');
  await pressControl('Edit the account codes');
  await typeText('Sales', '707100');
  await pressControl('Save');
  await waitForRoute(app, 'Exports');

  await pressControl('Share the file');

  expect(app.services.sharing.sharedFiles[0].content).toContain(';707100;');
});
