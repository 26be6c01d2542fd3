import { attackStance } from './attacks';
import { allMatches, anyOf, FLAW, FLAWS, words, ZERO_DAY } from './vocabulary';

/** What one clause says, whichever flaw it is about. */
export type Cues = {
  attacked: boolean;
  attackDenied: boolean;
  /** Called a zero-day, or said to have had no fix. Without attacks this means little. */
  zeroDay: boolean;
  zeroDayDenied: boolean;
  /** The attacks are placed after the fix or the disclosure. */
  afterPatch: boolean;
  /** Made public, which is all that some writers mean by "zero-day". */
  disclosed: boolean;
  contest: boolean;
};

const FIX = '(?:patch(?:es|ed)?|fix(?:es|ed)?|updates?)';
const ZERO_DAY_WORD = anyOf(
  `${ZERO_DAY}s?(?! (?:initiative|quest|protection|defen[cs]e|malware|phishing|threats))`,
);
const NO_FIX = anyOf(
  `no ${words(1)}(?:patch(?:es|ed)?|fix(?:es)?)(?! (?:is )?(?:needed|required))`,
  `(?:without|awaiting|awaits) (?:an? )?(?:available |official )?(?:patch|fix)`,
  `${FIX} (?:is|are|was|were)(?: not|n['’]t) (?:yet )?(?:available|ready|out)`,
  `(?:yet to (?:be|release a|issue a)|not yet(?: been)?) (?:patch|fix)(?:ed)?`,
  `(?:exploit|abus|attack|used)[^,;]{0,120}(?<!(?:versions?|releases?|builds?) )(?:before|prior to|ahead of) ${words(4)}(?:patch(?:es|ed)?|fix(?:es|ed)?|disclos(?:ure|ed))(?! (?:Tuesday|deadline))`,
  `previously (?:unknown|undisclosed) ${words(3)}(?:${FLAW}|${FLAWS})`,
  `(?:patch|fix)(?:es|ed) ${words(6)}after ${words(1)}(?:years|months) of ${words(1)}(?:exploitation|attacks|abuse)`,
);
/** An unpatched flaw has no fix; an unpatched server has an owner who did not apply it. */
const UNPATCHED_FLAW = anyOf(
  `(?:an|new|critical|severity|still),? unpatched ${words(3)}${FLAW}`,
  `${FLAW} ${words(1)}(?:remains|is still) (?:unpatched|unfixed)`,
);
const AFTER_PATCH = anyOf(
  '(?:n|one|1)-days?',
  `(?:hours?|days?|weeks?|shortly|soon|just) (?:after|of) ${words(3)}(?:disclos\\w+|patch\\w*|fix\\w*|PoC)`,
  `(?:exploit(?:ed|ation)|attacks?) ${words(4)}(?:after|following) ${words(2)}(?:disclosure|patch|PoC|proof-of-concept)`,
);
const NOT_ZERO_DAY = anyOf(
  `(?:not|\\w+n['’]t|never|rather than|instead of|no(?: new)?) (?:been |a |an |new |actually |exploited as |used as |as |involve |any ){0,4}${ZERO_DAY}s?`,
  `no (?:evidence|signs?|indications?) ${words(7)}${ZERO_DAY}s?`,
  `(?:initially|first|originally|mistakenly|wrongly) (?:thought|believed|suspected|described|reported|feared) ${words(4)}${ZERO_DAY}s?`,
);
const SUSPECTED_ZERO_DAY = anyOf(
  `(?:whether|if|possibl[ey]|potential(?:ly)?) ${words(4)}${ZERO_DAY}s?`,
);
const DISCLOSED = anyOf(
  'publicly (?:disclosed|known)|disclosed publicly|PoC|proof[- ]of[- ]concept',
);
const CONTEST = anyOf(
  'pwn2own|tianfu cup|matrix cup|geekpwn|typhoonpwn|zeroday\\.cloud|zero day quest|kernelctf|capture[- ]the[- ]flag',
  '(?:hacking|hacker|exploit|security) (?:contest|competition)s?|contestants?',
);
const IN_THE_WILD = anyOf('in[- ]the[- ]wild|in attacks|threat actors?|KEV|ransomware');
/** A denial that was true then says nothing of now. */
const SUPERSEDED = anyOf('at the time|initially|originally|previously|when it was');

export function cuesOf(text: string): Cues {
  const contest = CONTEST.test(text) && !IN_THE_WILD.test(text);
  const stance = contest ? null : attackStance(text);
  const zeroDayDenied = NOT_ZERO_DAY.test(text);
  const called =
    allMatches(ZERO_DAY_WORD, text).length > allMatches(SUSPECTED_ZERO_DAY, text).length;
  return {
    attacked: stance === 'asserted',
    attackDenied: stance === 'denied' && !zeroDayDenied && !SUPERSEDED.test(text),
    zeroDay:
      !contest &&
      !zeroDayDenied &&
      stance !== 'denied' &&
      (called || NO_FIX.test(text) || UNPATCHED_FLAW.test(text)),
    zeroDayDenied,
    afterPatch: AFTER_PATCH.test(text),
    disclosed: DISCLOSED.test(text),
    contest,
  };
}
