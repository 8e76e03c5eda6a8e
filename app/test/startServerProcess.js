import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const RETAINED_LOG_LENGTH = 4000;

/**
 * Spawns a server and resolves once it prints `listening on HOST:PORT` to stdout.
 * Rejects with the end of its stderr if it exits first.
 * @returns {Promise<{url: string, pid: number, terminate: (signal?: string) => Promise<void>}>}
 */
export function startServerProcess(command, args, env) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = new Promise((resolve) => child.once('close', resolve));
  let errorLog = '';
  child.stderr.on('data', (chunk) => {
    errorLog = `${errorLog}${chunk}`.slice(-RETAINED_LOG_LENGTH);
  });

  async function terminate(signal = 'SIGTERM') {
    child.kill(signal);
    await closed;
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    closed.then((code) => reject(new Error(`${command} exited with code ${code}:\n${errorLog}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const address = line.match(/^listening on (\S+)$/)?.[1];
      if (address) resolve({ url: `http://${address}`, pid: child.pid, terminate });
    });
  });
}
