// The demo shop is invented. Items are named by their starter catalogue key.

export const DEMO_SETTINGS = {
  country: 'FR',
  currency: 'EUR',
  vatRate: 10,
  pricingMethod: 'coefficient',
  pricingValue: 2.5,
  labourRatePerHour: 18,
  chargeRate: 31,
};

export const DEMO_CONTACT_DETAILS = {
  shopName: 'Les Pétales du Marché',
  phone: '05 36 49 00 12',
  address: '12 rue des Lilas, 31000 Toulouse',
};

export const DEMO_SUPPLIERS = {
  flowers: {
    name: 'Valcourbe Fleurs',
    contact: '05 36 49 00 34',
    email: 'orders@valcourbe.example',
  },
  sundries: { name: 'Floridépôt Garonne', contact: '05 36 49 00 56', email: null },
};

// `stockQty` is the stock that the history ends on; `priceTrend` is the price change over it.
export const DEMO_ITEMS = {
  roseRedNaomi: { threshold: 20, targetLevel: 60, stockQty: 5, priceTrend: 0.35 },
  roseSweetAvalanche: { threshold: 25, targetLevel: 80, stockQty: 64, priceTrend: 0.05 },
  roseAvalanche: { threshold: 20, targetLevel: 60, stockQty: 48, priceTrend: 0 },
  ranunculus: { threshold: 20, targetLevel: 60, stockQty: 45, priceTrend: -0.3 },
  anemone: { threshold: 15, targetLevel: 40, stockQty: 31, priceTrend: 0 },
  tulip: { threshold: 40, targetLevel: 110, stockQty: -4, priceTrend: -0.1 },
  mimosa: { threshold: 10, targetLevel: 30, stockQty: 18, priceTrend: 0.1 },
  germini: { threshold: 20, targetLevel: 60, stockQty: 52, priceTrend: 0 },
  lisianthus: { threshold: 10, targetLevel: 30, stockQty: 22, priceTrend: 0.1 },
  hydrangea: { threshold: 5, targetLevel: 15, stockQty: 9, priceTrend: 0.15 },
  gypsophila: { threshold: 10, targetLevel: 25, stockQty: 17, priceTrend: 0 },
  eucalyptus: { threshold: 20, targetLevel: 50, stockQty: 12, priceTrend: 0.05 },
  pistachio: { threshold: 10, targetLevel: 40, stockQty: 26, priceTrend: 0 },
  kraftPaper: { threshold: 30, targetLevel: 150, stockQty: 118, priceTrend: 0 },
  satinRibbon: { threshold: 20, targetLevel: 100, stockQty: 74, priceTrend: 0 },
  flowerFood: { threshold: 40, targetLevel: 200, stockQty: 163, priceTrend: 0 },
  floralFoam: { threshold: 5, targetLevel: 20, stockQty: 11, priceTrend: 0 },
  glassVase: { threshold: 4, targetLevel: 12, stockQty: 6, priceTrend: 0.05 },
  wickerBasket: { threshold: 3, targetLevel: 8, stockQty: 4, priceTrend: 0 },
};

// A key of `lines` is an item, or a composition listed earlier.
export const DEMO_COMPOSITIONS = {
  wrap: {
    names: { en: 'Hand-tied wrap', fr: 'Emballage lié main' },
    kind: 'base',
    labourMinutes: 0,
    lines: { kraftPaper: 1, satinRibbon: 1, flowerFood: 1 },
  },
  winterBlush: {
    names: { en: 'Winter blush', fr: 'Douceur d’hiver' },
    salesPerDay: 1.5,
    lines: { roseSweetAvalanche: 7, ranunculus: 5, eucalyptus: 3, wrap: 1 },
  },
  redRoses: {
    names: { en: 'Twelve red roses', fr: 'Douze roses rouges' },
    salesPerDay: 1.1,
    priceTTC: 55,
    lines: { roseRedNaomi: 12, pistachio: 3, wrap: 1 },
  },
  velvetNight: {
    names: { en: 'Velvet night', fr: 'Nuit de velours' },
    salesPerDay: 0.9,
    priceTTC: 42,
    lines: { anemone: 7, roseRedNaomi: 3, lisianthus: 2, eucalyptus: 2, wrap: 1 },
  },
  mimosaMorning: {
    names: { en: 'Mimosa morning', fr: 'Matin mimosa' },
    salesPerDay: 0.8,
    priceTTC: 29.5,
    lines: { mimosa: 3, germini: 5, pistachio: 2, wrap: 1 },
  },
  tulips: {
    names: { en: 'Armful of tulips', fr: 'Brassée de tulipes' },
    salesPerDay: 0.7,
    lines: { tulip: 15, wrap: 1 },
  },
  whiteCentrepiece: {
    names: { en: 'White table centre', fr: 'Centre de table blanc' },
    salesPerDay: 0.25,
    labourMinutes: 20,
    lines: { roseAvalanche: 5, hydrangea: 1, gypsophila: 2, eucalyptus: 3, glassVase: 1 },
  },
  gardenBasket: {
    names: { en: 'Garden basket', fr: 'Panier champêtre' },
    salesPerDay: 0.2,
    labourMinutes: 25,
    lines: { germini: 6, lisianthus: 3, pistachio: 3, floralFoam: 1, wickerBasket: 1 },
  },
};

export const DEMO_FIXED_COSTS = [
  { presetKey: 'rent', names: { en: 'Rent', fr: 'Loyer' }, amount: 1400, frequency: 'month' },
  { presetKey: 'wages', names: { en: 'Wages', fr: 'Salaires' }, amount: 2150, frequency: 'month' },
  { presetKey: 'energy', names: { en: 'Energy', fr: 'Énergie' }, amount: 260, frequency: 'month' },
  {
    presetKey: 'coldRoom',
    names: { en: 'Cold room', fr: 'Chambre froide' },
    amount: 360,
    frequency: 'quarter',
  },
  {
    presetKey: 'insurance',
    names: { en: 'Insurance', fr: 'Assurance' },
    amount: 1440,
    frequency: 'year',
  },
  {
    presetKey: 'accountant',
    names: { en: 'Accountant', fr: 'Comptable' },
    amount: 200,
    frequency: 'month',
  },
];
