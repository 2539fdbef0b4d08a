import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledOtp } from '../../api/securityDevices';
import { generateOtpCode, OTP_CODE_LENGTH } from '../../lib/otp';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { StepScreen } from '../shared/StepScreen';
import { TextStep } from '../shared/TextStep';
import { OtpCodeCard } from './OtpCodeCard';

interface OtpCodeStepProps {
  securityDeviceId: string;
  initialErrorMessage?: string;
  /** `getCode` is called when the request is sent, so this phone's code cannot expire while the PIN is typed. */
  onSubmit: (getCode: () => string) => void;
  onStepBack: () => void;
  children?: ReactNode;
}

/** One tap on the phone that holds the OTP; a typed code anywhere else. */
export function OtpCodeStep({
  securityDeviceId,
  initialErrorMessage,
  onSubmit,
  onStepBack,
  children,
}: OtpCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isPending } = useInstalledOtp(securityDeviceId);
  const header = { title: t('securityDevices.kinds.digital_otp') };

  if (!uri && !isPending) {
    return (
      <TextStep
        header={header}
        question={t('securityDevices.otp.question')}
        description={t('securityDevices.otp.description')}
        fieldProps={{ label: t('securityDevices.otp.codeLabel'), autoComplete: 'one-time-code' }}
        digitCount={OTP_CODE_LENGTH}
        initialErrorMessage={initialErrorMessage}
        submitLabel={t('common.next')}
        onSubmit={(code) => onSubmit(() => code)}
        onStepBack={onStepBack}
      >
        {children}
      </TextStep>
    );
  }
  return (
    <StepScreen
      header={header}
      question={t('securityDevices.otp.installedQuestion')}
      description={t('securityDevices.otp.installedDescription')}
      footer={
        uri && <Button label={t('securityDevices.otp.useCode')} onPress={() => onSubmit(() => generateOtpCode(uri))} />
      }
    >
      {uri ? <OtpCodeCard uri={uri} /> : null}
      {initialErrorMessage !== undefined && <ErrorText message={initialErrorMessage} />}
      {children}
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
