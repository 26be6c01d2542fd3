import type { Software } from '@/lib/matching/software';

const PLATFORMS = new Map([
  ['windows', 'windows'],
  ['mac', 'macos'],
  ['linux', 'linux'],
  ['ios', 'ios'],
  ['android', 'android'],
]);

export function platformOf(falconName: string | undefined): string {
  return PLATFORMS.get(falconName?.toLowerCase() ?? '') ?? '';
}

/**
 * A version is given only when it tells the patch level. "Ventura (13)", or a Windows build
 * without its revision, would compare as older than every fix of that release.
 */
export function operatingSystem(host: {
  platform_name?: string;
  os_version?: string;
  kernel_version?: string;
}): Software | undefined {
  const platform = platformOf(host.platform_name);
  const release = host.os_version?.trim() ?? '';
  const system = (vendor: string, name: string, version = '') => ({
    vendor,
    name,
    version,
    platform,
    format: 'os',
  });
  switch (platform) {
    case 'windows':
      return system(
        'Microsoft',
        release || 'Windows',
        /^\d+\.\d+\.\d+\.\d+$/.exec(host.kernel_version ?? '')?.[0],
      );
    case 'macos':
      return system('Apple', 'macOS', /\b\d+\.\d+\.\d+/.exec(release)?.[0]);
    case 'ios':
      return system('Apple', 'iOS', /\b\d+\.\d+(\.\d+)?/.exec(release)?.[0]);
    case 'android':
      return system('Google', 'Android');
    case 'linux': {
      const [, name = release, version] = /^(\D+) (\d[\d.]*)/.exec(release) ?? [];
      return name ? system('', name, version) : undefined;
    }
    default:
      return undefined;
  }
}
