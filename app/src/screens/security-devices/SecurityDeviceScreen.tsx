import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledOtp, useSecurityDevices } from '../../api/securityDevices';
import type { SecurityDevice } from '../../api/types';
import { OtpCodeCard } from '../../components/security-devices/OtpCodeCard';
import { SecurityDeviceBadge } from '../../components/security-devices/SecurityDeviceBadge';
import { SECURITY_DEVICE_ICONS } from '../../components/security-devices/securityDeviceIcons';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import type { RootScreenProps } from '../../navigation/routes';

export function SecurityDeviceScreen({ route, navigation }: RootScreenProps<'SecurityDevice'>): ReactNode {
  const { t } = useTranslation();
  const query = useSecurityDevices();
  const { kind } = route.params;
  const securityDevice = query.data?.items.find((item) => item.kind === kind);
  useCaptureBlock();
  return (
    <Screen
      title={t(`securityDevices.kinds.${kind}`)}
      aside={<Banner message={t(`securityDevices.explanations.${kind}`)} />}
      footer={
        query.data && (
          <Button
            label={securityDevice ? t('securityDevices.replace') : t('securityDevices.register')}
            variant={securityDevice?.status === 'active' ? 'tonal' : 'filled'}
            onPress={() => navigation.navigate('RegisterSecurityDevice', { kind })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton hasHeaderCard rowCounts={[1]} />}>
        {() => securityDevice && <SecurityDeviceDetails {...securityDevice} />}
      </QueryView>
    </Screen>
  );
}

function SecurityDeviceDetails({ id, kind, status, serialLastDigits }: SecurityDevice): ReactNode {
  const { t } = useTranslation();
  const { data: otpUri } = useInstalledOtp(id);
  const otpLocation = otpUri ? t('securityDevices.otp.onThisPhone') : t('securityDevices.otp.elsewhere');
  return (
    <>
      {otpUri && status === 'active' ? <OtpCodeCard uri={otpUri} /> : null}
      <Card>
        <SettingsRow
          icon={SECURITY_DEVICE_ICONS[kind]}
          tone="pension"
          title={t(`securityDevices.kinds.${kind}`)}
          subtitle={
            kind === 'digital_otp' ? otpLocation : `${t('securityDevices.card.serialLabel')} ···${serialLastDigits}`
          }
          trailing={<SecurityDeviceBadge status={status} />}
        />
      </Card>
    </>
  );
}
