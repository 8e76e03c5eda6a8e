import { Linking } from 'react-native';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

export function ServerSection({ apiUrl }) {
  return (
    <PanelSection title="Server" description={apiUrl}>
      <PanelButton title="Show sent mail" onPress={() => Linking.openURL(`${apiUrl}/dev/mail`)} />
    </PanelSection>
  );
}
