import { memo } from 'react';
import { Sizes } from '../constants/theme';
import { renderItemSvg } from './renderItemSvg';
import { SvgPicture } from './SvgPicture';

/** An item on its tinted tile. `shape` is one of `SHAPE_KEYS` and `color` one of `COLOR_KEYS`. */
export const ItemPicture = memo(function ItemPicture({
  shape,
  color,
  size = Sizes.tile,
  ...props
}) {
  return <SvgPicture markup={renderItemSvg({ shape, color, size })} {...props} />;
});
