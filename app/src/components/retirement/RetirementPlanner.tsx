import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { useSaveRetirementPlan } from '../../api/retirement';
import type { RetirementOverview, RetirementPlan } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLivePlan } from '../../hooks/useLivePlan';
import { formatGoal, isSameGoal, parseGoal } from '../../lib/retirement';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { IconButton } from '../shared/IconButton';
import { Screen } from '../shared/Screen';
import { SubmitButton } from '../shared/SubmitButton';
import { useToast } from '../shared/Toast';
import { GoalCard } from './GoalCard';
import { NothingCounted } from './NothingCounted';
import { PlanInsights } from './PlanInsights';
import { ReadinessCard } from './ReadinessCard';

interface RetirementPlannerProps extends Pick<ScrollViewProps, 'refreshControl'> {
  overview: RetirementOverview;
  storedPlan: RetirementPlan;
  updatedAt: number;
}

export function RetirementPlanner({
  overview,
  storedPlan,
  updatedAt,
  refreshControl,
}: RetirementPlannerProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const savePlan = useSaveRetirementPlan();
  const { control, getValues, reset } = useForm({
    mode: 'onChange',
    values: formatGoal(storedPlan),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [targetAge, targetMonthlyKrw, publicPensionMonthlyKrw] = useWatch({
    control,
    name: ['targetAge', 'targetMonthlyKrw', 'publicPensionMonthlyKrw'],
  });
  const goal = useMemo(
    () => parseGoal({ targetAge, targetMonthlyKrw, publicPensionMonthlyKrw }, overview),
    [targetAge, targetMonthlyKrw, publicPensionMonthlyKrw, overview],
  );
  const { plan, isUpdating, error, retry } = useLivePlan(goal, storedPlan);
  const hasChanges = !isSameGoal(goal, storedPlan);
  const isSaved = overview.isSaved && !hasChanges;

  async function saveGoal(): Promise<void> {
    if (goal) {
      const savedValues = getValues();
      await savePlan(goal);
      // Unmarks the saved fields as edited, so that a later change from another device replaces them.
      reset(savedValues, { keepValues: true, keepDirtyValues: false });
      showToast(t('retirement.savedToast'));
    }
  }

  return (
    <Screen
      title={t('retirement.title')}
      refreshControl={refreshControl}
      aside={<PlanInsights plan={plan} overview={overview} />}
      footer={
        <SubmitButton
          label={isSaved ? t('retirement.saved') : t('retirement.save')}
          isDisabled={!goal || isSaved || isOffline}
          onSubmit={saveGoal}
        />
      }
    >
      <BackGuard hasUnsavedInput={hasChanges} />
      {!error && <OfflineBanner updatedAt={updatedAt} />}
      <ReadinessCard plan={plan} isUpdating={isUpdating} isOutdated={!goal} />
      {error && (
        <Banner
          icon="alert-circle"
          tone="error"
          title={t('retirement.previewFailed')}
          message={getErrorMessage(error)}
          trailing={<IconButton icon="refresh" label={t('common.retry')} onPress={retry} />}
        />
      )}
      {!overview.areContractsIncluded && <Banner tone="warning" message={t('retirement.contractsMissing')} />}
      {overview.areContractsIncluded && overview.countedItems.length === 0 && <NothingCounted />}
      <GoalCard control={control} ageRange={overview} />
    </Screen>
  );
}
