import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { contentColumn, pageColumn, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { RefreshButton } from './RefreshButton';

export interface ScreenHeaderProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title?: string;
  exitIcon?: 'back' | 'close';
  /** A text button at the end of the header. */
  headerAction?: ButtonProps;
  /** Icon buttons at the end of the header. */
  headerIcons?: ReactNode;
  /** Beside the sidebar the title is as large as that of a tab. */
  isPageHeader: boolean;
}

export function ScreenHeader({
  title,
  exitIcon = 'back',
  headerAction,
  headerIcons,
  refreshControl,
  isPageHeader,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonVariant = isPageHeader ? 'outlined' : 'plain';
  return (
    <View style={[styles.header, isPageHeader && styles.pageHeader]}>
      <IconButton
        icon={exitIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exitIcon}`)}
        variant={buttonVariant}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant={isPageHeader ? 'screenTitle' : 'cardTitle'}
          color={isPageHeader ? 'heading' : undefined}
          align={isPageHeader ? undefined : 'center'}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {headerAction ? (
        <Button {...headerAction} variant="text" size="small" style={styles.action} />
      ) : (
        <View style={[styles.icons, isPageHeader && styles.pageIcons]}>
          {refreshControl && <RefreshButton refreshControl={refreshControl} variant={buttonVariant} />}
          {headerIcons}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
  pageHeader: { ...pageColumn, gap: spacing.md, paddingTop: spacing.xxxl, paddingBottom: spacing.md },
  title: { flex: 1 },
  // Without icons it balances the exit button, which centers the title.
  icons: { flexDirection: 'row', minWidth: sizes.touchTarget, marginLeft: 'auto' },
  pageIcons: { gap: spacing.sm },
  action: { paddingRight: spacing.md },
});
