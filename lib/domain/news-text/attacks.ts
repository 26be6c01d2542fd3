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

const ANY_ATTACKER =
  /\ban? (?:\S+ ){0,2}(?:attacker|user|actor|adversary) (?:who|that) (?:\w+ly )?$/i;
/** "Is being exploited" is a fact, whatever the flaw "allows" or "could" do earlier in the sentence. */
const STATED_AS_FACT =
  /(?<!\b(?:could|would|might|may|will|should) )\b(?:is|are|was|were|has|have)(?: \w+ly| already| now| being| been)* $/i;
const CONDITION = anyOf('if|whether|when|once|unless|before|until');
const MONTH_OF_MAY = /\bMay\b(?! (?:Be|Have|Allow))/;

export type AttackStance = 'asserted' | 'denied' | null;

type Setting = { before: string; phrase: string; after: string };

function isSupposed({ before, phrase }: Setting): boolean {
  const nearby = before.split(' ').slice(-8).join(' ') + phrase;
  if (STATED_AS_FACT.test(before)) return CONDITION.test(nearby);
  return SUPPOSITION.test(nearby.replace(VENDOR_HEDGE, '').replace(MONTH_OF_MAY, ''));
}

/** How an attack would work, or what researchers did. */
function isTechnique({ before, phrase, after }: Setting): boolean {
  if (BY_RESEARCHERS.test(before) || /^ by (?:\S+ )?researchers?\b/i.test(after)) return true;
  if (/^weaponi/i.test(phrase)) return /^ (?:PoC|proof|exploit)/i.test(after);
  if (/^exploiting$/i.test(phrase)) return MEANS_OR_METHOD.test(before);
  if (!/^exploitation$/i.test(phrase)) return false;
  const isHeading = `${before}${after}`.split(' ').length < 4 && !/\bactive $/i.test(before);
  return (
    isHeading ||
    /\b(?:successful|post|for)[ -]$/i.test(before) ||
    /^ (?:techniques?|details|steps|index)/i.test(after) ||
    SUPPOSED_AFTER.test(after)
  );
}

function stanceAt(text: string, { 0: phrase, index }: RegExpExecArray): AttackStance {
  const earlier = text.slice(Math.max(0, index - 120), index);
  const before = earlier.split(STATEMENT_START).at(-1) ?? '';
  const after = text.slice(index + phrase.length, index + phrase.length + 120);
  if (NEGATION.test(before + phrase)) return SILENCE.test(before) ? null : 'denied';
  if (DENIED_AFTER.test(after)) return 'denied';
  if (ANY_ATTACKER.test(earlier + phrase.replace(/\S+$/, ''))) return null;
  const setting = { before, phrase, after };
  return isSupposed(setting) || isTechnique(setting) ? null : 'asserted';
}

/** Whether a clause says that real attacks took place, says that none did, or says neither. */
export function attackStance(text: string): AttackStance {
  const stances = allMatches(ATTACK, text).map((match) => stanceAt(text, match));
  if (stances.includes('asserted')) return 'asserted';
  return stances.includes('denied') ? 'denied' : null;
}
