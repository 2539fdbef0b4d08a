import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Contract } from '../../api/types';
import { useStartPayment } from '../../hooks/useStartPayment';
import { useIsOffline } from '../../state/connectionStore';
import { Button } from '../shared/Button';
import { SplitRow } from '../shared/SplitRow';

export function ContractActions({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startPayment = useStartPayment();
  const isOffline = useIsOffline();
  return (
    <SplitRow>
      {contract.availableKinds.map((kind, index) => (
        <Button
          key={kind}
          label={t(`payments.title.${kind}`)}
          variant={index === 0 ? 'filled' : 'tonal'}
          isDisabled={isOffline}
          onPress={() => startPayment(contract, kind)}
          style={styles.action}
        />
      ))}
      {contract.type === 'insurance' && (
        <Button
          label={t('claims.file')}
          variant={contract.availableKinds.length === 0 ? 'filled' : 'tonal'}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('NewClaim', { contractId: contract.id })}
          style={styles.action}
        />
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '47%' },
});
