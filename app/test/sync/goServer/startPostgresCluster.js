import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

async function runCommand(command, args) {
  const { stdout } = await promisify(execFile)(command, args, { cwd: tmpdir() });
  return stdout.trim();
}

/** PostgreSQL refuses to run as root. */
function runAsClusterOwner(command, args) {
  if (process.getuid() !== 0) return runCommand(command, args);
  return runCommand('runuser', ['-u', 'postgres', '--', command, ...args]);
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close).call(server);
  return port;
}

/** Starts a throwaway PostgreSQL cluster, which a test can crash or restore without harm. */
export async function startPostgresCluster() {
  const binaryDirectory = await runCommand('pg_config', ['--bindir']);
  const runTool = (name, ...args) => runAsClusterOwner(path.join(binaryDirectory, name), args);
  const directoryTemplate = path.join(tmpdir(), 'marguerite-postgres-XXXXXX');
  const directory = await runAsClusterOwner('mktemp', ['-d', directoryTemplate]);
  const dataDirectory = path.join(directory, 'data');
  const dumpPath = path.join(directory, 'backup.dump');
  const port = await findFreePort();
  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/marguerite`;

  const controlCluster = (...args) => runTool('pg_ctl', '-D', dataDirectory, '--wait', ...args);
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const start = () =>
    controlCluster('-l', path.join(directory, 'log'), '-o', serverOptions, 'start');
  const crash = () => controlCluster('--mode', 'immediate', 'stop');

  const initOptions = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  await runTool('initdb', ...initOptions, '--no-sync', dataDirectory);
  await start();

  return {
    databaseUrl,
    start,
    /** Stops without a checkpoint, so that `start` runs crash recovery. */
    crash,
    createDump: () => runTool('pg_dump', '--format=custom', `--file=${dumpPath}`, databaseUrl),
    restoreDump: () => runTool('pg_restore', '--clean', `--dbname=${databaseUrl}`, dumpPath),
    async remove() {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}
