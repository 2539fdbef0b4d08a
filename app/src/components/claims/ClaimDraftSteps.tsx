import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { Claim } from '../../api/types';
import { useAccidentForm } from '../../hooks/useAccidentForm';
import { useClaimUploads } from '../../hooks/useClaimUploads';
import { hasAccidentDetails } from '../../lib/claims';
import { AccountLoader } from '../payment-accounts/AccountLoader';
import { BackGuard } from '../shared/BackGuard';
import { DeleteDraftButton } from '../shared/DeleteDraftButton';
import type { StepHeader } from '../shared/StepScreen';
import { useToast } from '../shared/Toast';
import { AccidentStep } from './AccidentStep';
import { type ClaimStep, getPreviousStep, getStepProgress } from './claimSteps';
import { DocumentsStep } from './DocumentsStep';
import { PolicyStep } from './PolicyStep';
import { ReviewStep } from './ReviewStep';

/** Holds the form and the uploads, so that neither is lost between steps. */
export function ClaimDraftSteps({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { updateClaim, deleteClaim } = useClaimDraftApi(claim.id);
  const form = useAccidentForm(claim);
  const uploadQueue = useClaimUploads(claim);
  const [step, setStep] = useState<ClaimStep>(hasAccidentDetails(claim) ? 'documents' : 'accident');
  const previousStep = getPreviousStep(step);
  const hasUploads = uploadQueue.uploads.length > 0;
  const exitToList = (): void => navigation.dispatch(StackActions.popTo('Claims'));

  const save = useMutation({
    mutationFn: form.flushFields,
    onSuccess() {
      showToast(t('common.draft.saved'));
      exitToList();
    },
    // That step shows the error at its field.
    onError: () => setStep('accident'),
  });

  function saveDraft(): void {
    if (hasUploads) {
      showToast(t('documents.unfinished'));
    } else {
      save.mutate();
    }
  }

  async function changePolicy(contractId: string): Promise<void> {
    const { accidentDate } = await updateClaim({ contractId });
    // The server drops a date that the new policy does not cover. Saving it again shows the cause at its field.
    if (accidentDate === null && form.accidentDate.value !== null) {
      form.accidentDate.setValue(form.accidentDate.value);
    }
    setStep('accident');
  }

  const header: StepHeader = {
    title: t('claims.file'),
    progress: getStepProgress(step),
    action: { label: t('common.draft.save'), isBusy: save.isPending, onPress: saveDraft },
  };
  const deleteButton = <DeleteDraftButton onDelete={() => deleteClaim().then(exitToList)} />;
  return (
    <>
      {step === 'policy' && (
        <PolicyStep header={header} initialContractId={claim.contractId} onSubmit={changePolicy}>
          {deleteButton}
        </PolicyStep>
      )}
      {step === 'accident' && (
        <AccidentStep header={header} claim={claim} form={form} onNext={() => setStep('documents')}>
          {deleteButton}
        </AccidentStep>
      )}
      {step === 'documents' && (
        <DocumentsStep header={header} claim={claim} uploadQueue={uploadQueue} onNext={() => setStep('review')}>
          {deleteButton}
        </DocumentsStep>
      )}
      {step === 'review' && (
        <AccountLoader title={header.title} initialAccountId={claim.payoutAccountId ?? undefined}>
          {(accountProps) => <ReviewStep header={header} claim={claim} {...accountProps} />}
        </AccountLoader>
      )}
      <BackGuard
        onStepBack={previousStep && (() => setStep(previousStep))}
        hasUnsavedInput={!form.isSaved || hasUploads}
      />
    </>
  );
}
