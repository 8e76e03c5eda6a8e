// Saves a phone database and a server database of the current version as test fixtures.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../app/package.json';
import { enqueueImageUpload } from '../app/src/db/imageUploadRepository';
import { RECORD_TYPES } from '../app/src/db/recordStore/recordTypes';
import { saveRecords } from '../app/src/db/recordStore/saveRecords';
import { buildRecordData } from '../app/test/contract/buildRecordData';
import { startGoServer } from '../app/test/goServer';
import { openNodeDatabase } from '../app/test/nodeDatabase';
import { readDeviceContents } from '../app/test/releases/readDeviceContents';
import { connectToServer } from '../app/test/sync/connectToServer';
import { createTestAccount } from '../app/test/sync/createTestAccount';
import { createTestDevice, openSilentSocket } from '../app/test/sync/createTestDevice';
import { saveRent } from '../app/test/sync/records';

const PHONE_DIRECTORY = path.join(__dirname, '../app/test/fixtures/releases', version);
const SERVER_DIRECTORY = path.join(__dirname, '../server/internal/app/testdata/releases', version);

// Leaves one message, which is not due yet: the dev entry delivers real mail within a second.
const QUEUE_MAIL_SQL = `
DELETE FROM outbox_messages;
INSERT INTO outbox_messages (id, account_id, recipient, reply_to, sender_name, subject, body,
  attempt_count, next_attempt_at, expires_at)
SELECT gen_random_uuid(), id, 'orders@supplier.example', email, 'Shop', 'Queued order', '75 × Rose',
  1, now() + interval '1 hour', '2999-01-01' FROM accounts`;

function writeExpectedContents(directory, contents) {
  writeFileSync(path.join(directory, 'expected.json'), JSON.stringify(contents));
}

async function saveEveryRecordType(db) {
  for (const type of Object.keys(RECORD_TYPES)) {
    const entities = buildRecordData(type).map((data) => ({ ...data, id: db.createId() }));
    const deletedEntity = { ...entities[0], id: db.createId(), deleted: true };
    await saveRecords(db, type, [...entities, deletedEntity]);
  }
}

async function queueImage({ engine, store }) {
  const scanImage = await engine.images.savePages(['invoice']);
  await store.write((db) => enqueueImageUpload(db, scanImage));
  return scanImage;
}

function dumpDatabase(databaseUrl) {
  execFileSync('psql', ['--command', QUEUE_MAIL_SQL, databaseUrl]);
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  // The test's driver runs SQL only, and not the backslash commands of psql.
  return dump.replace(/^(--|\\).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
}

async function saveDatabases(server, jwtSecret) {
  const network = { ...connectToServer(server.url), openSocket: openSilentSocket };
  const { session, credentials, apiClient } = await createTestAccount(network);
  const connection = openNodeDatabase(path.join(PHONE_DIRECTORY, 'shop.sqlite'));
  const device = await createTestDevice({ network, session, connection });
  await device.store.write(saveEveryRecordType);
  const { scanImagePath } = await queueImage(device);
  await device.engine.start();
  await device.engine.syncNow();
  await device.engine.stop();

  const { records, generationId } = await apiClient.pullRecords(0);
  writeFileSync(path.join(SERVER_DIRECTORY, 'database.sql'), dumpDatabase(server.databaseUrl));
  writeExpectedContents(SERVER_DIRECTORY, {
    savedAt: new Date(),
    jwtSecret,
    session,
    password: credentials.password,
    imagePath: scanImagePath,
    generationId,
    records,
  });

  await saveRent(device, 950);
  await queueImage(device);
  writeExpectedContents(PHONE_DIRECTORY, await readDeviceContents(device.store));
  await device.close();
}

async function main() {
  // These fail if the version is already saved: a release's databases are never replaced.
  mkdirSync(PHONE_DIRECTORY);
  mkdirSync(SERVER_DIRECTORY);
  const jwtSecret = `test-only-${randomBytes(16).toString('hex')}`;
  const server = await startGoServer({
    env: { JWT_SECRET: jwtSecret, MEDIA_DIRECTORY: path.join(SERVER_DIRECTORY, 'media') },
  });
  await saveDatabases(server, jwtSecret).finally(server.stop);
  execFileSync('npx', ['prettier', '--write', PHONE_DIRECTORY, SERVER_DIRECTORY]);
}

main();
