// The only module that rounds. Each function removes binary noise first, so that 1.005 rounds to
// 1.01 and 60 ÷ (1 − 0.4) ÷ 20 needs 5 bunches rather than 6.

const NOISE_SCALE = 1e6;

/** Drops the binary error of a sum or product by keeping 6 decimals. Never returns −0. */
export function removeNoise(value) {
  return Math.round(value * NOISE_SCALE) / NOISE_SCALE + 0;
}

/** Rounds half away from zero. */
export function roundTo(value, decimals = 0) {
  const scale = 10 ** decimals;
  const magnitude = Math.round(removeNoise(Math.abs(value) * scale));
  return (Math.sign(value) * magnitude) / scale + 0;
}

export function roundMoney(amount) {
  return roundTo(amount, 2);
}

/** Rounds toward +∞, to an integer. */
export function roundUp(value) {
  return Math.ceil(removeNoise(value)) + 0;
}

/** Rounds toward −∞, to an integer. */
export function roundDown(value) {
  return Math.floor(removeNoise(value));
}

/** Writes an amount with a point and two decimals, for files. Screens use the locale's format. */
export function formatCents(amount) {
  return roundMoney(amount).toFixed(2);
}
