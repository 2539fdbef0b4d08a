import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpDraftApi } from '../../api/irp';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { IrpApplication } from '../../api/types';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { AccountChoiceStep } from '../payment-accounts/AccountChoiceStep';
import { BackGuard } from '../shared/BackGuard';
import type { StepHeader } from '../shared/StepScreen';
import { ContributionStep } from './ContributionStep';
import { type Employment, EmployerStep } from './EmployerStep';
import { IdPhotoStep } from './IdPhotoStep';

const STEPS = ['employer', 'contribution', 'account', 'photo'] as const;

type Step = (typeof STEPS)[number];

interface IrpApplicationStepsProps {
  draft: IrpApplication | undefined;
  /** The draft, or else a rejected application that the member is correcting. */
  initialValues: IrpApplication | undefined;
  maxMonthlyKrw: string;
}

export function IrpApplicationSteps({ draft, initialValues, maxMonthlyKrw }: IrpApplicationStepsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveDraft, uploadPhoto } = useIrpDraftApi();
  const uploadQueue = useUploadQueue(uploadPhoto);
  const selection = useAccountSelection(usePaymentAccounts().data?.items, initialValues?.linkedAccount.id);
  const [employment, setEmployment] = useState<Employment>({
    type: initialValues?.isSelfEmployed ? 'selfEmployed' : 'employee',
    employer: initialValues?.employer ?? '',
  });
  const [amountText, setAmountText] = useState(initialValues?.monthlyKrw ?? '');
  const [requestedStep, setStep] = useState<Step>(draft ? 'photo' : 'employer');
  // The draft can be deleted on another channel. The account step saves it again.
  const step = requestedStep === 'photo' && !draft ? 'account' : requestedStep;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const header: StepHeader = { title: t('irp.open'), progress: { stepNumber: stepIndex + 1, stepCount: STEPS.length } };

  function confirmAmount(monthlyKrw: string): void {
    setAmountText(monthlyKrw);
    setStep('account');
  }

  async function saveDetails(paymentAccountId: string): Promise<void> {
    const isSelfEmployed = employment.type === 'selfEmployed';
    const employer = isSelfEmployed ? undefined : employment.employer;
    await saveDraft({ employer, isSelfEmployed, paymentAccountId, monthlyKrw: amountText });
    setStep('photo');
  }

  return (
    <>
      {step === 'employer' && (
        <EmployerStep
          header={header}
          employment={employment}
          onChange={setEmployment}
          onNext={() => setStep('contribution')}
        />
      )}
      {step === 'contribution' && (
        <ContributionStep
          header={header}
          text={amountText}
          maxMonthlyKrw={maxMonthlyKrw}
          onChangeText={setAmountText}
          onNext={confirmAmount}
        />
      )}
      {step === 'account' && (
        <AccountChoiceStep
          question={t('irp.account.question')}
          description={t('irp.account.description')}
          submitLabel={t('common.next')}
          header={header}
          selection={selection}
          onSubmit={saveDetails}
        />
      )}
      {step === 'photo' && draft && (
        <IdPhotoStep
          header={header}
          draft={draft}
          uploadQueue={uploadQueue}
          onExit={() => navigation.dispatch(StackActions.popTo('Irp'))}
        />
      )}
      <BackGuard
        isDraftSaved={draft !== undefined}
        onStepBack={previousStep && (() => setStep(previousStep))}
        hasUnsavedInput={
          uploadQueue.uploads.length > 0 ||
          employment.employer !== (initialValues?.employer ?? '') ||
          amountText !== (initialValues?.monthlyKrw ?? '')
        }
      />
    </>
  );
}
