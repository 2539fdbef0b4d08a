import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaunchState } from '../../state/launchStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';

/** Replaces the whole app when the launch check fails. */
export function LaunchGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { result, storeUrl } = useLaunchState();
  if (result === 'passed') {
    return children;
  }

  const isModified = result === 'modified';
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusView
        icon={isModified ? 'warning' : 'arrow-up-circle'}
        tone={isModified ? 'error' : 'primary'}
        title={t(`launch.${result}.title`)}
        message={t(`launch.${result}.message`)}
      >
        {storeUrl !== undefined && (
          <Button label={t(`launch.${result}.action`)} onPress={() => void Linking.openURL(storeUrl)} />
        )}
      </StatusView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
