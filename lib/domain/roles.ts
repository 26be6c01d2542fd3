/** The roles that an Admin may give. Owner is reached only by a transfer. */
export const ASSIGNABLE_ROLES = ['admin', 'director', 'member'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

/** From most rights to fewest; each role has all the rights of those after it. */
export const ROLES = ['owner', ...ASSIGNABLE_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  director: 'Director',
  member: 'Member',
};

export function hasRole(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) <= ROLES.indexOf(needed);
}
