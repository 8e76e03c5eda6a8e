import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startGoServer } from '../../goServer';
import { connectToServer } from '../connectToServer';
import { runSimulation } from './runSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server, directory;

beforeAll(async () => {
  server = await startGoServer();
});
afterAll(() => server?.stop());

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'marguerite-simulation-'));
  // Retry timers never fire, so that a device syncs only at the steps that its seed chooses.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
});
afterEach(async () => {
  jest.useRealTimers();
  await rm(directory, { recursive: true });
});

test.each(SEEDS)(
  'seed %d: three devices converge on the last edit of each record',
  async (seed) => {
    const { httpClient } = connectToServer(server.url);

    const { expectedEntities, devices } = await runSimulation({ seed, httpClient, directory });

    const entities = devices[0].records.map(({ id, deleted, data }) => ({ id, deleted, ...data }));
    expect(entities).toEqual(
      [...expectedEntities.keys()].sort().map((id) => expectedEntities.get(id)),
    );
    for (const { records, status } of devices) {
      expect(records).toEqual(devices[0].records);
      expect(status).toMatchObject({ state: 'idle', pendingCount: 0, rejectedCount: 0 });
    }
  },
);
