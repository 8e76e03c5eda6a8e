import { memo } from 'react';
import { renderWelcomeSvg } from './renderWelcomeSvg';
import { SvgPicture } from './SvgPicture';

export const WelcomeBouquet = memo(function WelcomeBouquet({ size = 220, ...props }) {
  return <SvgPicture markup={renderWelcomeSvg({ size })} {...props} />;
});
