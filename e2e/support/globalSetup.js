import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { startGoServer } from '../../app/test/goServer';
import { startServerProcess } from '../../app/test/startServerProcess';
import { runExpoExport } from '../../scripts/runExpoExport';

const WEB_DIRECTORY = path.join(__dirname, '../../build/web');
const OCR_SERVER_PATH = path.join(__dirname, '../../app/dev/ocr/server.js');

function exportPreview() {
  if (process.env.SKIP_EXPORT && existsSync(path.join(WEB_DIRECTORY, 'index.html'))) return;
  runExpoExport({
    projectDirectory: 'app/dev',
    outputDirectory: WEB_DIRECTORY,
    args: ['--platform', 'web', '--no-minify'],
  });
}

async function startWebServer() {
  const server = createServer(sirv(WEB_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

async function startOcrServer() {
  const env = { OCR_PORT: '0' };
  const { url, terminate } = await startServerProcess(process.execPath, [OCR_SERVER_PATH], env);
  return { url, stop: terminate };
}

const SERVER_STARTERS = {
  E2E_WEB_URL: startWebServer,
  E2E_API_URL: startGoServer,
  E2E_OCR_URL: startOcrServer,
};

/** Hands each server's URL to the workers in an environment variable, and returns the teardown. */
export default async function setUpServers() {
  exportPreview();
  const servers = [];
  const stopServers = () => Promise.all(servers.map((server) => server.stop()));
  try {
    for (const [variableName, startServer] of Object.entries(SERVER_STARTERS)) {
      const server = await startServer();
      servers.push(server);
      process.env[variableName] = server.url;
    }
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
