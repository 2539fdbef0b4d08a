import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteItem } from '../../api/culture';
import type { CultureItem } from '../../api/types';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ErrorAlert } from '../shared/ErrorAlert';

interface DeleteItemDialogProps {
  item: CultureItem;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteItemDialog({ item, onDeleted, onClose }: DeleteItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: deleteItem, isPending, error } = useDeleteItem(item.id);
  return (
    <ConfirmDialog
      title={t('culture.deletion.title')}
      confirmLabel={t('culture.deletion.confirm')}
      tone="error"
      isPending={isPending}
      onConfirm={() => deleteItem(undefined, { onSuccess: onDeleted })}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('culture.deletion.message', { title: item.title })}
      </Text>
      <ErrorAlert error={error} />
    </ConfirmDialog>
  );
}
