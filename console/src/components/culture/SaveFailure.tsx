import { Alert, Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { CultureEditor } from '../../hooks/useCultureEditor';
import { hasErrorCode, isUploadRefusal } from '../../lib/apiError';
import { ErrorAlert } from '../shared/ErrorAlert';

export function SaveFailure({ editor }: { editor: CultureEditor }): ReactElement {
  const { t } = useTranslation();
  const { error, storedItem, isPending, overwriteLatest, loadLatest } = editor;

  if (isUploadRefusal(error)) {
    return <Alert color="warning">{t('culture.image.refused')}</Alert>;
  }
  if (!storedItem || !hasErrorCode(error, 'VERSION_CONFLICT')) {
    return <ErrorAlert error={error} />;
  }
  return (
    <Alert color="warning" title={t('culture.conflict.title')}>
      {t('culture.conflict.message')}
      <Group gap={4} mt={8}>
        <Button color="warning" disabled={isPending} onClick={() => overwriteLatest(storedItem.id)}>
          {t('culture.conflict.overwrite')}
        </Button>
        <Button variant="subtle" color="warning" disabled={isPending} onClick={() => loadLatest(storedItem.id)}>
          {t('culture.conflict.load')}
        </Button>
        <Button component={Link} to={`/culture/${storedItem.id}`} target="_blank" variant="subtle" color="warning">
          {t('culture.conflict.view')}
        </Button>
      </Group>
    </Alert>
  );
}
