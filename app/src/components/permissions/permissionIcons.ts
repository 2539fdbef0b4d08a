import type { PermissionName } from '../../services/permissions';
import type { IconName } from '../shared/Icon';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  phone: 'call',
  storage: 'folder',
  camera: 'camera',
};
