import type { Kysely } from 'kysely';
import type { Database, OrgTx } from './database';
import type { IdentityTables } from './tables/identity';

export type IdentityDb = Kysely<IdentityTables>;

/**
 * The identity tables, on the pool or inside an organization's transaction. No policy guards them,
 * so lint lets only features/auth and features/orgs import this.
 */
export function identityOf(handle: Database | OrgTx): IdentityDb {
  return handle.public as unknown as IdentityDb;
}
