import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { isEvent } from '@ondam/app/src/lib/culture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CultureForm } from '../../hooks/useCultureEditor';
import { CULTURE_KINDS, CULTURE_LANGUAGES } from '../../lib/cultureForm';
import { SegmentedField } from '../shared/SegmentedField';
import { DateField } from './DateField';
import classes from './ItemEditor.module.css';

export function ContentFields({ form }: { form: CultureForm }): ReactElement {
  const { t } = useTranslation();
  const { kind, language } = form.values;
  const markOptional = (label: string): string => t('culture.editor.optional', { label });
  const authorLabel = t(isEvent(kind) ? 'culture.editor.artist' : 'culture.fields.author');

  return (
    <>
      <div className={classes.choices}>
        <SegmentedField
          label={t('culture.fields.kind')}
          options={CULTURE_KINDS}
          getOptionLabel={(option) => t(`culture.kinds.${option}`)}
          value={kind}
          onChange={(option) => {
            form.setFieldValue('kind', option);
            form.clearErrors();
          }}
        />
        <SegmentedField
          label={t('culture.fields.language')}
          options={CULTURE_LANGUAGES}
          getOptionLabel={(option) => t(`culture.languages.${option}`)}
          value={language}
          onChange={(option) => form.setFieldValue('language', option)}
        />
      </div>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
        <TextInput label={t('culture.fields.title')} {...form.getInputProps('title')} />
        <TextInput
          label={kind === 'book' ? authorLabel : markOptional(authorLabel)}
          {...form.getInputProps('author')}
        />
      </SimpleGrid>
      {isEvent(kind) && (
        <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm">
          <TextInput label={t('culture.fields.venue')} {...form.getInputProps('venue')} />
          <DateField label={t('culture.fields.startDate')} {...form.getInputProps('startDate')} />
          <DateField label={markOptional(t('culture.fields.endDate'))} {...form.getInputProps('endDate')} />
        </SimpleGrid>
      )}
      {kind === 'book' && (
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
          <DateField label={markOptional(t('culture.editor.releaseDate'))} {...form.getInputProps('startDate')} />
        </SimpleGrid>
      )}
      <Textarea
        label={t('culture.fields.body')}
        placeholder={t(kind === 'literature' ? 'culture.editor.stanzaHint' : 'culture.editor.paragraphHint')}
        autosize
        minRows={5}
        maxRows={10}
        {...form.getInputProps('body')}
      />
      <TextInput
        label={markOptional(t('culture.fields.source'))}
        placeholder={t('culture.editor.sourceHint')}
        {...form.getInputProps('source')}
      />
    </>
  );
}
