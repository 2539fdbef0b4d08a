import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { HiddenAmountsContext } from '../../hooks/useAreAmountsHidden';
import { LanguageContext } from '../../hooks/useLanguage';
import { resolveLanguage } from '../../lib/language';
import { usePreferences } from '../../state/preferencesStore';
import { COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/ThemeContext';

/** Applies the display preferences to the app and to the surfaces that the platform draws. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance, areAmountsHidden } = usePreferences();
  const language = resolveLanguage(useTranslation().i18n.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  }, [appearance, language, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <View role="main" style={[styles.root, { backgroundColor: COLORS[scheme].background }]}>
        <LanguageContext value={language}>
          <HiddenAmountsContext value={areAmountsHidden}>{children}</HiddenAmountsContext>
        </LanguageContext>
      </View>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
