import { List, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import classes from './ImportFormat.module.css';

const RULES = ['required', 'kinds', 'optional', 'dates'] as const;

export function ImportFormat(): ReactElement {
  const { t } = useTranslation();
  const example = {
    kind: 'literature',
    language: useLanguage(),
    title: t('culture.import.example.title'),
    body: t('culture.import.example.body'),
  };
  return (
    <Stack className={classes.format} gap={8}>
      <Title order={2}>{t('culture.import.format')}</Title>
      <List size="xs" spacing={4}>
        {RULES.map((rule) => (
          <List.Item key={rule}>{t(`culture.import.rules.${rule}`)}</List.Item>
        ))}
      </List>
      <pre className={classes.example}>{JSON.stringify([example], null, 2)}</pre>
    </Stack>
  );
}
