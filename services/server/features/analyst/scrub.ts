import { isIPv4, isIPv6 } from 'node:net';
import { SUGGESTED_PROMPTS } from '@/lib/domain/analyst';
import { foldDashes } from '@/lib/domain/cve-id';
import { nameFinder, type Span } from './name-finder';

/** Text that has been through a scrubber. */
export type Scrubbed = string & { readonly scrubbed: unique symbol };

export type Secrets = { names: string[]; ids: string[] };
type Found = Span & { label: string };

/** Also as analysts write it to keep a link from working: 10[.]0[.]0[.]1. */
const DEFANGED = /[[(]([.@:])[\])]/g;
const OCTETS = /(?<!\d)(?=(\d{1,3}(?:\.\d{1,3}){3})(?!\d))/g;
const HEXTETS = /(?<![a-z\d])(?=([\da-f]{0,4}(?::[\da-f]{0,4}){2,7})(?![a-z\d]))/gi;

const SHAPES: [label: string, pattern: RegExp][] = [
  ['arn', /arn:[\w-]{1,30}:[^\s"'<>]*[^\s"'<>.,;?!)]/gi],
  ['e-mail', /[\p{L}\p{N}._%+'-]{1,64}@(?!\d+\.\d)[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*/gu],
  ['ip', /\b(?:ip|ec2)(?:-\d{1,3}){4}(?:\.[\w-]+)*/gi],
  // The tools' ids are UUIDs, long hexadecimal numbers, or several of those joined.
  ['id', /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\bi-[\da-f]{8,}|[\da-f]{24}[\w:-]*/gi],
];

/** Text as it is searched: plain dashes and digits, and no invisible characters. */
export function plainText(text: string): string {
  return foldDashes(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(DEFANGED, '$1');
}

function byShape(text: string): Found[] {
  const addresses = (pattern: RegExp, isAddress: (candidate: string) => boolean) =>
    [...text.matchAll(pattern)].flatMap(({ 1: address = '', index }) =>
      isAddress(address) ? { label: 'ip', start: index, end: index + address.length } : [],
    );
  return [
    ...SHAPES.flatMap(([label, pattern]) =>
      [...text.matchAll(pattern)].map(({ 0: { length }, index }) => ({
        label,
        start: index,
        end: index + length,
      })),
    ),
    ...addresses(OCTETS, (address) => isIPv4(address.replace(/\b0+(?=\d)/g, ''))),
    ...addresses(HEXTETS, (address) => /\d/.test(address) && isIPv6(address)),
  ];
}

/** What people call an asset: also a host without its domain, and an image or repository without its owner or tag. */
function spellingsOf(name: string): string[] {
  if (!/[./:@(]/.test(name)) return [name];
  const untagged = name.replace(/(?<=.)[:@(].*/, '');
  const base = untagged.slice(untagged.lastIndexOf('/') + 1);
  const label = base.replace(/\..*/, '');
  // A bare number, such as the first part of an IP address, names nothing.
  return [name, ...[untagged, base, label].filter((part) => /\p{L}/u.test(part))];
}

/** A name takes its DNS suffix with it. */
function withSuffix(text: string, { start, end }: Span): Span {
  const suffix = /^(?:-?\w)*(?:\.[a-z\d][\w-]*)*/i.exec(text.slice(end, end + 300))?.[0] ?? '';
  return { start, end: end + suffix.length };
}

function replaceAll(text: string, found: Found[]): string {
  let [result, at] = ['', 0];
  for (const { label, start, end } of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (start >= at) result += `${text.slice(at, start)}[${label}]`;
    at = Math.max(at, end);
  }
  return result + text.slice(at);
}

/** Replaces these names and ids, and every IP address, ARN and e-mail address, with a label such as [asset]. */
export function createScrubber({ names, ids }: Secrets): (text: string) => Scrubbed {
  const findNames = nameFinder(names.flatMap(spellingsOf));
  const findIds = nameFinder(ids);
  return (typed) => {
    // These are the app's own words, even if a repository is called "risk".
    if (SUGGESTED_PROMPTS.some(({ message }) => message === typed)) return typed as Scrubbed;
    const text = plainText(typed);
    return replaceAll(text, [
      ...byShape(text),
      ...findNames(text).map((span) => ({ ...withSuffix(text, span), label: 'asset' })),
      ...findIds(text).map((span) => ({ ...span, label: 'id' })),
    ]) as Scrubbed;
  };
}
