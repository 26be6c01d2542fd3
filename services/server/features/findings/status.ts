import { sql } from 'kysely';
import type { FindingFilter, StatusChange } from '@/lib/contract/findings';
import { counted } from '@/lib/domain/counted';
import { isCveId } from '@/lib/domain/cve-id';
import { afterChoice } from '@/lib/domain/finding-lifecycle';
import { TOOLS, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { ApiError, notFound } from '../../errors';
import type { SignedInUser } from '../auth/authenticate';
import { recordAudit } from '../orgs/audit';
import { chunksOf } from '../sync/chunks';
import { recountFlaws } from './asset-counts';
import { applyChanges, lifeOf, placeOf, TRACKED_COLUMNS, type Tracked } from './changes';
import { findingRow } from './detail';
import { lockFindings } from './lock';
import { isSelected, select } from './selection';
import { anyOf } from './sql';

export type Decision = StatusChange & { actor: SignedInUser; at: Date };

const WRITTEN_AT_ONCE = 5000;

/** Returns how many findings it changed. One that has the status already changes only by a note. */
async function decide(tx: OrgTx, tool: Tool, findings: Tracked[], decision: Decision) {
  const { status, note, actor, at } = decision;
  const changes = findings.flatMap((before) => {
    const life = afterChoice(lifeOf(before), status, at);
    if (!life || (before.status === status && !note)) return [];
    return { before, columns: placeOf(before), life, cause: 'person' as const, at };
  });
  if (changes.length === 0) return 0;
  for (const chunk of chunksOf(changes, WRITTEN_AT_ONCE))
    await applyChanges(tx, tool, at, chunk, { actor_email: actor.email, note: note || null });
  await recountFlaws(
    tx,
    tool,
    at,
    changes.map(({ before }) => before.flaw_id),
  );
  return changes.length;
}

function audit(tx: OrgTx, { actor, at, status }: Decision, count: number, subject: string) {
  const summary = `Set ${counted(count, 'finding')} of ${subject} to ${status.replace('_', ' ')}`;
  return recordAudit(tx, { actor, at, action: 'status', summary });
}

const nameOf = ({ subject, title }: { subject: string; title: string }) =>
  isCveId(subject) ? subject : `“${title}”`;

export async function setStatus(tx: OrgTx, findingId: string, decision: Decision): Promise<void> {
  await lockFindings(tx);
  const row = await findingRow(tx, findingId);
  const isAlreadySo = decision.status === row.status && !decision.note;
  if (!isAlreadySo && !afterChoice(lifeOf(row), decision.status, decision.at)) {
    throw new ApiError(
      'conflict',
      'The tool has closed this finding. It reopens by itself if the tool reports it again.',
    );
  }
  if (await decide(tx, row.tool, [row], decision)) await audit(tx, decision, 1, nameOf(row));
}

/** All or nothing. Findings that the tool has closed are left as they are. */
export async function setStatusOfGroup(
  tx: OrgTx,
  filter: FindingFilter & { group: string },
  decision: Decision,
): Promise<number> {
  await lockFindings(tx);
  const { flaws } = await select(tx, { group: filter.group });
  const known = await sql<{ subject: string; title: string }>`
    select subject, title from flaws f where ${flaws} limit 1`.execute(tx.db);
  if (!known.rows[0]) throw notFound('Group');

  const selection = await select(tx, filter);
  const { rows } = await sql<Tracked & { tool: Tool }>`
    select f.tool, held.* from flaws f cross join lateral (
      select ${sql.join(TRACKED_COLUMNS.map((column) => sql.id(column)))} from findings
      where org_id = ${tx.orgId} and flaw_id = f.id and status = ${anyOf(selection.statuses)}
        and ${isSelected(selection)}
      offset 0) held
    where ${selection.flaws}`.execute(tx.db);

  let changed = 0;
  for (const tool of TOOLS) {
    const findings = rows.filter((row) => row.tool === tool);
    changed += await decide(tx, tool, findings, decision);
  }
  if (changed > 0) await audit(tx, decision, changed, nameOf(known.rows[0]));
  return changed;
}
