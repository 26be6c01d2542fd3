import { picksSome, type Attribution } from './attribution';
import type { Clause } from './clauses';
import { OPENING_SENTENCES, type Story } from './story';
import { anyOf, FLAW, FLAWS, words, ZERO_DAY } from './vocabulary';

/** Above this, a plural headline cannot be trusted to mean every id. */
const MAX_SUBJECTS = 5;
const COUNTS = ['one', 'two', 'three', 'four', 'five'];

const SIDE_NOTE = anyOf(
  `also ${words(1)}(?:fix|patch|address|resolv|releas|disclos)\\w*`,
  'separately|in addition|additionally|elsewhere',
  `(?:a separate|an unrelated|the other|the remaining) ${words(3)}(?:${FLAW}|${FLAWS})`,
);
const SINGLED_OUT = anyOf(`tracked as|in question|identified as|assigned|^it(?:['’]s| is)`);
const BY_SEVERITY = anyOf('most (?:severe|serious|critical|concerning)|highest|worst');
const NAMES_FLAW = anyOf(FLAW, FLAWS);
const COUNTED = anyOf(`(${COUNTS.join('|')}|[1-5]) ${words(4)}${ZERO_DAY}s?`);

function candidates(story: Story): Clause[] {
  const named = (clauses: Clause[]): Clause[] =>
    clauses.filter(({ ids, background }) => ids.length > 0 && !background);
  const inBody = (count: number): Clause[] =>
    named(story.sentences.slice(0, count).flat()).filter(({ text }) => !SIDE_NOTE.test(text));
  const inHeadline = named(story.headline);
  if (inHeadline.length > 0) return inHeadline;
  const inOpening = inBody(OPENING_SENTENCES);
  if (inOpening.length > 0) return inOpening;
  // Far down a long article, an id is the subject only when the writer presents it as such, or as attacked.
  return inBody(Infinity)
    .slice(0, 1)
    .filter(({ text, cues }) => cues.attacked || cues.zeroDay || SINGLED_OUT.test(text));
}

/** How many flaws the headline's claim covers. */
function claimedCount({ title }: Story): number {
  const count = COUNTED.exec(title)?.[1]?.toLowerCase();
  if (count) return Number(count) || COUNTS.indexOf(count) + 1;
  if (anyOf(`${ZERO_DAY}(?! (?:${FLAWS}|attacks|exploits|exploitation|\\w+ ${FLAWS}))`).test(title))
    return 1;
  return anyOf(FLAW).test(title.replace(anyOf(ZERO_DAY), '')) && !anyOf(FLAWS).test(title)
    ? 1
    : MAX_SUBJECTS;
}

/** The CVEs that the headline and the lead are about. */
export function subjectsOf(story: Story, { said, lead }: Attribution): string[] {
  if (story.form === 'digest' || story.form === 'review') return [];
  const clauses = candidates(story);
  const ids = [...new Set(clauses.flatMap((clause) => clause.ids))];
  const flagged = ids.filter((id) =>
    said.get(id)?.some(({ cues }) => cues.attacked || (cues.zeroDay && !cues.disclosed)),
  );
  if (story.form === 'round_up') {
    if (flagged.length > 0) return flagged;
    const first = clauses[0];
    const presented = first && SINGLED_OUT.test(first.text) && !BY_SEVERITY.test(first.sentence);
    return presented && first.ids.length === 1 ? first.ids : [];
  }
  const count = claimedCount(story);
  const onlySome = [...story.headline, ...lead].some((c) => picksSome(c) && c.cues.attacked);
  if (ids.length === 1 || (ids.length <= count && !onlySome)) return ids;
  if (flagged.length > 0) {
    const called = flagged.filter((id) => said.get(id)?.some(({ cues }) => cues.zeroDay));
    return called.length > 0
      ? called
      : flagged.slice(0, Math.max(count, clauses[0]?.ids.length ?? 0));
  }
  const first = clauses[0]?.ids ?? [];
  return first.length <= (onlySome ? 1 : Math.max(count, 2)) ? first : [];
}

function keywords(text: string): Set<string> {
  return new Set(text.toLowerCase().match(/[a-z][\w-]{2,}/g));
}

/** The headline's clauses about `cveId`. Of two stories, it takes the one that shares its words. */
export function headlineFor(story: Story, cveId: string): Clause[] {
  const clauses = story.headline.filter(
    ({ background, ids }) => !background && (ids.length === 0 || ids.includes(cveId)),
  );
  const stories = clauses.filter(({ text, ids }) => ids.length > 0 || NAMES_FLAW.test(text));
  if (stories.length < 2 || story.form === 'round_up') return clauses;
  const named = stories.filter(({ ids }) => ids.length > 0);
  if (named.length > 0) return named;
  const at = story.sentences.findIndex((parts) => parts.some(({ ids }) => ids.includes(cveId)));
  const nearby = story.sentences.slice(Math.max(0, at - 1), at + 1).flat();
  const context = keywords(nearby.map(({ text }) => text).join(' '));
  const overlap = ({ text }: Clause): number =>
    [...keywords(text)].filter((word) => context.has(word) && !NAMES_FLAW.test(word)).length;
  return [...stories].sort((a, b) => overlap(b) - overlap(a)).slice(0, 1);
}
