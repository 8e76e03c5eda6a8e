import { screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl } from '../../../test/screenActions';
import { addSale } from '../../../test/shopBuilders';
import {
  addRoseBouquet,
  importTillRows,
  linkToComposition,
  readSales,
} from '../../../test/tillImports';
import { saveCounts } from '../../db/stockRepository';

const HEADER = 'Date;Product;Quantity;Total';
const WEEK_LINES = [HEADER, '2027-04-08;BQT ROSES;1;36,00', '2027-04-08;BQT ROSES;1;36,00'];

const openImport = (seed) => renderApp({ seed, route: { name: 'TillImport' } });

function setPickedFile({ services }, lines) {
  services.files.setPickedDocument({ name: 'week.csv', bytes: Buffer.from(lines.join('\n')) });
}

async function pickFile(app, lines) {
  setPickedFile(app, lines);
  await pressControl('Choose the file');
}

/** The button is disabled until the preview has loaded. */
async function confirmImport(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
  await screen.findByRole('heading', { name: /added$/ });
}

async function reopenImport(app) {
  await app.navigate('Sales');
  await app.navigate('TillImport');
}

describe('importing', () => {
  test('acceptance 9: the same CSV again adds 0 rows and reports them all as duplicates', async () => {
    const app = await openImport();
    await pickFile(app, WEEK_LINES);
    await confirmImport('Import 2 sales');
    await reopenImport(app);

    await pickFile(app, WEEK_LINES);
    await confirmImport('Continue');

    expect(screen.getByText('0 sales added')).toBeVisible();
    expect(screen.getByText('2 duplicates')).toBeVisible();
    expect(await readSales(app.store)).toHaveLength(2);
  });

  test('the Monday reminder opens the file picker without another tap', async () => {
    const app = await renderApp();
    setPickedFile(app, WEEK_LINES);

    await runAndSettle(() => app.services.notifications.openReminder('mondayImport'));
    await confirmImport('Import 2 sales');

    expect(await readSales(app.store)).toHaveLength(2);
  });

  test('a duplicate can be added anyway', async () => {
    const app = await openImport((store) => importTillRows(store, {}, {}));
    await pickFile(app, WEEK_LINES);
    await confirmImport('Continue');

    await pressControl(/2 duplicates/);
    await pressControl('Line 3: add anyway');

    await screen.findAllByText('1 duplicate');
    expect(await readSales(app.store)).toHaveLength(3);
  });

  test('rejected rows are listed with their line and reason', async () => {
    const app = await openImport();
    await pickFile(app, [...WEEK_LINES, '2027-04-08;Posy;1;abc', '2027-04-11;Posy;1;5,00']);

    await pressControl(/2 rows rejected/);

    expect(screen.getByText('Line 4 · “abc”')).toBeVisible();
    expect(screen.getByText('The date is in the future')).toBeVisible();
  });

  test('a PDF is refused by name', async () => {
    await pickFile(await openImport(), ['%PDF-1.7']);
    expect(await screen.findByText(/It’s a PDF/)).toBeVisible();
  });

  test('the preview warns of manual sales on the same dates', async () => {
    await pickFile(await openImport((store) => addSale(store, { date: '2027-04-08' })), WEEK_LINES);
    expect(await screen.findByText(/You recorded 1 sale by hand/)).toBeVisible();
  });

  test('the preview says why a later count keeps the stock from moving', async () => {
    const app = await openImport(async (store) => {
      const { rose } = await addRoseBouquet(store);
      await store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty: 40 }]));
    });
    await pickFile(app, WEEK_LINES);
    expect(await screen.findByText(/You counted your stock .* after 2 of these/)).toBeVisible();
  });

  test('an ambiguous date order can be changed', async () => {
    const app = await openImport();
    await pickFile(app, [HEADER, '02/03/2027;Posy;1;12,00']);

    await pressControl('Month first', 'radio');
    await screen.findByText(/^1 sale · 3 Feb/);
    await confirmImport('Import 1 sale');

    expect(await readSales(app.store)).toMatchObject([{ date: '2027-02-03' }]);
  });

  test('a changed column is remembered for that header', async () => {
    const app = await openImport();
    await pickFile(app, [`${HEADER};Note`, '2027-04-08;Misc;1;36,00;Posy']);
    await pressControl('Change');
    await pressControl(/^Product/);
    await pressControl(/^Note/);
    await pressControl('Done');
    await screen.findByText('Posy');
    await confirmImport('Import 1 sale');
    await reopenImport(app);

    await pickFile(app, [`${HEADER};Note`, '2027-04-09;Misc;1;50,00;Wreath']);

    expect(await screen.findByText('Wreath')).toBeVisible();
  });

  test('an import can be undone from the list of imports', async () => {
    const seed = (store) => importTillRows(store, {});
    const { store } = await renderApp({ seed, route: { name: 'TillImports' } });

    await pressControl(/^Undo the import/);
    await pressControl('Delete the sales');

    expect(await screen.findByText(/Nothing imported yet/)).toBeVisible();
    expect(await readSales(store)).toEqual([]);
  });
});

describe('linking', () => {
  const route = { name: 'TillLinking' };

  async function seedUnlinkedSale(store) {
    await importTillRows(store, {});
    return addRoseBouquet(store);
  }

  test('one tap accepts the closest composition', async () => {
    const { store, seeded } = await renderApp({ route, seed: seedUnlinkedSale });

    await pressControl('Yes');

    expect(await screen.findByText('No name left to link')).toBeVisible();
    expect(await readSales(store)).toMatchObject([{ compositionId: seeded.bouquet.id }]);
  });

  test('an existing link can be changed for past sales too', async () => {
    const seed = async (store) => linkToComposition(store, (await seedUnlinkedSale(store)).bouquet);
    const { store } = await renderApp({ route, seed });

    await pressControl('Linked', 'radio');
    await pressControl(/BQT ROSES/);
    await pressControl('Not a sale');
    await pressControl(/Past and future sales/);

    expect(await readSales(store)).toMatchObject([{ isExcluded: true, stockMoves: [] }]);
  });
});
