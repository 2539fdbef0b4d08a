import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSalaryBand } from '../../api/taxCredit';
import type { SalaryBand } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AppText } from '../shared/AppText';
import { ErrorText } from '../shared/ErrorText';
import { SegmentedControl } from '../shared/SegmentedControl';

const SALARY_BANDS: SalaryBand[] = ['lower', 'higher'];

/** Saves the band as soon as it is selected. */
export function SalaryBandField({ salaryBand }: { salaryBand: SalaryBand | null }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // The scope sends quick changes in order, so the last one is stored.
  const save = useMutation({ mutationFn: useSaveSalaryBand(), scope: { id: 'salaryBand' } });
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('taxCredit.salary')}
      </AppText>
      <SegmentedControl
        options={SALARY_BANDS.map((value) => ({ value, label: t(`taxCredit.salaryBands.${value}`) }))}
        selectedValue={save.isPending ? save.variables : salaryBand}
        onSelect={save.mutate}
      />
      {save.error && <ErrorText message={getErrorMessage(save.error)} />}
    </>
  );
}
