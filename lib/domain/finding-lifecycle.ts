import { DAY } from './time';
import type { FindingStatus } from './vocabulary';

/** What the tool last said. `out_of_scope`: it no longer looks, which is not a fix. */
export const TOOL_STATES = ['open', 'suppressed', 'fixed', 'out_of_scope'] as const;
export type ToolState = (typeof TOOL_STATES)[number];

/** How long a closed finding is kept: enough for a report on the past year. */
export const KEPT_CLOSED = 400 * DAY;

export const RESOLUTIONS = ['fixed', 'by_hand', 'out_of_scope'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const CAUSES = [
  'person',
  'fixed',
  'out_of_scope',
  'suppressed',
  'reopened',
  'changed',
  'still_open',
] as const;
export type Cause = (typeof CAUSES)[number];

export const CAUSE_LABELS: Record<Cause, string> = {
  person: 'Set by hand',
  fixed: 'The tool no longer finds it',
  out_of_scope: 'No longer in scope, which is not a fix',
  suppressed: 'Suppressed in the tool',
  reopened: 'The tool reports it as open again',
  changed: 'The tool reported a change, and it is still open',
  still_open: 'Still open in the tool a day after it was resolved by hand',
};

/** The tool's state and the person's choice, kept apart. The status follows from both. */
export type Lifecycle = { state: ToolState; chosen: FindingStatus | null; chosenAt: Date | null };

/** Whether the tool still holds the finding. */
export function isPresent(state: ToolState): boolean {
  return state === 'open' || state === 'suppressed';
}

export function statusOf({ state, chosen }: Lifecycle): FindingStatus {
  if (!isPresent(state)) return 'resolved';
  return chosen ?? (state === 'suppressed' ? 'accepted' : 'open');
}

export function resolutionOf({ state, chosen }: Lifecycle): Resolution | null {
  if (state === 'fixed' || state === 'out_of_scope') return state;
  return chosen === 'resolved' ? 'by_hand' : null;
}

/** Null when the tool has closed it: only the tool can bring such a finding back. */
export function afterChoice(before: Lifecycle, chosen: FindingStatus, now: Date): Lifecycle | null {
  return isPresent(before.state) ? { state: before.state, chosen, chosenAt: now } : null;
}

/** `changed`: the tool dates its record later than the one last seen. */
export function afterReport(
  before: Lifecycle,
  { state, changed }: { state: ToolState; changed: boolean },
  now: Date,
): Lifecycle & { cause: Cause } {
  const kept = { chosen: before.chosen, chosenAt: before.chosenAt };
  const cleared = { chosen: null, chosenAt: null };

  // A fix stays a fix when the tool later stops looking.
  if (state === 'fixed' || (state === 'out_of_scope' && before.state === 'fixed'))
    return { state: 'fixed', ...cleared, cause: 'fixed' };
  // The choice returns with the finding, so a filter narrowed by mistake loses no one's work.
  if (state === 'out_of_scope') return { state, ...kept, cause: 'out_of_scope' };

  const cause = state === 'suppressed' ? 'suppressed' : 'reopened';
  if (before.chosen === 'accepted') return { state, cause, ...kept };
  if (state === 'suppressed' && before.state === 'open') return { state, ...cleared, cause };
  if (before.chosen === 'resolved' && before.chosenAt) {
    const dayLater = now.getTime() - before.chosenAt.getTime() >= DAY;
    if (changed || dayLater)
      return { state, ...cleared, cause: changed ? 'changed' : 'still_open' };
  }
  return { state, cause, ...kept };
}
