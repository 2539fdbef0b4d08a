import { Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The page's heading, which also names the browser tab. */
export function PageTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${title} · ${t('common.consoleName')}`}</title>
      <Title>{title}</Title>
    </>
  );
}
