import type { Integration, SyncProgress } from '@/lib/contract/integrations';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import { TOOLS, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { connectedTools, isStale, type ToolState } from './state';
import { syncAllowedAt } from './sync-now';

function progressOf({ status, requested, running_since, modules }: ToolState): SyncProgress | null {
  if (status === 'disabled' || !(requested || running_since)) return null;
  const current = running_since ? modules.find(({ progress }) => progress) : undefined;
  // Between two modules none has progress, and the step stays at the last that was read.
  const last = modules.findLast(
    ({ read_at }) => read_at && running_since && read_at >= running_since,
  );
  const shown = current ?? last;
  return {
    label: shown?.label ?? null,
    step: shown ? shown.position + 1 : 0,
    steps: modules.length,
    read: current?.progress?.read ?? 0,
    total: current?.progress?.total ?? null,
  };
}

function cardOf(tool: Tool, state: ToolState | undefined, now: Date) {
  const modules = state?.modules ?? [];
  const isDisabled = state?.status === 'disabled';
  return {
    tool,
    status: state?.status ?? 'unconfigured',
    region: state?.region ?? null,
    filters: INTEGRATIONS[tool].filters.parse(state?.filters),
    lastFour: state?.last_four ?? {},
    lastSyncAt: state?.last_sync_at?.toISOString() ?? null,
    lastError: state?.last_error ?? null,
    stale:
      (state !== undefined && state.status !== 'ok') ||
      modules.some(({ module, read_at }) => read_at && isStale(state, module, now)),
    progress: state ? progressOf(state) : null,
    nextSyncAt: isDisabled ? null : (state?.due_at?.toISOString() ?? null),
    modules: modules.map(({ module, label, provides, status, error, read_at, rejected }) => ({
      id: module,
      label,
      provides,
      status,
      error,
      lastReadAt: read_at?.toISOString() ?? null,
      rejected,
    })),
  } satisfies Omit<Integration, 'syncAllowedAt'>;
}

/** A card for each of the three tools, configured or not. Only Admins may see all of it. */
export async function readCards(tx: OrgTx, now: Date): Promise<Integration[]> {
  const tools = await connectedTools(tx);
  const allowedAt = (await syncAllowedAt(tx, now))?.toISOString() ?? null;
  return TOOLS.map((tool) => ({ ...cardOf(tool, tools.get(tool), now), syncAllowedAt: allowedAt }));
}

export async function readCard(tx: OrgTx, tool: Tool, now: Date): Promise<Integration> {
  const card = cardOf(tool, (await connectedTools(tx)).get(tool), now);
  return { ...card, syncAllowedAt: (await syncAllowedAt(tx, now))?.toISOString() ?? null };
}
