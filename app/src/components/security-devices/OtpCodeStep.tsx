import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledOtp } from '../../api/securityDevices';
import type { SecurityDevice } from '../../api/types';
import { useServerClock } from '../../hooks/useServerClock';
import { generateOtpCode, OTP_CODE_LENGTH } from '../../lib/otp';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { StepScreen } from '../shared/StepScreen';
import { TextStep } from '../shared/TextStep';
import { OtpCodeCard } from './OtpCodeCard';

interface OtpCodeStepProps {
  otp: SecurityDevice;
  initialErrorMessage?: string;
  /** `getCode` is called when the request is sent, so this phone's code cannot expire while the PIN is typed. */
  onSubmit: (getCode: () => string) => void;
  /** Offered where the code must be typed, because the phone that holds the OTP may be gone. */
  onReplace: () => void;
  onStepBack: () => void;
  children?: ReactNode;
}

/** One tap on the phone that holds the OTP; a typed code anywhere else. */
export function OtpCodeStep({
  otp,
  initialErrorMessage,
  onSubmit,
  onReplace,
  onStepBack,
  children,
}: OtpCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isPending } = useInstalledOtp(otp.id);
  const clock = useServerClock();
  const isCodeUsed = clock.now < Date.parse(otp.otpUsedUntil);
  const usedCodeNotice = isCodeUsed && (
    <Banner tone="warning" icon="time" message={t('securityDevices.waitForNextCode')} />
  );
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
        {usedCodeNotice}
        {children}
        <Button label={t('securityDevices.otp.unavailable')} variant="text" size="small" onPress={onReplace} />
      </TextStep>
    );
  }
  return (
    <StepScreen
      header={header}
      question={t('securityDevices.otp.installedQuestion')}
      description={t('securityDevices.otp.installedDescription')}
      footer={
        uri && (
          <Button
            label={t('securityDevices.otp.useCode')}
            isDisabled={isCodeUsed}
            onPress={() => onSubmit(() => generateOtpCode(uri, clock.getNow()))}
          />
        )
      }
    >
      {uri ? <OtpCodeCard uri={uri} /> : null}
      {initialErrorMessage !== undefined && <ErrorText message={initialErrorMessage} />}
      {usedCodeNotice}
      {children}
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
