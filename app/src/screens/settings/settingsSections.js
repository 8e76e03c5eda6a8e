import { ContributionFields } from '../setup/fields/ContributionFields';
import { GaugePeriodFields } from '../setup/fields/GaugePeriodFields';
import { LabourFields } from '../setup/fields/LabourFields';
import { PricingFields } from '../setup/fields/PricingFields';
import { CategoryPricingFields } from './CategoryPricingFields';
import { CountryAndTaxFields } from './CountryAndTaxFields';

/** `fieldGroups` are the Settings fields that a section saves, as `getSettingsChanges` takes them. */
export const SETTINGS_SECTIONS = {
  tax: {
    icon: 'earth',
    tone: 'good',
    Fields: CountryAndTaxFields,
    fieldGroups: [['country'], ['currency'], ['isVatRegistered', 'vatRate']],
  },
  pricing: {
    icon: 'pricetag',
    tone: 'primary',
    Fields: PricingFields,
    fieldGroups: [['pricingMethod', 'pricingValue']],
  },
  categoryPricing: {
    icon: 'color-palette',
    tone: 'primary',
    Fields: CategoryPricingFields,
    fieldGroups: [['categoryCoefficients'], ['designFeePct']],
  },
  labour: {
    icon: 'time',
    tone: 'primary',
    Fields: LabourFields,
    fieldGroups: [['labourRatePerHour']],
  },
  contributions: {
    icon: 'wallet',
    tone: 'warning',
    Fields: ContributionFields,
    fieldGroups: [['chargeRate', 'turnoverChargeRate']],
  },
  gauge: {
    icon: 'flower',
    tone: 'warning',
    Fields: GaugePeriodFields,
    fieldGroups: [['gaugePeriod']],
  },
};
