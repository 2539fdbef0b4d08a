import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateClaim } from '../../api/claimDrafts';
import { getStepProgress } from '../../components/claims/claimSteps';
import { DraftReminder } from '../../components/claims/DraftReminder';
import { PolicyStep } from '../../components/claims/PolicyStep';
import type { RootScreenProps } from '../../navigation/routes';

/** The first step, before a draft exists. */
export function NewClaimScreen({ route, navigation }: RootScreenProps<'NewClaim'>): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: createClaim } = useCreateClaim();

  async function startDraft(contractId: string): Promise<void> {
    const { id } = await createClaim(contractId);
    navigation.replace('EditClaim', { claimId: id });
  }

  return (
    <PolicyStep
      header={{ title: t('claims.file'), progress: getStepProgress('policy') }}
      initialContractId={route.params?.contractId}
      onSubmit={startDraft}
    >
      <DraftReminder />
    </PolicyStep>
  );
}
