import { addPackageAlias, identityOf, packageKey, type Directory, type Identity } from './identity';
import { EDITIONS, MAX_NAME_LENGTH, readName, readVendor, withoutMajor, type Name } from './names';
import { ecosystemNamed, platformsIn, type Platform } from './platforms';
import { stated } from './records/statement';
import type { Software } from './software';
import { MAX_VERSION_LENGTH } from './span';
import { compareDotted } from './versions/dotted';
import { distroTag, splitPackageVersion } from './versions/distro';
import { javaVersion } from './versions/java';
import { compareMaven } from './versions/maven';
import { compareNumbers, leadingNumbers, type Comparator } from './versions/order';
import { comparePypi } from './versions/pypi';
import { compareNuget, compareSemver } from './versions/semver';

/** A software row, resolved once and then compared with any number of CVEs. */
export type Installed = {
  software: Software;
  identity: Identity;
  platform: Platform | null;
  /** The upstream version; null when the inventory gives none that we can read. */
  version: string | null;
  compare: Comparator;
  /** Built by a distribution, which may have fixed a flaw without changing the upstream version. */
  backported: boolean;
  /** Windows itself, whose release lines are build numbers. */
  isWindows: boolean;
};

const SCHEMES: Record<string, Comparator> = {
  npm: compareSemver,
  go: compareSemver,
  cargo: compareSemver,
  nuget: compareNuget,
  pypi: comparePypi,
  maven: compareMaven,
};
const BACKPORTING_FORMATS = ['deb', 'rpm', 'apk'];
const PACKAGED_FORMATS = [...BACKPORTING_FORMATS, 'pacman', 'snap'];
const DISTRIBUTORS =
  /ubuntu|canonical|debian|red ?hat|centos|fedora|suse|rocky|alma|alpine|arch linux|amazon/i;
/** A distribution splits one project into packages with these endings. */
const PACKAGE_PARTS = [
  'server',
  'client',
  'clients',
  'common',
  'libs',
  'utils',
  'headless',
  'bin',
  'minimal',
  'tiny',
  'core',
  'daemon',
  'org',
];

const isPart = (word: string) => PACKAGE_PARTS.includes(word);
/** A distribution numbers a package by its release line or interface: php8.1-cli, libcurl4t64. */
const PACKAGE_NUMBER = /(?<=[a-z]{3})-?\d[\d.]*(t64)?(?=-|$)/;

/** A registry package's maker, where its name holds one, and its own name. */
function splitPackageName(name: string, ecosystem: string): { group: string; words: string[] } {
  const colon = name.indexOf(ecosystem === 'composer' ? '/' : ':');
  const words = name
    .slice(colon + 1, colon + 1 + MAX_NAME_LENGTH)
    .toLowerCase()
    .split(/[-_. ]+/)
    .filter(Boolean);
  const group = name.slice(0, Math.max(colon, 0));
  // "mongodb/mongodb" is a client, so a Composer group that only repeats the name proves nothing.
  return { group: ecosystem === 'composer' && group === words.join('-') ? '' : group, words };
}

function spellingsOf(
  { format, version }: Software,
  name: Name,
  major: string | undefined,
): string[][] {
  const words =
    /esr$/i.test(version) && !name.words.includes('esr') ? [...name.words, 'esr'] : name.words;
  const spellings = [words];
  const add = (keep: (word: string, index: number, all: string[]) => boolean) =>
    spellings.push((spellings[spellings.length - 1] ?? []).filter(keep));
  const sellsEditions = format === 'os' || name.year !== null;
  add(
    (word, index) =>
      index === 0 || !(EDITIONS.has(word) || (sellsEditions && word === 'enterprise')),
  );
  if (PACKAGED_FORMATS.includes(format)) {
    add((word, index, all) => index === 0 || index < all.length - 1 || !isPart(word));
    add((_, index, all) => index === 0 || !all.slice(index).every(isPart));
  }
  // "Flash Player 21" and "Windows 11" repeat their version; "Java 8" does so for 1.8 too.
  add(
    (word, index) =>
      index === 0 ||
      !(
        word === major ||
        (/^\d\d?$/.test(word) && (format === 'os' || /java/.test(words[0] ?? '')))
      ),
  );
  return [...spellings, withoutMajor(spellings.at(-1) ?? [], (number) => number === major)];
}

