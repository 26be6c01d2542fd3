import { sql } from 'kysely';
import { TOOLS } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { derivedId } from '../findings/ids';
import { plainText, type Secrets } from './scrub';

const ID_LIKE = /\w[\w.:/-]{2,}\w/g;

/** Findings are too many to load, but a finding's key follows from its external id, so words are looked up. */
async function findingIdsIn(tx: OrgTx, question: string): Promise<string[]> {
  const words = plainText(question).match(ID_LIKE) ?? [];
  const spellings = new Set(
    words.flatMap((word) => [word, word.toLowerCase(), word.toUpperCase()]),
  );
  const keys = [...spellings].flatMap((word) =>
    TOOLS.map((tool) => derivedId(tx.orgId, tool, 'finding', word)),
  );
  const { rows } = await sql<{ external_id: string }>`
    select external_id from unnest(${keys}::uuid[]) wanted (id) cross join lateral (
      select external_id from findings where org_id = ${tx.orgId} and id = wanted.id offset 0) found`.execute(
    tx.db,
  );
  return rows.map((row) => row.external_id);
}

/** The names and ids of every asset, retired ones too, and the findings' ids that the question holds. */
export async function readSecrets(tx: OrgTx, question: string): Promise<Secrets> {
  const { rows } = await sql<Secrets>`
    select coalesce(json_agg(name), '[]') as names, coalesce(json_agg(external_id), '[]') as ids
    from assets where org_id = ${tx.orgId}`.execute(tx.db);
  const { names = [], ids = [] } = rows[0] ?? {};
  return { names, ids: ids.concat(await findingIdsIn(tx, question)) };
}
