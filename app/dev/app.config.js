const { createConfig } = require('../base.config');

const config = createConfig('../assets');

// Its own identifiers let the dev build be installed beside the release.
module.exports = {
  ...config,
  name: 'Marguerite Dev',
  slug: 'marguerite-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { favicon: config.icon },
};
