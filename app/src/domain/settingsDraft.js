import { getCoefficient } from './pricing';
import { roundTo } from './rounding';

/**
 * @typedef {object} SettingsDraft The form values of Setup and Settings. Unlike Settings, a draft
 * keeps the values of the options that are not selected, and a number field may be null.
 */

const DEFAULT_COEFFICIENT = 2.5;
const MAX_GROSS_MARGIN_PCT = 99.99;
const NO_CATEGORY_COEFFICIENTS = { flower: null, foliage: null, container: null, supply: null };

/** The value that gives `coefficient` under each pricing method. */
function getEquivalentPricingValues(coefficient) {
  return {
    coefficient: roundTo(coefficient, 2),
    markup: roundTo((coefficient - 1) * 100, 2),
    grossMargin: Math.min(roundTo((1 - 1 / coefficient) * 100, 2), MAX_GROSS_MARGIN_PCT),
  };
}

/** @param {import('../constants/countries').Country | null} country */
export function getCountrySuggestions(country) {
  return {
    currency: country?.currency ?? null,
    vatRate: country?.flowerVatRate ?? null,
    chargeRate: country?.chargeRate ?? null,
    turnoverChargeRate: country?.turnoverChargeRate ?? null,
  };
}

/** @returns {SettingsDraft} The draft of a new shop. `country` is null when it is unknown. */
export function createSettingsDraft(country) {
  return {
    country: country?.code ?? null,
    ...getCountrySuggestions(country),
    isVatRegistered: true,
    pricingMethod: 'coefficient',
    pricingValues: getEquivalentPricingValues(DEFAULT_COEFFICIENT),
    labourRatePerHour: null,
    hasCategoryCoefficients: false,
    categoryCoefficients: NO_CATEGORY_COEFFICIENTS,
    designFeePct: null,
    chargeBasis: 'profit',
    gaugePeriod: 'month',
  };
}

/** @returns {SettingsDraft} An option that `settings` does not use gets `country`'s suggestion. */
export function toSettingsDraft(settings, country) {
  const isTurnoverBased = settings.turnoverChargeRate > 0;
  const chargeRateName = isTurnoverBased ? 'turnoverChargeRate' : 'chargeRate';
  return {
    ...getCountrySuggestions(country),
    country: settings.country,
    currency: settings.currency,
    isVatRegistered: settings.isVatRegistered,
    ...(settings.isVatRegistered && { vatRate: settings.vatRate }),
    pricingMethod: settings.pricingMethod,
    pricingValues: {
      ...getEquivalentPricingValues(getCoefficient(settings)),
      [settings.pricingMethod]: settings.pricingValue,
    },
    labourRatePerHour: settings.labourRatePerHour || null,
    hasCategoryCoefficients: settings.categoryCoefficients !== null,
    categoryCoefficients: { ...NO_CATEGORY_COEFFICIENTS, ...settings.categoryCoefficients },
    designFeePct: settings.designFeePct || null,
    chargeBasis: isTurnoverBased ? 'turnover' : 'profit',
    [chargeRateName]: settings[chargeRateName],
    gaugePeriod: settings.gaugePeriod,
  };
}

/** @returns {Omit<import('../api/schema').components['schemas']['Settings'], 'accountCodes'>} */
export function toSettings(draft) {
  const hasCoefficient = Object.values(draft.categoryCoefficients).some((value) => value !== null);
  return {
    country: draft.country,
    currency: draft.currency,
    isVatRegistered: draft.isVatRegistered,
    vatRate: draft.isVatRegistered ? draft.vatRate : 0,
    pricingMethod: draft.pricingMethod,
    pricingValue: draft.pricingValues[draft.pricingMethod],
    labourRatePerHour: draft.labourRatePerHour ?? 0,
    categoryCoefficients:
      draft.hasCategoryCoefficients && hasCoefficient ? draft.categoryCoefficients : null,
    designFeePct: draft.designFeePct ?? 0,
    chargeRate: draft.chargeBasis === 'profit' ? draft.chargeRate : 0,
    turnoverChargeRate: draft.chargeBasis === 'turnover' ? draft.turnoverChargeRate : 0,
    gaugePeriod: draft.gaugePeriod,
  };
}

/**
 * Returns the settings to save after an edit. The fields of a group are only valid together (a
 * method and its value), so a group is returned whole if any of its fields changed.
 * @param {string[][]} fieldGroups Names of Settings fields. Other fields are ignored.
 */
export function getSettingsChanges(initialDraft, editedDraft, fieldGroups) {
  const initialSettings = toSettings(initialDraft);
  const editedSettings = toSettings(editedDraft);
  const hasChanged = (name) =>
    JSON.stringify(initialSettings[name]) !== JSON.stringify(editedSettings[name]);
  const changedNames = fieldGroups.filter((names) => names.some(hasChanged)).flat();
  return Object.fromEntries(changedNames.map((name) => [name, editedSettings[name]]));
}
