import { StackActions } from '@react-navigation/native';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { addComposition, addItem, readItem } from '../../../test/shopBuilders';
import { getComposition, listPricedCompositions } from '../../db/compositionRepository';
import { updateComposition } from '../../db/compositions/updateComposition';
import { selectEntities } from '../../db/recordStore/readRecords';
import { deleteRecords } from '../../db/recordStore/saveRecords';

const CYCLE_MESSAGE = "A composition can't contain itself";

/** A stem costs 0.625. */
function addRose(store, fields) {
  return addItem(store, { packPrice: 5, lossPct: 20, openingStock: 50, ...fields });
}

/** Opens a new composition of one rose. */
async function openNewComposition(roseFields) {
  const app = await renderApp({
    seed: (store) => addRose(store, roseFields),
    route: (rose) => ({ name: 'CompositionEditor', params: { itemId: rose.id } }),
  });
  return { ...app, rose: app.seeded };
}

/** Opens "Blush", a saved composition of 10 roses. */
async function openSavedComposition(options) {
  const app = await renderApp({
    async seed(store) {
      const rose = await addRose(store);
      return addComposition(store, { name: 'Blush', lines: [{ itemId: rose.id, qty: 10 }] });
    },
    route: ({ id }) => ({ name: 'CompositionEditor', params: { id } }),
    ...options,
  });
  return { ...app, readBlush: () => app.store.read((db) => getComposition(db, app.seeded.id)) };
}

async function pressLastControl(name, role = 'button') {
  const [element] = (await screen.findAllByRole(role, { name })).slice(-1);
  await runAndSettle(() => {
    fireEvent.press(element);
  });
}

