import { memo } from 'react';
import { Sizes } from '../constants/theme';
import { renderCompositionSvg } from './renderCompositionSvg';
import { SvgPicture } from './SvgPicture';

/** A composition on its tinted tile. `items` is `{ shape, color, category, qty }[]`. */
export const CompositionPicture = memo(function CompositionPicture({
  items = [],
  size = Sizes.tile,
  ...props
}) {
  return <SvgPicture markup={renderCompositionSvg({ items, size })} {...props} />;
});
