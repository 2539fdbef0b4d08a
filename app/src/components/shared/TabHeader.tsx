import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RefreshButton } from './RefreshButton';

interface TabHeaderProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  overline?: string;
  /** A button before the one that opens Settings. */
  action?: ReactNode;
}

export function TabHeader({ title, overline, action, refreshControl }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  // With large text, a browser's refresh button would leave the title too little width.
  const isStacked = useIsCompactLayout() && Platform.OS === 'web' && refreshControl !== undefined;
  return (
    <View style={[styles.header, isWide && styles.wideHeader, isStacked && styles.stackedHeader]}>
      <View style={[styles.titles, isStacked && styles.stackedTitles]}>
        {overline !== undefined && (
          <AppText variant="caption" weight="semibold" color="caption" style={styles.overline}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="screenTitle" color="heading">
          {title}
        </AppText>
      </View>
      {refreshControl && (
        <RefreshButton
          refreshControl={refreshControl}
          variant={isWide ? 'outlined' : 'plain'}
          style={!isWide && styles.narrowRefreshButton}
        />
      )}
      {action}
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        variant="outlined"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  wideHeader: { paddingTop: spacing.xxxl, paddingBottom: spacing.sm },
  stackedHeader: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  titles: { flex: 1, marginLeft: spacing.xs },
  stackedTitles: { flexBasis: '90%' },
  // Takes no more width from the title than its icon needs.
  narrowRefreshButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
  overline: { textTransform: 'uppercase' },
});
