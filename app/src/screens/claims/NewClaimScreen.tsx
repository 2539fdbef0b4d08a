import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateClaim } from '../../api/claimDrafts';
import { useContracts } from '../../api/contracts';
import type { NewClaim } from '../../api/types';
import { getStepProgress } from '../../components/claims/claimSteps';
import { DraftReminder } from '../../components/claims/DraftReminder';
import { PolicyStep } from '../../components/claims/PolicyStep';
import { TreatmentStep } from '../../components/claims/TreatmentStep';
import { GROUP_APPEARANCES } from '../../components/contracts/contractAppearance';
import { ContractsPlaceholder } from '../../components/contracts/ContractsPlaceholder';
import { NoContracts } from '../../components/contracts/NoContracts';
import { BackGuard } from '../../components/shared/BackGuard';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { type AccidentInput, isAccidentComplete } from '../../lib/claims';
import { filterByGroup } from '../../lib/contracts';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';

export function NewClaimScreen(props: RootScreenProps<'NewClaim'>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useContracts();
  if (filterByGroup(data?.items ?? [], 'insurance').length > 0) {
    return <NewClaimSteps {...props} />;
  }
  return (
    <Screen title={t('claims.file')}>
      {data ? (
        <NoContracts {...GROUP_APPEARANCES.insurance} message={t('claims.policy.none')} />
      ) : (
        <ContractsPlaceholder error={error} skeleton={<Skeleton rowCounts={[3]} />} />
      )}
    </Screen>
  );
}

/** The steps before a draft exists. Choosing the policies creates it. */
function NewClaimSteps({ route, navigation }: RootScreenProps<'NewClaim'>): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { mutateAsync: createClaim } = useCreateClaim();
  // Chosen here, so that a double press or a retry creates no second draft.
  const [claimId] = useState(services.crypto.generateUuid);
  const [accident, setAccident] = useState<AccidentInput>({ accidentDate: null, treatmentType: null });
  const [step, setStep] = useState<'treatment' | 'policy'>('treatment');
  const header = { title: t('claims.file'), progress: getStepProgress(step) };

  async function startDraft(fields: NewClaim): Promise<void> {
    await createClaim({ ...fields, id: claimId });
    navigation.replace('EditClaim', { claimId });
  }

  return (
    <>
      {step === 'policy' && isAccidentComplete(accident) ? (
        <PolicyStep
          header={header}
          accident={accident}
          isPreselected={({ id, eligibility }) => eligibility === 'covered' || id === route.params?.contractId}
          onSubmit={startDraft}
        />
      ) : (
        <TreatmentStep header={header} accident={accident} onChange={setAccident} onNext={() => setStep('policy')}>
          <DraftReminder />
        </TreatmentStep>
      )}
      <BackGuard
        onStepBack={step === 'policy' ? () => setStep('treatment') : undefined}
        hasUnsavedInput={accident.accidentDate !== null || accident.treatmentType !== null}
      />
    </>
  );
}
