import { test as baseTest, expect } from '@playwright/test';
import path from 'node:path';
import { createTranslator } from './createTranslator';

const SCREENSHOTS_DIRECTORY = path.join(__dirname, '../../screenshots');
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const ANIMATION_DURATION_MS = 500;

function buildPreviewUrl({ demo, query }) {
  const parameters = new URLSearchParams({
    apiUrl: process.env.E2E_API_URL,
    ocrUrl: process.env.E2E_OCR_URL,
    devPanel: '0',
    ...(demo && { demo: '1' }),
    ...query,
  });
  return `${process.env.E2E_WEB_URL}/?${parameters}`;
}

export const test = baseTest.extend({
  language: ['en', { option: true }],

  t: ({ language }, use) => use(createTranslator(language)),

  /**
   * Opens the app in a new browser context, which stands for a new phone, and returns its page.
   * `demo` signs in to a new account that holds the demo shop, `query` adds URL parameters, and
   * other options (`viewport`, `locale`, `timezoneId`) go to the context.
   * An uncaught error on any device fails the test.
   */
  openDevice: async ({ browser, language: defaultLanguage }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async ({ language = defaultLanguage, demo, query, ...contextOptions } = {}) => {
      const context = await browser.newContext({ locale: LOCALES[language], ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await page.goto(buildPreviewUrl({ demo, query }));
      // Without `demo` in the address, a reload keeps the account instead of creating another.
      await page.evaluate((url) => history.replaceState(null, '', url), buildPreviewUrl({ query }));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** Saves screenshots/<project>/<spec>-<name>.png, of the device opened last by default. */
  capture: ({ browser }, use, testInfo) =>
    use(async (name, page = browser.contexts().at(-1).pages()[0]) => {
      await page.mouse.move(0, 0);
      await page.evaluate(() => document.fonts.ready);
      // Playwright can finish CSS animations, but not those that JavaScript drives.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = `${path.basename(testInfo.file, '.spec.js')}-${name}.png`;
      await page.screenshot({
        path: path.join(SCREENSHOTS_DIRECTORY, testInfo.project.name, fileName),
        animations: 'disabled',
      });
    }),
});

export { expect };
