import type { Claim } from '@/lib/domain/claim';
import { utcDay } from '@/lib/domain/time';
import type { SourceId } from '@/lib/domain/vocabulary';
import type { Affected } from '@/lib/matching/affected';
import type { Context } from '@/services/server/context';
import { wakeFollowers } from '@/services/server/features/intel/follow-up';
import { storeRecords, type Records } from '@/services/server/features/intel/store-page';

/** What is left out stays as it was; null takes a KEV entry, a report or an exploit back. */
export type TestCve = {
  id: string;
  title?: string;
  description?: string;
  cvss?: number | null;
  epss?: number | null;
  /** Now, by default. A KEV addition within 7 days of it makes a zero-day. */
  publishedAt?: Date;
  affected?: Affected;
  rejected?: boolean;
  kevAddedAt?: Date | null;
  kevDueDate?: string;
  zeroDayReportedAt?: Date | null;
  exploit?: 'mature' | 'poc' | null;
};

const published = new WeakMap<Context, Map<string, TestCve>>();

/** Stores a source's records as the runner would. `historic` ones alert nobody. */
export function storeFrom(ctx: Context, source: SourceId, records: Records, historic = false) {
  return storeRecords(ctx, source, records, { isHistoric: () => historic });
}

function claimsOf(cve: TestCve): Partial<Record<SourceId, Claim | false>> {
  const { id: cveId, cvss, kevAddedAt, zeroDayReportedAt, exploit } = cve;
  const claim = (value: unknown, said: () => Partial<Claim>): Claim | false =>
    value !== undefined && {
      cveId,
      ref: '',
      updatedAt: null,
      url: `https://example.com/${cveId}`,
      ...(value === null ? { withdrawn: true } : said()),
    };
  return {
    nvd: claim(true, () => ({
      state: cve.rejected ? 'rejected' : 'published',
      title: cve.title,
      description: cve.description ?? `A flaw known as ${cveId}.`,
      publishedAt: cve.publishedAt?.toISOString(),
      cvss:
        cvss == null
          ? []
          : [{ version: '3.1', score: cvss, vector: null, author: 'nist', provider: 'NIST' }],
      affected: cve.affected,
    })),
    kev: claim(kevAddedAt, () => ({
      kev: {
        dateAdded: utcDay(kevAddedAt as Date),
        dueDate: cve.kevDueDate ?? null,
        requiredAction: 'Apply the update.',
        ransomware: false,
      },
    })),
    bleepingcomputer: claim(zeroDayReportedAt, () => ({
      report: {
        kind: 'zero_day',
        at: (zeroDayReportedAt as Date).toISOString(),
        title: 'Zero-day exploited in attacks',
        sentence: `${cveId} was exploited before a patch existed.`,
      },
    })),
    metasploit: claim(exploit, () => ({
      exploit: { title: 'An exploit', maturity: exploit as 'mature' | 'poc', publishedAt: null },
    })),
  };
}

/** Adds or changes CVEs through the real writer, with no feed, and wakes what follows from them. */
export async function publishCves(ctx: Context, changes: TestCve[], { historic = false } = {}) {
  const known = published.get(ctx) ?? new Map<string, TestCve>();
  published.set(ctx, known);
  const cves = changes.map((change) => ({
    publishedAt: ctx.now(),
    ...known.get(change.id),
    ...change,
  }));
  for (const cve of cves) known.set(cve.id, cve);

  const epss = cves.flatMap(({ id, epss }) =>
    epss == null ? [] : { cveId: id, epss, percentile: 0.5 },
  );
  await storeFrom(ctx, 'epss', { epss });
  const bySource = cves.map(claimsOf);
  for (const source of ['nvd', 'kev', 'bleepingcomputer', 'metasploit'] as const) {
    const claims = bySource.flatMap((of) => of[source] || []);
    if (claims.length > 0) await storeFrom(ctx, source, { claims }, historic);
  }
  await wakeFollowers(ctx);
}
