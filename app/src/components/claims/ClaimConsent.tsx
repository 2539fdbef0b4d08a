import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Checkbox } from '../shared/Checkbox';

export function ClaimConsent({ isChecked, onToggle }: { isChecked: boolean; onToggle: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.consent}>
      <Checkbox label={t('claims.consent.label')} weight="semibold" isChecked={isChecked} onToggle={onToggle} />
      <AppText variant="caption" color="caption">
        {t('claims.consent.details')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { marginHorizontal: spacing.xs },
});
