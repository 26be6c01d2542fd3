/** From most rights to fewest; each role has all the rights of those after it. */
export const ROLES = ['owner', 'admin', 'director', 'member'] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) <= ROLES.indexOf(needed);
}
