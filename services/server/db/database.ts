import { Kysely, PostgresDialect, sql, type QueryExecutorProvider } from 'kysely';
import { notFound } from '../errors';
import type { Engine } from './engine';
import type { DocumentTables } from './tables/documents';
import type { FindingsTables } from './tables/findings';
import type { AuditTables } from './tables/identity';
import type { ImpactTables } from './tables/impact';
import type { IntelTables } from './tables/intel';

export type TenantTables = AuditTables & FindingsTables & ImpactTables & DocumentTables;

export type PublicDb = Kysely<IntelTables>;

/** One transaction inside one organization: the only handle that reaches tenant tables. */
export type OrgTx = {
  orgId: string;
  db: Kysely<IntelTables & TenantTables>;
  /** The same transaction, for code that takes a `PublicDb`. */
  public: PublicDb;
};

export type Database = {
  engine: Engine;
  public: PublicDb;
  /**
   * Runs `work` in a transaction that row-level security confines to `orgId`; fails with
   * `not_found` once the organization is deleted. The embedded engine has a single connection, so
   * `work` must use only its `tx` (no other handle, no `queue.wake`) and never wait on the network.
   */
  withOrg<T>(orgId: string, work: (tx: OrgTx) => Promise<T>): Promise<T>;
};

export function createDatabase(engine: Engine): Database {
  const kysely = new Kysely<IntelTables>({ dialect: new PostgresDialect({ pool: engine.pool }) });
  return {
    engine,
    public: kysely,
    withOrg: (orgId, work) =>
      kysely.transaction().execute(async (trx) => work(await enterOrg(trx, orgId))),
  };
}

/** Confines the rest of an open transaction to an organization that is not deleted. */
export async function enterOrg(trx: QueryExecutorProvider, orgId: string): Promise<OrgTx> {
  const { rows } = await sql`
    select set_config('app.org_id', id::text, true)
    from organizations where id = ${orgId} and deleted_at is null`.execute(trx);
  if (rows.length === 0) throw notFound('Organization');
  return { orgId, db: trx as unknown as OrgTx['db'], public: trx as unknown as PublicDb };
}
