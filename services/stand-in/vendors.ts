import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DAY, HOUR } from '@/lib/domain/time';
import type { Severity } from '@/lib/domain/vocabulary';
import { seeded, type Random } from './random';
import type { InventedCve, World } from './world';

/** What an Admin enters to reach a tenant: the body of the request that saves an integration. */
export type TenantConnection = { region: string; credentials: Record<string, string> };

/** A refusal, which each vendor writes in its own format. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly type = '',
  ) {
    super(message);
  }
}

/** The defaults, each overridden by the entry of `given` at its place, and any further entries. */
export function tenantSpecs<Spec>(defaults: [Spec, Spec], given: Partial<Spec>[] = []): Spec[] {
  return Array.from({ length: Math.max(defaults.length, given.length) }, (_, index) => ({
    ...(defaults[index] ?? defaults[0]),
    ...given[index],
  }));
}

export function tenantAt<Tenant>(tenants: Tenant[], index: number): Tenant {
  const tenant = tenants[index];
  if (!tenant) throw new Error(`The stand-in has no tenant ${index}`);
  return tenant;
}

export function hexId(digits: number, ...keys: number[]): string {
  const random = seeded(...keys);
  let id = '';
  while (id.length < digits) id += random.int(0, 0xffffff).toString(16).padStart(6, '0');
  return id.slice(0, digits);
}

export function severityOfCve({ cvss }: InventedCve): Severity | undefined {
  if (cvss === null) return undefined;
  if (cvss >= 9) return 'critical';
  if (cvss >= 7) return 'high';
  return cvss >= 4 ? 'medium' : 'low';
}

export function describeCve({ weakness, vendor, product }: InventedCve): string {
  return `${weakness} in ${vendor} ${product} lets an attacker compromise the system.`;
}

export function requireCve(world: World, id: string): InventedCve {
  const cve = world.find(id);
  if (!cve) throw new Error(`Publish ${id} in the stand-in's world first`);
  return cve;
}

/** Up to `count` of the world's generated CVEs, of which one in seven is on KEV where it has them. */
export function sampleCves(world: World, random: Random, count: number): InventedCve[] {
  const kev: InventedCve[] = [];
  const others: InventedCve[] = [];
  const size = world.generatedCount;
  const start = random.int(0, Math.floor(size / 4));
  for (let step = 0; step < size && (kev.length < count / 7 || others.length < count); step++) {
    const cve = world.generated((start + step) % size);
    if (!cve.rejected && cve.cvss !== null) (cve.kevAddedAt ? kev : others).push(cve);
  }
  const exploited = kev.slice(0, Math.ceil(count / 7));
  return [...exploited, ...others.slice(0, count - exploited.length)];
}

/** When a tool first saw `cve`: after its publication, and at least an hour before the start. */
export function firstSeenAt(world: World, random: Random, cve: InventedCve): Date {
  const start = world.startedAt.getTime();
  const some = Math.max(start - random.next() * 80 * DAY, cve.publishedAt.getTime() + HOUR);
  return new Date(Math.min(some, start - HOUR));
}

/** The records under `field` in the recorded replies whose names start with `prefix`. */
export function recorded<T>(dir: string, prefix: string, field: string): T[] {
  return readdirSync(dir)
    .filter((name) => name.startsWith(prefix))
    .sort()
    .flatMap((name) => JSON.parse(readFileSync(path.join(dir, name), 'utf8'))[field]);
}
