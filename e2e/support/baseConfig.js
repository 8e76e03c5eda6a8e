import path from 'node:path';
import { findChromium } from './findChromium';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
};

export const baseConfig = {
  globalSetup: require.resolve('./globalSetup'),
  outputDir: path.join(__dirname, '../../test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: VIEWPORTS.regular,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
};
