const { readdirSync } = require('node:fs');
const path = require('node:path');
const { runExpoExport } = require('./runExpoExport');

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/release');
const PLATFORMS = ['ios', 'android'];

/** Exports the release entry as Hermes bytecode, and returns the files of each platform. */
function exportRelease() {
  runExpoExport({
    projectDirectory: 'app',
    outputDirectory: OUTPUT_DIRECTORY,
    args: ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || 'https://api.example.com' },
  });
  return PLATFORMS.map((platform) => {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    const bundlePath = path.join(directory, fileName);
    return { platform, bundlePath, sourceMapPath: `${bundlePath}.map` };
  });
}

module.exports = { exportRelease };
