import Ionicons from '@expo/vector-icons/Ionicons';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/constants/theme';

const FONT_ASSETS = {
  [fontFamilies.regular]: Onest_400Regular,
  [fontFamilies.medium]: Onest_500Medium,
  [fontFamilies.semibold]: Onest_600SemiBold,
  ...Ionicons.font,
};

/** Loads the bundled fonts. Also returns true after a failure, when the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