function upstreamVersion({ version, format }: Software): string | null {
  const [first = ''] = version
    .trim()
    .slice(0, MAX_VERSION_LENGTH)
    .replace(/^[a-z]+ (?=\d+\.\d)/i, '')
    .split(/[\s(,]/, 1);
  if (!/^v?\d/i.test(first)) return null;
  if (!PACKAGED_FORMATS.includes(format)) return first.replace(/^v|\.windows\b/gi, '');
  return splitPackageVersion(first).upstream.replace(/[+~.]?(dfsg|ds\d|really).*/, '');
}

/** Windows installers distort versions, and the name then often holds the real one. */
function programVersion(reported: string | null, inName: string | null): string | null {
  if (!inName || !reported) return inName ?? reported;
  const given = leadingNumbers(reported);
  const agrees = leadingNumbers(inName).every((part, at) => compareNumbers(part, given[at]) === 0);
  return agrees && !/[a-z]$/.test(inName) ? reported : inName;
}

/** "Workspace 2302" at 23.2.0.38 is release 2302, and that is what its records call it. */
function monthOfRelease(reported: string | null, { words }: Name): string | null {
  const [year, month] = leadingNumbers(reported ?? '');
  const release = `${year}${month?.padStart(2, '0')}`;
  return words.includes(release) ? release : null;
}

function resolvePackage(directory: Directory, software: Software, ecosystem: string): Identity {
  const { group, words } = splitPackageName(software.name, ecosystem);
  // The "core" module of a Java library is the library; its other modules are not.
  const isCore = ecosystem === 'maven' && words[words.length - 1] === 'core';
  const spellings = isCore ? [words, words.slice(0, -1)] : [words];
  const identity = identityOf(directory, readVendor(group || software.vendor), spellings, {
    ecosystem,
    year: null,
  });
  const needsGroup = ecosystem === 'maven' && !group;
  const key = packageKey(
    ecosystem,
    needsGroup ? `${software.vendor}:${software.name}` : software.name,
  );
  identity.keys.set(key, 'registered');
  addPackageAlias(directory, identity, key);
  return identity;
}

export function resolveSoftware(directory: Directory, software: Software): Installed {
  const ecosystem = ecosystemNamed(software.format);
  const platform = platformsIn(software.platform)[0] ?? null;
  const reported = upstreamVersion(software);
  const plain = { software, platform, backported: false, isWindows: false };
  if (ecosystem) {
    const identity = resolvePackage(directory, software, ecosystem);
    return { ...plain, identity, version: reported, compare: SCHEMES[ecosystem] ?? compareDotted };
  }

  const packaged = PACKAGED_FORMATS.includes(software.format);
  const byDistributor = packaged && (!software.vendor || DISTRIBUTORS.test(software.vendor));
  const name = readName(software.name);
  let version = packaged
    ? reported
    : (monthOfRelease(reported, name) ?? programVersion(reported, name.version));
  const backported =
    software.format === 'os'
      ? platform === 'linux'
      : BACKPORTING_FORMATS.includes(software.format) &&
        (byDistributor || distroTag(software.version) !== null);
  const [major] = leadingNumbers(version ?? '');
  const spellings = spellingsOf(software, name, major);
  const unnumbered = packaged && backported && software.name.replace(PACKAGE_NUMBER, '');
  if (unnumbered && unnumbered !== software.name)
    spellings.push(...spellingsOf(software, readName(unnumbered), major));
  const vendor = readVendor(byDistributor ? '' : stated(software.vendor));
  const identity = identityOf(directory, vendor, spellings, { ecosystem: null, year: name.year });
  if (packaged)
    for (const words of spellings)
      addPackageAlias(directory, identity, `${software.format}/${words.join('-')}`);
  if (identity.alias?.scheme === 'java')
    version = javaVersion(software.name) ?? javaVersion(version ?? '') ?? version;
  const isWindows = software.format === 'os' && name.words.includes('windows');
  return {
    ...plain,
    identity,
    // "Windows 10.0" says nothing of its patches.
    version: isWindows && leadingNumbers(version ?? '').length < 3 ? null : version,
    compare: compareDotted,
    backported,
    isWindows,
  };
}
