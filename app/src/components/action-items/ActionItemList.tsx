import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActionItems } from '../../api/actionItems';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { RetryBanner } from '../connectivity/RetryBanner';
import { ActionItemRow } from './ActionItemRow';

/** Renders nothing while the member has nothing to do. */
export function ActionItemList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useActionItems();
  if (!query.data) {
    return <RetryBanner title={t('actionItems.loadFailed')} query={query} />;
  }
  const { items } = query.data;
  if (items.length === 0) {
    return null;
  }
  return (
    <View role="list" aria-label={t('actionItems.title')} style={styles.list}>
      {items.map((item, index) => (
        <View
          key={'id' in item ? `${item.kind}:${item.id}` : item.kind}
          role="listitem"
          style={index > 0 && styles.divider}
        >
          <ActionItemRow item={item} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: spacing.md, borderRadius: radius.control, backgroundColor: colors.warningContainer },
  divider: { borderTopWidth: 1, borderTopColor: colors.warningBorder },
}));
