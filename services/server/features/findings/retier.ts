import type { OrgTx } from '../../db/database';
import { lockFindings } from './lock';
import { raterOf, RATING_COLUMNS, REPORTED_COLUMNS } from './rating';
import { anyOf, updateRows } from './sql';

/**
 * Brings tiers and scores in line with these CVEs' public facts. It writes one row for each distinct
 * flaw, whatever the number of findings.
 */
export async function retier(tx: OrgTx, cveIds: string[]): Promise<void> {
  if (cveIds.length === 0) return;
  await lockFindings(tx);
  const naming = tx.db
    .selectFrom('flaw_cves')
    .select('flaw_id')
    .where('org_id', '=', tx.orgId)
    .where('cve_id', '=', anyOf(cveIds));
  const flaws = await tx.db
    .selectFrom('flaws')
    .select([...REPORTED_COLUMNS, ...RATING_COLUMNS])
    .where('org_id', '=', tx.orgId)
    .where('id', 'in', naming)
    .execute();
  if (flaws.length === 0) return;

  const rate = await raterOf(tx, flaws);
  const changed = flaws.flatMap((flaw) => {
    const rating = rate(flaw);
    return RATING_COLUMNS.some((column) => rating[column] !== flaw[column])
      ? [{ id: flaw.id, ...rating }]
      : [];
  });
  await updateRows(tx, 'flaws', changed);
}
