/**
 * Goods sold by the roll are counted in metres.
 * @type {import('./index').StarterRow[]}
 */
// prettier-ignore
export const SUPPLY_ROWS = [
  ['kraftPaper', 'Kraft paper, sheet', 'Papier kraft, feuille', 100, 22, 'paper', 'kraft'],
  ['tissuePaper', 'Tissue paper, sheet', 'Papier de soie, feuille', 240, 16, 'paper', 'blush'],
  ['cellophane', 'Cellophane, metre', 'Cellophane, mètre', 120, 22, 'paper', 'sky'],
  ['waterproofWrap', 'Waterproof wrap, sheet', 'Papier déperlant, feuille', 20, 7, 'paper', 'lilac'],
  ['satinRibbon', 'Satin ribbon, metre', 'Ruban satin, mètre', 25, 5, 'ribbon', 'pink'],
  ['organzaRibbon', 'Organza ribbon, metre', 'Ruban organza, mètre', 25, 4.5, 'ribbon', 'cream'],
  ['velvetRibbon', 'Velvet ribbon, metre', 'Ruban velours, mètre', 10, 8, 'ribbon', 'burgundy'],
  ['funeralRibbon', 'Sympathy ribbon, metre', 'Ruban de deuil, mètre', 25, 15, 'ribbon', 'purple'],
  ['raffia', 'Raffia, metre', 'Raphia, mètre', 200, 6, 'twine', 'kraft'],
  ['juteTwine', 'Jute twine, metre', 'Ficelle de jute, mètre', 100, 3.5, 'twine', 'terracotta'],
  ['floralFoam', 'Floral foam brick', 'Brique de mousse florale', 20, 17, 'foam', 'green'],
  ['dryFoam', 'Dry foam brick', 'Brique de mousse sèche', 20, 19, 'foam', 'grey'],
  ['flatMoss', 'Flat moss, handful', 'Mousse plate, poignée', 20, 12, 'moss', 'green'],
  ['stubWire', 'Stub wire', 'Fil à tiger', 200, 9, 'wire', 'green'],
  ['chickenWire', 'Chicken wire, metre', 'Grillage, mètre', 10, 14, 'wire', 'grey'],
  ['pearlPin', 'Pearl pin', 'Épingle à tête perle', 100, 4, 'wire', 'cream'],
  ['stemTape', 'Stem tape, metre', 'Ruban floral, mètre', 27, 1.8, 'tape', 'green'],
  ['potTape', 'Pot tape, metre', 'Adhésif de fixation, mètre', 50, 4, 'tape', 'sage'],
  ['waterTube', 'Water tube', 'Pipette à eau', 100, 8, 'jar', 'lime'],
  ['flowerFood', 'Flower food sachet', 'Sachet de conservateur', 200, 10, 'sachet', 'sky'],
  ['messageCard', 'Message card', 'Carte message', 50, 9, 'card', 'blush'],
  ['shopLabel', 'Shop label', 'Étiquette boutique', 500, 25, 'card', 'kraft'],
  ['bouquetBag', 'Bouquet bag', 'Sac à bouquet', 25, 17, 'bag', 'kraft'],
  ['pillarCandle', 'Pillar candle', 'Bougie pilier', 12, 18, 'candle', 'cream'],
  ['taperCandle', 'Taper candle', 'Bougie flambeau', 12, 9, 'candle', 'red'],
];
