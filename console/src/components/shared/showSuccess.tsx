import { notifications } from '@mantine/notifications';
import { IoCheckmarkCircle } from 'react-icons/io5';
import { getColor } from '../../theme/cssVariables';

export function showSuccess(message: string): void {
  notifications.show({
    message,
    role: 'status',
    color: 'transparent',
    icon: <IoCheckmarkCircle size={26} color={getColor('success')} aria-hidden />,
    withCloseButton: false,
  });
}
