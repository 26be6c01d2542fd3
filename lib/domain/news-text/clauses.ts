import { cuesOf, type Cues } from './cues';
import { allMatches, anyOf, FLAW, FLAWS, ID, idsIn, words, ZERO_DAY } from './vocabulary';

/** A stretch of a sentence that is about one flaw, or about one list of them. */
export type Clause = {
  text: string;
  /** The whole sentence, kept as evidence. */
  sentence: string;
  ids: string[];
  /** It recalls another flaw for comparison or history. */
  background: boolean;
  cues: Cues;
};

type Part = { text: string; background: boolean };

const TURN =
  /; |,? (?=(?:while|whereas|meanwhile|but|although|though) )|, (?=(?:including|(?:and )?(?:only )?(?:one|two|three|none|neither) of (?:which|them)|(?:with )?the (?:latter|former)) )/i;
const COMPARISON = anyOf(
  'unlike|similar to|reminiscent of|distinct from|separate from|unrelated to|not to be confused with',
  '(?:variants?|variation|successor|sibling|follow-up) (?:of|to)',
  '(?:bypass(?:es)?|incomplete (?:patch|fix)) (?:of|for)',
  'on the heels of|in the wake of',
  `(?:comes?|came|arrives?|surfaced) ${words(3)}after`,
  `(?:it|this|${FLAW}|disclosure|patch) follows`,
  `(?:earlier this|early in the|last) (?:year|month), ${words(3)}(?:patched|fixed|addressed)`,
  `(?:other|previous|earlier) ${words(2)}${ZERO_DAY}s`,
);
const OPENER = '^(?:(?:just|hot|shortly|only|much|but|hours|days|weeks|months) )*';
const LEADING_HISTORY = new RegExp(`${OPENER}(?:after|following) `, 'i');
const LEADING_ASIDE = new RegExp(`${OPENER}(?:unlike|similar|after|following|on the|in the) `, 'i');
const AFTER = / (?=(?:after|following) )/i;
const NAMES_A_FLAW = anyOf(ID, `${ZERO_DAY}s?`);
const FURTHER_FLAW = anyOf(`(?:another|new|more|second|third) ${words(6)}(?:${FLAW}|${FLAWS})`);
/** Ids joined by nothing but commas, "and" and remarks in brackets. */
const ID_LIST = new RegExp(`${ID}(?:(?: ?\\([^()]{0,60}\\))?(?:[ ,/&]|and|or){1,6}${ID})*`);
const SHARED_PREDICATE = anyOf(
  'both|all|(?:have|are|were) (?:\\w+ ){0,3}(?:exploited|used|chained|under)',
);

/** An opening phrase ends at the first comma after its flaw that starts no remark on that flaw. */
function endOfOpening(text: string): number {
  const masked = text.replace(/\([^()]*\)/g, (remark) => '_'.repeat(remark.length));
  const flawAt = text.search(NAMES_A_FLAW);
  const commas = allMatches(/, (?!which )/, masked).filter(({ index }) => index > flawAt);
  return commas[0]?.index ?? text.length;
}

function startOfBackground(text: string): number {
  const comparison = text.search(COMPARISON);
  if (comparison >= 0) return comparison;
  if (LEADING_HISTORY.test(text) && NAMES_A_FLAW.test(text.slice(0, text.indexOf(', ') + 1)))
    return 0;
  const after = text.search(AFTER);
  const [main, rest] = [text.slice(0, after), text.slice(after)];
  if (after < 0 || !NAMES_A_FLAW.test(rest)) return -1;
  const twoIds = idsIn(main).length > 0 && idsIn(rest).length > 0;
  return twoIds || FURTHER_FLAW.test(main) ? after : -1;
}

function splitBackground(text: string): Part[] {
  const start = startOfBackground(text);
  if (start < 0) return [{ text, background: false }];
  const end = LEADING_ASIDE.test(text) ? endOfOpening(text) : text.length;
  return [
    { text: text.slice(0, start), background: false },
    { text: text.slice(start, end), background: true },
    { text: text.slice(end), background: false },
  ];
}

/** Gives each list of ids its own words, and the words that govern all of them. */
function splitByIds({ text, background }: Part): Part[] {
  const lists = allMatches(ID_LIST, text);
  const [first, last] = [lists[0], lists.at(-1)];
  if (!first || !last || new Set(lists.map((list) => list[0])).size < 2)
    return [{ text, background }];
  const lead = text.slice(0, first.index);
  const tail = text.slice(last.index + last[0].length);
  const sharedLead = anyOf(FLAW).test(lead) && !anyOf(FLAWS).test(lead) ? '' : lead;
  const sharedTail = SHARED_PREDICATE.test(tail) ? tail : '';
  let from = 0;
  return lists.map((list, index) => {
    const listEnd = list.index + list[0].length;
    const gap = text.slice(listEnd, lists[index + 1]?.index);
    const joint = list === last ? undefined : allMatches(/ (?:and|as well as|plus) /, gap).at(-1);
    const to = listEnd + (joint?.index ?? gap.length);
    const own = text.slice(from, to);
    from = to;
    return {
      text: `${list === first ? '' : sharedLead}${own}${list === last ? '' : sharedTail}`,
      background,
    };
  });
}

function pointedAt(text: string, earlier: string[]): string[] {
  if (/\bthe latter\b/i.test(text)) return earlier.slice(-1);
  return /\bthe former\b/i.test(text) ? earlier.slice(0, 1) : [];
}

export function clausesOf(sentence: string): Clause[] {
  const earlier: string[] = [];
  return sentence
    .split(TURN)
    .flatMap(splitBackground)
    .flatMap(splitByIds)
    .filter(({ text }) => /\w/.test(text))
    .map(({ text, background }) => {
      const named = idsIn(text);
      const ids = named.length > 0 ? named : pointedAt(text, earlier);
      earlier.push(...named);
      return { text, sentence, ids, background, cues: cuesOf(text.trim()) };
    });
}
