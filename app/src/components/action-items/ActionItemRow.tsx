import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActionItem } from '../../api/types';
import { useActionItemLabels } from '../../hooks/useActionItemLabels';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useOpenActionItem } from '../../hooks/useOpenActionItem';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

const ICONS: Record<ActionItem['kind'], IconName> = {
  claim_documents: 'document-attach',
  claim_payout: 'alert-circle',
  overdue_premium: 'alert-circle',
  pending_transaction: 'time',
  shortfall: 'wallet',
  consent_ending: 'hourglass',
  consent_ended: 'hourglass',
  connection_failed: 'unlink',
  claim_draft: 'create',
  irp_draft: 'create',
};

export function ActionItemRow({ item }: { item: ActionItem }): ReactNode {
  const { title, detail } = useActionItemLabels(item);
  const openItem = useOpenActionItem();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable onPress={() => openItem(item)} style={styles.row}>
      {!isCompact && <Icon name={ICONS[item.kind]} color="warning" />}
      <View style={styles.labels}>
        <AppText variant="secondary" weight="semibold" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
