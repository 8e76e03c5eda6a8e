import { Colors } from '../constants/theme';
import { drawArrangement } from './drawArrangement';
import { drawCircle, wrapInSvg } from './svgElements';

const WELCOME_ITEMS = {
  flowers: [
    { shape: 'rose', color: 'blush' },
    { shape: 'ranunculus', color: 'pink' },
    { shape: 'ranunculus', color: 'peach' },
  ],
  foliage: [],
  containers: [],
  supplies: [],
};

export function renderWelcomeSvg({ size }) {
  const backdrop = drawCircle([50, 48], 50, Colors.primaryTint);
  return wrapInSvg(backdrop + drawArrangement(WELCOME_ITEMS), { size, boxSize: 100, padding: 2 });
}
