import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApprovalStatus, useCertificateSignInApi } from '../../api/certificateSignIn';
import type { ApprovalRequest, ApprovalStatus, CertificateProvider } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { isRetryableError } from '../../lib/apiError';
import { formatCountdown } from '../../lib/dateFormats';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { ErrorState } from '../shared/ErrorState';
import { ErrorText } from '../shared/ErrorText';
import type { IconAppearance } from '../shared/IconTile';
import { ProgressBar } from '../shared/ProgressBar';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';

const STATE_APPEARANCES: Record<ApprovalStatus['state'], IconAppearance> = {
  pending: { icon: 'phone-portrait-outline', tone: 'primary' },
  approved: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'error' },
  expired: { icon: 'time-outline', tone: 'warning' },
};

interface ApprovalStepProps {
  provider: CertificateProvider;
  request: ApprovalRequest;
  onRequestAgain: () => Promise<void>;
  onStepBack: () => void;
}

/** Waits for the member to approve in the provider's app, then signs in. */
export function ApprovalStep({ provider, request, onRequestAgain, onStepBack }: ApprovalStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const providerName = useFormatters().selectTranslation(provider.name, provider.nameEn);
  const { signInWithApproval } = useCertificateSignInApi();
  const remainingSeconds = useCountdown(request.expiresInSeconds);
  const status = useApprovalStatus(request.requestToken);
  const requestMutation = useMutation({ mutationFn: onRequestAgain });
  const { mutate: signIn, error: signInError } = useMutation({
    mutationFn: () => signInWithApproval(provider, request.requestToken),
  });

  const reportedState = status.data?.state ?? 'pending';
  const state = reportedState === 'pending' && remainingSeconds === 0 ? 'expired' : reportedState;
  useEffect(() => {
    if (state === 'approved') {
      signIn();
    }
  }, [state, signIn]);

  const error = state === 'pending' ? status.error : requestMutation.error;
  return (
    <Screen title={t(`signIn.methods.${provider.kind}`)} background="surface">
      {signInError ? (
        <ErrorState
          title={t('signIn.failed')}
          error={signInError}
          onRetry={isRetryableError(signInError) ? signIn : onStepBack}
        />
      ) : (
        <StatusView
          {...STATE_APPEARANCES[state]}
          title={t(`certificates.approval.${state}.title`, { providerName })}
          message={t(`certificates.approval.${state}.message`)}
        >
          {state === 'pending' && (
            <ProgressBar
              value={remainingSeconds}
              maxValue={request.expiresInSeconds}
              caption={t('common.code.timeLeft', { time: formatCountdown(remainingSeconds) })}
            />
          )}
          {(state === 'declined' || state === 'expired') && (
            <Button
              label={t('certificates.approval.requestAgain')}
              isBusy={requestMutation.isPending}
              onPress={requestMutation.mutate}
            />
          )}
          {error && <ErrorText message={getErrorMessage(error)} align="center" />}
        </StatusView>
      )}
      <BackGuard onStepBack={onStepBack} />
    </Screen>
  );
}
