import type { Clause } from './clauses';
import { OPENING_SENTENCES, type Story } from './story';
import { anyOf, FLAW, FLAWS, ID, words } from './vocabulary';

/** How many sentences "the flaw" or "it" can reach back. */
const REACH = 4;

const REFERS_TO_ONE = anyOf(
  `(?:the|this) ${words(3)}(?:${FLAW}|CVE)`,
  'it|which|exploitation|the (?:attacks?|activity|exploit|campaign)',
  '^(?:but|although|though|while) (?:is|was|has|had)',
);
const REFERS_TO_ALL = anyOf(
  `(?:the|these) ${words(2)}${FLAWS}`,
  'both|they|neither|none|all of (?:them|these)',
);
const SOME_OF_THEM = anyOf(
  '(?:one|two|three|four|some|several) of (?:which|them|the|these|those)',
  '(?<=, )(?:only )?(?:one|two|three) (?:\\w+ )?(?:exploited|under)',
  `including ${words(1)}(?:an?|one|two|three)`,
);
const ANOTHER_FLAW = anyOf(
  `(?:another|other|separate|different|unrelated) ${words(4)}(?:${FLAW}|${FLAWS})`,
);
const INTRODUCES_LIST = /(?::|\b(?:below|as follows)\W{0,3})$/i;
const LIST_ITEM = new RegExp(`^(?:\\W*|[^,.]{0,80}[[(:-] ?)${ID}`);
const CAPTION = /^Table \d+[:.]/;

export const picksSome = (clause: Clause): boolean => SOME_OF_THEM.test(clause.text);

function referents(clause: Clause, recent: string[]): string[] {
  if (clause.background || picksSome(clause) || ANOTHER_FLAW.test(clause.text)) return [];
  if (REFERS_TO_ALL.test(clause.text)) return recent;
  return recent.length === 1 && REFERS_TO_ONE.test(clause.text.replace(/\bIT\b/g, '').trim())
    ? recent
    : [];
}

/** The ids of the rows that stand next to sentence `from`, going in the direction of `step`. */
function rowsFrom(sentences: Clause[][], from: number, step: 1 | -1): string[] {
  const ids: string[] = [];
  let gap = 0;
  // A list item may run to a second sentence; a table has a header row.
  for (let index = from + step; gap < 2; index += step) {
    const row = sentences[index];
    const text = row?.[0]?.sentence ?? '';
    if (!row || CAPTION.test(text) || INTRODUCES_LIST.test(text)) break;
    const isRow = LIST_ITEM.test(text) || !/[.!?]$/.test(text);
    const named = isRow ? row.filter((clause) => !clause.background).flatMap(({ ids }) => ids) : [];
    gap = named.length > 0 ? 0 : gap + 1;
    for (const id of named) ids.push(id);
  }
  return ids;
}

function listedBy(clause: Clause, sentences: Clause[][], index: number): string[] {
  if (picksSome(clause)) return [];
  if (CAPTION.test(clause.sentence)) {
    const above = rowsFrom(sentences, index, -1);
    return above.length > 0 ? above : rowsFrom(sentences, index, 1);
  }
  return INTRODUCES_LIST.test(clause.text) ? rowsFrom(sentences, index, 1) : [];
}

export type Attribution = {
  /** For each CVE, in order of first mention: the clauses that name it, refer to it or list it. */
  said: Map<string, Clause[]>;
  /** The clauses of the opening that come before any id, or point at none. */
  lead: Clause[];
};

export function attribute({ headline, sentences }: Story): Attribution {
  const said = new Map<string, Clause[]>();
  const lead: Clause[] = [];
  const note = (ids: string[], clause: Clause): void => {
    for (const id of ids) {
      if (!said.has(id)) said.set(id, []);
      said.get(id)?.push(clause);
    }
  };
  for (const clause of headline) note(clause.ids, clause);

  let recent = { ids: [] as string[], at: -Infinity };
  sentences.forEach((clauses, index) => {
    for (const clause of clauses) {
      if (clause.ids.length > 0) {
        note(clause.ids, clause);
        const isAside = clause.background && clauses.some((c) => !c.background && c.ids.length > 0);
        if (isAside) continue;
        const ids = clause.background ? [] : clause.ids;
        recent = {
          ids: [...new Set([...(recent.at === index ? recent.ids : []), ...ids])],
          at: index,
        };
        continue;
      }
      const listed = listedBy(clause, sentences, index);
      const inReach = index - recent.at <= REACH ? recent.ids : [];
      const ids = listed.length > 0 ? listed : referents(clause, inReach);
      note(ids, clause);
      const isLead = index < OPENING_SENTENCES && !clause.background;
      if (isLead && (recent.at < 0 || (ids.length === 0 && !ANOTHER_FLAW.test(clause.text))))
        lead.push(clause);
    }
  });
  return { said, lead };
}
