import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { ApiError } from '../../errors';
import { activeOrgIds } from './directory';

/** An organization can be deleted at any moment of its background work, which then simply ends. */
export async function unlessOrgDeleted<T>(work: () => Promise<T>): Promise<T | undefined> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return undefined;
    throw error;
  }
}

export async function inEachOrg<T>(
  ctx: Context,
  work: (tx: OrgTx) => Promise<T[]>,
  orgIds?: string[],
): Promise<T[]> {
  const results: T[] = [];
  for (const orgId of orgIds ?? (await activeOrgIds(ctx)))
    results.push(...((await unlessOrgDeleted(() => ctx.db.withOrg(orgId, work))) ?? []));
  return results;
}
