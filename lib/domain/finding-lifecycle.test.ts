import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  afterChoice,
  afterReport,
  isPresent,
  resolutionOf,
  statusOf,
  TOOL_STATES,
  type Lifecycle,
} from './finding-lifecycle';
import { HOUR } from './time';
import { FINDING_STATUSES } from './vocabulary';

/** Steps: `set:<status>`, a tool's state, `changed` (open, and changed), or `+<hours>`. */
function play(steps: string[]) {
  let life: Lifecycle = { state: 'open', chosen: null, chosenAt: null };
  let time = 0;
  for (const step of steps) {
    const now = new Date(time);
    const changed = step === 'changed';
    if (step.startsWith('+')) time += Number(step) * HOUR;
    else if (step.startsWith('set:')) life = afterChoice(life, step.slice(4) as any, now) ?? life;
    else life = afterReport(life, { state: changed ? 'open' : (step as any), changed }, now);
  }
  return life;
}

test.each([
  ['fixed', 'resolved', 'fixed'],
  ['out_of_scope', 'resolved', 'out_of_scope'],
  ['fixed out_of_scope', 'resolved', 'fixed'],
  ['fixed open', 'open', null],
  ['fixed set:open', 'resolved', 'fixed'],
  ['suppressed', 'accepted', null],
  ['suppressed open', 'open', null],
  ['set:in_progress suppressed', 'accepted', null],
  ['suppressed set:in_progress suppressed', 'in_progress', null],
  ['set:in_progress +48 changed', 'in_progress', null],
  ['set:resolved +23 open', 'resolved', 'by_hand'],
  ['set:resolved +24 open', 'open', null],
  ['set:resolved changed', 'open', null],
  ['set:resolved fixed', 'resolved', 'fixed'],
  ['set:accepted +48 changed', 'accepted', null],
  ['set:accepted suppressed open', 'accepted', null],
  ['set:accepted out_of_scope open', 'accepted', null],
  ['set:accepted fixed', 'resolved', 'fixed'],
  ['set:accepted fixed open', 'open', null],
])('%s gives %s', (steps, status, resolution) => {
  const life = play(steps.split(' '));
  expect([statusOf(life), resolutionOf(life)]).toEqual([status, resolution]);
});

test('after any history, a day of the tool still reporting it leaves no finding resolved', () => {
  const step = fc.constantFrom(
    ...TOOL_STATES,
    'changed',
    '+5',
    ...FINDING_STATUSES.map((s) => `set:${s}`),
  );
  fc.assert(
    fc.property(fc.array(step), fc.constantFrom(...TOOL_STATES), (steps, state) => {
      const life = play([...steps, '+24', state]);
      expect(statusOf(life) === 'resolved').toBe(!isPresent(state));
      expect(resolutionOf(life) === null).toBe(isPresent(state));
    }),
    { seed: 5, numRuns: 500 },
  );
});
