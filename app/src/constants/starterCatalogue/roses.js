/**
 * Single-headed roses, which US wholesalers pack by 25.
 * @type {import('./index').StarterRow[]}
 */
// prettier-ignore
export const ROSE_ROWS = [
  ['roseRedNaomi', 'Rose Red Naomi', 'Rose Red Naomi', 20, 22, 'rose', 'red'],
  ['roseFreedom', 'Rose Freedom', 'Rose Freedom', 20, 18, 'rose', 'red'],
  ['roseExplorer', 'Rose Explorer', 'Rose Explorer', 20, 24, 'rose', 'red'],
  ['roseBlackBaccara', 'Rose Black Baccara', 'Rose Black Baccara', 20, 22, 'rose', 'burgundy'],
  ['roseAvalanche', 'Rose Avalanche', 'Rose Avalanche', 20, 19, 'rose', 'white'],
  ['roseSweetAvalanche', 'Rose Sweet Avalanche', 'Rose Sweet Avalanche', 20, 21.6, 'rose', 'blush'],
  ['rosePeachAvalanche', 'Rose Peach Avalanche', 'Rose Peach Avalanche', 20, 21, 'rose', 'peach'],
  ['roseAthena', 'Rose Athena', 'Rose Athena', 20, 11, 'rose', 'white'],
  ['roseMondial', 'Rose Mondial', 'Rose Mondial', 20, 23, 'rose', 'cream'],
  ['rosePinkMondial', 'Rose Pink Mondial', 'Rose Pink Mondial', 20, 24, 'rose', 'blush'],
  ['roseVendela', 'Rose Vendela', 'Rose Vendela', 20, 20, 'rose', 'cream'],
  ['roseQuicksand', 'Rose Quicksand', 'Rose Quicksand', 20, 30, 'rose', 'blush'],
  ['roseAqua', 'Rose Aqua', 'Rose Aqua', 20, 15, 'rose', 'pink'],
  ['rosePinkFloyd', 'Rose Pink Floyd', 'Rose Pink Floyd', 20, 26, 'rose', 'pink'],
  ['roseMissPiggy', 'Rose Miss Piggy', 'Rose Miss Piggy', 20, 19, 'rose', 'peach'],
  ['roseFreeSpirit', 'Rose Free Spirit', 'Rose Free Spirit', 20, 27, 'rose', 'orange'],
  ['rosePennyLane', 'Rose Penny Lane', 'Rose Penny Lane', 20, 17, 'rose', 'yellow'],
  ['roseOceanSong', 'Rose Ocean Song', 'Rose Ocean Song', 20, 24, 'rose', 'lilac'],
  ['roseToffee', 'Rose Toffee', 'Rose Toffee', 20, 38, 'rose', 'kraft'],
];
