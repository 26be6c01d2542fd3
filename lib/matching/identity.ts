import type { Aliases, ProductAlias } from './aliases';
import {
  isGeneric,
  MAX_NAME_LENGTH,
  readName,
  readVendor,
  withoutVendor,
  type Vendor,
} from './names';

/** A product, from a record or an inventory, in the form in which the two are compared. */
export type Identity = {
  vendor: Vendor;
  /** Each whole name that it goes by, with no spaces, and what that name proves alone. */
  keys: Map<string, 'generic' | 'distinct' | 'branded' | 'registered'>;
  alias: ProductAlias | null;
  ecosystem: string | null;
  year: string | null;
};

/** `weak` is the same distinct name with nothing to show that the maker is the same. */
export type Likeness = 'firm' | 'weak' | null;

/** Finds aliases and renamed vendors in a table. */
export type Directory = {
  aliasOf(keys: Iterable<string>, vendor: Vendor): { key: string; alias: ProductAlias } | null;
  sameVendor(a: Vendor, b: Vendor): boolean;
};

function namesOf(vendor: Vendor): string[] {
  return [...vendor.words, ...vendor.prefixes];
}

export function createDirectory({ products, vendors }: Aliases): Directory {
  const byName = new Map<string, { key: string; alias: ProductAlias }[]>();
  for (const alias of products) {
    const entry = { key: `=${alias.vendors[0]} ${alias.names[0]}`, alias };
    for (const name of alias.names) {
      const key = readName(name).words.join('');
      byName.set(key, [...(byName.get(key) ?? []), entry]);
    }
  }
  const sameVendor = (a: Vendor, b: Vendor) => {
    const [left, right] = [namesOf(a), namesOf(b)];
    // A shared word counts when it leads either name: "Nodejs" in "Joyent and Nodejs".
    if (a.prefixes.some((name) => right.includes(name))) return true;
    if (b.prefixes.some((name) => left.includes(name))) return true;
    return vendors.some((group) =>
      [left, right].every((side) => side.some((name) => group.includes(name))),
    );
  };
  return {
    sameVendor,
    aliasOf(keys, vendor) {
      const fits = (name: string) => sameVendor(vendor, readVendor(name));
      for (const key of keys) {
        const entries = byName.get(key) ?? [];
        const found = entries.find(
          ({ alias }) => vendor.words.length === 0 || alias.vendors.some(fits),
        );
        if (found) return found;
      }
      return null;
    },
  };
}

/** A package's exact name in its registry. Only PyPI treats `-`, `_` and `.` alike. */
export function packageKey(ecosystem: string, name: string): string {
  const lower = name.trim().toLowerCase().slice(0, MAX_NAME_LENGTH);
  return `${ecosystem}/${ecosystem === 'pypi' ? lower.replace(/[-_.]+/g, '-') : lower}`;
}

/** Builds an identity from every spelling of one product's name, each as a list of words. */
export function identityOf(
  directory: Directory,
  vendor: Vendor,
  spellings: string[][],
  { ecosystem, year }: Pick<Identity, 'ecosystem' | 'year'>,
): Identity {
  const keys: Identity['keys'] = new Map();
  const bare = spellings
    .filter((words) => words.length > 0)
    .map((words) => withoutVendor(words, vendor));
  for (const words of bare) {
    const key = words.join('');
    const isOwnVendor = vendor.prefixes.includes(key) && !isGeneric(words);
    keys.set(key, isOwnVendor ? 'branded' : isGeneric(words) ? 'generic' : 'distinct');
    if (!isOwnVendor)
      for (const prefix of vendor.prefixes.slice(0, 3)) keys.set(prefix + key, 'branded');
  }
  const telling = [...keys].filter(([, kind]) => kind !== 'generic' || vendor.words.length > 0);
  const found = ecosystem
    ? null
    : directory.aliasOf(
        telling.map(([key]) => key),
        vendor,
      );
  if (found) keys.set(found.key, 'branded');
  return { vendor, keys, alias: found?.alias ?? null, ecosystem, year };
}

/** Whole names only: there is no matching by substring or by likeness of spelling. */
export function likeness(directory: Directory, installed: Identity, listed: Identity): Likeness {
  if (installed.year && listed.year && installed.year !== listed.year) return null;
  if (listed.ecosystem && listed.ecosystem !== installed.ecosystem) return null;
  const kinds = [...installed.keys].flatMap(([key, kind]) => {
    const other = listed.keys.get(key);
    return other ? [kind, other] : [];
  });
  if (kinds.length === 0) return null;
  if (kinds.includes('registered') || directory.sameVendor(installed.vendor, listed.vendor))
    return 'firm';
  const unsigned = installed.vendor.words.length === 0;
  const telling = kinds.some((kind) => kind !== 'generic');
  if (installed.ecosystem) {
    // One registry has one package of a name, but the same name in another is someone else's.
    if (listed.ecosystem)
      return unsigned || listed.vendor.words.length === 0 ? 'firm' : telling ? 'weak' : null;
    return unsigned && telling ? 'weak' : null;
  }
  if (kinds.includes('branded')) return 'firm';
  if (!telling) return null;
  return unsigned || listed.vendor.words.length === 0 ? 'firm' : 'weak';
}
