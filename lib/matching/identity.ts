import type { Aliases, ProductAlias } from './aliases';
import {
  isGeneric,
  MAX_NAME_LENGTH,
  readName,
  readVendor,
  stemOf,
  withoutVendor,
  type Vendor,
} from './names';
import { platformsIn } from './platforms';

/** A product, from a record or an inventory, in the form in which the two are compared. */
export type Identity = {
  vendor: Vendor;
  /** Each whole name that it goes by, with no spaces, and what that name proves alone. */
  keys: Map<string, 'stem' | 'generic' | 'distinct' | 'branded' | 'registered'>;
  /** The name ends in an edition or a role, such as Server. Its `stem` keys leave that out. */
  hasRole: boolean;
  alias: ProductAlias | null;
  ecosystem: string | null;
  year: string | null;
};

/**
 * `weak` is the same distinct name with nothing to show that the maker is the same. `near` is the
 * same maker and name, but for an edition or a role that only one side gives.
 */
export type Likeness = 'firm' | 'weak' | 'near' | null;

const ECOSYSTEM_HINTS: Record<string, RegExp> = { npm: /(?<!^node)js$/, pypi: /^python$/ };

type AliasEntry = { key: string; alias: ProductAlias };

/** Finds aliases and renamed vendors in a table. */
export type Directory = {
  aliasOf(keys: Iterable<string>, vendor: Vendor): AliasEntry | null;
  aliasOfPackage(key: string): AliasEntry | null;
  sameVendor(a: Vendor, b: Vendor): boolean;
};

function namesOf(vendor: Vendor): string[] {
  return [...vendor.words, ...vendor.prefixes];
}

export function createDirectory({ products, vendors }: Aliases): Directory {
  const byName = new Map<string, AliasEntry[]>();
  for (const alias of products) {
    const entry = { key: `=${alias.vendors[0]} ${alias.names[0]}`, alias };
    const names = alias.names.map((name) => readName(name).words.join(''));
    for (const key of [...names, ...(alias.packages ?? [])])
      byName.set(key, [...(byName.get(key) ?? []), entry]);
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
    aliasOfPackage: (key) => byName.get(key)?.[0] ?? null,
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
  const [name = []] = bare;
  const stem = stemOf(name);
  const hasRole = stem.length < name.length;
  if (hasRole && !found && !ecosystem && platformsIn(stem.join(' ')).length === 0) {
    const own = stem.join('');
    for (const key of [own, ...vendor.prefixes.slice(0, 1).map((prefix) => prefix + own)])
      if (key && !keys.has(key)) keys.set(key, 'stem');
  }
  return { vendor, keys, hasRole, alias: found?.alias ?? null, ecosystem, year };
}

/** Ties a package to the product that the alias table says it is part of. */
export function addPackageAlias(directory: Directory, identity: Identity, key: string): void {
  const found = directory.aliasOfPackage(key);
  if (found) identity.keys.set(found.key, 'registered');
}

function isNear(directory: Directory, installed: Identity, listed: Identity): boolean {
  // "Loom Client" and "Loom Server" are two products, though either may be called "Loom".
  if (installed.ecosystem || (installed.hasRole && listed.hasRole)) return false;
  if (directory.sameVendor(installed.vendor, listed.vendor)) return true;
  const isUnsigned = installed.vendor.words.length === 0;
  return [...installed.keys].some(
    ([key, kind]) =>
      listed.keys.has(key) && (kind === 'branded' || (isUnsigned && kind === 'distinct')),
  );
}

/** A record can tell a library's registry by its maker or its name: "expressjs", "python". */
function hintsAt({ vendor, keys }: Identity, ecosystem: string): boolean {
  const hint = ECOSYSTEM_HINTS[ecosystem];
  return !!hint && [...vendor.words, ...keys.keys()].some((name) => hint.test(name));
}

/** Whole names only: there is no matching by substring or by likeness of spelling. */
export function likeness(directory: Directory, installed: Identity, listed: Identity): Likeness {
  if (installed.year && listed.year && installed.year !== listed.year) return null;
  if (listed.ecosystem && listed.ecosystem !== installed.ecosystem) return null;
  const pairs = [...installed.keys].flatMap(([key, kind]) => {
    const other = listed.keys.get(key);
    return other ? [[kind, other]] : [];
  });
  if (pairs.length === 0) return null;
  const whole = pairs.filter((pair) => !pair.includes('stem'));
  if (whole.length === 0) return isNear(directory, installed, listed) ? 'near' : null;
  const kinds = whole.flat();
  if (kinds.includes('registered') || directory.sameVendor(installed.vendor, listed.vendor))
    return 'firm';
  const unsigned = installed.vendor.words.length === 0;
  const telling = kinds.includes('branded') || whole.some((pair) => !pair.includes('generic'));
  if (installed.ecosystem) {
    // One registry has one package of a name, but the same name in another is someone else's.
    if (listed.ecosystem)
      return unsigned || listed.vendor.words.length === 0 ? 'firm' : telling ? 'weak' : null;
    if (!unsigned || !telling) return null;
    return hintsAt(listed, installed.ecosystem) ? 'firm' : 'weak';
  }
  if (kinds.includes('branded')) return 'firm';
  if (!telling) return null;
  return unsigned || listed.vendor.words.length === 0 ? 'firm' : 'weak';
}
