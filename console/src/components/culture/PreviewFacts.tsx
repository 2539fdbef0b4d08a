import { Group, Paper, Stack, Text, ThemeIcon } from '@mantine/core';
import { isEvent } from '@ondam/app/src/lib/culture';
import { formatDate } from '@ondam/app/src/lib/dateFormats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendar, IoLocation, IoPerson } from 'react-icons/io5';
import type { CultureFields } from '../../api/types';
import { getColor } from '../../theme/cssVariables';

/** The card of facts on the detail screen of a book or an event. */
export function PreviewFacts({ fields }: { fields: CultureFields }): ReactElement | null {
  const { kind, language, author, venue, startDate, endDate } = fields;
  const { t } = useTranslation('translation', { lng: language });
  const dates = [...new Set([startDate, endDate])].flatMap((date) => (date ? formatDate(date, 'full', language) : []));
  const facts = [
    { icon: IoPerson, label: t('culture.fields.author'), value: author },
    { icon: IoLocation, label: t('culture.fields.venue'), value: venue },
    {
      icon: IoCalendar,
      label: t(isEvent(kind) ? 'culture.editor.period' : 'culture.editor.releaseDate'),
      value: dates.join(' – '),
    },
  ].filter(({ value }) => Boolean(value));

  if (facts.length === 0) {
    return null;
  }
  return (
    <Paper radius="lg" p="md" mx={-8} bd={`1px solid ${getColor('border')}`}>
      <Stack gap="sm">
        {facts.map(({ icon: Icon, label, value }) => (
          <Group key={label} gap="sm" wrap="nowrap">
            <ThemeIcon variant="light" color="primary" size={40}>
              <Icon size={20} aria-hidden />
            </ThemeIcon>
            <div>
              <Text fw={600}>{value}</Text>
              <Text size="xs" c="dimmed">
                {label}
              </Text>
            </div>
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}
