import { screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { getSettings, saveSettings } from '../../db/settingsRepository';

async function openSection(title, options) {
  const app = await renderApp({ route: { name: 'Settings' }, ...options });
  await pressControl(title);
  return app;
}

async function saveSection(app) {
  await pressControl('Save');
  await waitForRoute(app, 'Settings');
  return app.store.read(getSettings);
}

async function chooseCountry(name) {
  await pressControl(/^Country/);
  await typeText('Search', name);
  await pressControl(name);
}

describe('Settings', () => {
  test('shows a saved pricing method in the list', async () => {
    const app = await openSection(/Pricing method/);

    await pressControl(/Gross margin/, 'radio');
    await typeText('Your gross margin', '65');
    await saveSection(app);

    expect(screen.getByText('65% gross margin')).toBeVisible();
  });

  test('keeps a setting that another phone changed during the edit', async () => {
    const app = await openSection(/Country and VAT/);
    await typeText('VAT rate', '5,5');

    await runAndSettle(() => app.store.write((db) => saveSettings(db, { currency: 'CHF' })));

    expect(await saveSection(app)).toMatchObject({ vatRate: 5.5, currency: 'CHF' });
  });

  test("takes a new country's currency and tax rate, and leaves the contributions", async () => {
    const app = await openSection(/Country and VAT/, { settings: { chargeRate: 31 } });

    await chooseCountry('Switzerland');

    expect(await saveSection(app)).toMatchObject({ currency: 'CHF', vatRate: 2.6, chargeRate: 31 });
  });

  test('warns that a new currency converts nothing', async () => {
    await openSection(/Country and VAT/);

    await chooseCountry('United Kingdom');

    expect(screen.getByText(/won’t be converted: €10 becomes £10/)).toBeVisible();
  });

  test('prices flowers 20 × 3.5 and containers 8 × 2.5 with a 25 % fee at 112.50', async () => {
    const app = await openSection(/Categories and design fee/);

    await pressControl('A coefficient per category', 'switch');
    await typeText('Flowers', '3.5');
    await typeText('Containers', '2.5');
    await typeText('Design fee', '25');

    expect(screen.getByText('€112.50')).toBeVisible();
    expect(await saveSection(app)).toMatchObject({
      categoryCoefficients: { flower: 3.5, foliage: null, container: 2.5, supply: null },
      designFeePct: 25,
    });
  });

  test('asks before an edit is discarded', async () => {
    await openSection(/Gauge period/);

    await pressControl(/Year/, 'radio');
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  test('switches the language', async () => {
    await openSection(/Language/);

    await pressControl('Français');

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeVisible();
  });
});
