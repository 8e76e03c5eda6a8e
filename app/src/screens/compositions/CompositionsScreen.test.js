import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { addComposition, addItem } from '../../../test/shopBuilders';
import { saveRecord } from '../../db/recordStore/saveRecords';

const route = { name: 'Compositions' };

async function seedCompositions(store) {
  const rose = await addItem(store);
  const roseLine = { itemId: rose.id, qty: 2 };
  const wrap = await addComposition(store, { name: 'Wrap', kind: 'base', lines: [roseLine] });
  const lines = [{ subCompositionId: wrap.id, qty: 5 }];
  const bouquet = await addComposition(store, { name: 'Été', lines, priceOverrideHT: 40 });
  return { wrap, bouquet };
}

async function deleteFromList(name) {
  // The handler's promise settles only when the menu closes, so it is not awaited.
  await runAndSettle(() => {
    fireEvent(screen.getByText(name), 'longPress');
  });
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));
}

test('shows the cost, price and margin of a composition', async () => {
  await renderApp({ route, seed: seedCompositions });

  expect(screen.getByRole('button', { name: /Été/ })).toHaveTextContent(/Cost €10\.00€48\.0075%/);
});

test('search ignores accents and case', async () => {
  await renderApp({ route, seed: seedCompositions });

  await fireEvent.changeText(screen.getByLabelText('Search'), 'ETE');

  expect(screen.getByText('Été')).toBeVisible();
  expect(screen.queryByText('Wrap')).toBeNull();
});

test('leads a shop with no items to the starter catalogue', async () => {
  await renderApp({ route });

  expect(screen.getByRole('button', { name: 'Open the starter catalogue' })).toBeVisible();
});

test('a cycle merged by sync shows its message in place of a price', async () => {
  async function seedCycle(store) {
    const { wrap, bouquet } = await seedCompositions(store);
    const lines = [{ subCompositionId: bouquet.id, qty: 1 }];
    await store.write((db) => saveRecord(db, 'composition', { ...wrap, lines }));
  }

  await renderApp({ route, seed: seedCycle });

  expect(screen.getAllByText("A composition can't contain itself")).toHaveLength(2);
  expect(screen.queryByText('€48.00')).toBeNull();
});

test('deleting a base says where it is still used', async () => {
  await renderApp({ route, seed: seedCompositions });

  await deleteFromList('Wrap');

  expect(screen.getByText('“Wrap” deleted. It still counts in “Été”.')).toBeOnTheScreen();
  expect(screen.queryByText('Wrap')).toBeNull();
});

test('Undo restores a deleted composition', async () => {
  await renderApp({ route, seed: seedCompositions });
  await deleteFromList('Été');

  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));

  expect(screen.getByText('Été')).toBeVisible();
});
