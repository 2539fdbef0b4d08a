import { Stack, Text } from '@mantine/core';
import { splitStanzas } from '@ondam/app/src/lib/culture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBookmarkOutline, IoChevronBack, IoShareOutline } from 'react-icons/io5';
import type { CultureFields } from '../../api/types';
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
      {cover === null && (
        <Text size="xs" c="dimmed" ta="center" mt={4}>
          {t('culture.editor.artworkNote')}
        </Text>
      )}
      <Stack lang={language} gap="md" px={8} pt="lg">
        <div>
          <p className={classes.kind}>{translateForReader(`culture.kinds.${kind}`)}</p>
          <p className={classes.title}>{title || translateForReader('culture.fields.title')}</p>
          <Text size="sm" c="dimmed">
            {isLiterature && author}
          </Text>
        </div>
        {!isLiterature && <PreviewFacts fields={fields} />}
        {splitStanzas(body || translateForReader('culture.editor.emptyBody')).map((lines, index) => (
          <p key={index} className={classes.paragraph}>
            {lines.map((line, lineIndex) => (
              <span key={lineIndex}>{line}</span>
            ))}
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
