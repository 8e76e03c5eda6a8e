// Runs before `npm run dev` and `npm test`. It uses only built-in modules, so that it also runs
// on a Node.js version that is too old for the dependencies.
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { engines } = require('../package.json');

const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/marguerite_dev';
const DEFAULT_POSTGRES_PORT = 5432;
const CONNECT_TIMEOUT_MS = 5000;

function checkNode() {
  const minimumVersion = engines.node.replace('>=', '');
  const version = process.versions.node;
  if (version.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Node.js ${version} is older than ${minimumVersion}. Install Node.js 24, then run npm ci.`,
    );
  }
}

function checkGo() {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 from https://go.dev/dl.');
  }
}

async function checkPostgres() {
  if (!URL.canParse(DATABASE_URL)) {
    throw new Error('DATABASE_URL is invalid. Use postgres://user:password@host:5432/database.');
  }
  const { hostname, port } = new URL(DATABASE_URL);
  // A URL with no host names a Unix socket, whose errors the server reports itself.
  if (!hostname) return;
  const address = { host: hostname.replace(/[[\]]/g, ''), port: port || DEFAULT_POSTGRES_PORT };
  const socket = net.connect(address);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new Error(
      `PostgreSQL is not reachable at ${hostname}:${address.port}. Start it, or set DATABASE_URL.`,
    );
  } finally {
    socket.destroy();
  }
}

async function checkPrerequisites() {
  checkNode();
  checkGo();
  await checkPostgres();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
