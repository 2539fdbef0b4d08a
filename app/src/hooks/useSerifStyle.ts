import { NanumMyeongjo_400Regular } from '@expo-google-fonts/nanum-myeongjo/400Regular';
import { FontDisplay, useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import { getSerifFontFamily, SERIF_FONT_FAMILY } from '../theme/fontFamilies';

const SERIF_SOURCES = { [SERIF_FONT_FAMILY]: { uri: NanumMyeongjo_400Regular, display: FontDisplay.SWAP } };
const SERIF_STYLE = { fontFamily: getSerifFontFamily() };

/** Loads the 3 MB literature font on first use. Until then the result is `null`, and text keeps the app's font. */
export function useSerifStyle(): TextStyle | null {
  const [isLoaded] = useFonts(SERIF_SOURCES);
  return isLoaded ? SERIF_STYLE : null;
}
