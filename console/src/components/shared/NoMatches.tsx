import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from './EmptyState';

export function NoMatches({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={IoSearchOutline} title={t('common.noMatches.title')} message={t('common.noMatches.message')}>
      <Button variant="light" onClick={onClearFilters}>
        {t('common.clearFilters')}
      </Button>
    </EmptyState>
  );
}
