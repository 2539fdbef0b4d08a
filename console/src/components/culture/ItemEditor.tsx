import { Button, Group, Stack, Title } from '@mantine/core';
import { type ReactElement, type SubmitEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { Navigate, useLocation, useNavigate, useResolvedPath } from 'react-router';
import { getCoverThumbnailUrl } from '../../api/culture';
import type { CultureItem } from '../../api/types';
import { useCultureEditor } from '../../hooks/useCultureEditor';
import { isUploadRefusal } from '../../lib/apiError';
import { type ImageChange, mapToFields } from '../../lib/cultureForm';
import { IconButton } from '../shared/IconButton';
import { PageTitle } from '../shared/PageTitle';
import { showSuccess } from '../shared/toasts';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { ContentFields } from './ContentFields';
import type { CoverSource } from './CoverImage';
import { DeleteItemDialog } from './DeleteItemDialog';
import { ImageField } from './ImageField';
import classes from './ItemEditor.module.css';
import { ItemPreview } from './ItemPreview';
import { PublicationBadge } from './PublicationBadge';
import { PublicationFields } from './PublicationFields';
import { SaveFailure } from './SaveFailure';

function getCoverSource(image: ImageChange, storedItem: CultureItem | null): CoverSource {
  if (image instanceof File) {
    return image;
  }
  return image === 'unchanged' && storedItem ? getCoverThumbnailUrl(storedItem) : null;
}

/** `initialItem` is null for a new item. A save or a deletion returns to the list that opened the editor. */
export function ItemEditor({ initialItem }: { initialItem: CultureItem | null }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { search } = useLocation();
  const listPath = useResolvedPath({ pathname: '..', search }, { relative: 'path' });
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const editor = useCultureEditor(initialItem, ({ state, title }) =>
    finishEditing(t(`culture.editor.saved.${state}`, { title })),
  );
  const { form, storedItem, error, isPending, saveItem, changeImage } = editor;
  const { kind, state, image } = form.values;
  const cover = getCoverSource(image, storedItem);
  const isStateChanged = state !== (storedItem?.state ?? 'unpublished');

  function finishEditing(message: string): void {
    showSuccess(message);
    setIsFinished(true);
  }

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    saveItem();
  }

  // Rendered, not called, so that the guard is unmounted before the navigation starts.
  if (isFinished) {
    return <Navigate to={listPath} replace />;
  }
  return (
    <div className={classes.editor}>
      <form className={classes.form} autoComplete="off" onSubmit={handleSubmit}>
        <Stack className={classes.fields} gap="sm">
          <Group gap={8} ml={-8}>
            <IconButton icon={IoChevronBack} label={t('common.back')} onClick={() => void navigate(listPath)} />
            <PageTitle title={t(initialItem ? 'culture.editor.title' : 'culture.add')} />
            {storedItem && <PublicationBadge state={storedItem.state} />}
          </Group>
          <ContentFields form={form} />
          <ImageField cover={cover} kind={kind} error={isUploadRefusal(error) ? error : null} onChange={changeImage} />
        </Stack>
        <Stack className={classes.actions} gap="sm">
          <PublicationFields form={form} />
          <SaveFailure editor={editor} />
          <Group>
            {storedItem?.state === 'unpublished' && (
              <Button variant="light" color="error" onClick={() => setIsDeleting(true)}>
                {t('culture.deletion.action')}
              </Button>
            )}
            <Button type="submit" miw={160} ml="auto" loading={isPending}>
              {t(isStateChanged ? `culture.editor.actions.${state}` : 'common.save')}
            </Button>
          </Group>
        </Stack>
      </form>
      <div className={classes.preview}>
        <Title order={2}>{t('culture.editor.preview')}</Title>
        <ItemPreview fields={mapToFields(form.values, storedItem)} cover={cover} />
      </div>
      {form.isDirty() && <UnsavedChangesGuard />}
      {isDeleting && storedItem && (
        <DeleteItemDialog
          item={storedItem}
          onDeleted={() => finishEditing(t('culture.deletion.done', { title: storedItem.title }))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </div>
  );
}
