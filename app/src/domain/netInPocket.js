/**
 * What remains after fixed costs and contributions, with each step of the calculation.
 * Charges on turnover are due in a loss too; charges on profit are not.
 */
export function calculateNetInPocket({ salesHT, margin, fixedCosts }, settings) {
  const turnoverCharges = (Math.max(0, salesHT) * settings.turnoverChargeRate) / 100;
  const profit = margin - fixedCosts - turnoverCharges;
  const profitCharges = (Math.max(0, profit) * settings.chargeRate) / 100;
  return { turnoverCharges, profit, profitCharges, net: profit - profitCharges };
}
