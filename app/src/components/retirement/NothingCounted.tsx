import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';

export function NothingCounted(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.content}>
        <AppText role="heading" weight="semibold">
          {t('retirement.nothingCounted.title')}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('retirement.nothingCounted.message')}
        </AppText>
        <View style={styles.actions}>
          <Button
            label={t('retirement.nothingCounted.link')}
            variant="tonal"
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('LinkInstitutions')}
          />
          <Button
            label={t('retirement.nothingCounted.irp')}
            variant="tonal"
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('Irp')}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
