import { hash } from 'node:crypto';
import type { Organization } from '@/lib/contract/orgs';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { changeOrg, type Actor } from '../orgs/change';
import { setLogoVersion } from '../orgs/directory';
import { readOrg } from '../orgs/read';

export async function readLogo(tx: OrgTx): Promise<Buffer | null> {
  const row = await tx.db
    .selectFrom('logos')
    .select('png')
    .where('org_id', '=', tx.orgId)
    .executeTakeFirst();
  return row ? Buffer.from(row.png) : null;
}

/** Sets the logo, or with null removes it. */
export function setLogo(ctx: Context, actor: Actor, png: Buffer | null): Promise<Organization> {
  return changeOrg(ctx, actor, 'admin', async ({ tx, user, audit }) => {
    const old = await tx.db.deleteFrom('logos').where('org_id', '=', tx.orgId).executeTakeFirst();
    if (png) await tx.db.insertInto('logos').values({ org_id: tx.orgId, png }).execute();
    await setLogoVersion(tx, png && hash('sha256', png).slice(0, 16));
    if (png || old.numDeletedRows > 0)
      await audit('organization', png ? 'Changed the logo' : 'Removed the logo');
    return readOrg(tx, user);
  });
}
