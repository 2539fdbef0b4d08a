import { Center, Loader } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Center flex={1} p="xl">
      <Loader size="sm" role="progressbar" aria-label={t('common.loading')} />
    </Center>
  );
}
