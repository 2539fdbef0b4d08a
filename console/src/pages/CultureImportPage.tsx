import { Button, FileInput, SimpleGrid, Stack, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useImportFile } from '../api/culture';
import type { ImportState } from '../api/types';
import { ImportFailure } from '../components/culture/ImportFailure';
import { ImportFormat } from '../components/culture/ImportFormat';
import { ImportResult } from '../components/culture/ImportResult';
import { SegmentedField } from '../components/shared/SegmentedField';

const IMPORT_STATES: ImportState[] = ['unpublished', 'published'];

interface ImportValues {
  file: File | null;
  state: ImportState;
}

export function CultureImportPage(): ReactElement {
  const { t } = useTranslation();
  const { mutate: importFile, data: rows, variables: request, error, isPending } = useImportFile();
  const form = useForm<ImportValues>({
    initialValues: { file: null, state: 'unpublished' },
    validate: { file: isNotEmpty(t('culture.import.fileRequired')) },
  });

  function submitFile({ file, state }: ImportValues): void {
    if (file) {
      // A browser cannot read a chosen file again after it is corrected on disk, so each attempt needs a new choice.
      importFile({ file, state }, { onSettled: () => form.setFieldValue('file', null) });
    }
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
        <form noValidate onSubmit={form.onSubmit(submitFile)}>
          <Stack>
            <Text size="sm" c="dimmed">
              {t('culture.import.description')}
            </Text>
            <FileInput
              label={t('culture.import.file')}
              placeholder={t('culture.import.chooseFile')}
              accept=".json,application/json"
              leftSection={<IoDocumentTextOutline size={18} aria-hidden />}
              leftSectionPointerEvents="none"
              {...form.getInputProps('file')}
            />
            <SegmentedField
              label={t('culture.import.state')}
              options={IMPORT_STATES}
              getOptionLabel={(state) => t(`culture.import.states.${state}`)}
              value={form.values.state}
              onChange={(state) => form.setFieldValue('state', state)}
            />
            <Button type="submit" loading={isPending}>
              {t('culture.import.submit')}
            </Button>
            {error && <ImportFailure file={request.file} error={error} />}
          </Stack>
        </form>
        <ImportFormat />
      </SimpleGrid>
      {rows && <ImportResult fileName={request.file.name} rows={rows} />}
    </>
  );
}
