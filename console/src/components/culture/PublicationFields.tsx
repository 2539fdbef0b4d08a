import { SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CultureForm } from '../../hooks/useCultureEditor';
import { canHaveDailyDate, PUBLICATION_STATES } from '../../lib/cultureForm';
import { SegmentedField } from '../shared/SegmentedField';
import { DateField } from './DateField';

export function PublicationFields({ form }: { form: CultureForm }): ReactElement {
  const { t } = useTranslation();
  const { state } = form.values;
  const hasDailyDate = canHaveDailyDate(form.values);
  return (
    <>
      <div>
        <SegmentedField
          label={t('culture.editor.publication')}
          options={PUBLICATION_STATES}
          getOptionLabel={(option) => t(`culture.states.${option}`)}
          value={state}
          onChange={(option) => form.setFieldValue('state', option)}
        />
        <Text size="xs" c="dimmed" mt={6}>
          {t(`culture.editor.stateHints.${state}`)} {hasDailyDate && t('culture.editor.dailyHint')}
        </Text>
      </div>
      {(state === 'scheduled' || hasDailyDate) && (
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
          {state === 'scheduled' && (
            <DateField label={t('culture.fields.publishDate')} {...form.getInputProps('publishDate')} />
          )}
          {hasDailyDate && (
            <DateField
              label={t('culture.editor.optional', { label: t('culture.fields.dailyDate') })}
              {...form.getInputProps('dailyDate')}
            />
          )}
        </SimpleGrid>
      )}
    </>
  );
}
