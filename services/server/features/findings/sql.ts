import { sql, type RawBuilder } from 'kysely';
import { isPresent, TOOL_STATES } from '@/lib/domain/finding-lifecycle';
import type { FindingStatus } from '@/lib/domain/vocabulary';
import type { OrgTx, TenantTables } from '../../db/database';
import { toJson } from '../../db/json';

export const UNRESOLVED: FindingStatus[] = ['open', 'in_progress', 'accepted'];
export const PRESENT = TOOL_STATES.filter(isPresent);

/** The right side of `column = …` for a list of any length, sent as one parameter. */
export function anyOf<T>(values: Iterable<T>): RawBuilder<T> {
  return sql<T>`any(${[...new Set(values)]})`;
}

/** Objects keyed by column name, as rows of `table`. A column that is left out is null. */
export function rowsOf(table: keyof TenantTables, rows: object[]): RawBuilder<unknown> {
  return sql`json_populate_recordset(null::${sql.id(table)}, ${toJson(rows)})`;
}

function columnsOf(names: readonly string[], table?: string): RawBuilder<unknown> {
  return sql.join(names.map((name) => (table ? sql.id(table, name) : sql.id(name))));
}

/** Inserts rows that all have the first one's columns; `tail` can add `on conflict`. */
export async function insertRows(
  tx: OrgTx,
  table: keyof TenantTables,
  rows: object[],
  tail: RawBuilder<unknown> = sql``,
): Promise<number> {
  if (!rows[0]) return 0;
  const columns = columnsOf(Object.keys(rows[0]));
  const { numAffectedRows } = await sql`
    insert into ${sql.id(table)} (org_id, ${columns})
    select ${tx.orgId}, ${columns} from ${rowsOf(table, rows)} ${tail}`.execute(tx.db);
  return Number(numAffectedRows);
}

/** Sets the columns that the first row has, on the rows with these ids. */
export async function updateRows(
  tx: OrgTx,
  table: keyof TenantTables,
  rows: { id: string }[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]).filter((name) => name !== 'id');
  await sql`
    update ${sql.id(table)} old set (${columnsOf(names)}) = row(${columnsOf(names, 'new')})
    from ${rowsOf(table, rows)} new
    where old.org_id = ${tx.orgId} and old.id = new.id`.execute(tx.db);
}

/** Text as search compares it. */
export function searchable(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('\0', '').trim();
}
