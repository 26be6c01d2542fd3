import { MINUTE, SECOND } from '@/lib/domain/time';
import { TOOL_LABELS, type Tool } from '@/lib/domain/vocabulary';
import type { Connection, TestResult } from '../../connectors/connector';
import { CONNECTORS } from '../../connectors/registry';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { spend, type Limit } from '../auth/rate-limit';
import { failureOf } from './connection';
import {
  failedModule,
  healthOf,
  registerModules,
  updateIntegration,
  updateModule,
  type Failure,
} from './modules';
import type { ToolState } from './state';

/** `failure` is that of the tool as a whole; there are no checks then. */
export type Probed = Partial<TestResult> & { failure: Failure | null };

const TIME_LIMIT = 20 * SECOND;
const PROBES: Limit = {
  name: 'integration-test',
  max: 60,
  windowMs: 10 * MINUTE,
  refusal: 'Too many connection tests',
};

export async function probe(
  ctx: Context,
  { orgId, tool }: { orgId: string; tool: Tool },
  connection: () => Connection,
): Promise<Probed> {
  await spend(ctx, [PROBES, orgId]);
  const io = { http: ctx.http, now: ctx.now, signal: AbortSignal.timeout(TIME_LIMIT) };
  try {
    return { ...(await CONNECTORS[tool].test(io, connection())), failure: null };
  } catch (error) {
    const message = `${TOOL_LABELS[tool].vendor} did not answer within ${TIME_LIMIT / SECOND} seconds`;
    const failure: Failure | null = io.signal.aborted
      ? { kind: 'unavailable', message }
      : failureOf(error);
    if (!failure) throw error;
    return { failure };
  }
}

/** Why the tool cannot be used at all, if so. */
export function refusalOf({ failure, checks = [] }: Probed): string | null {
  return healthOf(failure ? [failure] : checks.map((check) => check.failure)).last_error;
}

/**
 * Puts the result on the card, and says whether a module that could not be read now can. Its old
 * findings stay stale until a sync has read it, as do all when `isNewScope`.
 */
export async function recordProbe(
  tx: OrgTx,
  tool: Tool,
  before: ToolState | undefined,
  probed: Probed,
  isNewScope = false,
): Promise<boolean> {
  const { failure, region, checks = [] } = probed;
  const error = refusalOf(probed);
  await updateIntegration(tx, tool, {
    status: error === null ? 'ok' : 'failing',
    last_error: error,
    region,
  });
  if (failure) await updateModule(tx, tool, null, failedModule(failure));
  await registerModules(
    tx,
    tool,
    checks.map(({ module, label }) => ({ id: module, label })),
  );

  let hasRecovered = false;
  for (const check of checks) {
    const old = before?.modules.find(({ module }) => module === check.module);
    const isBehind = isNewScope || old?.status !== 'ok';
    const status = old?.read_at && isBehind ? 'pending' : 'ok';
    const columns = check.failure
      ? failedModule(check.failure)
      : ({ status, error: null } as const);
    await updateModule(tx, tool, check.module, columns);
    hasRecovered ||= !check.failure && old?.status !== 'ok' && old?.status !== 'pending';
  }
  return hasRecovered;
}
