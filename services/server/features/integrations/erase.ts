import type { Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { lockFindings } from '../findings/lock';

/** Erases the credentials of one tool, or of all, which also stops a sync under way. */
export async function eraseCredentials(tx: OrgTx, tool?: Tool): Promise<void> {
  await lockFindings(tx);
  await tx.db
    .updateTable('integrations')
    .set((eb) => ({
      status: 'unconfigured',
      sealed_credentials: null,
      last_four: '{}',
      revision: eb('revision', '+', 1),
      last_error: null,
      last_sync_at: null,
      first_synced_at: null,
      running_since: null,
      due_at: null,
      requested: true,
    }))
    .where('org_id', '=', tx.orgId)
    .$if(tool !== undefined, (query) => query.where('tool', '=', tool as Tool))
    .execute();
}
