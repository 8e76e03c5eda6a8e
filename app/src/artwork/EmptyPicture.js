import { memo } from 'react';
import { renderEmptySvg } from './renderEmptySvg';
import { SvgPicture } from './SvgPicture';

/** The picture of an empty, locked or error state. `name` is one of `EMPTY_PICTURE_NAMES`. */
export const EmptyPicture = memo(function EmptyPicture({ name, size = 144, ...props }) {
  return <SvgPicture markup={renderEmptySvg({ name, size })} {...props} />;
});
