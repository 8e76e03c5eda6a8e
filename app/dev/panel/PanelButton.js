import { Button } from 'react-native';
import { Colors } from '../../src/constants/theme';

// The kit's Button needs the providers inside <App>, and the panel is outside them.
export function PanelButton(props) {
  return <Button color={Colors.primary} {...props} />;
}
