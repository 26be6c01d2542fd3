// Finds any of thousands of names in a text in one pass. Only letters and digits are compared, so
// db-prod-7, DB_PROD_7, "db prod 7" and dbprod7 are the same name.

export type Span = { start: number; end: number };

const PREFIX = 2;
const NOT_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

const keyOf = (text: string) => text.normalize('NFKD').toUpperCase().replace(NOT_ALPHANUMERIC, '');

/** Unlikely to be part of an ordinary word, and so found even inside one, as in "%20web-01a". */
const isDistinctive = (key: string) =>
  key.length >= 10 || (key.length >= 5 && /\d/.test(key) && /\D/.test(key));

/** Other scripts may have no spaces, so only ASCII makes a word go on. */
const splitsWord = (text: string, at: number) =>
  at > 0 && /^[a-z\d]{2}$/i.test(text.slice(at - 1, at + 1));

/** The text's key, and the place in the text from which each of its characters came. */
function squash(text: string): { key: string; origins: Span[] } {
  let key = '';
  const origins: Span[] = [];
  for (const { 0: character, index } of text.matchAll(/[\p{L}\p{N}]/gu)) {
    key += keyOf(character);
    while (origins.length < key.length)
      origins.push({ start: index, end: index + character.length });
  }
  return { key, origins };
}

/** The spans come in order of their start, and may overlap. */
export function nameFinder(names: Iterable<string>): (text: string) => Span[] {
  const keys = new Set<string>();
  const lengthsByPrefix = new Map<string, Set<number>>();
  for (const name of names) {
    const key = keyOf(name);
    if (key.length < PREFIX) continue;
    keys.add(key);
    const prefix = key.slice(0, PREFIX);
    lengthsByPrefix.set(prefix, (lengthsByPrefix.get(prefix) ?? new Set<number>()).add(key.length));
  }

  return (text) => {
    const { key: haystack, origins } = squash(text);
    return origins.flatMap(({ start }, at) =>
      [...(lengthsByPrefix.get(haystack.slice(at, at + PREFIX)) ?? [])].flatMap((length) => {
        const key = haystack.slice(at, at + length);
        const end = origins[at + length - 1]?.end;
        if (end === undefined || !keys.has(key)) return [];
        const isWhole = !splitsWord(text, start) && !splitsWord(text, end);
        return isWhole || isDistinctive(key) ? { start, end } : [];
      }),
    );
  };
}
