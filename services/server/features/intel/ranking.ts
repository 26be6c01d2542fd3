import type { Group } from '@/lib/domain/groups';
import type { OrgTx } from '../../db/database';
import {
  amongMatches,
  amongUnmatched,
  amongWords,
  BONUS,
  hasManyMatches,
  unknownToSources,
  walk,
  withdrawnBySources,
  type Filter,
  type Ranked,
} from './rank-queries';

export type Selection = Omit<Filter, 'group' | 'floor'> & { group: Group };

function inOrder(a: Ranked, b: Ranked): number {
  return (
    b.score - a.score || b.activity_at.getTime() - a.activity_at.getTime() || (a.id < b.id ? -1 : 1)
  );
}

/**
 * A page of CVEs in an organization's order: score, then the newer activity, then the id. The
 * matched CVEs and the rest each keep the public order, so the best of each are found and merged.
 */
export async function rank(tx: OrgTx, selection: Selection): Promise<Ranked[]> {
  const { group, search, limit } = selection;
  const onlyMatched = group === 'environment';
  const filter: Filter = { ...selection, group: onlyMatched ? 'all' : group, floor: 0 };
  const best = (...lists: Ranked[][]) => lists.flat().sort(inOrder).slice(0, limit);
  const floorOf = (rows: Ranked[]) => rows[limit - 1]?.score ?? 0;
  const many = await hasManyMatches(tx);
  const withMatched = async (rest: Ranked[]) => {
    const above = { ...filter, floor: floorOf(rest) };
    return best(rest, (many && (await walk(tx, above, true))) || (await amongMatches(tx, above)));
  };

  if (search?.kind === 'words') {
    if (search.words.length === 0) return [];
    if (onlyMatched && !many) return amongMatches(tx, filter);
    // A common word fills a page near the top, and a rare one has few CVEs to look at.
    const top = await walk(tx, filter, onlyMatched);
    if (!top) return amongWords(tx, filter, search.words, onlyMatched);
    return onlyMatched ? top : withMatched(top);
  }

  const rows = await withMatched(onlyMatched ? [] : await amongUnmatched(tx, filter));
  const listsUnknown = onlyMatched || (group === 'all' && search !== null);
  if (!listsUnknown) return rows;
  // Unknown CVEs score only the environment's points, so only a page that gets so low needs them.
  const unknown = floorOf(rows) <= BONUS ? await unknownToSources(tx, filter) : [];
  return best(rows, unknown, await withdrawnBySources(tx, filter));
}
