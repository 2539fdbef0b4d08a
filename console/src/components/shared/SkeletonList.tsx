import { Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function SkeletonList({ rowCount, rowHeight }: { rowCount: number; rowHeight: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={8} role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} h={rowHeight} radius="lg" />
      ))}
    </Stack>
  );
}
