import { defineConfig } from '@playwright/test';
import { baseConfig, VIEWPORTS } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: './screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'fr', use: { language: 'fr' } },
    { name: 'en-small', use: { language: 'en', viewport: VIEWPORTS.small } },
    { name: 'fr-small', use: { language: 'fr', viewport: VIEWPORTS.small } },
  ],
});
