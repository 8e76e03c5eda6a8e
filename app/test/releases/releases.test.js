import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeRecords } from '../../src/db/recordStore/writeRecords';
import { createTestStore } from '../createTestStore';
import { listAllRecords } from '../sync/records';
import { readDeviceContents } from './readDeviceContents';

const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');

function readExpectedContents(release) {
  return JSON.parse(readFileSync(path.join(RELEASES_DIRECTORY, release, 'expected.json'), 'utf8'));
}

let temporaryDirectory;
beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'marguerite-release-'));
});
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

// toMatchObject allows for the fields that later releases add.
test.each(readdirSync(RELEASES_DIRECTORY))('the database of %s opens whole', async (release) => {
  const databasePath = path.join(temporaryDirectory, 'shop.sqlite');
  copyFileSync(path.join(RELEASES_DIRECTORY, release, 'shop.sqlite'), databasePath);

  const store = await createTestStore({ path: databasePath, settings: null });
  const contents = await readDeviceContents(store);
  await store.close();

  expect(contents).toMatchObject(readExpectedContents(release));
});

test('settings that were synced before events existed are stored with no design fee', async () => {
  const store = await createTestStore({ settings: null });
  const settings = readExpectedContents('before-events').records.find(
    (record) => record.type === 'settings',
  );

  await store.write((db) => writeRecords(db, [settings]));

  expect(await listAllRecords({ store })).toEqual([
    { ...settings, data: { ...settings.data, categoryCoefficients: null, designFeePct: 0 } },
  ]);
});
