const ICON_BY_REASON = {
  sale: 'pricetag-outline',
  purchase: 'receipt-outline',
  adjust: 'options-outline',
  count: 'clipboard-outline',
};

function getMoveTexts(move, unit, { t, format }) {
  const reasonLabel = t(`history.reasons.${move.reason}`);
  if (move.countedQty !== null) {
    return {
      title: t('history.counted', { quantity: format.quantity(move.countedQty, unit) }),
      detail: t('history.difference', { delta: format.signedNumber(move.delta) }),
    };
  }
  if (move.cause) return { title: t(`causes.${move.cause}`), detail: move.note };
  const saleName = move.saleName && `${format.number(move.saleQty)} × ${move.saleName}`;
  const sourceName = saleName || move.supplierName;
  return sourceName ? { title: sourceName, detail: reasonLabel } : { title: reasonLabel };
}

/** Returns the `icon`, `title` and `subtitle` that say what caused a move of `loadStockHistory`. */
export function describeMove(move, unit, { t, format }) {
  const { title, detail } = getMoveTexts(move, unit, { t, format });
  return {
    icon: move.cause === 'discarded' ? 'trash-outline' : ICON_BY_REASON[move.reason],
    title,
    subtitle: [format.dateTime(move.at), detail].filter(Boolean).join(' · '),
  };
}
