import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Dialog } from './Dialog';

interface ConfirmActionDialogProps {
  title: string;
  message: string;
  actionLabel: string;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmActionDialog({
  title,
  message,
  actionLabel,
  onConfirm,
  onClose,
}: ConfirmActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog
      title={title}
      message={message}
      errorMessage={action.error ? getErrorMessage(action.error) : undefined}
      confirmAction={{ label: actionLabel, isBusy: action.isPending, onPress: action.mutate }}
      dismissAction={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}
