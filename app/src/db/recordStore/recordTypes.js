import { defineTable } from './defineTable';

// Each field of a record's `data` is a column of its table, or a list of child rows.
// server/api/openapi.yaml defines the same fields, with their types and limits.

const MOVE_FIELDS = 'itemId delta reason at';
const PRICE_FIELDS = 'itemId packPrice unitsPerPack date enteredAt source';

export const RECORD_TYPES = {
  settings: defineTable(
    'settings',
    `country currency isVatRegistered:boolean vatRate pricingMethod pricingValue labourRatePerHour
     chargeRate turnoverChargeRate gaugePeriod categoryCoefficients:json designFeePct
     accountCodes:json`,
  ),
  contactDetails: defineTable('contact_details', 'shopName phone address'),
  entitlement: defineTable('entitlements', 'premium:boolean trialEndsAt expiresAt'),
  supplier: defineTable('suppliers', 'name contact email createdAt'),
  item: defineTable(
    'items',
    `name category unit unitsPerPack lossPct supplierId threshold targetLevel seasonMonths:json
     shape color catalogueKey`,
  ),
  priceHistory: defineTable('price_history', PRICE_FIELDS),
  stockMove: defineTable('stock_moves', `${MOVE_FIELDS} countedQty cause note`),
  composition: defineTable('compositions', 'name kind labourMinutes priceOverrideHT vatRate', {
    lines: defineTable('composition_lines', 'itemId subCompositionId qty'),
  }),
  purchase: defineTable(
    'purchases',
    `supplierId date status totalHT invoiceNumber taxAmount surcharges:json scanImagePath
     scanPageCount orderId isAlreadyCounted:boolean`,
    {
      lines: defineTable('purchase_lines', 'itemId qty unitPriceHT unitsPerPack'),
      stockMoves: defineTable('stock_moves', MOVE_FIELDS),
      priceEntries: defineTable('price_history', PRICE_FIELDS),
    },
  ),
  sale: defineTable(
    'sales',
    `compositionId rawName date at qty totalTTC vatRate hasOwnVatRate:boolean materialCostHT source
     importBatchId eventId isExcluded:boolean`,
    { stockMoves: defineTable('stock_moves', MOVE_FIELDS) },
  ),
  fixedCost: defineTable('fixed_costs', 'label amount frequency presetKey'),
  order: defineTable('orders', 'supplierId status lines:json createdAt sentAt eventId'),
  posNameMapping: defineTable('pos_name_mappings', 'name kind compositionId'),
  invoiceAlias: defineTable(
    'invoice_aliases',
    'supplierId description itemId priceUnit unitsPerPack',
  ),
  event: defineTable(
    'events',
    'name client date venue notes status discountKind discountValue validUntil lines:json',
  ),
};
