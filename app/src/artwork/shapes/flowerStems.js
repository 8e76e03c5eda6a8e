// Flowers seen from the side, whose stem ends at the bottom centre of the box.
import { drawBell, drawBerry, drawCluster, drawGypsophila, drawSpike } from './floretStems';
import {
  drawAnthurium,
  drawCalla,
  drawGlobe,
  drawIris,
  drawProtea,
  drawStrelitzia,
  drawThistle,
  drawTulip,
} from './singleBloomStems';

export const FLOWER_STEMS = {
  tulip: drawTulip,
  cluster: drawCluster,
  spike: drawSpike,
  calla: drawCalla,
  iris: drawIris,
  protea: drawProtea,
  gypsophila: drawGypsophila,
  thistle: drawThistle,
  berry: drawBerry,
  bell: drawBell,
  globe: drawGlobe,
  anthurium: drawAnthurium,
  strelitzia: drawStrelitzia,
};
