import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { Claim, NewClaim, PolicyOption } from '../../api/types';
import { useAutosavedField } from '../../hooks/useAutosavedField';
import { useClaimUploads } from '../../hooks/useClaimUploads';
import { type AccidentInput, isAccidentComplete } from '../../lib/claims';
import { BackGuard } from '../shared/BackGuard';
import { DeleteDraftButton } from '../shared/DeleteDraftButton';
import type { StepHeader } from '../shared/StepScreen';
import { useToast } from '../shared/Toast';
import { getInitialStep, getPreviousStep, getStepProgress } from './claimSteps';
import { DescriptionStep } from './DescriptionStep';
import { DocumentsStep } from './DocumentsStep';
import { PolicyStep } from './PolicyStep';
import { ReviewStep } from './ReviewStep';
import { TreatmentStep } from './TreatmentStep';

/** Holds the form and the uploads, so that neither is lost between steps. */
export function ClaimDraftSteps({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { updateClaim, deleteClaim } = useClaimDraftApi(claim.id);
  const description = useAutosavedField(claim.description, (value) =>
    updateClaim({ description: value }).then((savedClaim) => savedClaim.description),
  );
  // The date and the treatment decide which policies are eligible, so they are saved together with the policies.
  const [editedAccident, setEditedAccident] = useState<AccidentInput | null>(null);
  const accident = editedAccident ?? { accidentDate: claim.accidentDate, treatmentType: claim.treatmentType };
  const uploadQueue = useClaimUploads(claim);
  const [step, setStep] = useState(getInitialStep(claim));
  const previousStep = getPreviousStep(step);
  const hasUploads = uploadQueue.uploads.length > 0;
  const canSave = step !== 'treatment' && step !== 'policy';
  const exitToList = (): void => navigation.dispatch(StackActions.popTo('Claims'));

  const save = useMutation({
    mutationFn: description.flushValue,
    onSuccess() {
      showToast(t('common.draft.saved'));
      exitToList();
    },
    // That step shows the error at its field.
    onError: () => setStep('description'),
  });

  function saveDraft(): void {
    if (hasUploads) {
      showToast(t('documents.unfinished'));
    } else {
      save.mutate();
    }
  }

  function isPreselected({ id, eligibility }: PolicyOption): boolean {
    const isStored = id === claim.contractId || claim.additionalContractIds.includes(id);
    return isStored || (editedAccident !== null && eligibility === 'covered');
  }

  async function savePolicies(fields: NewClaim): Promise<void> {
    await updateClaim(fields);
    setEditedAccident(null);
    setStep('description');
  }

  const header: StepHeader = {
    title: t('claims.file'),
    progress: getStepProgress(step),
    action: canSave ? { label: t('common.draft.save'), isBusy: save.isPending, onPress: saveDraft } : undefined,
  };
  const deleteButton = <DeleteDraftButton onDelete={() => deleteClaim().then(exitToList)} />;
  return (
    <>
      {step === 'treatment' && (
        <TreatmentStep
          header={header}
          accident={accident}
          onChange={setEditedAccident}
          onNext={() => setStep('policy')}
        >
          {deleteButton}
        </TreatmentStep>
      )}
      {step === 'policy' && isAccidentComplete(accident) && (
        <PolicyStep header={header} accident={accident} isPreselected={isPreselected} onSubmit={savePolicies}>
          {deleteButton}
        </PolicyStep>
      )}
      {step === 'description' && (
        <DescriptionStep header={header} description={description} onNext={() => setStep('documents')}>
          {deleteButton}
        </DescriptionStep>
      )}
      {step === 'documents' && (
        <DocumentsStep header={header} claim={claim} uploadQueue={uploadQueue} onNext={() => setStep('review')}>
          {deleteButton}
        </DocumentsStep>
      )}
      {step === 'review' && <ReviewStep header={header} claim={claim} onAddDocument={() => setStep('documents')} />}
      <BackGuard
        isDraftSaved
        onStepBack={previousStep && (() => setStep(previousStep))}
        hasUnsavedInput={!description.isSaved || editedAccident !== null || hasUploads}
      />
    </>
  );
}
