import { Stack, Table, Text, Title, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StuckWorkGroup } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { StatusBadge } from '../shared/StatusBadge';
import { RetryButton } from './RetryButton';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

export function StuckWorkSection({ group: { kind, totalCount, items } }: { group: StuckWorkGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function formatAge(ageSeconds: number): string {
    if (ageSeconds >= SECONDS_PER_DAY) {
      return t('operations.age.days', { days: Math.floor(ageSeconds / SECONDS_PER_DAY) });
    }
    return ageSeconds >= SECONDS_PER_HOUR
      ? t('operations.age.hours', { hours: Math.floor(ageSeconds / SECONDS_PER_HOUR) })
      : t('operations.age.minutes', { minutes: Math.ceil(ageSeconds / 60) });
  }

  return (
    <Stack component="section" gap={4} mt="sm">
      <div>
        <Title order={2}>{t(`operations.kinds.${kind}.title`)}</Title>
        <Text size="sm" c="dimmed">
          {t(`operations.kinds.${kind}.hint`)}
        </Text>
      </div>
      <Table verticalSpacing={6} layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="42%">{t('operations.reference')}</Table.Th>
            <Table.Th>{t('operations.since')}</Table.Th>
            <Table.Th w={110}>{t('operations.waiting')}</Table.Th>
            <Table.Th w={170}>
              <VisuallyHidden>{t('common.retry')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map(({ id, claimNo, attemptCount, since, ageSeconds }) => (
            <Table.Tr key={id}>
              <Table.Td>
                <Text size="sm" fw={claimNo ? 600 : undefined}>
                  {claimNo ?? id}
                </Text>
                <Text size="xs" c="dimmed">
                  {kind === 'payout' && id}
                  {attemptCount !== null && t('operations.attempts', { attemptCount })}
                </Text>
              </Table.Td>
              <Table.Td c="dimmed">{formatDateTime(since)}</Table.Td>
              <Table.Td>
                <StatusBadge tone={ageSeconds >= SECONDS_PER_DAY ? 'error' : 'warning'}>
                  {formatAge(ageSeconds)}
                </StatusBadge>
              </Table.Td>
              <Table.Td ta="right">
                <RetryButton target={{ kind, id }} reference={claimNo ?? id} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {totalCount > items.length && (
        <Text size="sm" c="dimmed" ta="center">
          {t('operations.oldestOnly', { listedCount: items.length, totalCount })}
        </Text>
      )}
    </Stack>
  );
}
