import { TEST_SETTINGS } from '../../test/createTestStore';
import { getCountry } from '../constants/countries';
import {
  createSettingsDraft,
  getSettingsChanges,
  toSettings,
  toSettingsDraft,
} from './settingsDraft';

const FRANCE = getCountry('FR');

const createDraft = (changes) => toSettingsDraft({ ...TEST_SETTINGS, ...changes }, FRANCE);

describe('a new draft', () => {
  test('suggests the cut-flower rate and the contributions of its country', () => {
    expect(toSettings(createSettingsDraft(FRANCE))).toMatchObject({
      currency: 'EUR',
      vatRate: 10,
      chargeRate: 31,
      turnoverChargeRate: 0,
      labourRatePerHour: 0,
      categoryCoefficients: null,
      designFeePct: 0,
    });
  });

  test('leaves a rate empty when the country has no suggestion', () => {
    expect(createSettingsDraft(getCountry('CA'))).toMatchObject({
      vatRate: null,
      chargeRate: null,
    });
  });
});

describe('the draft of saved settings', () => {
  test.each([
    {},
    { isVatRegistered: false, vatRate: 0 },
    { pricingMethod: 'grossMargin', pricingValue: 66.666 },
    { turnoverChargeRate: 12.3, labourRatePerHour: 18, designFeePct: 25 },
    { categoryCoefficients: { flower: 3.5, foliage: null, container: 2.5, supply: null } },
  ])('converts back to the same settings: %j', (changes) => {
    const settings = { ...toSettings(createDraft(changes)), accountCodes: null };

    expect(settings).toEqual({ ...TEST_SETTINGS, ...changes });
  });

  test('offers the same price under the other pricing methods', () => {
    expect(createDraft({ pricingValue: 4 }).pricingValues).toEqual({
      coefficient: 4,
      markup: 300,
      grossMargin: 75,
    });
  });

  test("suggests the country's rate to a shop that is not registered", () => {
    expect(createDraft({ isVatRegistered: false, vatRate: 0 }).vatRate).toBe(10);
  });
});

describe('toSettings', () => {
  test('drops the category coefficients when they are switched off', () => {
    const draft = { ...createDraft(), categoryCoefficients: { flower: 3.5 } };

    expect(toSettings(draft).categoryCoefficients).toBeNull();
  });

  test('drops the category coefficients when all are empty', () => {
    const draft = { ...createDraft(), hasCategoryCoefficients: true };

    expect(toSettings(draft).categoryCoefficients).toBeNull();
  });
});

describe('getSettingsChanges', () => {
  const FIELD_GROUPS = [['pricingMethod', 'pricingValue'], ['currency']];

  test('returns a whole group when one of its fields changed', () => {
    const editedDraft = { ...createDraft(), pricingValues: { coefficient: 4 } };

    expect(getSettingsChanges(createDraft(), editedDraft, FIELD_GROUPS)).toEqual({
      pricingMethod: 'coefficient',
      pricingValue: 4,
    });
  });

  test('ignores a field outside the groups', () => {
    const editedDraft = { ...createDraft(), chargeRate: 20.5 };

    expect(getSettingsChanges(createDraft(), editedDraft, FIELD_GROUPS)).toEqual({});
  });
});
