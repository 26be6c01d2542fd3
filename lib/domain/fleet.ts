import { DAY } from './time';

/** Every host is in exactly one of these. */
export const LIVENESS = ['online', 'recently_offline', 'stale'] as const;
export type Liveness = (typeof LIVENESS)[number];

/** The last three may overlap the first three, and each other. */
export const HOST_STATES = [...LIVENESS, 'outdated', 'contained', 'reduced_functionality'] as const;
export type HostState = (typeof HOST_STATES)[number];

export const HOST_STATE_LABELS: Record<HostState, string> = {
  online: 'Online',
  recently_offline: 'Recently offline',
  stale: 'Stale',
  outdated: 'Sensor outdated',
  contained: 'Contained',
  reduced_functionality: 'Reduced functionality',
};

/** Stands for a platform or sensor version that the tool did not give. */
export const UNKNOWN = 'Unknown';

export type SensorBuild = { platform: string; version: string; tag: 'n' | 'n-1' | 'n-2' | 'lts' };
export type Sensor = { platform: string | null; version: string | null };

const ONLINE_WITHIN = DAY;
const STALE_AFTER = 7 * DAY;
const SUPPORTED_RELEASES_BACK = 2;
const MINORS_PER_MAJOR = 10_000;

export function livenessOf(lastSeen: Date | null, now: Date): Liveness {
  const silence = lastSeen ? now.getTime() - lastSeen.getTime() : Infinity;
  if (silence <= ONLINE_WITHIN) return 'online';
  return silence >= STALE_AFTER ? 'stale' : 'recently_offline';
}

/** Major and minor as one number. Null for no version, which Falcon also writes 0.0.0000.0. */
function releaseOf(version: string | null): number | null {
  const parts = /^(\d{1,4})\.(\d{1,4})(?!\d)/.exec(version ?? '');
  return (parts && Number(parts[1]) * MINORS_PER_MAJOR + Number(parts[2])) || null;
}

export type SensorRule = { isOutdated(sensor: Sensor): boolean; isEstimate: boolean };

/**
 * Outdated is older than the platform's N-2 release, unless it is a long-term one. Where the vendor's
 * builds are not known, the newest release in the fleet stands for N, which is an estimate.
 */
export function sensorRule(builds: SensorBuild[], fleet: Sensor[]): SensorRule {
  const oldestSupported = new Map<string | null, number>();
  const longTerm = new Set<string>();
  for (const { platform, version, tag } of builds) {
    const release = releaseOf(version);
    if (release && tag === 'lts') longTerm.add(`${platform} ${release}`);
    if (release && tag === 'n-2')
      oldestSupported.set(platform, Math.min(release, oldestSupported.get(platform) ?? release));
  }

  const isEstimate = oldestSupported.size === 0;
  for (const { platform, version } of isEstimate ? fleet : []) {
    const floor = (releaseOf(version) ?? 0) - SUPPORTED_RELEASES_BACK;
    if (platform)
      oldestSupported.set(platform, Math.max(floor, oldestSupported.get(platform) ?? 0));
  }

  return {
    isEstimate,
    isOutdated({ platform, version }) {
      const release = releaseOf(version);
      if (!release || longTerm.has(`${platform} ${release}`)) return false;
      return release < (oldestSupported.get(platform) ?? 0);
    },
  };
}
