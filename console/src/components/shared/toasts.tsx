import { notifications } from '@mantine/notifications';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { getColor } from '../../theme/cssVariables';

let successToastId = '';

/** Replaces the previous success, so that a fast reviewer reads the latest decision and no failure waits in a queue. */
export function showSuccess(message: string): void {
  notifications.hide(successToastId);
  successToastId = notifications.show({
    message,
    role: 'status',
    color: 'transparent',
    icon: <IoCheckmarkCircle size={26} color={getColor('success')} aria-hidden />,
    withCloseButton: false,
  });
}

/** Stays until it is closed. */
export function showFailure(message: string, closeLabel: string): void {
  notifications.show({
    message,
    color: 'transparent',
    icon: <IoAlertCircle size={26} color={getColor('error')} aria-hidden />,
    autoClose: false,
    closeButtonProps: { 'aria-label': closeLabel },
  });
}
