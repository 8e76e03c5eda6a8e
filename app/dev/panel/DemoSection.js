import { useState } from 'react';
import { Text } from 'react-native';
import { openDemoShop, TEST_LOGIN } from '../demoAccount';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

export function DemoSection({ services, sessionManager, onClose }) {
  const [isOpening, setIsOpening] = useState(false);
  const [error, setError] = useState(null);

  async function handlePress() {
    setIsOpening(true);
    try {
      await openDemoShop({ services, sessionManager });
      onClose();
    } catch (openError) {
      setError(openError);
    } finally {
      setIsOpening(false);
    }
  }

  return (
    <PanelSection
      title="Demo shop"
      description={`Signs in as ${TEST_LOGIN.email}, with the password ${TEST_LOGIN.password}.`}
    >
      <PanelButton title="Open the demo shop" disabled={isOpening} onPress={handlePress} />
      {error && <Text role="alert">{error.message}</Text>}
    </PanelSection>
  );
}
