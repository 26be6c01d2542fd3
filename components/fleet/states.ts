import type { Href } from 'expo-router';
import type { Colour } from '@/components/ui';
import type { HostFilter } from '@/hooks/fleet';
import type { FleetCounts } from '@/lib/contract/fleet';
import type { HostState } from '@/lib/domain/fleet';

type Look = { count: keyof FleetCounts; short: string; meaning: string; color: Colour };

export const STATES: Record<HostState, Look> = {
  online: { count: 'online', short: 'Online', meaning: 'Seen within 24 hours', color: 'ok' },
  recently_offline: {
    count: 'recentlyOffline',
    short: 'Offline',
    meaning: 'Last seen 1 to 7 days ago',
    color: 'edge',
  },
  stale: { count: 'stale', short: 'Stale', meaning: 'Not seen for 7 days', color: 'edge' },
  outdated: {
    count: 'outdated',
    short: 'Outdated',
    meaning: 'Over two releases behind',
    color: 'info',
  },
  contained: {
    count: 'contained',
    short: 'Contained',
    meaning: 'Cut off from the network',
    color: 'danger',
  },
  reduced_functionality: {
    count: 'reducedFunctionality',
    short: 'Reduced',
    meaning: 'The sensor runs, but detects little',
    color: 'danger',
  },
};

/** The four bars. */
export const HEADLINE = ['online', 'stale', 'outdated', 'contained'] as const;

export function hostsHref(params: HostFilter = {}): Href {
  return { pathname: '/fleet/hosts', params };
}
