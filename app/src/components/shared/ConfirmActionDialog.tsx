import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { DialogPanel } from './Dialog';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmActionDialogProps {
  title: string;
  message: string;
  actionLabel: string;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmActionDialog(props: ConfirmActionDialogProps): ReactNode {
  return (
    <ModalOverlay label={props.title} position="center" onClose={props.onClose}>
      <ConfirmActionPanel {...props} />
    </ModalOverlay>
  );
}

/** The dialog without its modal, for use inside one that is already open. */
export function ConfirmActionPanel({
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
    <DialogPanel
      title={title}
      message={message}
      errorMessage={action.error ? getErrorMessage(action.error) : undefined}
      confirmAction={{ label: actionLabel, isBusy: action.isPending, onPress: action.mutate }}
      dismissAction={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}
