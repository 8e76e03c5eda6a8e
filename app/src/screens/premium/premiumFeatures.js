/** The icon of each premium feature, in the Paywall's order. */
export const FEATURE_ICONS = {
  gauge: 'flower',
  invoiceScan: 'scan',
  orderForm: 'cart',
  analysis: 'stats-chart',
  priceHistory: 'trending-up',
  events: 'heart',
  exports: 'document-text',
};
