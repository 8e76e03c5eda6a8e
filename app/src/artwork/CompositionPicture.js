import { memo } from 'react';
import { Sizes } from '../constants/theme';
import { renderCompositionSvg } from './renderCompositionSvg';
import { SvgPicture } from './SvgPicture';

/** Compares by value, since a list row usually builds a new `items` array on each render. */
function arePropsEqual(previousProps, nextProps) {
  return JSON.stringify(previousProps) === JSON.stringify(nextProps);
}

/** A composition on its tinted tile. `items` is `{ shape, color, category, qty }[]`. */
export const CompositionPicture = memo(function CompositionPicture({
  items = [],
  size = Sizes.tile,
  style,
  testID,
}) {
  return (
    <SvgPicture markup={renderCompositionSvg({ items, size })} style={style} testID={testID} />
  );
}, arePropsEqual);
