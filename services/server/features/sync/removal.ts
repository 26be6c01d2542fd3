import { recordDailyTiers } from '../findings/totals';
import { updateIntegration } from '../integrations/modules';
import type { Run } from './run-context';
import { activeAssets, retireAssets } from './sweep-assets';
import { recountChanged, sweepFindings } from './sweep-findings';

/** Closes a removed integration's findings as out of scope. Their history stays, for reports. */
export async function closeRemoved(run: Run): Promise<void> {
  const modules = await run.write((tx) =>
    tx.db
      .selectFrom('integration_modules')
      .select(['module', 'read_at'])
      .where('org_id', '=', tx.orgId)
      .where('tool', '=', run.tool)
      .execute(),
  );
  const never = () => false;
  for (const { module, read_at: lastSeen } of modules)
    await sweepFindings(run, { module, lastSeen, wasSeen: never, wasInScope: never });
  await recountChanged(run);
  await retireAssets(run, await activeAssets(run));

  await run.write(async (tx) => {
    await tx.db
      .deleteFrom('integration_modules')
      .where('org_id', '=', tx.orgId)
      .where('tool', '=', run.tool)
      .execute();
    await recordDailyTiers(tx, run.tool, run.ctx.now());
    await updateIntegration(tx, run.tool, { running_since: null });
  });
}
