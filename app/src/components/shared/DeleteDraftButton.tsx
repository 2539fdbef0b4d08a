import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ConfirmActionDialog } from './ConfirmActionDialog';
import { useToast } from './Toast';

export function DeleteDraftButton({ onDelete }: { onDelete: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteDraft(): Promise<void> {
    await onDelete();
    showToast(t('common.draft.deleted'));
  }

  return (
    <>
      <Button label={t('common.draft.delete')} variant="text" size="small" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmActionDialog
          title={t('common.draft.deleteTitle')}
          message={t('common.draft.deleteMessage')}
          actionLabel={t('common.delete')}
          onConfirm={deleteDraft}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
