export const STAFF_ROLES = ['reviewer', 'editor', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];
