import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { App } from '../src/App';
import { openFreshDemoShop } from './demoAccount';
import { DevPanel } from './panel/DevPanel';

export function DevRoot({ services, sessionManager, apiUrl, isPanelEnabled, isDemoRequested }) {
  const [progressText, setProgressText] = useState(isDemoRequested ? 'Preparing the demo…' : null);

  useEffect(() => {
    if (!isDemoRequested) return;
    openFreshDemoShop({ services, sessionManager }).then(
      () => setProgressText(null),
      (error) => setProgressText(`The demo shop failed to open: ${error.message}`),
    );
  }, [isDemoRequested, services, sessionManager]);

  if (progressText) return <Text>{progressText}</Text>;

  return (
    <>
      <App services={services} sessionManager={sessionManager} />
      {isPanelEnabled && (
        <DevPanel services={services} sessionManager={sessionManager} apiUrl={apiUrl} />
      )}
    </>
  );
}
