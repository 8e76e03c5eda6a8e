/**
 * @type {import('./index').StarterRow[]}
 */
// prettier-ignore
export const CONTAINER_ROWS = [
  ['glassVase', 'Glass vase', 'Vase en verre', 6, 24, 'vase', 'sky'],
  ['cylinderVase', 'Cylinder vase, 25 cm', 'Vase cylindre 25 cm', 6, 27, 'jar', 'sky'],
  ['budVase', 'Bud vase', 'Soliflore', 12, 14, 'vase', 'sage'],
  ['ceramicVase', 'Ceramic vase', 'Vase en céramique', 4, 28, 'vase', 'blush'],
  ['glassJar', 'Glass jar', 'Bocal en verre', 12, 15, 'jar', 'sky'],
  ['wickerBasket', 'Wicker basket', 'Panier en osier', 6, 24, 'basket', 'kraft'],
  ['hatBox', 'Hat box', 'Boîte à chapeau', 6, 21, 'box', 'blush'],
  ['terracottaPot', 'Terracotta pot', 'Pot en terre cuite', 12, 11, 'pot', 'terracotta'],
  ['ceramicPlanter', 'Ceramic planter', 'Cache-pot en céramique', 6, 17, 'pot', 'cream'],
  ['zincBucket', 'Zinc bucket', 'Seau en zinc', 6, 14, 'pot', 'grey'],
  ['footedBowl', 'Footed bowl', 'Coupe sur pied', 4, 26, 'bowl', 'cream'],
  ['plasticDish', 'Plastic dish', 'Coupelle en plastique', 25, 10, 'bowl', 'green'],
  ['foamWreath', 'Foam wreath, 40 cm', 'Couronne en mousse 40 cm', 2, 14, 'wreath', 'green'],
  ['strawWreath', 'Straw wreath, 30 cm', 'Couronne en paille 30 cm', 10, 16, 'wreath', 'kraft'],
];
