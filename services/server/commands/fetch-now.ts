import { SOURCE_IDS, TOOL_LABELS, type SourceId } from '@/lib/domain/vocabulary';
import type { Config } from '../config';
import type { Context } from '../context';
import { messageOf, OperatorError } from '../errors';
import { checkSecretKey } from '../features/auth/key-check';
import { failedSources, pollNow } from '../features/intel/poll';
import { failedSyncs, requestAllSyncs } from '../features/sync/schedule';
import { openRuntime, type Machine } from '../runtime';

type Fetch = {
  /** Wakes the work, and returns the line to print once it has succeeded. */
  start(ctx: Context): Promise<string>;
  problems(ctx: Context): Promise<string[]>;
};

/** Runs the fetch and the scoring, matching and alerts that follow; throws if any of it failed. */
async function runToEnd(config: Config, machine: Machine, fetch: Fetch): Promise<void> {
  const problems: string[] = [];
  const { ctx, runner, close } = await openRuntime(config, machine, ({ task, key, error }) =>
    problems.push(`${task} ${key}: ${messageOf(error)}`),
  );
  try {
    await checkSecretKey(ctx);
    const done = await fetch.start(ctx);
    await runner.idle();
    // Also what an interrupted earlier run left undone.
    await runner.wakeDue(['reconcile', 'deliver']);
    await runner.idle();
    problems.push(...(await fetch.problems(ctx)));
    if (problems.length > 0) throw new OperatorError(problems.join('\n'));
    machine.print(done);
  } finally {
    await close();
  }
}

function sourceIds(names: string[]): readonly SourceId[] {
  const typed = names.flatMap((name) => name.toLowerCase().split(',')).filter(Boolean);
  const unknown = typed.find((name) => !SOURCE_IDS.some((id) => id === name));
  if (unknown) {
    throw new OperatorError(
      `There is no source "${unknown}". The sources are ${SOURCE_IDS.join(', ')}.`,
    );
  }
  return SOURCE_IDS.filter((id) => typed.length === 0 || typed.includes(id));
}

export function poll(config: Config, machine: Machine, names: string[]): Promise<void> {
  const ids = sourceIds(names);
  return runToEnd(config, machine, {
    async start(ctx) {
      await pollNow(ctx, ids);
      return `Polled ${ids.join(', ')}.`;
    },
    problems: async (ctx) =>
      (await failedSources(ctx, ids)).map(({ id, error }) => `${id} failed: ${error}`),
  });
}

export function sync(config: Config, machine: Machine): Promise<void> {
  return runToEnd(config, machine, {
    start: async (ctx) => `Integrations synced: ${await requestAllSyncs(ctx)}.`,
    problems: async (ctx) =>
      (await failedSyncs(ctx)).map(
        ({ orgId, tool, error }) =>
          `${TOOL_LABELS[tool].vendor} of organization ${orgId} failed: ${error}`,
      ),
  });
}
