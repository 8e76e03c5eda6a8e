const ICON_BY_PRESET_KEY = {
  rent: 'storefront-outline',
  wages: 'people-outline',
  energy: 'flash-outline',
  coldRoom: 'snow-outline',
  insurance: 'shield-checkmark-outline',
  vehicle: 'car-outline',
  accountant: 'calculator-outline',
  bankAndSoftware: 'card-outline',
  loan: 'cash-outline',
};

export function getPresetIcon(presetKey) {
  return ICON_BY_PRESET_KEY[presetKey] ?? 'receipt-outline';
}
