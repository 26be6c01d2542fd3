import { platformsIn, type Platform } from './platforms';

/** Longer names are cut here; no product's is near it. */
export const MAX_NAME_LENGTH = 250;

const wordSet = (text: string) => new Set(text.split(' '));

const COMPANY_WORDS = wordSet(
  'the inc incorporated llc ltd limited corp corporation co company gmbh ag sa sas srl sro bv ab oy plc pty kg ' +
    'software technologies technology systems solutions labs networks communications security group ' +
    'foundation project team developers development community contributors maintainers authors ' +
    'and other of org com net io www signed open source international video studio',
);
/** Says how a program was built or installed, not which it is. */
const NOISE = wordSet(
  'x64 x86 amd64 arm64 aarch64 i386 i686 win32 win64 32bit 64bit npapi ppapi activex mui msi ' +
    'release version stable edition',
);
/** Marks another product, so it is kept even after a version or inside brackets. */
const MARKERS = wordSet('esr updater plugin addin extension sdk driver helper launcher');
/** Dropped to find the product that an installed edition belongs to. */
export const EDITIONS = wordSet(
  'pro professional plus standard home community datacenter evaluation ultimate education premium free ce ee oss',
);
/** At the end of a name, these may mark a sibling product or only say what the same one is. */
const ROLES = wordSet(
  'agent app application browser center client cms connector console data desktop enterprise on ' +
    'platform prem premise premises runtime security server service software suite',
);
/** A name made only of these identifies nothing without its vendor. */
const GENERIC = wordSet(
  'access admin agent analytics api app archiver assistant backup browser calculator calendar camera ' +
    'center chat client cloud cms code commerce connect connector console contacts core dashboard data database ' +
    'desktop drive driver editor email endpoint engine enterprise explorer file files firewall firmware framework ftp ' +
    'gateway host http information installer kernel launcher mail management manager maps media meetings messages messenger mobile ' +
    'monitor music network news notes office pdf phone photos platform player portal preview print reader remote router ' +
    'runtime scanner sdk secure security server service setup store studio suite support sync system teams terminal tools ' +
    'transfer update updater utility verify viewer vpn web workspace workstation',
);

const PLATFORM =
  '(?:microsoft )?(?:windows|mac ?os(?: x)?|os x|mac|linux|ios|ipados|android|chrome ?os)';
const FOR_PLATFORM = new RegExp(`\\b(?:for|on) ${PLATFORM}(?:(?:,| and| or|/) ?${PLATFORM})*\\b`);
const PLATFORM_SUFFIX = /^(.{4,}?) ?(windows|macos|mac|linux|ios|android)$/;
const FOR_EDITOR = / extension for visual studio code$|^visual studio code - (?=.* extension$)/;
const UPDATE_LEVEL =
  /\b(cumulative update|service pack|update|sp|cu) ?\d+\b|\b(version )?\d\dh[12]\b|\bversion \d+\b(?!\.\d)/g;
const BUILD_DETAIL =
  /\((tm|r)\)|[®™©]|\.(app|exe)$|@[\d.]+$|\b(32|64)[- ]bit\b|\bx86[_-]64\b| [a-z]{2}-[a-z]{2}$/g;
const VERSION_IN_NAME = /(?:^|[ (-])v?(\d+(?:\.\d+)+[a-z]?)(?![\w+])/;

function splitWords(text: string): string[] {
  return text.split(/[^\p{L}\p{N}+#]+/u).filter(Boolean);
}

function fold(text: string): string {
  return text
    .slice(0, MAX_NAME_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export type Vendor = {
  /** The words that tell it from other companies. */
  words: string[];
  /** The ways in which it can stand before a product's name. */
  prefixes: string[];
};

export function readVendor(text: string): Vendor {
  const all = splitWords(
    fold(text)
      .replace(/\([^)]*\)|<[^>]*>/g, ' ')
      .replace(/\b(\w)\.(?=\w\b)/g, '$1'),
  );
  const telling = all.filter((word) => !COMPANY_WORDS.has(word));
  // "Software AG" is still a vendor, and must not pass for a blank.
  const words = telling.length > 0 || all.length === 0 ? telling : [all.join('')];
  const runs = (list: string[]) => list.map((_, index) => list.slice(0, index + 1).join(''));
  return { words, prefixes: [...new Set([...runs(words), ...runs(all).slice(1)])] };
}

export type Name = {
  words: string[];
  /** From "for Windows" and the like. */
  platforms: Platform[];
  /** As in "Office 2016". */
  year: string | null;
  /** A version written inside the name. */
  version: string | null;
  forEditor: boolean;
};

/** Reduces a product's name, from a record or an inventory, to the words that identify it. */
export function readName(name: string): Name {
  let text = fold(name)
    .replace(/_/g, ' ')
    .replace(/ & /g, ' and ')
    .trim()
    .replace(BUILD_DETAIL, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const forEditor = FOR_EDITOR.test(text);
  if (forEditor) text = text.replace(FOR_EDITOR, '').replace(/ extension$/, '');
  const platforms = platformsIn(FOR_PLATFORM.exec(text)?.[0] ?? '');
  text = text.replace(FOR_PLATFORM, ' ').replace(UPDATE_LEVEL, ' ');

  const version = VERSION_IN_NAME.exec(text);
  const aside = [...(text.match(/\([^)]*\)/g) ?? [])];
  platforms.push(...platformsIn(aside.filter((part) => !/\d/.test(part)).join(' ')));
  if (version && version.index > 0) {
    aside.push(text.slice(version.index));
    text = text.slice(0, version.index);
  }
  const own = splitWords(text.replace(/\([^)]*\)?/g, ' ')).filter((word) => !NOISE.has(word));
  const markers = splitWords(aside.join(' ')).filter((word) => MARKERS.has(word));
  const year = own.slice(1).find((word) => /^20[0-3]\d$/.test(word)) ?? null;
  const words = [...own.filter((word) => word !== year), ...new Set(markers)];
  return { words, platforms, year, version: version?.[1] ?? null, forEditor };
}

/** Splits "FortiClientWindows" into a product and a platform; null when the name is not like that. */
export function withoutPlatformSuffix(words: string[]): Pick<Name, 'words' | 'platforms'> | null {
  const [, product, platform] = PLATFORM_SUFFIX.exec(words.join(' ')) ?? [];
  return product && platform
    ? { words: splitWords(product), platforms: platformsIn(platform) }
    : null;
}

/** The words after a leading vendor; all of them when the vendor is the whole name or absent. */
export function withoutVendor(words: string[], vendor: Vendor): string[] {
  if (vendor.prefixes.includes(words.join(''))) return words;
  for (let length = words.length - 1; length > 0; length--)
    if (vendor.prefixes.includes(words.slice(0, length).join(''))) return words.slice(length);
  return words;
}

/** The words before any closing edition or role: "Loom Security Agent" gives "Loom". */
export function stemOf(words: string[]): string[] {
  const isRole = (word = '') => ROLES.has(word) || EDITIONS.has(word);
  let length = words.length;
  while (isRole(words[length - 1])) length--;
  return words.slice(0, length);
}

/** "Loom 7" and "Loom7" without the number, when that only repeats the start of the version. */
export function withoutMajor(words: string[], isMajor: (number: string) => boolean): string[] {
  return words
    .join(' ')
    .replace(/(?<=\D) ?(\d{1,2})$/, (ending, number: string) => (isMajor(number) ? '' : ending))
    .split(' ')
    .filter(Boolean);
}

export function isGeneric(words: string[]): boolean {
  return words.every((word) => GENERIC.has(word));
}
