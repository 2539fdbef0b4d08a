import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetOverview } from '../../api/assets';
import { useInstitutions } from '../../api/connections';
import type { AssetOverview, Institution, InstitutionList } from '../../api/types';
import { ConsentSteps } from '../../components/connections/ConsentSteps';
import { ProgressStep } from '../../components/connections/ProgressStep';
import { SelectionStep } from '../../components/connections/SelectionStep';
import { ErrorState } from '../../components/shared/ErrorState';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import type { RootScreenProps } from '../../navigation/routes';

export function LinkInstitutionsScreen({ route }: RootScreenProps<'LinkInstitutions'>): ReactNode {
  const { t } = useTranslation();
  const institutionsQuery = useInstitutions();
  const overviewQuery = useAssetOverview();
  const requestedCodes = route.params?.institutionCodes ?? [];

  if (institutionsQuery.data && overviewQuery.data) {
    return (
      <LinkSteps
        key={requestedCodes.join()}
        institutionList={institutionsQuery.data}
        overview={overviewQuery.data}
        requestedCodes={requestedCodes}
        initialIndustry={route.params?.industry}
      />
    );
  }

  const error = institutionsQuery.error ?? overviewQuery.error;
  const reloadData = (): void => void Promise.all([institutionsQuery.refetch(), overviewQuery.refetch()]);
  return (
    <Screen title={t('connections.link')} background="surface">
      {error ? <ErrorState error={error} onRetry={reloadData} /> : <Skeleton rowCounts={[1, 6]} />}
    </Screen>
  );
}

interface LinkStepsProps {
  institutionList: InstitutionList;
  overview: AssetOverview;
  requestedCodes: string[];
  initialIndustry?: Institution['industry'];
}

function LinkSteps({ institutionList, overview, requestedCodes, initialIndustry }: LinkStepsProps): ReactNode {
  const renewedCodes = institutionList.items.map(({ code }) => code).filter((code) => requestedCodes.includes(code));
  const isRenewal = renewedCodes.length > 0;
  const [selectedCodes, setSelectedCodes] = useState(renewedCodes);
  const [step, setStep] = useState<'selection' | 'consent' | 'progress'>(isRenewal ? 'consent' : 'selection');

  switch (step) {
    case 'selection':
      return (
        <SelectionStep
          initialIndustry={initialIndustry}
          institutionList={institutionList}
          connections={overview.connections}
          selectedCodes={selectedCodes}
          onChange={setSelectedCodes}
          onSubmit={() => setStep('consent')}
        />
      );
    case 'consent':
      return (
        <ConsentSteps
          selection={{
            ...institutionList,
            items: institutionList.items.filter(({ code }) => selectedCodes.includes(code)),
          }}
          kind={isRenewal ? 'renewal' : 'link'}
          onConsented={() => setStep('progress')}
          onStepBack={isRenewal ? undefined : () => setStep('selection')}
        />
      );
    case 'progress':
      return <ProgressStep overview={overview} institutionCodes={selectedCodes} />;
  }
}
