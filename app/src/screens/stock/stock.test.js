import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { addItem, readItem } from '../../../test/shopBuilders';
import { Colors } from '../../constants/theme';
import { saveAdjustment } from '../../db/stockRepository';

async function seedItems(store) {
  const levels = { threshold: 20, targetLevel: 60 };
  return {
    anemone: await addItem(store, { name: 'Anemone', openingStock: 50, ...levels }),
    rose: await addItem(store, { name: 'Rose', openingStock: 5, ...levels }),
  };
}

async function renderStock(name, params) {
  const app = await renderApp({
    seed: seedItems,
    route: ({ anemone }) => ({ name, params: params ?? { itemId: anemone.id } }),
  });
  const readStock = async (key) => (await readItem(app.store, app.seeded[key])).stockQty;
  return { ...app, readStock };
}

const listItemNames = () => screen.getAllByText(/^(Anemone|Rose)$/).map((text) => text.children[0]);
const typeCount = (name, text) => runAndSettle(() => typeText(`Counted: ${name}`, text));

describe('the Stock tab', () => {
  test('lists low stock first and counts it', async () => {
    await renderStock('Stock', {});
    expect(await screen.findByText('Low · 1')).toBeOnTheScreen();
    expect(listItemNames()).toEqual(['Rose', 'Anemone']);
  });

  test('opens on the low items when the route asks for them', async () => {
    await renderStock('Stock', { filter: 'low' });
    await screen.findByText('Low · target 60');
    expect(listItemNames()).toEqual(['Rose']);
  });

  test('flags negative stock in red', async () => {
    const { store, seeded } = await renderStock('Stock', {});
    const adjustment = { itemId: seeded.anemone.id, delta: -54, cause: 'ownUse' };
    await runAndSettle(() => store.write((db) => saveAdjustment(db, adjustment)));
    expect(await screen.findByText('Below zero: count it')).toBeOnTheScreen();
    expect(screen.getByText('−4')).toHaveStyle({ color: Colors.error });
  });

  test('searches by name', async () => {
    await renderStock('Stock', {});
    await pressControl('Search the stock');
    await typeText('Search the stock', 'ANÉ');
    expect(listItemNames()).toEqual(['Anemone']);
  });

  test('discards from the menu of a row', async () => {
    const { readStock } = await renderStock('Stock', {});
    await userEvent.longPress(await screen.findByText('Rose'), { duration: 600 });
    await runAndSettle(() => fireEvent.press(screen.getAllByText('Discard').at(-1)));
    await pressControl('Discard 1 stem');
    expect(await readStock('rose')).toBe(4);
  });
});

describe('the history of an item', () => {
  test('a discard can be undone', async () => {
    const { readStock } = await renderStock('StockHistory');
    await pressControl('Discard');
    await typeText('Quantity to discard', '3');
    await pressControl('Discard 3 stems');
    expect(await readStock('anemone')).toBe(47);

    await pressControl('Undo');
    expect(await readStock('anemone')).toBe(50);
  });

  test('an adjustment appears with its cause', async () => {
    await renderStock('StockHistory');
    await pressControl('Adjust');
    await typeText('Quantity to remove', '4');
    await fireEvent.press(screen.getByText('Own use'));
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /Own use.*−4/ })).toBeOnTheScreen();
  });

  test('the cause Other needs a note', async () => {
    const { readStock } = await renderStock('StockHistory');
    await pressControl('Adjust');
    await typeText('Quantity to remove', '4');
    await fireEvent.press(screen.getByText('Other'));
    await pressControl('Save');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(await readStock('anemone')).toBe(50);
  });

  test('a manual move can be deleted', async () => {
    const { readStock } = await renderStock('StockHistory');
    await pressControl(/Counted 50 stems/);
    await pressControl('Delete this movement');
    expect(await readStock('anemone')).toBe(0);
  });
});

test('a reorder level set on the stock card is also the default target', async () => {
  const { store, seeded } = await renderApp({
    seed: addItem,
    route: ({ id }) => ({ name: 'StockHistory', params: { itemId: id } }),
  });
  await pressControl('Set a reorder level');
  await typeText('Reorder below', '20');
  await pressControl('Save');
  expect(await readItem(store, seeded)).toMatchObject({ threshold: 20, targetLevel: 20 });
});

describe('a count', () => {
  test('refuses "1,200" in English, where the comma is ambiguous', async () => {
    await renderStock('StockCount', {});
    await typeCount('Anemone', '1,200');
    expect(screen.getByText(/Leave out the comma/)).toBeOnTheScreen();
  });

  test('goes down the list in one input, and saves only typed rows', async () => {
    const app = await renderStock('StockCount', {});
    const input = await screen.findByLabelText('Counted: Anemone');
    await pressControl('Next');
    expect(screen.getByLabelText('Counted: Rose')).toBe(input);

    await typeCount('Rose', '0');
    await pressControl('Finish');
    await waitForRoute(app, 'Home');
    expect([await app.readStock('anemone'), await app.readStock('rose')]).toEqual([50, 0]);
  });

  test('keeps what was typed when the screen is left', async () => {
    const { navigate } = await renderStock('StockCount', {});
    await typeCount('Anemone', '42');
    await navigate('Stock');
    await pressControl('Finish the count');
    expect(await screen.findByLabelText('Counted: Anemone')).toHaveDisplayValue('42');
  });

  test('returns to a row that is not a number instead of saving', async () => {
    const { readStock } = await renderStock('StockCount', {});
    await typeCount('Anemone', '4..2');
    await pressControl('Next');
    await typeCount('Rose', '7');
    await pressControl('Save (2)');
    expect(screen.getByLabelText('Counted: Anemone')).toHaveDisplayValue('4..2');
    expect(await readStock('rose')).toBe(5);
  });
});
