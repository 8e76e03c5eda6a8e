// An independent model of stock and margin: plain arrays, replayed from the start on each question.
// It imports nothing from src, so that a fault there cannot cancel out.

/** Entries are keyed by the id of the real record. `now` is `{time, date}`. */
export function createReferenceShop({ lossPcts, recipes, openingPrice, vatRate }) {
  const entries = new Map();
  const listEntries = (type) =>
    [...entries.values()].filter((entry) => entry.type === type && !entry.deleted);
  const listDeliveries = (itemIndex) =>
    listEntries('purchase').filter((entry) => entry.isConfirmed && entry.itemIndex === itemIndex);
  const listMoves = (itemIndex) =>
    listEntries('stockMove').filter((entry) => entry.itemIndex === itemIndex);

  function getMoveTime(date, now) {
    return date === now.date ? now.time : new Date(`${date}T12:00:00`).getTime();
  }

  function getUnitCost(itemIndex, date) {
    const prices = [openingPrice, ...listDeliveries(itemIndex)].sort(
      (left, right) => left.date.localeCompare(right.date) || left.enteredAt - right.enteredAt,
    );
    const price = prices.findLast((entry) => entry.date <= date) ?? prices[0];
    return price.packPrice / price.unitsPerPack / (1 - lossPcts[itemIndex] / 100);
  }

  function saveSale(id, changes, now) {
    const previous = entries.get(id);
    const sale = { type: 'sale', ...previous, ...changes };
    if (sale.date !== previous?.date) {
      sale.at = getMoveTime(sale.date, now);
      sale.costEach = recipes[sale.recipeIndex].reduce(
        (cost, qty, itemIndex) => cost + qty * getUnitCost(itemIndex, sale.date),
        0,
      );
    }
    entries.set(id, sale);
  }

  function savePurchase(id, changes, now) {
    const previous = entries.get(id);
    const purchase = { type: 'purchase', ...previous, ...changes };
    if (!previous?.isConfirmed) purchase.enteredAt = now.time;
    if (!previous?.isConfirmed || purchase.date !== previous.date) {
      const arrivalTime = getMoveTime(purchase.date, now);
      const isCountedSince = listMoves(purchase.itemIndex).some(
        (move) => 'countedQty' in move && move.at >= arrivalTime,
      );
      purchase.at = isCountedSince && !purchase.isAlreadyCounted ? now.time : arrivalTime;
    }
    entries.set(id, purchase);
  }

  function getStock(itemIndex) {
    const moves = [
      ...listEntries('sale').map(({ at, qty, recipeIndex }) => ({
        at,
        delta: -qty * recipes[recipeIndex][itemIndex],
      })),
      ...listDeliveries(itemIndex).map(({ at, qty, unitsPerPack }) => ({
        at,
        delta: qty * unitsPerPack,
      })),
      ...listMoves(itemIndex),
    ];
    return moves
      .sort((left, right) => left.at - right.at)
      .reduce((stock, move) => move.countedQty ?? stock + move.delta, 0);
  }

  function getMargin() {
    return listEntries('sale').reduce(
      (margin, sale) => margin + sale.totalTTC / (1 + vatRate / 100) - sale.qty * sale.costEach,
      0,
    );
  }

  return {
    entries,
    listIds: (type) =>
      [...entries.keys()].filter((id) => listEntries(type).includes(entries.get(id))),
    saveSale,
    savePurchase,
    saveMove: (id, move, now) => entries.set(id, { type: 'stockMove', at: now.time, ...move }),
    getStock,
    getMargin,
  };
}
