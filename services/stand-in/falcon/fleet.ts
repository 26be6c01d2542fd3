import path from 'node:path';
import { DAY, HOUR, shift } from '@/lib/domain/time';
import { seeded, type Random } from '../random';
import { firstSeenAt, hexId, recorded, sampleCves } from '../vendors';
import { STORY_PRODUCTS, type World } from '../world';
import type { Wire } from './fql';
import { DESKTOP_SHARE, generateHost, type FleetKeys, type Host } from './hosts';
import { alertRecord, applicationRecord, vulnerabilityRecord } from './records';
import { Table } from './table';

export type FleetSpec = {
  region: string;
  hosts: number;
  /** Spotlight records in all, the story's included. The world needs a CVE for each on a host. */
  findings: number;
  /** Beside the story's programs. */
  programsPerHost: number;
  detections: number;
};

export type Fleet = {
  keys: FleetKeys;
  /** By number. A removed host leaves a gap. */
  hosts: (Host | undefined)[];
  vulnerabilities: Table;
  applications: Table;
  alerts: Table;
};

/** Which hosts run the story's programs, as shares of those that can. The first host has both CVEs. */
const STORY = [
  { name: 'vpn', cveId: 'CVE-2099-0003', from: 0, share: 0.08 },
  { name: 'archiver', cveId: 'CVE-2099-0004', from: 0, share: 0.2 },
  { name: 'browser', from: 0.3, share: 0.25 },
  { name: 'notes', from: 0.6, share: 0.1 },
] as const;

function emptyFleet(keys: FleetKeys, hosts: Host[]): Fleet {
  return {
    keys,
    hosts,
    vulnerabilities: new Table(),
    applications: new Table(),
    alerts: new Table(),
  };
}

/** Returns how many findings it added, which is `allowed` at most. */
function addStory(fleet: Fleet, world: World, random: Random, allowed: number): number {
  const desktops = fleet.hosts.length * DESKTOP_SHARE;
  let added = 0;
  for (const entry of STORY) {
    const { vendor, product, installed } = STORY_PRODUCTS[entry.name];
    const [first, count] = [Math.floor(desktops * entry.from), Math.ceil(desktops * entry.share)];
    const program = { vendor, name: product, version: installed };
    const installedAt = shift(world.startedAt, -30 * DAY);
    fleet.applications.add(product, applicationRecord(program, installedAt), first, count);
    const cve = 'cveId' in entry ? world.find(entry.cveId) : undefined;
    if (!cve) continue;
    const record = vulnerabilityRecord(cve, firstSeenAt(world, random, cve), installed);
    const reported = Math.min(count, allowed - added);
    fleet.vulnerabilities.add(cve.id, record, first, reported);
    added += reported;
  }
  return added;
}

function addFindings(fleet: Fleet, world: World, random: Random, total: number): void {
  const size = fleet.hosts.length;
  const wanted = Math.min(total, Math.ceil(Math.max(3 * Math.sqrt(total), (2 * total) / size)));
  const cves = sampleCves(world, random, wanted);
  let left = Math.min(total, cves.length * size);
  for (const [index, cve] of cves.entries()) {
    const later = cves.length - index - 1;
    const share = Math.round((left / (later + 1)) * (0.2 + 1.6 * random.next()));
    const count = Math.min(size, left, Math.max(share, left - later * size));
    const record = vulnerabilityRecord(cve, firstSeenAt(world, random, cve));
    fleet.vulnerabilities.add(cve.id, record, random.int(0, size - count), count);
    left -= count;
  }
}

/** Products that the world has CVEs for, in versions newer than any fix. */
function addPrograms(fleet: Fleet, world: World, random: Random, perHost: number): void {
  const size = fleet.hosts.length;
  for (let slot = 0; slot < perHost; slot++) {
    const cuts = [0, Math.floor(size * random.next()), size];
    for (const part of [0, 1]) {
      const { vendor, product } = world.generated(random.int(0, world.generatedCount - 1));
      const program = { vendor, name: product, version: `${15 + slot}.${random.int(0, 9)}.0` };
      const record = applicationRecord(
        program,
        shift(world.startedAt, -random.int(2, 2000) * HOUR),
      );
      const [first = 0, end = 0] = cuts.slice(part);
      fleet.applications.add(`${product} ${program.version}`, record, first, end - first);
    }
  }
}

export function generateFleet(world: World, tenant: number, spec: FleetSpec): Fleet {
  const { seed } = world;
  const keys = { seed, tenant, cid: hexId(32, seed, tenant), size: spec.hosts };
  const hosts = Array.from({ length: spec.hosts }, (_, index) => generateHost(keys, index));
  const fleet = emptyFleet(keys, hosts);
  if (spec.hosts === 0) return fleet;
  const random = seeded(seed, tenant, -1);
  addFindings(fleet, world, random, spec.findings - addStory(fleet, world, random, spec.findings));
  addPrograms(fleet, world, random, world.generatedCount ? spec.programsPerHost : 0);
  for (let number = 0; number < spec.detections; number++) {
    const record = alertRecord(tenant + number, shift(world.startedAt, -random.int(1, 400) * HOUR));
    const host = (2 + number * 7) % Math.ceil(spec.hosts * 0.6);
    fleet.alerts.add(`alert-${number}`, record, host);
  }
  return fleet;
}

/** The first tenant holds the recorded walks; the others, the single Spotlight records. */
export function recordedFleet(corpus: string, tenant: number): Fleet {
  const read = <T = Wire>(prefix: string) =>
    recorded<T>(path.join(corpus, 'falcon'), prefix, 'resources');
  const hosts = read<Host['record']>(tenant === 0 ? 'devices' : 'devices-mac-2');
  const keys = { seed: 0, tenant, cid: hexId(32, 0, tenant), size: hosts.length };
  const fleet = emptyFleet(
    keys,
    hosts.map((record) => ({ record })),
  );
  // A recorded row names its own host.
  const add = (table: Table, prefix: string) =>
    read(prefix).forEach((record, index) => table.add(`${prefix}-${index}`, record, -1));
  if (tenant === 0) {
    add(fleet.vulnerabilities, 'spotlight-page');
    add(fleet.applications, 'applications');
    add(fleet.alerts, 'alerts');
  } else {
    add(fleet.vulnerabilities, 'spotlight-mac');
    add(fleet.vulnerabilities, 'spotlight-host');
  }
  return fleet;
}
