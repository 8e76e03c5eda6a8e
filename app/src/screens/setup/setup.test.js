import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { getContactDetails, getSettings } from '../../db/settingsRepository';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') =>
  runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await press('Continue');
}

function renderSetup(regionCode = 'FR') {
  const locale = { getLanguageCodes: () => ['en'], getRegionCode: () => regionCode };
  return renderApp({ settings: null, services: { locale } });
}

describe('Setup', () => {
  test('saves the answers of every step, and opens Home', async () => {
    const { store, navigation } = await renderSetup();

    await type('Shop name (optional)', ' Pétale ');
    await press('Continue');
    await press('Standard 20%');
    await press('Continue');
    await press(/Markup/, 'radio');
    await type('Your markup', '180');
    await press('Continue');
    await type('Labour, per hour', '18,50');
    await press('Continue');
    await press(/Micro-entreprise/, 'radio');
    await press('Continue');
    await press(/Week/, 'radio');
    await press('Open my shop');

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

    await type('Your coefficient', '3');

    expect(screen.getByText(/cost × 3.6: your customer pays £36.00/)).toBeVisible();
  });

  test('refuses a coefficient under 1', async () => {
    await renderSetup();
    await advanceSteps(2);

    await type('Your coefficient', '0.8');
    await press('Continue');

    expect(screen.getByText(/you would sell at a loss/)).toBeVisible();
  });

  test('goes back without losing an answer, past an invalid one', async () => {
    await renderSetup();
    await press('Continue');
    await type('VAT rate', '5.5');
    await press('Continue');
    await type('Your coefficient', '');
    await press('Continue');

    await press('Back');

    expect(screen.getByLabelText('VAT rate')).toHaveDisplayValue('5.5');
    await press('Continue');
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

    await press(/Not registered/, 'radio');
    await press('Continue');

    expect(screen.getByText('A bouquet that costs you $10 sells for:')).toBeVisible();
  });

  test('asks for the country when the device has no region', async () => {
    await renderSetup(null);

    await press('Continue');

    expect(screen.getByText('Step 1 of 6')).toBeVisible();
    expect(screen.getAllByText('Choose one.')).toHaveLength(2);
  });
});
