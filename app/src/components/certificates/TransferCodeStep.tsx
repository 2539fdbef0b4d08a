import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CertificateTransfer } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';
import { Button } from '../shared/Button';
import { ExpiringCodeCard } from '../shared/ExpiringCodeCard';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';
import { StepScreen } from '../shared/StepScreen';

export function TransferCodeStep({
  transfer,
  onRestart,
}: {
  transfer: CertificateTransfer;
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingSeconds = useCountdown(transfer.expiresInSeconds);
  const title = t('certificates.transfer.send');

  if (remainingSeconds === 0) {
    return (
      <Screen title={title} background="surface">
        <StatusView
          icon="time-outline"
          tone="warning"
          title={t('certificates.transfer.expired')}
          message={t('certificates.transfer.expiredMessage')}
        >
          <Button label={t('common.retry')} onPress={onRestart} />
        </StatusView>
      </Screen>
    );
  }
  return (
    <StepScreen
      header={{ title }}
      question={t('certificates.transfer.enterOnPhone')}
      description={t('certificates.transfer.phoneInstructions')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ExpiringCodeCard
        label={t('certificates.transfer.codeLabel')}
        code={transfer.code}
        remainingSeconds={remainingSeconds}
        totalSeconds={transfer.expiresInSeconds}
      />
    </StepScreen>
  );
}
