import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '../../src/db/recordStore/recordTypes';
import { saveRecords } from '../../src/db/recordStore/saveRecords';
import { createTestDevice, openSilentSocket } from '../sync/createTestDevice';
import { listAllRecords } from '../sync/records';
import { buildRecordData } from './buildRecordData';
import { describeBothServers } from './describeBothServers';
import { openApi } from './openApi';

const { schemas } = openApi.components;

test('the app stores every record type of the contract', () => {
  expect(Object.keys(RECORD_TYPES).sort()).toEqual([...schemas.RecordType.enum].sort());
});

describeBothServers((context) => {
  async function startDevice() {
    const network = { httpClient: context.httpClient, openSocket: openSilentSocket };
    const device = await createTestDevice({ network, session: context.session });
    await device.engine.start();
    return device;
  }

  test.each(schemas.RecordType.enum)('every field of a %s reaches another device', async (type) => {
    const [sender, receiver] = [await startDevice(), await startDevice()];
    const values = buildRecordData(type);
    const entities = values.map((value) => ({ ...value, id: randomUUID() }));

    await sender.store.write((db) => saveRecords(db, type, entities));
    await sender.engine.syncNow();
    await receiver.engine.syncNow();
    const records = await listAllRecords(receiver);
    await Promise.all([sender.close(), receiver.close()]);

    expect(records.map((record) => record.data)).toEqual(expect.arrayContaining(values));
  });
});
