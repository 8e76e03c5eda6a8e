/**
 * @typedef {object} Tones Three tones of one colour, and the `tint` of the tile behind them.
 * @property {string} light
 * @property {string} medium
 * @property {string} dark
 * @property {string} tint
 */

export const PALETTE = {
  red: { light: '#F2607A', medium: '#DB2748', dark: '#8F1230', tint: '#FDE8EB' },
  burgundy: { light: '#B8456C', medium: '#8E2148', dark: '#560F2B', tint: '#F7E6EC' },
  pink: { light: '#FF9DBB', medium: '#F0578A', dark: '#B81E57', tint: '#FEEAF1' },
  blush: { light: '#FDD9E1', medium: '#F7AFC1', dark: '#D9668A', tint: '#FEF0F3' },
  peach: { light: '#FDD2B0', medium: '#FAA872', dark: '#EE7F45', tint: '#FFF1E6' },
  orange: { light: '#FFB259', medium: '#F7862B', dark: '#C9540F', tint: '#FFF0DE' },
  yellow: { light: '#FDE58A', medium: '#F9CB3A', dark: '#E5A50F', tint: '#FEF8DE' },
  // Cream and white take a darker tint, since they would vanish on a pale tile.
  cream: { light: '#FFF8E3', medium: '#F3E0B2', dark: '#C9A764', tint: '#E3D8C6' },
  white: { light: '#FFFFFF', medium: '#F1EFE3', dark: '#A3AB88', tint: '#C6DBCF' },
  lilac: { light: '#E6D7F8', medium: '#C1A2EA', dark: '#8F67C9', tint: '#F6F1FD' },
  purple: { light: '#DCCBF7', medium: '#8B5CD6', dark: '#5B34A3', tint: '#F1EBFC' },
  blue: { light: '#B4CDF8', medium: '#6B93E8', dark: '#3A58B8', tint: '#EAF0FD' },
  sky: { light: '#DDF0F7', medium: '#9CCBDD', dark: '#5F9DB5', tint: '#EAF5FA' },
  lime: { light: '#D5E8A0', medium: '#A9CA5F', dark: '#719A35', tint: '#F3F8E3' },
  green: { light: '#7DB892', medium: '#3F8F5F', dark: '#27623F', tint: '#E6F4EA' },
  sage: { light: '#A9CDBB', medium: '#76A892', dark: '#4C7A66', tint: '#E8F3EE' },
  kraft: { light: '#EBD3B0', medium: '#CFA670', dark: '#A67C45', tint: '#FAF1E4' },
  terracotta: { light: '#E8A987', medium: '#C9714A', dark: '#8E4629', tint: '#FBEDE5' },
  grey: { light: '#D5DAE0', medium: '#9AA4B1', dark: '#5B6675', tint: '#F0F2F5' },
};

export const COLOR_KEYS = Object.keys(PALETTE);

/** Colours of the parts that keep their own whatever the item's colour. */
export const Fixed = {
  stem: PALETTE.green.medium,
  leaf: PALETTE.green.light,
  pollen: '#F6C445',
  bud: '#8DAA4B',
  wood: '#8A6244',
  seed: '#54331E',
  ink: '#241B35',
  paper: '#FFFFFF',
};

/** @returns {Tones} Pink for an unknown key, which a newer app version may have synced. */
export function getTones(colorKey) {
  return COLOR_KEYS.includes(colorKey) ? PALETTE[colorKey] : PALETTE.pink;
}
