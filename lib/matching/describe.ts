import type { Affected } from './affected';
import { parseCpe } from './cpe';
import { PLATFORM_LABELS } from './platforms';
import { claimsHarm, statementsOf } from './records';
import { cpeWords } from './records/nvd';
import { stated, type Author } from './records/statement';
import { spanInWords } from './span';

const MAX_PRODUCTS = 100;
const MAX_RANGES = 20;

export type ProductDescription = {
  name: string;
  /** Ranges in words, such as "7.2.0 through 7.2.4". Empty when the record gives none. */
  affected: string[];
  fixedIn: string[];
};

const keyOf = (name: string) => name.toLowerCase().replace(/[\s_.,-]+/g, '');

function displayName(vendor: string, product: string): string {
  const maker = vendor.replace(/,? (inc|llc|ltd|gmbh|corp|corporation|project)\.?$/i, '');
  const repeats = keyOf(product).startsWith(keyOf(maker.split(' ', 1)[0] ?? ''));
  const name = repeats ? product : `${maker} ${product}`;
  // A name from a CPE is all in lower case.
  if (!vendor || name !== name.toLowerCase()) return name;
  return cpeWords(name).replace(/(^| )[a-z]/g, (start) => start.toUpperCase());
}

/** "Vendor Product" for each affected product. It reads no ranges, so it suits a bulk load. */
export function productNames(affected: Affected): string[] {
  const names = new Map<string, string>();
  const add = (vendor: string | undefined, product: string | undefined) => {
    if (names.size >= MAX_PRODUCTS || !stated(product)) return;
    const name = displayName(stated(vendor), stated(product));
    const key = keyOf(name);
    if (!names.has(key)) names.set(key, name);
  };
  const addEntries = (entries: Affected['cna'] = []) => {
    for (const { vendor, product, packageName, defaultStatus, versions = [] } of entries) {
      const safe =
        defaultStatus === 'unaffected' &&
        versions.every(({ status, changes }) => status === 'unaffected' && !changes);
      if (!safe) add(vendor, stated(product) || packageName);
    }
  };
  addEntries(affected.cna);
  for (const { vendor, product } of affected.named ?? []) add(vendor, product);
  for (const { name } of affected.packages ?? []) add('', name);
  let previous = '\n';
  for (const { nodes } of affected.cpe ?? []) {
    for (const { vulnerable, criteria } of nodes.flatMap(({ cpeMatch }) => cpeMatch)) {
      // Long lists repeat one product for each of its versions.
      const cpe = vulnerable && !criteria.startsWith(previous) ? parseCpe(criteria) : null;
      if (!cpe) continue;
      previous = `cpe:2.3:${cpe.part}:${cpe.vendor}:${cpe.product}:`;
      add(cpe.vendor, cpe.product);
    }
  }
  addEntries(affected.adp);
  return [...names.values()];
}

function capped(texts: Set<string>): string[] {
  const all = [...texts];
  if (all.length <= MAX_RANGES) return all;
  return [...all.slice(0, MAX_RANGES), `and ${all.length - MAX_RANGES} more`];
}

/** Each affected product with its ranges and fixed versions, by its most trusted author. */
export function describeAffected(affected: Affected): ProductDescription[] {
  type Draft = { name: string; author?: Author; ranges: Set<string>; fixes: Set<string> };
  const drafts = new Map<string, Draft>();
  for (const statement of statementsOf(affected).filter(claimsHarm)) {
    const name = displayName(statement.vendor, statement.product);
    const draft = drafts.get(keyOf(name)) ?? { name, ranges: new Set(), fixes: new Set() };
    drafts.set(keyOf(name), draft);
    if (draft.author && draft.author !== statement.author) continue;
    const on = statement.platforms.map((platform) => PLATFORM_LABELS[platform]).join(', ');
    const ranges = [...statement.affected.map(spanInWords), ...statement.unreadable];
    for (const range of ranges.filter(Boolean)) draft.ranges.add(on ? `${range} (${on})` : range);
    for (const { to, toInclusive } of statement.affected)
      if (to && !toInclusive) draft.fixes.add(to);
    if (statement.author === 'advisory' || statement.otherwise === 'affected')
      for (const { from } of statement.unaffected) if (from) draft.fixes.add(from);
    if (statement.affected.length > 0) draft.author = statement.author;
  }
  return [...drafts.values()]
    .slice(0, MAX_PRODUCTS)
    .map(({ name, ranges, fixes }) => ({ name, affected: capped(ranges), fixedIn: capped(fixes) }));
}
