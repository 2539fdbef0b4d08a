import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';

export function AssetActions({ onAddAsset }: { onAddAsset: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const buttonProps = { variant: 'tonal', size: 'small', isDisabled: isOffline, style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        icon="link"
        label={t('assets.linkInstitution')}
        onPress={() => navigation.navigate('LinkInstitutions')}
      />
      <Button {...buttonProps} icon="add" label={t('assets.addManualAsset')} onPress={onAddAsset} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});
