import { sql, type RawBuilder } from 'kysely';
import type { Claim, HeldClaim } from '@/lib/domain/claim';
import { mergeClaims } from '@/lib/domain/merge';
import type { SourceId } from '@/lib/domain/vocabulary';
import { inPieces } from '../../sources/shared/pages';
import { heldClaim, readClaimRows, saveClaimRows, type ClaimRow } from './claims';
import { announce, queueLookups, type Change } from './consequences';
import { factsOf, listedAs, noticedAt, type CveFacts, type CveRow } from './cve-rows';
import { executeOverlapped, moveTotals, upsert, type Write } from './write';

/** A checked claim, with the JSON that is stored for it. */
export type Arrival = { claim: Claim; body: string; historic: boolean };

/** A CVE of which a claim changed. */
type Touched = {
  claims: HeldClaim[];
  changed: ClaimRow[];
  productsChanged: boolean;
  live: boolean;
};

/** CVEs to a statement. */
const SLICE = 125;

const isOlder = (claim: Claim, than: Claim) =>
  claim.updatedAt !== null && than.updatedAt !== null && claim.updatedAt < than.updatedAt;

const saysTheSameOfAttacks = (a: Claim, b: Claim) =>
  a.withdrawn === b.withdrawn && a.report?.kind === b.report?.kind;

/** Lays a source's arrivals over one CVE's stored claims; null when they change nothing. */
function touch(
  stored: ClaimRow[],
  arrivals: Arrival[],
  source: SourceId,
  now: Date,
): Touched | null {
  const rows = new Map(stored.map((row) => [`${row.source} ${row.ref}`, row]));
  const changed = new Map<string, HeldClaim>();
  let productsChanged = false;
  let live = false;
  for (const { claim, body, historic } of arrivals) {
    const key = `${source} ${claim.ref}`;
    const held = rows.get(key);
    if (held?.body === body) continue;
    const previous = held && heldClaim(held);
    if (previous && isOlder(claim, previous)) continue;
    const row = {
      cve_id: claim.cveId,
      source,
      ref: claim.ref,
      body,
      withdrawn: claim.withdrawn === true,
      historic: previous && saysTheSameOfAttacks(claim, previous) ? previous.historic : historic,
      seen_at: now,
    };
    rows.set(key, row);
    changed.set(key, heldClaim(row, claim));
    live ||= !historic;
    productsChanged ||=
      previous && previous.withdrawn === claim.withdrawn
        ? JSON.stringify(previous.affected) !== JSON.stringify(claim.affected)
        : (claim.affected ?? previous?.affected) !== undefined;
  }
  if (changed.size === 0) return null;
  return {
    claims: [...rows].map(([key, row]) => changed.get(key) ?? heldClaim(row)),
    changed: [...changed.keys()].flatMap((key) => rows.get(key) ?? []),
    productsChanged,
    live,
  };
}

function differs(facts: CveFacts, before: CveRow): boolean {
  return Object.entries(facts).some(
    ([column, value]) => value?.valueOf() !== before[column as keyof CveRow]?.valueOf(),
  );
}

/** What is stored of the CVEs that a batch touches. */
type Held = { rows: Map<string, CveRow>; epss: Map<string, number> };

async function readHeld({ db }: Write, ids: string[]): Promise<Held> {
  const cves = await sql<CveRow>`select * from cves where id = any(${ids})`.execute(db);
  const scores = await sql<{ cve_id: string; epss: number }>`
    select cve_id, epss from epss_scores where cve_id = any(${ids})`.execute(db);
  return {
    rows: new Map(cves.rows.map((row) => [row.id, row])),
    epss: new Map(scores.rows.map((row) => [row.cve_id, row.epss])),
  };
}

/** The statements that store these CVEs' changed claims, and the rows that follow from them. */
function rebuild(write: Write, touched: [string, Touched][], held: Held): RawBuilder<unknown>[] {
  const changes: Change[] = [];
  for (const [id, { claims, productsChanged, live }] of touched) {
    const cve = mergeClaims(claims);
    const before = held.rows.get(id);
    if (!cve.known && !before) continue;
    const facts = factsOf(id, cve, held.epss.get(id) ?? null);
    const revised = !before || productsChanged || differs(facts, before);
    const after = Object.assign(facts, {
      noticed_at: noticedAt(facts.activity_at, before, write.now),
      revision: revised ? write.revision : before.revision,
      live_revision: revised && live ? write.revision : (before?.live_revision ?? 0),
    });
    write.revised ||= revised;
    changes.push({ cve, before, after });
  }

  const rows = changes.map(({ after }) => after);
  const listings = changes.map(({ cve, after: { id, score, groups, activity_at } }) => {
    const { card, words } = listedAs(id, cve);
    return { card, search: { id, score, groups, activity_at, words } };
  });
  return [
    saveClaimRows(
      touched.flatMap(([, { changed }]) => changed),
      write.now,
    ),
    upsert('cves', rows),
    upsert(
      'cve_cards',
      listings.map(({ card }) => card),
    ),
    upsert(
      'cve_search',
      listings.map(({ search }) => search),
    ),
    moveTotals(
      changes.flatMap(({ before }) => before ?? []),
      rows,
    ),
    announce(write, changes),
    queueLookups(write, changes),
  ];
}

/** Stores what is new among a source's claims, and all that follows from them. */
export async function storeClaims(
  write: Write,
  source: SourceId,
  arrivals: Arrival[],
): Promise<void> {
  const byCve = new Map<string, Arrival[]>();
  for (const arrival of arrivals) {
    byCve.set(arrival.claim.cveId, [...(byCve.get(arrival.claim.cveId) ?? []), arrival]);
  }
  const stored = await readClaimRows(write.db, [...byCve.keys()]);
  const touched = new Map<string, Touched>();
  for (const [id, ofCve] of byCve) {
    const result = touch(stored.get(id) ?? [], ofCve, source, write.now);
    if (result) touched.set(id, result);
  }
  if (touched.size === 0) return;
  const held = await readHeld(write, [...touched.keys()]);
  await executeOverlapped(write, inPieces([...touched], SLICE), (slice) =>
    rebuild(write, slice, held),
  );
}
