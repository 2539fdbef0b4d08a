import { Center, Group, Paper, SegmentedControl, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS, selectLanguage } from '../../i18n/i18n';
import { getColor } from '../../theme/cssVariables';
import { Logo } from '../shared/Logo';

const BACKGROUND = `linear-gradient(${getColor('primaryContainer')}, ${getColor('background')} 60%)`;

export function AuthLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Center component="main" mih="100dvh" p="md" bg={BACKGROUND}>
      <Stack w="100%" maw={440}>
        <Group justify="space-between">
          <Logo />
          <SegmentedControl
            w={160}
            aria-label={t('settings.language')}
            data={LANGUAGE_OPTIONS}
            value={language}
            onChange={selectLanguage}
          />
        </Group>
        <Paper radius="xl" p={{ base: 16, xs: 28 }} bd={`1px solid ${getColor('border')}`}>
          {children}
        </Paper>
      </Stack>
    </Center>
  );
}
