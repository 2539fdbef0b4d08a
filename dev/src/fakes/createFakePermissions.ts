import type { PermissionName, PermissionsService, PermissionStatus } from '@ondam/app/src/services/permissions';

/** A request for an undetermined permission receives `answer`. A denial is permanent. */
export function createFakePermissions(
  statuses: Partial<Record<PermissionName, PermissionStatus>> = {},
  answer: 'granted' | 'denied' = 'granted',
): PermissionsService {
  const currentStatuses: Record<PermissionName, PermissionStatus> = {
    phone: 'notApplicable',
    storage: 'notApplicable',
    camera: 'notApplicable',
    ...statuses,
  };

  return {
    getStatus: (name) => Promise.resolve(currentStatuses[name]),

    requestPermission(name) {
      if (currentStatuses[name] === 'undetermined') {
        currentStatuses[name] = answer;
      }
      return Promise.resolve(currentStatuses[name]);
    },

    openSettings: () => Promise.resolve(),
  };
}
