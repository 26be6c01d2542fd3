import { DAY, HOUR } from '@/lib/domain/time';
import { seeded } from '../random';
import { hexId } from '../vendors';
import type { Wire } from './fql';

/** A device record. Without a `last_seen`, the host was last seen `silentMs` ago, whenever asked. */
export type Host = { record: Wire & { device_id: string; hostname: string }; silentMs?: number };

const windows = (os_version: string, kernel_version: string, product_type_desc: string) => ({
  platform_name: 'Windows',
  os_version,
  kernel_version,
  product_type_desc,
});
const mac = (os_version: string, kernel_version: string) => ({
  platform_name: 'Mac',
  os_version,
  kernel_version,
  product_type_desc: 'Workstation',
});
const linux = (os_version: string, kernel_version: string) => ({
  platform_name: 'Linux',
  os_version,
  kernel_version,
  product_type_desc: 'Server',
});

/** In the order of the hosts' numbers, each up to a share of the fleet. Names go by tenant. */
const KINDS = [
  {
    upTo: 0.12,
    systems: [
      windows('Windows Server 2022', '10.0.20348.3089', 'Server'),
      windows('Windows Server 2019', '10.0.17763.6775', 'Server'),
    ],
    names: ['app-prod sql-prod file-hq print-hq', 'erp-ams wms-rtm mail-ams scan-rtm'],
  },
  {
    upTo: 0.62,
    systems: [
      windows('Windows 11', '10.0.26100.4061', 'Workstation'),
      windows('Windows 10', '10.0.19045.5854', 'Workstation'),
    ],
    names: ['FIN-LT SALES-LT HR-WS OPS-WS', 'DEPOT-PC PLAN-NB CUSTOMS-NB DESK-PC'],
  },
  {
    upTo: 0.82,
    systems: [mac('Sequoia (15)', '24.5.0'), mac('Sonoma (14)', '23.6.0')],
    names: ['eng-mbp design-mbp', 'studio-mac board-mac'],
  },
  {
    upTo: 1,
    systems: [linux('Ubuntu 22.04', '5.15.0-139-generic'), linux('RHEL 9.4', '5.14.0-427.el9')],
    names: ['web-prod k8s-node ci-runner', 'edi-gw track-api queue-fra'],
  },
];

/** The share of a fleet, from its first host, that runs Windows or macOS. */
export const DESKTOP_SHARE = 0.82;

const RELEASES = [
  { minor: 32, tag: 'n' },
  { minor: 31, tag: 'n-1' },
  { minor: 30, tag: 'n-2' },
];
const buildNumber = (platform: string, minor: number) => 17_200 + minor * 100 + platform.length;

export function sensorBuilds(platform: string): Wire[] {
  const name = platform.charAt(0).toUpperCase() + platform.slice(1);
  const build = (minor: number, suffix: string, lts = false) => ({
    build: `${buildNumber(platform, minor)}${suffix}`,
    sensor_version: `7.${minor}.${buildNumber(platform, minor)}${lts ? ' (LTS)' : ''}`,
    platform: name,
    stage: 'prod',
    is_lts_build: lts,
  });
  return [
    ...RELEASES.map(({ minor, tag }, index) => build(minor, `|${tag}|tagged|${index + 1}`)),
    ...[32, 31, 30, 29, 28].map((minor) => build(minor, '')),
    build(26, '', true),
  ];
}

export type FleetKeys = { seed: number; tenant: number; cid: string; size: number };

/** States go by the host's number, so that even a fleet of ten has each of them. */
export function generateHost({ seed, tenant, cid, size }: FleetKeys, index: number): Host {
  const random = seeded(seed, tenant, index);
  const kind = KINDS.find(({ upTo }) => index < upTo * size) ?? (KINDS[1] as (typeof KINDS)[1]);
  const system = random.pick(kind.systems);
  const prefix = random.pick((kind.names[tenant % 2] ?? '').split(' '));
  const site = tenant > 1 ? `t${tenant}-` : '';
  const minor = index % 9 === 4 ? random.pick([24, 28, 29]) : random.pick([32, 32, 31, 31, 30]);
  let silentMs = random.int(0, 6) * HOUR;
  if (index % 8 === 5) silentMs = random.int(2, 5) * DAY;
  if (index % 13 === 3) silentMs = random.int(9, 40) * DAY;
  return {
    silentMs,
    record: {
      device_id: hexId(32, seed, tenant, index, 1),
      cid,
      hostname: tenant === 0 && index === 0 ? 'db-prod-7' : `${site}${prefix}-${index + 100}`,
      ...system,
      agent_version: `7.${minor}.${buildNumber(system.platform_name, minor)}.0`,
      status: index % 37 === 2 ? 'contained' : 'normal',
      reduced_functionality_mode: index % 29 === 6 ? 'yes' : 'no',
    },
  };
}
