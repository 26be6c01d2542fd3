import { DAY, shift } from '@/lib/domain/time';
import { seeded } from './random';

/** An invented CVE, from which every feed and vendor writes its own wire format. */
export type InventedCve = {
  id: string;
  vendor: string;
  product: string;
  /** Such as "Heap buffer overflow". */
  weakness: string;
  /** Earlier versions are affected. Null when the record names only the product. */
  fixedIn: string | null;
  cvss: number | null;
  epss: number | null;
  publishedAt: Date;
  modifiedAt: Date;
  kevAddedAt: Date | null;
  /** When the news reported attacks that came before the patch. */
  zeroDayReportedAt: Date | null;
  exploit: 'mature' | 'poc' | null;
  rejected: boolean;
};

export type WorldOptions = {
  now(): Date;
  seed?: number;
  /** How many CVEs to generate beside the story's. */
  cves?: number;
  /** False leaves out the story's CVEs. */
  story?: boolean;
};

/** What the stand-in's feeds and vendors agree on. Everything in it is invented. */
export type World = {
  seed: number;
  now(): Date;
  startedAt: Date;
  generatedCount: number;
  generated(index: number): InventedCve;
  /** The story's CVEs and those published since; one here replaces a generated one with its id. */
  written: Map<string, InventedCve>;
  /** Rises with each `publish`, for ETags. */
  version: number;
  /** Adds a CVE, or changes one, as of now. */
  publish(cve: Partial<InventedCve> & { id: string }): InventedCve;
  find(id: string): InventedCve | undefined;
  all(): Iterable<InventedCve>;
};

const VENDOR_STARTS =
  'Vel Quor Zen Ost Mir Tal Bry Nox Fen Kel Jor Lum Pra Sev Ulm Wex Yar Dov Hal Ish'.split(' ');
const VENDOR_ENDS = 'trano vexa dmere quill brook ithic ovane ustra wyrd holt nique zor'.split(' ');
const PRODUCT_STARTS =
  'Ledger Relay Harbor Prism Beacon Atlas Cinder Orbit Quarry Signal Tundra Vault'.split(' ');
const PRODUCT_ENDS =
  'Gateway Studio Server Agent Viewer Router Console Desktop Runtime Portal'.split(' ');
const WEAKNESSES = [
  'Heap buffer overflow',
  'SQL injection',
  'Path traversal',
  'Authentication bypass',
  'Cross-site scripting',
  'Use after free',
  'Command injection',
  'Unsafe deserialization',
  'Server-side request forgery',
  'Privilege escalation',
];
const SCORES = [
  3.3, 4.3, 5.3, 5.4, 5.5, 6.1, 6.1, 6.5, 7.2, 7.5, 7.5, 7.8, 7.8, 8.1, 8.8, 8.8, 9.1, 9.8, 9.8,
];
const FIRST_NUMBER = 100_000;

/** The programs that the stand-in's hosts run, beside generated ones. */
export const STORY_PRODUCTS = {
  browser: { vendor: 'Quillon Software', product: 'Lantern Browser', installed: '118.0.2' },
  vpn: { vendor: 'Norvane', product: 'TunnelGuard Client', installed: '7.2.4' },
  archiver: { vendor: 'Packrat Labs', product: 'Packrat Archiver', installed: '23.1' },
  /** Installed, with no CVE until one is published for it. */
  notes: { vendor: 'Inkwell Systems', product: 'Inkwell Notes', installed: '4.1.0' },
} as const;

