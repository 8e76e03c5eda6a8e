import { distance } from 'fastest-levenshtein';
import { roundMoney, roundTo } from '../../../domain/rounding';
import { isSameAmount } from './listSolutions';

const MAXIMUM_DAMAGED_DIGITS = 2;
const USUAL_DISCOUNT_RATES = [2, 3, 5, 10, 15, 20, 25, 30, 50];

/** Counts the digits by which a printed number differs from `value`; an unread one counts as 0. */
function countDamagedDigits(printed, value) {
  if (printed === null) return 0;
  const [printedText, text] = [printed.toFixed(2), value.toFixed(2)];
  // OCR mistakes a digit more often than it drops or adds one.
  return distance(printedText, text) + (printedText.length === text.length ? 0 : 0.5);
}

/** Derives each of the three numbers from the other two. */
function deriveEachNumber({ quantity, price, total, discountRate }) {
  const multiplier = 1 - (discountRate ?? 0) / 100;
  const repairs = [];
  if (quantity && price !== null) {
    const unitPrice = price * multiplier;
    const amount = roundMoney(quantity * unitPrice);
    repairs.push({ quantity, unitPrice, amount, damage: countDamagedDigits(total, amount) });
  }
  if (quantity && total) {
    const derived = roundTo(total / quantity / multiplier, price === null ? 4 : 2);
    const damage = countDamagedDigits(price, derived);
    repairs.push({ quantity, unitPrice: derived * multiplier, amount: total, damage });
  }
  if (price && total) {
    const derived = roundTo(total / price / multiplier);
    // Chance seldom divides a total into a whole quantity, so that outweighs one damaged digit.
    const damage = Math.min(countDamagedDigits(quantity, derived) - 1, MAXIMUM_DAMAGED_DIGITS);
    repairs.push({ quantity: derived, unitPrice: price * multiplier, amount: total, damage });
  }
  return repairs;
}

/** Supposes that OCR missed the row's discount. */
function deriveDiscount({ quantity, price, total }) {
  if (!price || !total) return [];
  return USUAL_DISCOUNT_RATES.map((rate) => {
    const unitPrice = price * (1 - rate / 100);
    const derived = quantity ?? roundTo(total / unitPrice);
    return { quantity: derived, unitPrice, amount: total, damage: quantity ? 0 : 1 };
  });
}

/** Supposes that quantity and price ran together, as when "2@16.50" is read as "2816.50". */
function splitPrice({ price, total }) {
  const text = price.toFixed(2);
  return [1, 2, 3].flatMap((quantityLength) =>
    [0, 1].map((separatorLength) => ({
      quantity: Number(text.slice(0, quantityLength)),
      unitPrice: Number(text.slice(quantityLength + separatorLength)),
      amount: total,
      damage: 1,
    })),
  );
}

/**
 * Lists the small corrections with which a row's numbers multiply out, the smallest first.
 *
 * @param {Record<'quantity' | 'price' | 'total' | 'discountRate', number | null>} printed
 * @returns {{ quantity: number, unitPrice: number, amount: number }[]}
 */
export function listRepairs(printed, hasDiscountColumn) {
  const couldBeJoined = !printed.quantity && printed.total && printed.price > printed.total;
  return [
    ...deriveEachNumber(printed),
    ...(hasDiscountColumn ? deriveDiscount(printed) : []),
    ...(couldBeJoined ? splitPrice(printed) : []),
  ]
    .filter(({ quantity, damage }) => quantity > 0 && damage <= MAXIMUM_DAMAGED_DIGITS)
    .filter(({ quantity, unitPrice, amount }) => isSameAmount(quantity * unitPrice, amount))
    .sort((a, b) => a.damage - b.damage);
}
