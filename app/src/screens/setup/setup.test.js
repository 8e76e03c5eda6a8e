import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressControl, typeText } from '../../../test/screenActions';
import { getContactDetails, getSettings } from '../../db/settingsRepository';

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Continue');
}

function renderSetup(regionCode = 'FR') {
  const locale = { getLanguageCodes: () => ['en'], getRegionCode: () => regionCode };
  return renderApp({ settings: null, services: { locale } });
}

describe('Setup', () => {
  test('saves the answers of every step, and opens Home', async () => {
    const { store, navigation } = await renderSetup();

    await typeText('Shop name (optional)', ' Pétale ');
    await pressControl('Continue');
    await pressControl('Standard 20%');
    await pressControl('Continue');
    await pressControl(/Markup/, 'radio');
    await typeText('Your markup', '180');
    await pressControl('Continue');
    await typeText('Labour, per hour', '18,50');
    await pressControl('Continue');
    await pressControl(/Micro-entreprise/, 'radio');
    await pressControl('Continue');
    await pressControl(/Week/, 'radio');
    await pressControl('Open my shop');

    expect(await store.read(getSettings)).toMatchObject({
      country: 'FR',
      currency: 'EUR',
      vatRate: 20,
      pricingMethod: 'markup',
      pricingValue: 180,
      labourRatePerHour: 18.5,
      chargeRate: 0,
      turnoverChargeRate: 12.3,
      gaugePeriod: 'week',
    });
    expect(await store.read(getContactDetails)).toMatchObject({ shopName: 'Pétale' });
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('shows a coefficient of 3 at 20 % as 3.6 with tax', async () => {
    await renderSetup('GB');
    await advanceSteps(2);

    await typeText('Your coefficient', '3');

    expect(screen.getByText(/cost × 3.6: your customer pays £36.00/)).toBeVisible();
  });

  test('refuses a coefficient under 1', async () => {
    await renderSetup();
    await advanceSteps(2);

    await typeText('Your coefficient', '0.8');
    await pressControl('Continue');

    expect(screen.getByText(/you would sell at a loss/)).toBeVisible();
  });

  test('goes back without losing an answer, past an invalid one', async () => {
    await renderSetup();
    await pressControl('Continue');
    await typeText('VAT rate', '5.5');
    await pressControl('Continue');
    await typeText('Your coefficient', '');
    await pressControl('Continue');

    await pressControl('Back');

    expect(screen.getByLabelText('VAT rate')).toHaveDisplayValue('5.5');
    await pressControl('Continue');
    expect(screen.getByText('Step 3 of 6')).toBeVisible();
  });

  test('asks for the rate where the country has no single one', async () => {
    await renderSetup('US');

    await advanceSteps(2);

    expect(screen.getByLabelText('Sales tax rate')).toHaveDisplayValue('');
    expect(screen.getByText('Fill this in.')).toBeVisible();
  });

  test('needs no rate from a shop that is not registered', async () => {
    await renderSetup('US');
    await advanceSteps(2);

    await pressControl(/Not registered/, 'radio');
    await pressControl('Continue');

    expect(screen.getByText('A bouquet that costs you $10 sells for:')).toBeVisible();
  });

  test('asks for the country when the device has no region', async () => {
    await renderSetup(null);

    await pressControl('Continue');

    expect(screen.getByText('Step 1 of 6')).toBeVisible();
    expect(screen.getAllByText('Choose one.')).toHaveLength(2);
  });
});
