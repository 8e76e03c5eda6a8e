import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startServerProcess } from './startServerProcess';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/server');
const BINARY_PATH = path.join(OUTPUT_DIRECTORY, 'dev');

/** `go build` leaves an up-to-date binary in place, so only the first call compiles. */
async function buildGoServer() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await promisify(execFile)('go', ['build', '-buildvcs=false', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    // Linking on the output's file system makes the replacement atomic for parallel test workers.
    env: { ...process.env, GOTMPDIR: OUTPUT_DIRECTORY },
  });
}

/** Returns a unique database name on the PostgreSQL server of DATABASE_URL. */
function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = `/marguerite_test_${randomUUID().replaceAll('-', '')}`;
  return url.toString();
}

async function assertHealthy(url) {
  const response = await fetch(`${url}/health`);
  if (!response.ok) throw new Error(`GET ${url}/health returned status ${response.status}`);
}

/**
 * Starts the server's dev entry, by default on a free port and a throwaway database.
 * `stop()` shuts it down gracefully. `kill()` sends SIGKILL and keeps the database: restart with
 * `{ databaseUrl, port, shouldDropDatabase: true }`.
 * @param {object} [options]
 * @param {string} [options.databaseUrl] The database of another server, to replicate or restart it.
 * @param {boolean} [options.shouldDropDatabase] On `stop()`. True unless `databaseUrl` is given.
 * @param {number} [options.port]
 * @param {Record<string, string>} [options.env] Further environment variables.
 */
export async function startGoServer(options = {}) {
  const {
    databaseUrl = createDatabaseUrl(),
    shouldDropDatabase = !options.databaseUrl,
    port = 0,
    env,
  } = options;
  await buildGoServer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'marguerite-media-'));
  const { url, pid, terminate } = await startServerProcess(
    BINARY_PATH,
    ['-test', `-drop-database=${shouldDropDatabase}`],
    {
      DATABASE_URL: databaseUrl,
      ADDRESS: `127.0.0.1:${port}`,
      MEDIA_DIRECTORY: mediaDirectory,
      ...env,
    },
  );

  async function shutDown(signal) {
    await terminate(signal);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  await assertHealthy(url).catch(async (error) => {
    await shutDown('SIGTERM');
    throw error;
  });
  return {
    url,
    port: Number(new URL(url).port),
    databaseUrl,
    pid,
    stop: () => shutDown('SIGTERM'),
    kill: () => shutDown('SIGKILL'),
  };
}
