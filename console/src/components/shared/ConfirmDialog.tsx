import { Button, Modal, Stack } from '@mantine/core';
import type { Tone } from '@ondam/app/src/theme/colors';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { DialogActions } from './DialogActions';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  tone?: Tone;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** An Enter key that is still held from the form must not confirm. */
function ignoreKeyRepeat(event: KeyboardEvent): void {
  if (event.repeat) {
    event.preventDefault();
  }
}

export function ConfirmDialog({
  title,
  confirmLabel,
  tone,
  isPending,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal opened title={title} onClose={onClose}>
      <Stack>
        {children}
        <DialogActions onCancel={onClose}>
          <Button data-autofocus color={tone} loading={isPending} onKeyDown={ignoreKeyRepeat} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}
