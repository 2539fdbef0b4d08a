import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** A button before the one that opens Settings. */
  action?: ReactNode;
}

export function TabHeader({ title, overline, action }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="caption" weight="semibold" color="caption" style={styles.overline}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="screenTitle" color="heading">
          {title}
        </AppText>
      </View>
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
  titles: { flex: 1, marginLeft: spacing.xs },
  overline: { textTransform: 'uppercase' },
});
