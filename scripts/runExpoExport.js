const { execFileSync } = require('node:child_process');
const path = require('node:path');

/**
 * Runs `expo export` with no network access.
 * @param {object} options
 * @param {string} options.projectDirectory Relative to the repository's root.
 * @param {string} options.outputDirectory
 * @param {string[]} options.args
 * @param {Record<string, string>} [options.env]
 */
function runExpoExport({ projectDirectory, outputDirectory, args, env }) {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDirectory, ...args],
    {
      cwd: path.join(__dirname, '..', projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

module.exports = { runExpoExport };
