import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificateSignInApi } from '../../api/certificateSignIn';
import type { ApprovalRequest, CertificateProvider, PersonalDetails } from '../../api/types';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { hasErrorCode } from '../../lib/apiError';
import { DETAIL_FIELDS, EMPTY_DETAILS_DRAFT, PersonalDetailSteps } from '../auth/PersonalDetailSteps';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { StepScreen } from '../shared/StepScreen';
import { ApprovalStep } from './ApprovalStep';
import { ProviderList } from './ProviderList';

interface ProviderSignInProps {
  kind: CertificateProvider['kind'];
  /** A registered device's member need not type their details. */
  isMemberKnown: boolean;
  onDeviceRejected: () => void;
  onSwitchPerson: () => void;
  onOtherMethods: () => void;
}

export function ProviderSignIn({
  kind,
  isMemberKnown,
  onDeviceRejected,
  onSwitchPerson,
  onOtherMethods,
}: ProviderSignInProps): ReactNode {
  const { t } = useTranslation();
  const api = useCertificateSignInApi();
  const [provider, setProvider] = useState<CertificateProvider | null>(null);
  const [draft, setDraft] = useState(EMPTY_DETAILS_DRAFT);
  const [request, setRequest] = useState<ApprovalRequest | null>(null);
  const title = t(`signIn.methods.${kind}`);
  useCaptureBlock();

  async function requestApproval(selectedProvider: CertificateProvider, details: PersonalDetails): Promise<void> {
    try {
      setRequest(await api.requestApproval(selectedProvider, isMemberKnown ? undefined : details));
    } catch (error) {
      if (hasErrorCode(error, 'DEVICE_TOKEN_INVALID')) {
        setRequest(null);
        onDeviceRejected();
      }
      throw error;
    }
  }

  async function selectProvider(selectedProvider: CertificateProvider): Promise<void> {
    setProvider(selectedProvider);
    if (isMemberKnown) {
      await requestApproval(selectedProvider, draft.details);
    }
  }

  if (provider && request) {
    return (
      <ApprovalStep
        key={request.requestToken}
        provider={provider}
        request={request}
        onRequestAgain={() => requestApproval(provider, draft.details)}
        onStepBack={() => setRequest(null)}
      />
    );
  }
  if (provider && !isMemberKnown) {
    return (
      <PersonalDetailSteps
        getHeader={(stepNumber) => ({ title, progress: { stepNumber, stepCount: DETAIL_FIELDS.length } })}
        descriptions={{
          name: t('certificates.provider.nameDescription'),
          phone: t('certificates.provider.phoneDescription'),
        }}
        submitLabel={t('certificates.provider.sendRequest')}
        draft={draft}
        onChangeDraft={setDraft}
        onSubmit={(details) => requestApproval(provider, details)}
        onStepBack={() => setProvider(null)}
      />
    );
  }
  return (
    <StepScreen
      header={{ title }}
      question={t('certificates.provider.question')}
      description={isMemberKnown ? t('certificates.knownRecipient') : t('certificates.provider.description')}
      footer={<Button label={t('signIn.otherMethods')} variant="tonal" onPress={onOtherMethods} />}
    >
      <ProviderList kind={kind} onSelect={selectProvider} />
      {isMemberKnown && (
        <Button label={t('auth.signInAsAnother')} variant="text" size="small" onPress={onSwitchPerson} />
      )}
      <BackGuard onStepBack={onOtherMethods} />
    </StepScreen>
  );
}
