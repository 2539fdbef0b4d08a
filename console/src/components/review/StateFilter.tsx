import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimState } from '../../api/types';
import { FilterSelect } from '../shared/FilterSelect';

export function StateFilter({ states }: { states: readonly ClaimState[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterSelect
      name="state"
      label={t('common.status')}
      anyLabel={t('queue.anyState')}
      options={states}
      getOptionLabel={(state) => t(`review.states.${state}`)}
    />
  );
}
