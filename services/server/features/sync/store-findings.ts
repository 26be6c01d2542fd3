import { sql } from 'kysely';
import { afterReport, isPresent, KEPT_CLOSED } from '@/lib/domain/finding-lifecycle';
import type { OrgTx } from '../../db/database';
import { applyChanges, lifeOf, TRACKED_COLUMNS, type Change } from '../findings/changes';
import { raterOf } from '../findings/rating';
import { anyOf, insertRows, searchable } from '../findings/sql';
import { detailsOf, flawOf, type BatchFinding, type Owner } from './batch';

async function missingFrom<Row extends { id: string }>(
  tx: OrgTx,
  table: 'flaws' | 'finding_texts',
  rows: Row[],
): Promise<Row[]> {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const { rows: missing } = await sql<{ id: string }>`
    select wanted.id from unnest(${[...byId.keys()]}::uuid[]) wanted (id)
    where not exists (
      select from ${sql.id(table)} where org_id = ${tx.orgId} and id = wanted.id offset 0)`.execute(
    tx.db,
  );
  return missing.flatMap(({ id }) => byId.get(id) ?? []);
}

async function storeFlaws(tx: OrgTx, named: ReturnType<typeof flawOf>[]): Promise<void> {
  const flaws = await missingFrom(tx, 'flaws', named);
  if (flaws.length === 0) return;
  const rate = await raterOf(tx, flaws);
  await insertRows(
    tx,
    'flaws',
    flaws.map((flaw) => ({
      ...flaw,
      ...rate(flaw),
      search: searchable([flaw.title, ...flaw.cve_ids].join('\n')),
    })),
  );
  await insertRows(
    tx,
    'flaw_cves',
    flaws.flatMap(({ id, cve_ids }) => cve_ids.map((cve_id) => ({ cve_id, flaw_id: id }))),
  );
}

/** Stores what the tool reports, and returns how many findings that changed. */
export async function storeFindings(
  tx: OrgTx,
  owner: Owner,
  findings: BatchFinding[],
  now: Date,
): Promise<number> {
  if (findings.length === 0) return 0;
  const rows = await tx.db
    .selectFrom('findings')
    .select([...TRACKED_COLUMNS, 'digest', 'updated_at', 'seen_at'])
    .where('org_id', '=', tx.orgId)
    .where('id', '=', anyOf(findings.map(({ id }) => id)))
    .execute();
  const stored = new Map(rows.map((row) => [row.id, row]));

  const news = findings.flatMap(({ id, assetId, digest, state, observed }) => {
    const before = stored.get(id) ?? null;
    const updatedAt = new Date(observed.updatedAt);
    // A tool can go on listing a fix that we have pruned, which must not be counted twice.
    const isOldFix =
      state === 'fixed' && !owner.isFirstRead && now.getTime() - updatedAt.getTime() > KEPT_CLOSED;
    if (!before && (state === 'out_of_scope' || isOldFix)) return [];
    const { cause, ...life } = afterReport(
      before ? lifeOf(before) : { state, chosen: null, chosenAt: null },
      { state, changed: before !== null && updatedAt > before.updated_at },
      now,
    );
    if (before?.digest === digest && before.state === life.state && before.chosen === life.chosen)
      return [];

    const flaw = flawOf(owner, observed);
    const { text, own } = detailsOf(owner, observed);
    // One that arrives closed was closed when the tool says, not today.
    const at = before || isPresent(state) || updatedAt > now ? now : updatedAt;
    const firstSeen = new Date(observed.firstSeen);
    const columns = {
      id,
      flaw_id: flaw.id,
      asset_id: assetId,
      text_id: text.id,
      digest,
      first_seen: before && before.first_seen < firstSeen ? before.first_seen : firstSeen,
      seen_at: before && !isPresent(before.state) && !isPresent(state) ? before.seen_at : now,
      updated_at: updatedAt,
      external_id: observed.externalId,
      details: own,
    };
    return { flaw, text, change: { before, columns, life, cause, at } satisfies Change };
  });
  if (news.length === 0) return 0;

  await storeFlaws(
    tx,
    news.map(({ flaw }) => flaw),
  );
  const texts = news.map(({ text }) => text);
  await insertRows(tx, 'finding_texts', await missingFrom(tx, 'finding_texts', texts));
  await applyChanges(
    tx,
    owner.tool,
    now,
    news.map(({ change }) => change),
  );
  return news.length;
}
