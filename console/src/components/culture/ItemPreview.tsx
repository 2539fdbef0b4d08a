import { Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBookmarkOutline, IoChevronBack, IoShareOutline } from 'react-icons/io5';
import type { CultureFields } from '../../api/types';
import { splitParagraphs } from '../../lib/cultureForm';
import { CoverImage, type CoverSource } from './CoverImage';
import classes from './ItemPreview.module.css';
import { PreviewFacts } from './PreviewFacts';

/** The app's detail screen, as a reader of the item's language sees it. */
export function ItemPreview({ fields, cover }: { fields: CultureFields; cover: CoverSource }): ReactElement {
  const { t, i18n } = useTranslation();
  const { kind, language, title, body, author, source } = fields;
  const translateForReader = i18n.getFixedT(language);
  const isLiterature = kind === 'literature';

  return (
    <section className={classes.screen} data-kind={kind} aria-label={t('culture.editor.preview')} tabIndex={0}>
      <div className={classes.toolbar} aria-hidden>
        <IoChevronBack size={22} />
        <IoShareOutline size={22} />
        <IoBookmarkOutline size={22} />
      </div>
      <CoverImage source={cover} kind={kind} width="100%" aspectRatio={isLiterature ? 16 / 9 : 4 / 3} />
      <Stack lang={language} gap="md" px={8} pt="lg">
        <div>
          <p className={classes.kind}>{translateForReader(`culture.kinds.${kind}`)}</p>
          <p className={classes.title}>{title || translateForReader('culture.fields.title')}</p>
          <Text size="sm" c="dimmed">
            {isLiterature && author}
          </Text>
        </div>
        {!isLiterature && <PreviewFacts fields={fields} />}
        {splitParagraphs(body || translateForReader('culture.editor.emptyBody')).map((paragraph, index) => (
          <p key={index} className={classes.paragraph}>
            {paragraph}
          </p>
        ))}
        {source && (
          <Text size="xs" c="dimmed">
            {translateForReader('culture.fields.source')}: {source}
          </Text>
        )}
      </Stack>
    </section>
  );
}
