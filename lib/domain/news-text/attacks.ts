import { allMatches, anyOf, ATTACKERS, FLAW, FLAWS, ID, words, ZERO_DAY } from './vocabulary';

const PAYLOAD = String.raw`(?:\w*malware|spyware|ransomware|backdoors?|web ?shells?|implants?|rootkits?|\w*miners?|RAT)`;

/** Wording that speaks of attacks. Whether it asserts them is decided by what surrounds it. */
const ATTACK = anyOf(
  'in[- ]the[- ]wild',
  'exploit(?:ed|ing|ation)',
  'abus(?:ed|ing)',
  'weaponi[sz](?:ed|es|ing)',
  `under ${words(2)}(?:attacks?|fire|exploit)`,
  `(?:active|ongoing|real-world|targeted|${ZERO_DAY}) (?:attacks?|exploits? (?:seen|observed)|campaigns?|intrusions?)`,
  `(?:used|leveraged|targeted|chained|hit) ${words(5)}(?:in|by) ${words(4)}${ATTACKERS}`,
  `(?:used|leveraged|chained) (?:as (?:an? )?${ZERO_DAY}s?|to (?:hack|breach|deploy|deliver|drop|spy)|against)`,
  `${ATTACKERS} ${words(2)}(?:exploits?|abuses?|weaponi[sz]e|leverag(?:es?|ed|ing)|target(?:s|ed|ing)?|chain(?:s|ed)|us(?:ed|ing) ${words(4)}(?:${ZERO_DAY}s?|${ID}))`,
  `(?:exploits|abuses) ${words(5)}(?:${FLAW}|${FLAWS}|${ID})`,
  `(?:began|begun|begins?|continu(?:es?|ed|ing)|start(?:s|ed)?) to exploit`,
  `(?:deliver|deploy|drop|spread|install)(?:s|ed|ing) ${words(3)}${PAYLOAD}`,
  `(?:hacked|breached|compromised|attacked) ${words(3)}(?:via|through|using|with|in) ${words(5)}(?:${ZERO_DAY}s?|${ID})`,
  `${ZERO_DAY}s? ${words(3)}(?:behind|fuels?|linked to|tied to) ${words(4)}(?:attacks?|breach(?:es)?|campaigns?)`,
  `(?:to|in|on|into) ${words(2)}KEV`,
);

/** A statement's reach ends where a new one starts. */
const STATEMENT_START =
  /[;:(),] | - |\b(?:but|however|which|who|because|and (?=is|are|has|have|was|were|now|it)|that (?=is|are|has|have|was|were))/i;
const NEGATION = anyOf(
  'no(?! (?:patch|fix|user|auth|longer|login)\\w*)',
  'not(?! (?:only|patched|fixed))',
  "\\w+n['’]t",
  'never|none|neither|nor|unaware|yet to|den(?:y|ies|ied)|disput(?:es|ed)|rules? out|ruled out',
  'without (?:any )?(?:evidence|signs?)',
  'mistakenly|erroneously|incorrectly|wrongly|falsely',
);
/** "Has not said whether" leaves the question open. */
const SILENCE = anyOf(
  `whether|how|who|details?|(?:not|\\w+n['’]t|yet to) ${words(1)}(?:sa(?:y|id)|confirm(?:ed)?|shared?|disclosed?|provided?|mention(?:ed)?)`,
);
const SUPPOSITION = anyOf(
  'can|could|would|will|should|might|may(?! \\d)|if|once|when|whether|unless|before (?:being|they|it|attackers|hackers)',
  'allow(?:s|ing)?|lets?|letting|enabl(?:es?|ing)|able to|requires?|required',
  'likely to|likelihood|expect(?:s|ed)?|anticipat\\w+|risks? of|potential(?: for)?|possible|ripe for|vulnerable to|prone to',
  'prevent\\w*|avoid|protects?|defend|reduces?|detect|hunt',
);
/** Apple's and Google's set phrases for confirmed attacks. */
const VENDOR_HEDGE = /\b(?:may|might) (?:have been|be under) /i;
const MEANS_OR_METHOD = /(?:^|\b(?:successful|successfully|by|for|post|easy|reliable|of)[ -])$/i;
const SUPPOSED_AFTER = new RegExp(
  `^:? ${words(5)}(?:requires?|(?:could|would|can|may) (?:allow|lead|result|enable|let|cause|give|grant|begin|follow)|allows|leads to|results in|(?:is|as|remains) (?:\\w+ )?(?:possible|likely|unlikely|expected|imminent|trivial|difficult)|(?:more|less)[ /](?:un)?likely)\\b`,
  'i',
);
const DENIED_AFTER = new RegExp(
  `^(?:\\??: (?:no|none|false)\\b| ${words(4)}(?:has|have|was|were|is)(?: not|n['’]t| yet to)(?: yet| been| be){0,2} (?:observed|seen|detected|reported|known|found))`,
  'i',
);
const BY_RESEARCHERS = new RegExp(
  String.raw`\b(?:researchers?|we|red team|testers|PoC|concept|module|script)(?: (?:have|has|had|successfully|then|that|code|exploit)){0,2} $`,
  'i',
);

export type AttackStance = 'asserted' | 'denied' | null;

function stanceAt(text: string, match: RegExpExecArray): AttackStance {
  const [phrase] = match;
  const before =
    text
      .slice(Math.max(0, match.index - 120), match.index)
      .split(STATEMENT_START)
      .at(-1) ?? '';
  const after = text.slice(match.index + phrase.length, match.index + phrase.length + 120);
  const nearby = before.split(' ').slice(-8).join(' ') + phrase;
  if (NEGATION.test(before + phrase)) return SILENCE.test(before) ? null : 'denied';
  if (DENIED_AFTER.test(after)) return 'denied';
  if (
    SUPPOSITION.test(nearby.replace(VENDOR_HEDGE, '').replace(/\bMay\b(?! (?:Be|Have|Allow))/, ''))
  )
    return null;
  if (BY_RESEARCHERS.test(before) || /^ by (?:\S+ )?researchers?\b/i.test(after)) return null;
  if (/^exploiting$/i.test(phrase) && MEANS_OR_METHOD.test(before)) return null;
  if (/^exploitation$/i.test(phrase)) {
    if (/\b(?:successful|post|for|of)[ -]$/i.test(before) || SUPPOSED_AFTER.test(after))
      return null;
    // A bare noun is a section heading or the name of a technique.
    if (text.split(' ').length < 4 || /^ (?:techniques?|details|steps|index)/i.test(after))
      return null;
  }
  if (/^weaponi/i.test(phrase) && /^ (?:PoC|proof|exploit)/i.test(after)) return null;
  return 'asserted';
}

/** Whether a clause says that real attacks took place, says that none did, or says neither. */
export function attackStance(text: string): AttackStance {
  const stances = allMatches(ATTACK, text).map((match) => stanceAt(text, match));
  if (stances.includes('asserted')) return 'asserted';
  return stances.includes('denied') ? 'denied' : null;
}
