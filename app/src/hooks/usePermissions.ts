import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { PermissionName, PermissionStatus } from '../services/permissions';

/** Denying either one makes sign-in by certificate unavailable. */
export const CERTIFICATE_PERMISSIONS: PermissionName[] = ['phone', 'storage'];

interface Permissions {
  /** Undefined until the device has answered. Read again on each return to the app. */
  statuses: Record<PermissionName, PermissionStatus> | undefined;
  requestPermission: (name: PermissionName) => void;
  openSettings: () => void;
}

export function usePermissions(): Permissions {
  const { permissions } = useRuntime().services;
  const { data: statuses, refetch } = useQuery({
    queryKey: ['permissions'],
    queryFn: async () => ({
      phone: await permissions.getStatus('phone'),
      storage: await permissions.getStatus('storage'),
    }),
    staleTime: 0,
  });
  return {
    statuses,
    requestPermission: (name) => void permissions.requestPermission(name).then(() => refetch()),
    openSettings: () => void permissions.openSettings(),
  };
}
