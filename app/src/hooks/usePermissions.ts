import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { CertificatePermissionName, PermissionName, PermissionStatus } from '../services/permissions';

/** Denying either one makes sign-in by certificate unavailable. */
export const CERTIFICATE_PERMISSIONS: CertificatePermissionName[] = ['phone', 'storage'];

interface Permissions {
  /** Undefined until the device has answered. Read again on each return to the app. */
  statuses: Record<PermissionName, PermissionStatus> | undefined;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => void;
}

export function usePermissions(): Permissions {
  const { permissions } = useRuntime().services;
  const { data: statuses, refetch } = useQuery({
    queryKey: ['permissions'],
    queryFn: async () => ({
      phone: await permissions.getStatus('phone'),
      storage: await permissions.getStatus('storage'),
      camera: await permissions.getStatus('camera'),
    }),
    staleTime: 0,
  });
  return {
    statuses,
    async requestPermission(name) {
      const status = await permissions.requestPermission(name);
      await refetch();
      return status;
    },
    openSettings: () => void permissions.openSettings(),
  };
}
