import { foldDashes, parseCveId } from './cve-id';

export type Search =
  | { kind: 'ids'; ids: string[] }
  | { kind: 'idPrefix'; prefix: string }
  /** Every word must be present. The last may be unfinished. */
  | { kind: 'words'; words: string[] };

const LONGEST_WORD = 40;
const MOST_WORDS_SOUGHT = 12;
const WORD = /[\p{L}\p{N}]+(?:(?<=\d)\.\d[\p{L}\p{N}]*)*/gu;
const NOT_ASCII = /[^\0-\x7f]/;
const INVISIBLE = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const ID_IN_TEXT = /CVE[\s_-]*\d{4}[\s_-]+\d{4,19}/gi;
const PARTIAL_ID = /^(?:CVE[\s_-]*(\d{0,4})|(\d{4})(?=-))(?:[\s_-]+(\d{0,19}))?$/i;

/** Words that nearly every record has, which would double the index and narrow no search. */
const COMMON = new Set(
  `a an and are as at be been before by can could cve due for from has have if in is it its may
   not of on or that the this through to use used was when which with allow allows allowing
   attacker attackers issue version versions via vulnerability vulnerabilities`.split(/\s+/),
);

/** The distinct words of a text, without letter case or accents. "1.2.3" is one word. */
export function searchWords(text: string): string[] {
  const plain = NOT_ASCII.test(text) ? text.normalize('NFKD').replace(/\p{M}/gu, '') : text;
  const words = new Set<string>();
  for (const word of plain.toLowerCase().match(WORD) ?? []) {
    if (!COMMON.has(word)) words.add(word.slice(0, LONGEST_WORD));
  }
  return [...words];
}

/** What a person means by the text in the search box; null when it is blank. */
export function parseSearch(typed: string): Search | null {
  const text = foldDashes(typed.normalize('NFKC')).replace(INVISIBLE, '').trim();
  if (!text) return null;

  const partial = PARTIAL_ID.exec(text);
  if (partial) {
    const [, namedYear, bareYear, number] = partial;
    const year = namedYear ?? bareYear;
    return { kind: 'idPrefix', prefix: `CVE-${year}${number === undefined ? '' : `-${number}`}` };
  }
  const ids = (text.match(ID_IN_TEXT) ?? []).flatMap((found) => parseCveId(found) ?? []);
  if (ids.length > 0) return { kind: 'ids', ids };
  return { kind: 'words', words: searchWords(text).slice(0, MOST_WORDS_SOUGHT) };
}