function typeInLastField(label, text) {
  return fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

function getFigure(text) {
  return within(screen.getByTestId('price-figures')).getAllByText(text)[0];
}

function listSales(store) {
  return store.read((db) => selectEntities(db, 'sale', 'WHERE deleted = 0'));
}

test('acceptance 2: 10 stems at coefficient 3 and 20 % VAT cost 6.25, 18.75 HT, 22.50 TTC', async () => {
  await renderApp({ seed: addRose, route: { name: 'CompositionEditor' } });

  await pressLastControl('Add flowers or supplies');
  await pressLastControl(/^Rose/);
  await typeInLastField('quantity of Rose', '10');
  await pressLastControl('Done');

  expect(getFigure('€6.25')).toBeVisible();
  expect(getFigure('€18.75')).toBeVisible();
  expect(getFigure('€22.50')).toBeVisible();
});

test('acceptance 3: saving a composition inside itself is refused', async () => {
  const { readBlush } = await openSavedComposition();
  await pressLastControl('Add flowers or supplies');
  await pressLastControl(/^Blush/);
  await pressLastControl('Done');

  await pressLastControl('Save');

  // The price panel shows the message, and the refusal repeats it in a toast.
  expect(screen.getAllByText(CYCLE_MESSAGE)).toHaveLength(2);
  expect((await readBlush()).lines).toHaveLength(1);
});

test('acceptance 12: Export PDF shares a PDF of the lines, costs and prices', async () => {
  const { services } = await openSavedComposition();

  await pressLastControl('More actions');
  await pressLastControl('Export PDF');
  await pressLastControl('Technical sheet');

  const [file] = services.sharing.sharedFiles;
  expect(file).toMatchObject({ name: 'Technical sheet - Blush.pdf', mimeType: 'application/pdf' });
  for (const text of ['Rose', '€0.63', '€6.25', '€18.75', '€22.50']) {
    expect(file.content).toContain(text);
  }
});

test('exports on Letter paper in the United States', async () => {
  const { services } = await openSavedComposition({ settings: { country: 'US' } });
  const createPdf = jest.spyOn(services.printer, 'createPdf');

  await pressLastControl('More actions');
  await pressLastControl('Export PDF');
  await pressLastControl('Client sheet');

  expect(createPdf).toHaveBeenCalledWith(expect.objectContaining({ paperSize: 'letter' }));
});

test('a composition without a name is not saved', async () => {
  const { store } = await openNewComposition();

  await pressLastControl('Save');

  expect(screen.getByText('Fill this in.')).toBeVisible();
  expect(await store.read(listPricedCompositions)).toEqual([]);
});

test('an own price of 9.99 with tax shows 9.99 and is stored as unrounded HT', async () => {
  const { readBlush } = await openSavedComposition();

  await pressLastControl('Set my own price', 'switch');
  await typeInLastField('My price with VAT', '9,99');

  expect(getFigure('€9.99')).toBeVisible();
  expect(screen.getByLabelText('My price before VAT')).toHaveDisplayValue('8.33');
  await pressLastControl('Save');
  expect((await readBlush()).priceOverrideHT).toBeCloseTo(8.325, 10);
});

test('switching the own price on leaves the calculated price unchanged', async () => {
  const { readBlush } = await openSavedComposition({ settings: { vatRate: 5.5 } });

  await pressLastControl('Set my own price', 'switch');
  await pressLastControl('Save');

  expect((await readBlush()).priceOverrideHT).toBeCloseTo(18.75, 10);
});

test('an editor opened over another shows the stored values', async () => {
  const { store, seeded, navigate, navigation } = await openSavedComposition();
  await navigate('Suppliers');
  await runAndSettle(() =>
    store.write((db) => updateComposition(db, { id: seeded.id, name: 'Peach' })),
  );

  await runAndSettle(() =>
    navigation.dispatch(StackActions.push('CompositionEditor', { id: seeded.id })),
  );

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Peach');
});

test('an own price typed before tax sets the price with tax', async () => {
  await openSavedComposition();

  await pressLastControl('Set my own price', 'switch');
  await typeInLastField('My price before VAT', '30');

  expect(screen.getByLabelText('My price with VAT')).toHaveDisplayValue('36.00');
});

test('the standard tax rate is one tap away', async () => {
  await openSavedComposition({ settings: { vatRate: 10 } });

  await pressLastControl('20%');

  expect(getFigure('€22.50')).toBeVisible();
});

test('saving keeps a field that another phone changed meanwhile', async () => {
  const { store, seeded, readBlush } = await openSavedComposition();
  await typeInLastField('Name', 'Winter blush');
  await runAndSettle(() =>
    store.write((db) => updateComposition(db, { id: seeded.id, labourMinutes: 25 })),
  );

  await pressLastControl('Save');

  expect(await readBlush()).toMatchObject({ name: 'Winter blush', labourMinutes: 25 });
});

test('a missing price is set from its line', async () => {
  await openNewComposition({ packPrice: null });

  await pressLastControl(/No price yet/);
  await typeInLastField('Rose', '8');
  await pressLastControl('Save the price');

  expect(getFigure('€3.60')).toBeVisible();
});

test('a deleted item is struck through and still costed', async () => {
  const { store, rose } = await openNewComposition();

  await runAndSettle(() => store.write((db) => deleteRecords(db, 'item', [rose.id])));

  expect(screen.getByText('Rose')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(getFigure('€2.25')).toBeVisible();
});

test('Duplicate saves a copy beside the original', async () => {
  const { store } = await openSavedComposition();

  await pressLastControl('More actions');
  await pressLastControl('Duplicate');
  await pressLastControl('Save');

  const compositions = await store.read(listPricedCompositions);
  expect(compositions.map(({ name }) => name)).toEqual(['Blush', 'Blush (copy)']);
});

test('the picker gives its room to the list while a quantity is typed', async () => {
  await openNewComposition();
  await pressLastControl('Add flowers or supplies');
  await pressLastControl(/^Rose/);

  await runAndSettle(() => {
    for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 340 } });
    }
  });

  expect(screen.queryByRole('button', { name: 'New item' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('an unknown composition says that it cannot be found', async () => {
  await renderApp({ route: { name: 'CompositionEditor', params: { id: 'unknown' } } });

  expect(screen.getByText(/This can’t be found/)).toBeVisible();
});

test('leaving with changes asks first', async () => {
  await openSavedComposition();
  await pressLastControl('Increase quantity of Rose');

  await pressLastControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

test('a budget shows what is left and how many more stems fit', async () => {
  await openSavedComposition();

  await pressLastControl('Design to a budget', 'switch');
  await typeInLastField('The customer wants to spend', '30');

  expect(screen.getByText('€7.50 left of €30.00')).toBeVisible();
  expect(screen.getByText('Room for 3 more')).toBeVisible();
});

describe('Sell now', () => {
  test('records a sale with its cost and stock moves, and no composition', async () => {
    const { store, rose } = await openNewComposition();
    await typeInLastField('quantity of Rose', '10');

    await pressLastControl('Sell now');

    expect(await listSales(store)).toMatchObject([
      { rawName: 'Counter bouquet', compositionId: null, totalTTC: 22.5, materialCostHT: 6.25 },
    ]);
    expect((await readItem(store, rose)).stockQty).toBe(40);
    expect(await store.read(listPricedCompositions)).toEqual([]);
  });

  test('can charge the whole budget', async () => {
    const { store } = await openNewComposition();
    await pressLastControl('Design to a budget', 'switch');
    await typeInLastField('The customer wants to spend', '3');

    await pressLastControl('Sell now');
    await pressLastControl('€3.00');

    expect(await listSales(store)).toMatchObject([{ totalTTC: 3 }]);
  });

  test('Undo deletes the sale and reopens the bouquet', async () => {
    const { store } = await openNewComposition();
    await typeInLastField('quantity of Rose', '10');
    await pressLastControl('Sell now');

    await pressLastControl('Undo');

    expect(await listSales(store)).toEqual([]);
    expect(await screen.findByLabelText('quantity of Rose')).toHaveDisplayValue('10');
  });
});

test('Sell now refuses a name that the server would reject', async () => {
  const { store } = await openNewComposition();
  await typeInLastField('Name', 'a'.repeat(201));

  await pressLastControl('Sell now');

  expect(screen.getByText('Use at most 200 characters.')).toBeVisible();
  expect(await listSales(store)).toEqual([]);
});
