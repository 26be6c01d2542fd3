import type { Cve } from '@/lib/contract/cves';
import { UNTITLED } from '@/lib/domain/merge';
import { compositeScore } from '@/lib/domain/score';
import { SOURCE_IDS } from '@/lib/domain/vocabulary';
import { isCurrentZeroDay } from '@/lib/domain/zero-day';
import type { OrgTx, PublicDb } from '../../db/database';
import { sourceOf } from './source-of';

/** CVEs as they are for an organization with no match. Ids that no source names are left out. */
export async function publicCards(
  db: PublicDb,
  ids: string[],
  now: Date,
): Promise<Map<string, Cve>> {
  const rows = await db
    .selectFrom('cves')
    .innerJoin('cve_cards', 'cve_cards.id', 'cves.id')
    .leftJoin('epss_scores', 'epss_scores.cve_id', 'cves.id')
    .selectAll(['cves', 'cve_cards'])
    .select('percentile')
    .where((eb) => eb('cves.id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  const cards = rows.map((row): Cve => ({
    id: row.id,
    title: row.title,
    description: row.description,
    cvss: row.cvss,
    cvssVector: row.cvss_vector,
    epss: row.epss,
    epssPercentile: row.percentile,
    kev: row.kev,
    kevDateAdded: row.kev_date_added,
    publishedAt: row.published_at?.toISOString() ?? null,
    products: row.products,
    sources: SOURCE_IDS.flatMap((id) => {
      const url = row.links[id];
      return url ? { name: sourceOf(id).name, url } : [];
    }),
    isZeroDay: row.is_zero_day,
    isCurrentZeroDay: isCurrentZeroDay(
      { isZeroDay: row.is_zero_day, exploitedAt: row.exploited_at },
      now,
    ),
    exploitMaturity: row.maturity,
    score: row.score,
    inEnvironment: false,
    confidence: null,
    assetCount: 0,
    activityAt: row.activity_at.toISOString(),
    noticedAt: row.noticed_at.toISOString(),
  }));
  return new Map(cards.map((card) => [card.id, card]));
}

/** A CVE that only the organization's own tools name. */
function unknownCard(id: string, since: Date): Cve {
  return {
    id,
    title: UNTITLED,
    description: '',
    cvss: null,
    cvssVector: null,
    epss: null,
    epssPercentile: null,
    kev: false,
    kevDateAdded: null,
    publishedAt: null,
    products: [],
    sources: [],
    isZeroDay: false,
    isCurrentZeroDay: false,
    exploitMaturity: 'unknown',
    score: 0,
    inEnvironment: false,
    confidence: null,
    assetCount: 0,
    activityAt: since.toISOString(),
    noticedAt: since.toISOString(),
  };
}

/** The CVEs as this organization sees them, in the order of `ids`. */
export async function orgCards(tx: OrgTx, ids: string[], now: Date): Promise<Cve[]> {
  if (ids.length === 0) return [];
  const cards = await publicCards(tx.public, ids, now);
  const matches = await tx.db
    .selectFrom('org_cve_matches')
    .select(['cve_id', 'confidence', 'asset_count', 'confirmed_at'])
    .where('org_id', '=', tx.orgId)
    .where((eb) => eb('cve_id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  for (const { cve_id: id, confidence, asset_count: assetCount, confirmed_at } of matches) {
    const card = { ...(cards.get(id) ?? unknownCard(id, confirmed_at)), inEnvironment: true };
    cards.set(id, { ...card, score: compositeScore(card), confidence, assetCount });
  }
  return ids.flatMap((id) => cards.get(id) ?? []);
}
