import { Anchor, Group, Stack, Table, Text, Title } from '@mantine/core';
import type { Tone } from '@ondam/app/src/theme/colors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { FieldProblem, ImportedRow } from '../../api/types';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { StatusBadge } from '../shared/StatusBadge';

const RESULTS: ImportedRow['result'][] = ['created', 'duplicate', 'invalid'];
const RESULT_TONES: Record<ImportedRow['result'], Tone> = {
  created: 'success',
  duplicate: 'neutral',
  invalid: 'error',
};

export function ImportResult({ fileName, rows }: { fileName: string; rows: ImportedRow[] }): ReactElement {
  const { t } = useTranslation();
  const getProblemMessage = useProblemMessage();
  const filterRows = (result: ImportedRow['result']): ImportedRow[] => rows.filter((row) => row.result === result);
  const rowsWithInvalidFirst = [...filterRows('invalid'), ...rows.filter(({ result }) => result !== 'invalid')];

  /** Names the field by its key too, because that is what the editor must find in the file. */
  function describeProblem(problem: FieldProblem): string {
    if (problem.field === null) {
      return t('culture.import.notAnObject');
    }
    const label = t(`culture.fields.${problem.field}`, { defaultValue: problem.field });
    return `${label} (${problem.field}): ${getProblemMessage(problem)}`;
  }

  return (
    <Stack gap={8}>
      <Group gap={8} role="status">
        <Title order={2} mr={4}>
          {fileName}
        </Title>
        {RESULTS.map((result) => (
          <StatusBadge key={result} tone={filterRows(result).length > 0 ? RESULT_TONES[result] : 'neutral'}>
            {t(`culture.import.results.${result}`)} {filterRows(result).length}
          </StatusBadge>
        ))}
      </Group>
      <Table verticalSpacing={8} layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={72}>{t('culture.import.row')}</Table.Th>
            <Table.Th w="30%">{t('culture.fields.title')}</Table.Th>
            <Table.Th w={150}>{t('culture.import.result')}</Table.Th>
            <Table.Th>{t('culture.import.cause')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rowsWithInvalidFirst.map(({ rowNumber, id, title, result, problems }) => (
            <Table.Tr key={rowNumber}>
              <Table.Td c="dimmed">{rowNumber}</Table.Td>
              <Table.Td fw={600}>
                {id ? (
                  <Anchor component={Link} to={`/culture/${id}`} target="_blank" inherit>
                    {title}
                  </Anchor>
                ) : (
                  (title ?? t('culture.import.untitled'))
                )}
              </Table.Td>
              <Table.Td>
                <StatusBadge tone={RESULT_TONES[result]}>{t(`culture.import.results.${result}`)}</StatusBadge>
              </Table.Td>
              <Table.Td>
                {problems.map(describeProblem).map((description) => (
                  <Text key={description} size="sm">
                    {description}
                  </Text>
                ))}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Stack>
  );
}
