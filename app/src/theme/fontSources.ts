import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { pretendardRegular, pretendardSemiBold } from './koreanFonts';
import { FONT_FAMILIES } from './fontFamilies';

export const FONT_SOURCES = {
  [FONT_FAMILIES.en.regular]: Figtree_400Regular,
  [FONT_FAMILIES.en.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.ko.regular]: pretendardRegular,
  [FONT_FAMILIES.ko.semibold]: pretendardSemiBold,
  Ionicons: ionicons,
};
