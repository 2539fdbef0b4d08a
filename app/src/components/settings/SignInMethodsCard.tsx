import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthMethodList } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getSeoulDate } from '../../lib/dates';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { BiometricsRow } from './BiometricsRow';
import { SettingsRow } from './SettingsRow';

export function SignInMethodsCard({ items, currentDevice }: AuthMethodList): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const activePin = items.find(({ kind }) => kind === 'pin');
  const certificateCount = items.filter(({ kind }) => kind !== 'pin' && kind !== 'biometric').length;
  return (
    <Card>
      <SettingsRow
        icon="keypad"
        tone="primary"
        title={t('signIn.methods.pin')}
        subtitle={
          activePin && t('security.pinSetOn', { date: formatDate(getSeoulDate(activePin.registeredAt), 'full') })
        }
        trailing={!activePin && <Badge label={t('security.pinLocked')} tone="error" />}
        onPress={() =>
          activePin ? navigation.navigate('ChangePin') : navigation.navigate('ResetPin', { reason: 'locked' })
        }
      />
      <BiometricsRow isDeviceRegistered={currentDevice.isRegistered} />
      <SettingsRow
        icon="ribbon"
        tone="primary"
        title={t('certificates.title')}
        subtitle={
          certificateCount > 0 ? t('security.certificateCount', { certificateCount }) : t('security.noCertificates')
        }
        onPress={() => navigation.navigate('Certificates')}
      />
    </Card>
  );
}
