import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '../../src/db/recordStore/recordTypes';
import { saveRecords } from '../../src/db/recordStore/saveRecords';
import { createTestDevice, openSilentSocket } from '../sync/createTestDevice';
import { listAllRecords } from '../sync/records';
import { describeBothServers } from './describeBothServers';
import { getRecordSchemaName, openApi } from './openApi';

const { schemas } = openApi.components;

function buildString({ format, pattern, maxLength }) {
  if (format === 'uuid') return randomUUID();
  if (format === 'date') return '2027-01-02';
  return pattern ? 'A'.repeat(maxLength) : `Œillet "d'Inde" 🌼`;
}

/** Returns a valid value for `schema`, with every nullable field null or with none. */
function buildValue(schema, shouldUseNulls) {
  if (schema.$ref) return buildValue(schemas[schema.$ref.split('/').at(-1)], shouldUseNulls);
  if (schema.nullable && shouldUseNulls) return null;
  if (schema.enum) return schema.enum[0];
  const buildField = ([name, fieldSchema]) => [name, buildValue(fieldSchema, shouldUseNulls)];
  const builders = {
    object: () => Object.fromEntries(Object.entries(schema.properties).map(buildField)),
    array: () => [1, 2].map(() => buildValue(schema.items, shouldUseNulls)),
    string: () => buildString(schema),
    number: () => 10 / 3,
    integer: () => schema.maximum,
    boolean: () => !shouldUseNulls,
  };
  return builders[schema.type]();
}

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
    const schema = schemas[getRecordSchemaName(type)];
    const values = [buildValue(schema, false), buildValue(schema, true)];
    const entities = values.map((value) => ({ ...value, id: randomUUID() }));

    await sender.store.write((db) => saveRecords(db, type, entities));
    await sender.engine.syncNow();
    await receiver.engine.syncNow();
    const records = await listAllRecords(receiver);
    await Promise.all([sender.close(), receiver.close()]);

    expect(records.map((record) => record.data)).toEqual(expect.arrayContaining(values));
  });
});
