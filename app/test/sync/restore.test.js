import { deleteRecords } from '../../src/db/recordStore/saveRecords';
import { RENT_KEY, listAllRecords, readRent, saveRent, saveStockMoves } from './records';
import { SECOND_MS, advanceTime, setUpInMemoryShop, syncDevice } from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

describe('after a restore from an older backup', () => {
  let device, restoreBackup;

  beforeEach(async () => {
    device = await shop.startDevice();
    await saveRent(device, 100);
    await advanceTime(SECOND_MS);
    restoreBackup = shop.server.createBackup();
    await saveStockMoves(device, 5);
    await advanceTime(SECOND_MS);
  });

  test('a pull makes the device send everything again', async () => {
    restoreBackup();

    await syncDevice(device);

    expect(shop.listServerRecords()).toHaveLength(6);
    expect(device.engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 0 });
  });

  test('a push makes the device send everything again', async () => {
    restoreBackup();

    await saveRent(device, 200);
    await advanceTime();

    expect(await listAllRecords(await shop.startDevice())).toEqual(await listAllRecords(device));
  });

  test('a record deleted since the backup stays deleted', async () => {
    await device.store.write((db) => deleteRecords(db, 'fixedCost', [RENT_KEY.id]));
    await advanceTime();
    restoreBackup();

    await syncDevice(device);

    expect(shop.listServerRecords()).toContainEqual(
      expect.objectContaining({ ...RENT_KEY, deleted: true }),
    );
  });

  test('the device receives records stored under versions that its cursor had passed', async () => {
    restoreBackup();
    await saveStockMoves(await shop.startDevice(), 2);
    await advanceTime();

    await syncDevice(device);

    expect(await listAllRecords(device)).toHaveLength(8);
  });

  test('an edit made since the restore beats the records sent again', async () => {
    restoreBackup();
    await saveRent(await shop.startDevice(), 300);
    await advanceTime();

    await syncDevice(device);

    expect(await readRent(device)).toBe(300);
  });
});
