import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../lib/dateFormats';
import { splitIntoGroups } from '../../lib/digits';
import { getFontFamily } from '../../theme/fontFamilies';
import { AppText } from './AppText';
import { HeaderCard } from './HeaderCard';
import { ProgressBar } from './ProgressBar';

const MAX_SHORT_CODE_LENGTH = 6;

interface ExpiringCodeCardProps {
  label: string;
  code: string;
  remainingSeconds: number;
  totalSeconds: number;
}

/** A code that the member types on another device. */
export function ExpiringCodeCard({ label, code, remainingSeconds, totalSeconds }: ExpiringCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const isShort = code.length <= MAX_SHORT_CODE_LENGTH;
  return (
    <HeaderCard>
      <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant={isShort ? 'display' : 'screenTitle'} color="amount" style={styles.code}>
        {splitIntoGroups(code, isShort ? 3 : 4)}
      </AppText>
      <ProgressBar
        value={remainingSeconds}
        maxValue={totalSeconds}
        caption={t('common.code.timeLeft', { time: formatCountdown(remainingSeconds) })}
      />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: getFontFamily('en', 'semibold'), fontVariant: ['tabular-nums'], letterSpacing: 1 },
});
