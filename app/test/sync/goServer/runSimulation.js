import path from 'node:path';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { saveRecords } from '../../../src/db/recordStore/saveRecords';
import { createRandom } from '../../../../bench/support/createRandom';
import { createTestAccount } from '../createTestAccount';
import { listAllRecords } from '../records';
import { createSimulatedDevice } from './createSimulatedDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 150;
const SHARED_RECORD_COUNT = 8;
const DAY_MS = 86_400_000;
// Simulated time starts a day ago, so the server sees only the last two errors as a clock skew.
const CLOCK_ERRORS_MS = [0, -45_000, -3_600_000, -400 * DAY_MS, 2 * DAY_MS, 400 * DAY_MS];
// More than one page of a pull, and more than one batch of a push.
const BULK_RECORD_COUNT = 5100;
const SEEDS_PER_BULK_EDIT = 5;

/**
 * Runs random edits and faults on three devices of a new account, then lets them sync undisturbed.
 * Steps are at least a second apart, so each record must end as its last edit left it.
 * @returns {Promise<{expectedEntities: Map, devices: {records: object[], status: object}[]}>}
 */
export async function runSimulation({ seed, httpClient, directory }) {
  const random = createRandom(seed);
  const { session } = await createTestAccount({ httpClient });
  const sharedIds = Array.from({ length: SHARED_RECORD_COUNT }, random.createId);
  const expectedEntities = new Map();
  let time = Date.now() - DAY_MS;

  function buildComposition(id) {
    const buildLine = () => ({ itemId: random.createId(), subCompositionId: null, qty: 1 });
    return {
      id,
      deleted: random.getFraction() < 0.15,
      name: `Edit ${random.getInteger(0, 1e9)}`,
      kind: 'product',
      labourMinutes: 0,
      priceOverrideHT: null,
      vatRate: null,
      lines: Array.from({ length: random.getInteger(0, 2) }, buildLine),
    };
  }

  async function editRecords(device, ids) {
    const entities = ids.map(buildComposition);
    await device.store.write((db) => saveRecords(db, 'composition', entities));
    for (const entity of entities) expectedEntities.set(entity.id, entity);
    await flushMicrotasks();
  }

  const createRecords = (device, length) =>
    editRecords(device, Array.from({ length }, random.createId));
  const onlyWhenOnline = (action) => (device) =>
    device.isOnline ? action(device.network) : device.network.failExchange();

  const weightedActions = [
    [3, (device) => editRecords(device, random.pickMany(sharedIds, random.getInteger(1, 2)))],
    [1, (device) => createRecords(device, 1)],
    [9, onlyWhenOnline((network) => network.completeExchange())],
    [3, onlyWhenOnline((network) => network.deliverRequest())],
    [2, (device) => device.network.failExchange()],
    [1, (device) => device.network.deliverAbandonedRequest()],
    [2, (device) => device.requestSync()],
    [1, (device) => device.restartApp()],
    [1, (device) => Object.assign(device, { isOnline: random.getFraction() < 0.6 })],
  ];
  const actions = weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));

  const devices = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const device = await createSimulatedDevice({
      httpClient,
      session,
      databasePath: path.join(directory, `${seed}-${index}.db`),
      getTime: () => time,
      clockErrorMs: random.pickOne(CLOCK_ERRORS_MS),
    });
    // The first reply has not arrived, so this edit takes the uncorrected clock.
    await createRecords(device, 1);
    await device.completeAllExchanges();
    devices.push(device);
  }

  if (seed % SEEDS_PER_BULK_EDIT === 0) await createRecords(devices[0], BULK_RECORD_COUNT);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    time += random.getInteger(1000, 120_000);
    await random.pickOne(actions)(random.pickOne(devices));
  }

  // The first round sends every change, and the second receives them all.
  for (const device of [...devices, ...devices]) {
    await device.requestSync();
    await device.completeAllExchanges();
  }

  const results = [];
  for (const device of devices) {
    results.push({ records: await listAllRecords(device), status: device.getStatus() });
    await device.closeApp();
  }
  return { expectedEntities, devices: results };
}
