import { memo } from 'react';
import { renderDaisySvg } from './renderDaisySvg';
import { SvgPicture } from './SvgPicture';

/** The app's mark. Its petals are rose unless `petalColor` is given. */
export const DaisyMark = memo(function DaisyMark({ size = 48, petalColor, ...props }) {
  return <SvgPicture markup={renderDaisySvg({ size, petalColor })} {...props} />;
});
