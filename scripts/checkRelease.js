// Exports the iOS and Android bundles, and fails if either holds development or test code.
const { readFileSync } = require('node:fs');
const { exportRelease } = require('./exportRelease');

const APP_ROOT_SOURCE = /(^|\/)src\/App\.js$/;
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test)\/|\.test\.js$/;

for (const { platform, sourceMapPath } of exportRelease()) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!ownSources.some((source) => APP_ROOT_SOURCE.test(source))) {
    throw new Error(`${sourceMapPath} does not list src/App.js, so it cannot be checked.`);
  }
  const developmentSources = ownSources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${ownSources.length} app modules, none from dev/ or test/`);
}
