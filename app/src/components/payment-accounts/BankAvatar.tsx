import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bank } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { AppText } from '../shared/AppText';

const TONES: Tone[] = ['success', 'primary', 'pension', 'investment', 'warning'];

/** The bank's initial, in a color that its code selects. */
export function BankAvatar({ bank }: { bank: Bank }): ReactNode {
  const { colors } = useTheme();
  const { formatBankName } = useFormatters();
  const tone = TONES[Number(bank.bankCode) % TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[tone] }]}>
      <AppText weight="semibold" color="onPrimary" allowFontScaling={false}>
        {formatBankName(bank).charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
