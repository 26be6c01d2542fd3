import type { IconName } from '@/components/ui';
import { useOrg } from '@/hooks/org';
import { hasRole, type Role } from '@/lib/domain/roles';

export type Tab = {
  href: string;
  label: string;
  icon: IconName;
  needs?: Role;
  /** The first part of the addresses of the screens that belong under it. */
  under?: string[];
};

export const TABS: Tab[] = [
  { href: '/feed', label: 'Feed', icon: 'pulse', under: ['cve', 'feed-sources'] },
  { href: '/findings', label: 'Findings', icon: 'bug', under: ['finding', 'fleet'] },
  { href: '/impact', label: 'Impact', icon: 'goal' },
  { href: '/report', label: 'Report', icon: 'file', needs: 'director' },
  { href: '/settings', label: 'Settings', icon: 'gear' },
];

export function tabOf(pathname: string): Tab | undefined {
  const first = pathname.split('/')[1] ?? '';
  return TABS.find(({ href, under }) => href === `/${first}` || under?.includes(first));
}

/** The tabs that the user's role has. */
export function useTabs(): Tab[] {
  const { role } = useOrg();
  return TABS.filter(({ needs = 'member' }) => hasRole(role, needs));
}
