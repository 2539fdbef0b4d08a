import type { SecurityDeviceKind } from '../../api/types';
import type { IconName } from '../shared/Icon';

export const SECURITY_DEVICE_ICONS: Record<SecurityDeviceKind, IconName> = {
  digital_otp: 'timer',
  security_card: 'grid',
};
