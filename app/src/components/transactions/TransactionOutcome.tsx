import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Transaction } from '../../api/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { motion, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { EnterTransition } from '../shared/EnterTransition';
import { type IconAppearance, IconTile } from '../shared/IconTile';

const STATE_APPEARANCES: Record<Transaction['state'], IconAppearance> = {
  done: { icon: 'checkmark', tone: 'success' },
  pending: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'error' },
};

export function TransactionOutcome({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDateTime } = useFormatters();
  const { state, kind, failureReason } = transaction;
  const amount = formatKrw(transaction.amountKrw);
  const title =
    state === 'done' ? t(`payments.result.done.${kind}`, { amount }) : t(`payments.result.${state}`, { amount });
  useAnnouncement(title);

  return (
    <>
      <EnterTransition key={state} durationMs={motion.sheetMs} offsetY={spacing.lg} style={styles.outcome}>
        <IconTile {...STATE_APPEARANCES[state]} size="large" />
        <AppText role="heading" variant="question" color="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {formatDateTime(transaction.at)}
        </AppText>
      </EnterTransition>
      {state === 'pending' && <Banner tone="warning" message={t('payments.result.pendingMessage')} />}
      {failureReason && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={t(`errors.${failureReason}`)}
          message={t('payments.result.nothingMoved')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { marginTop: spacing.md },
});
