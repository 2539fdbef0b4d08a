import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimState } from '../../api/types';
import { FilterSelect } from '../shared/FilterSelect';

interface StateFilterProps {
  states: readonly ClaimState[];
  /** Names the list that shows while no state is chosen. */
  anyLabel: string;
}

export function StateFilter({ states, anyLabel }: StateFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterSelect
      name="state"
      label={t('common.status')}
      anyLabel={anyLabel}
      options={states}
      getOptionLabel={(state) => t(`review.states.${state}`)}
    />
  );
}
