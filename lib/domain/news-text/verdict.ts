import type { ExploitationKind } from '../claim';
import { picksSome } from './attribution';
import type { Clause } from './clauses';
import type { Cues } from './cues';
import { anyOf } from './vocabulary';

export type Verdict = { kind: ExploitationKind; evidence: Clause | undefined };

const CORRECTION = anyOf(
  'correction|corrected|retract\\w+|mistakenly|erroneously|incorrectly|wrongly|in error',
);

const IN_EARNEST = anyOf('in[- ]the[- ]wild|attacks|active(?:ly)?|threat actors?|KEV|ransomware');

const having = (clauses: Clause[], ...cues: (keyof Cues)[]): Clause | undefined =>
  clauses.find((clause) => cues.every((cue) => clause.cues[cue]));

/** Weighs what is said of a flaw itself (`own`) and what the story says of its subject (`shared`). */
export function weigh(own: Clause[], shared: Clause[]): Verdict {
  const denial = having(own, 'attackDenied');
  const all = denial ? own : [...own, ...shared];
  const correction = [...own, ...shared].find(
    ({ cues, sentence }) => cues.attackDenied && CORRECTION.test(sentence),
  );
  if (correction) return { kind: 'mentioned', evidence: correction };

  const attack = having(all, 'attacked');
  const onlyAtContest =
    having(all, 'contest') && !all.some((c) => c.cues.attacked && IN_EARNEST.test(c.text));
  if (!attack || onlyAtContest) return { kind: 'mentioned', evidence: denial ?? own[0] };

  const stated = having(all, 'attacked', 'zeroDay');
  // "Zero-day" in one place and attacks in another add up, unless the attacks came after the fix.
  const implied = having(all, 'afterPatch') ? undefined : having(all, 'zeroDay');
  const zeroDay = having(all, 'zeroDayDenied') ? undefined : (stated ?? implied);
  return zeroDay
    ? { kind: 'zero_day', evidence: zeroDay }
    : { kind: 'exploited', evidence: attack };
}

/**
 * In a piece on many flaws, the story's "exploited zero-days" completes what is said of one: an
 * exploited flaw of that batch, or an entry in a table of those zero-days.
 */
export function completion(own: Clause[], story: Clause[], isRoundUp: boolean): Clause[] {
  const claim = having(story, 'attacked', 'zeroDay');
  if (!claim || own.some(({ background }) => background)) return [];
  if (having(own, 'attacked')) return isRoundUp ? [claim] : [];
  const listed = own.some(({ cues, ids }) => cues.zeroDay && ids.length === 0);
  return listed && !having(own, 'disclosed') && !picksSome(claim) && !isRoundUp ? [claim] : [];
}
