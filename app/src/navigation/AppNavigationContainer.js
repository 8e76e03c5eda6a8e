import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Colors } from '../constants/theme';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: Colors.primary,
    background: Colors.page,
    card: Colors.card,
    text: Colors.text,
    border: Colors.border,
  },
};

/** Each session gets its own container, so that no route or parameter outlives its account. */
export function AppNavigationContainer(props) {
  return <NavigationContainer theme={theme} {...props} />;
}
