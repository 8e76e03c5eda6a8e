import { Paywall } from './Paywall';

/** Opened for a `feature`, it returns to that feature once premium is active. */
export function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;

  function handleUnlock() {
    // A slow reply can arrive after the user has left.
    if (feature && navigation.isFocused()) navigation.goBack();
  }

  return <Paywall feature={feature} onUnlock={handleUnlock} />;
}
