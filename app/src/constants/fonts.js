import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { Fonts } from './theme';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [Fonts.regular]: Inter_400Regular,
  [Fonts.semibold]: Inter_600SemiBold,
  [Fonts.display]: Fraunces_600SemiBold,
  ...Ionicons.font,
};