function story(now: Date): (Partial<InventedCve> & { id: string })[] {
  const ago = (days: number) => shift(now, -days * DAY);
  const of = (name: keyof typeof STORY_PRODUCTS) => {
    const { vendor, product } = STORY_PRODUCTS[name];
    return { vendor, product };
  };
  return [
    // A zero-day that no scanner reports yet: only the software inventory finds it.
    {
      id: 'CVE-2099-0001',
      ...of('browser'),
      weakness: 'Use after free',
      fixedIn: '118.0.5',
      cvss: 8.8,
      epss: 0.21,
      publishedAt: ago(1),
      zeroDayReportedAt: ago(1),
    },
    // Scores 74, and touches no asset.
    {
      id: 'CVE-2099-0002',
      vendor: 'Ferrowall',
      product: 'Edge Firewall',
      weakness: 'Authentication bypass',
      fixedIn: '11.2.1',
      cvss: 9.8,
      epss: 0.5,
      publishedAt: ago(20),
      kevAddedAt: ago(4),
    },
    // The endpoint platform reports these two.
    {
      id: 'CVE-2099-0003',
      ...of('vpn'),
      weakness: 'Command injection',
      fixedIn: '7.2.6',
      cvss: 9.8,
      epss: 0.93,
      publishedAt: ago(9),
      kevAddedAt: ago(6),
      exploit: 'mature',
    },
    {
      id: 'CVE-2099-0004',
      ...of('archiver'),
      weakness: 'Path traversal',
      fixedIn: '24.0',
      cvss: 7.8,
      epss: 0.64,
      publishedAt: ago(200),
      kevAddedAt: ago(90),
      exploit: 'poc',
    },
    // Not scored yet.
    {
      id: 'CVE-2099-0005',
      vendor: 'Marrowgate',
      product: 'File Transfer',
      weakness: 'SQL injection',
      cvss: null,
      epss: null,
      publishedAt: ago(0.2),
      zeroDayReportedAt: ago(0.2),
    },
  ];
}

function generate(seed: number, index: number, count: number, now: Date): InventedCve {
  const random = seeded(seed, index);
  // The first are the newest. A small world spans two years, and a large one twenty.
  const spanDays = Math.min(7300, Math.max(730, count / 55));
  const ageDays = 0.1 + spanDays * ((index + random.next()) / count) ** 1.3;
  const publishedAt = shift(now, -Math.round(ageDays * DAY));
  const kev = random.chance(Math.max(0.004, Math.min(0.05, 40 / count)));
  const pending = ageDays < 5 && random.chance(0.3);
  return {
    id: `CVE-2099-${FIRST_NUMBER + index}`,
    vendor: random.pick(VENDOR_STARTS) + random.pick(VENDOR_ENDS),
    product: `${random.pick(PRODUCT_STARTS)} ${random.pick(PRODUCT_ENDS)}`,
    weakness: random.pick(WEAKNESSES),
    fixedIn: `${random.int(2, 14)}.${random.int(0, 9)}.${random.int(1, 20)}`,
    cvss: pending ? null : random.pick(kev ? SCORES.slice(-10) : SCORES),
    epss: pending ? null : Number((0.0002 + 0.97 * random.next() ** (kev ? 1.2 : 45)).toFixed(5)),
    publishedAt,
    modifiedAt: publishedAt,
    kevAddedAt: kev
      ? shift(publishedAt, Math.round(Math.min(ageDays, 90) * random.next() * DAY))
      : null,
    zeroDayReportedAt: null,
    exploit: random.chance(kev ? 0.5 : 0.05)
      ? random.pick(['mature', 'poc', 'poc'] as const)
      : null,
    rejected: !kev && random.chance(0.01),
  };
}

export function createWorld({
  now,
  seed = 1,
  cves = 600,
  story: withStory = true,
}: WorldOptions): World {
  const startedAt = now();
  const world: World = {
    seed,
    now,
    startedAt,
    generatedCount: cves,
    generated: (index) => generate(seed, index, cves, startedAt),
    written: new Map(),
    version: 0,
    publish(change) {
      const cve: InventedCve = {
        vendor: 'Example Vendor',
        product: 'Example Product',
        weakness: 'Heap buffer overflow',
        fixedIn: null,
        cvss: null,
        epss: null,
        publishedAt: now(),
        kevAddedAt: null,
        zeroDayReportedAt: null,
        exploit: null,
        rejected: false,
        ...world.find(change.id),
        modifiedAt: now(),
        ...change,
      };
      world.written.set(cve.id, cve);
      world.version++;
      return cve;
    },
    find(id) {
      const index = Number(/^CVE-2099-(\d+)$/.exec(id)?.[1]) - FIRST_NUMBER;
      return (
        world.written.get(id) ?? (index >= 0 && index < cves ? world.generated(index) : undefined)
      );
    },
    *all() {
      yield* world.written.values();
      for (let index = 0; index < cves; index++) {
        const cve = world.generated(index);
        if (!world.written.has(cve.id)) yield cve;
      }
    },
  };
  if (withStory)
    for (const cve of story(startedAt)) world.publish({ modifiedAt: cve.publishedAt, ...cve });
  return world;
}
