export const ROLES = ['clerk', 'guard', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface StaffMember {
  uid: string;
  name: string;
  role: Role;
  active: boolean;
  revision: number;
}

export type Permission = 'sell' | 'scan' | 'manageOffice';

const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  admin: ['sell', 'scan', 'manageOffice'],
  clerk: ['sell', 'scan'],
  guard: ['scan'],
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[role].includes(permission);
}
