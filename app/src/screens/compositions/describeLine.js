function findWarningKey({ item, subComposition, unitPricing }) {
  if ((item ?? subComposition).deleted) return 'line.deleted';
  if (unitPricing.hasMissingPrice) return 'line.incomplete';
  return unitPricing.hasEstimate ? 'line.estimate' : null;
}

/**
 * Returns a priced line's cost as ListRow's `subtitle` and `subtitleTone`.
 * @param {import('../../domain/compositionLines').PricedLine} line
 */
export function describeLineCost({ t, format }, line) {
  const { item, subComposition, unitPricing } = line;
  if (!unitPricing) return { subtitle: t('line.cycle'), subtitleTone: 'error' };
  if (!item && !subComposition) return { subtitle: t('line.waiting'), subtitleTone: 'warning' };
  if (item && !item.price) return { subtitle: t('line.noPrice'), subtitleTone: 'warning' };

  const warningKey = findWarningKey(line);
  const description = subComposition
    ? t(`kinds.${subComposition.kind}`)
    : t('line.unitCost', { cost: format.unitPrice(unitPricing.materialCost) });
  return {
    subtitle: `${warningKey ? t(warningKey) : description} · ${format.money(line.materialCost)}`,
    subtitleTone: warningKey ? 'warning' : 'muted',
  };
}

/** Returns how many more units of the line fit the budget, as text, or null if that is unknown. */
export function describeFittingUnits(t, budget, { unitPricing }) {
  const count = budget && unitPricing && budget.countFittingUnits(unitPricing);
  if (count === null) return null;
  return count === 0 ? t('budget.noneFits') : t('budget.fits', { count });
}
