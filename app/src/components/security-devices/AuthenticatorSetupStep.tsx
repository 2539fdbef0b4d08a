import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitIntoGroups } from '../../lib/digits';
import { getOtpSetupKey, OTP_CODE_LENGTH } from '../../lib/otp';
import { AppText } from '../shared/AppText';
import { QrCode } from '../shared/QrCode';
import { TextStep } from '../shared/TextStep';

/** How a browser registers an OTP: in an authenticator app, which proves it with its first code. */
export function AuthenticatorSetupStep({
  uri,
  onSubmit,
}: {
  uri: string;
  onSubmit: (code: string) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextStep
      header={{ title: t('securityDevices.kinds.digital_otp') }}
      question={t('securityDevices.authenticator.question')}
      description={t('securityDevices.authenticator.description')}
      fieldProps={{ label: t('securityDevices.otp.codeLabel') }}
      digitCount={OTP_CODE_LENGTH}
      submitLabel={t('securityDevices.register')}
      onSubmit={onSubmit}
    >
      <QrCode text={uri} label={t('securityDevices.authenticator.qrCode')} />
      <AppText variant="caption" color="caption" align="center">
        {t('securityDevices.authenticator.setupKey')}
      </AppText>
      <AppText selectable variant="secondary" weight="semibold" align="center">
        {splitIntoGroups(getOtpSetupKey(uri), 4)}
      </AppText>
    </TextStep>
  );
}
