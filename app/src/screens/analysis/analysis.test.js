import { screen } from '@testing-library/react-native';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/screenActions';
import { addComposition, addItem, addSale, readItem } from '../../../test/shopBuilders';
import { saveAdjustment } from '../../db/stockRepository';

/** Sells 80 roses in 8 bouquets for a margin of 160, and discards 20 roses. */
async function seedShop(store) {
  const rose = await addItem(store);
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await addSale(store, { compositionId: bouquet.id, qty: 8, totalTTC: 288 });
  await store.write((db) =>
    saveAdjustment(db, { itemId: rose.id, delta: -20, cause: 'discarded' }),
  );
  return rose;
}

function renderPremiumScreen(name) {
  async function seed(store) {
    await grantPremium(store);
    return seedShop(store);
  }
  return renderApp({ seed, route: { name } });
}

test('a ranked composition shows its units sold, margin and margin rate', async () => {
  await renderPremiumScreen('Analysis');

  const row = await screen.findByRole('button', { name: /Bouquet/ });
  expect(row).toHaveTextContent('Bouquet8 sold€160.0067%');
});

test('the Paywall stands in for Analysis until the trial starts', async () => {
  await renderApp({ seed: seedShop, route: { name: 'Analysis' } });
  expect(screen.queryByText('8 sold')).toBeNull();

  await pressControl('Start my 14-day free trial');

  expect(await screen.findByText('8 sold')).toBeOnTheScreen();
});

test('one tap adopts the measured loss', async () => {
  const { store, seeded: rose } = await renderPremiumScreen('Waste');

  await pressControl('Use 20% for Rose');

  expect(await readItem(store, rose)).toMatchObject({ lossPct: 20, unitCost: 1.25 });
});

test('Undo restores the previous loss', async () => {
  const { store, seeded: rose } = await renderPremiumScreen('Waste');
  await pressControl('Use 20% for Rose');

  await pressControl('Undo');

  expect(await readItem(store, rose)).toMatchObject({ lossPct: 0 });
});
