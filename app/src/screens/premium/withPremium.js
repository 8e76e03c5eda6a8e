import { useEntitlement } from '../../hooks/useEntitlement';
import { Paywall } from './Paywall';

/**
 * Returns a screen that shows the Paywall in place of `ScreenComponent` without premium.
 * @param {keyof import('./premiumFeatures').FEATURE_ICONS} feature
 */
export function withPremium(ScreenComponent, feature) {
  return function PremiumScreen(props) {
    const { isPremium } = useEntitlement();
    return isPremium ? <ScreenComponent {...props} /> : <Paywall feature={feature} />;
  };
}
