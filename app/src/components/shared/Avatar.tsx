import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { AppText } from './AppText';

const TONES: Tone[] = ['pension', 'investment', 'warning', 'success', 'primary'];

interface AvatarProps {
  name: string;
  code: string;
  isMuted?: boolean;
}

/** An institution's initial. `code` selects the color, so the color is the same in every language. */
export function Avatar({ name, code, isMuted = false }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const checksum = [...code].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = TONES[checksum % TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[isMuted ? 'caption' : tone] }]}>
      <AppText weight="semibold" color="onPrimary" allowFontScaling={false}>
        {name.charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
