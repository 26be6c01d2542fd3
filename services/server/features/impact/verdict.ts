import { sql } from 'kysely';
import type { Verdict } from '@/lib/contract/impact';
import { counted } from '@/lib/domain/counted';
import { severityOfCvss } from '@/lib/domain/tiers';
import type { OrgTx } from '../../db/database';
import { readCoverage } from '../integrations/coverage';
import { requireKnownCve } from './assets';
import { blindSpots, checkedBy, generalGaps, oldest } from './coverage';
import { isCurrent, isWatched } from './evidence';
import { readProgress } from './progress';

type Facts = {
  cvss: number | null;
  rejected: boolean | null;
  revision: number | null;
  watched: boolean | null;
  onWatchlist: boolean | null;
  namesProduct: boolean | null;
  publishedAt: Date | null;
  confidence: Verdict['confidence'];
  assetCount: number | null;
  possibleCount: number;
  recountPending: boolean;
};

async function readFacts({ db, orgId }: OrgTx, cveId: string, now: Date): Promise<Partial<Facts>> {
  const { rows } = await sql<Facts>`
    select cves.cvss, cves.rejected, cves.revision, ${isWatched} as watched,
      cves.kev or ${isCurrent(now)} as "onWatchlist", cards.products -> 0 is not null as "namesProduct",
      cards.published_at as "publishedAt", matches.confidence, matches.asset_count as "assetCount",
      (select coalesce(sum(asset_count), 0) from software_totals
        where org_id = ${orgId} and cve_id = ${cveId} and confidence = 'possible') as "possibleCount",
      exists(select from pending_recounts where org_id = ${orgId} and cve_id = ${cveId}) as "recountPending"
    from (select) asked
    left join cves on cves.id = ${cveId}
    left join cve_cards cards on cards.id = ${cveId}
    left join org_cve_matches matches on matches.org_id = ${orgId} and matches.cve_id = ${cveId}`.execute(
    db,
  );
  return rows[0] ?? {};
}

function stateOf(
  { rejected, confidence, assetCount, possibleCount }: Partial<Facts>,
  checking: boolean,
  checkedAssets: number,
): Pick<Verdict, 'state' | 'headline'> {
  if (rejected) return { state: 'rejected', headline: 'This CVE was rejected' };
  if (assetCount) {
    const doubt = confidence === 'unverified' ? ', version unverified' : '';
    return {
      state: 'matched',
      headline: `In Your Environment · ${counted(assetCount, 'asset')}${doubt}`,
    };
  }
  if (checking) return { state: 'checking', headline: 'Checking your assets' };
  if (possibleCount)
    return { state: 'possible', headline: `Possible match in ${counted(possibleCount, 'asset')}` };
  if (checkedAssets > 0)
    return { state: 'no_match', headline: `No match in ${counted(checkedAssets, 'asset')}` };
  return { state: 'not_checked', headline: 'No assets were checked for this CVE' };
}

/** Whether a CVE touches the organization, and how much of the organization that answer covers. */
export async function readVerdict(tx: OrgTx, cveId: string, now: Date): Promise<Verdict> {
  await requireKnownCve(tx, cveId);
  // Progress is read first: were it second, a match made in between would read as "No match".
  const progress = await readProgress(tx);
  const coverage = await readCoverage(tx, now, cveId);
  const facts = await readFacts(tx, cveId, now);
  const { cvss = null, publishedAt = null, watched, rejected } = facts;
  const behind =
    (facts.revision ?? 0) > progress.revision ||
    progress.hasNewSoftware ||
    progress.inventoryChanged;
  const checking = Boolean(facts.recountPending || (watched && progress.hasSoftware && behind));

  const cve = {
    severity: cvss === null ? null : severityOfCvss(cvss),
    onWatchlist: Boolean(facts.onWatchlist),
    bySoftware: Boolean(watched && facts.namesProduct),
    publishedAt,
  };
  const checks = coverage.map((tool) => {
    const check = checkedBy(tool, cve, progress.inventoriedAssets);
    // A scanner may not know a new CVE yet, so a missing inventory matters even when it answered.
    return { ...check, gap: check.gap ?? (watched ? generalGaps(tool)[0] : undefined) };
  });
  const checkedAssets = checks.reduce((sum, { assets }) => sum + assets, 0);
  const possibleCount = rejected ? 0 : (facts.possibleCount ?? 0);
  return {
    ...stateOf(facts, checking, checkedAssets),
    confidence: (!rejected && facts.confidence) || (possibleCount > 0 ? 'possible' : null),
    assetCount: rejected ? 0 : (facts.assetCount ?? 0),
    possibleCount,
    checkedAssets,
    checkedAt:
      oldest(checks.map(({ assets, at }) => (assets > 0 ? at : null)))?.toISOString() ?? null,
    gaps: rejected
      ? []
      : [...checks.flatMap(({ gap }) => gap ?? []), ...coverage.flatMap(blindSpots)],
  };
}
