import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoKeyOutline } from 'react-icons/io5';
import { useSession } from '../api/session';
import { EmptyState } from '../components/shared/EmptyState';

export function NoAccessPage(): ReactElement {
  const { t } = useTranslation();
  const { refetch, isFetching } = useSession();
  return (
    <EmptyState icon={IoKeyOutline} title={t('navigation.noAccess.title')} message={t('navigation.noAccess.message')}>
      <Button variant="light" loading={isFetching} onClick={() => void refetch()}>
        {t('navigation.noAccess.action')}
      </Button>
    </EmptyState>
  );
}
