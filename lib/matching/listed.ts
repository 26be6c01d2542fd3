import { addPackageAlias, identityOf, packageKey, type Directory, type Identity } from './identity';
import { readName, readVendor, withoutMajor, withoutPlatformSuffix, type Name } from './names';
import { namesWithin } from './name-lists';
import { platformsIn, type Platform } from './platforms';
import type { Named, Statement } from './records/statement';
import type { Span } from './span';
import { compareDotted } from './versions/dotted';
import { javaVersion } from './versions/java';
import { leadingNumbers } from './versions/order';

/** A record's statement, resolved once and then compared with any number of software rows. */
export type Listed = Statement & { identities: Identity[] };

/** "Zoom Desktop Client" is installed as "Zoom". */
const DELIVERED_AS = / (apps?|application|client|desktop runtime|oss|on prem(ises?)?)$/;

function spellingsOf(words: string[], { year }: Name, majors: Set<string | undefined>): string[][] {
  const text = words.join(' ');
  const delivered = text.replace(DELIVERED_AS, '');
  const plain = delivered.replace(/ desktop$/, '');
  // "Windows App" is not Windows.
  if (plain !== text && platformsIn(plain.split(' ').at(-1) ?? '').length > 0) return [words];
  // Inventories leave out the edition of "Loom Enterprise Server 2016" and the 18 of "Loom 18 Driver".
  const general = (year ? plain.replace(' enterprise', '') : plain)
    .split(' ')
    .filter((word, at) => at === 0 || !majors.has(word));
  const unnumbered = withoutMajor(general, (number) => majors.has(number)).join(' ');
  return [...new Set([text, delivered, plain, unnumbered])]
    .filter(Boolean)
    .map((name) => name.split(' '));
}

function javaSpan(span: Span): Span {
  const plain = (version: string | null) => version && (javaVersion(version) ?? version);
  return { ...span, from: plain(span.from), to: plain(span.to) };
}

/** "Loom 17.12" from 17.0 before 17.12.4 speaks only of the 17.12 line. */
function onNamedLine(span: Span, line: string | null): Span {
  const isWider =
    line && span.to?.startsWith(`${line}.`) && compareDotted(span.from ?? '0', line) === -1;
  return isWider ? { ...span, from: line } : span;
}

export function resolveStatement(directory: Directory, statement: Statement): Listed {
  const bounds = statement.affected.flatMap(({ from, to }) => [from, to]);
  const majors = new Set(bounds.map((bound) => leadingNumbers(bound ?? '')[0]));
  let { ecosystem } = statement;
  let named: Platform[] = [];
  let line: string | null = null;
  const identify = ({ vendor, product }: Named): Identity => {
    if (
      ecosystem &&
      (statement.author === 'advisory' || (ecosystem === 'maven' && product.includes(':')))
    ) {
      const identity = identityOf(directory, readVendor(''), [], { ecosystem, year: null });
      identity.keys.set(packageKey(ecosystem, product), 'registered');
      return identity;
    }
    const name = readName(product);
    const maker = readVendor(ecosystem === 'rpm' ? '' : vendor);
    const split = withoutPlatformSuffix(name.words);
    const isSystem =
      !split ||
      maker.prefixes.includes(split.words.join('')) ||
      /\b(and|enterprise|subsystem)$/.test(split.words.join(' '));
    const { words, platforms } = isSystem ? name : split;
    if (named.length === 0) named = platforms;
    if (product === statement.product) line = name.version;
    if (name.forEditor) ecosystem = 'vscode';
    const spellings = spellingsOf(words, name, majors);
    if (name.forEditor) spellings.push([...words, 'extension']);
    const identity = identityOf(directory, maker, spellings, {
      ecosystem: ecosystem === 'rpm' ? null : ecosystem,
      year: name.year,
    });
    if (ecosystem === 'rpm') addPackageAlias(directory, identity, `rpm/${product}`);
    return identity;
  };
  const identities = [statement, ...statement.otherNames].map(identify);
  // The platform of one item, as in "LoomMac and Weft", is not the whole list's.
  const platforms = named.length > 0 ? named : statement.platforms;
  for (const product of ecosystem ? [] : namesWithin(statement.product)) {
    const part = identify({ vendor: statement.vendor, product });
    // A piece of a name means little without its maker.
    for (const [key, kind] of part.keys) if (kind === 'distinct') part.keys.set(key, 'generic');
    identities.push(part);
  }
  const isJava = identities.some(({ alias }) => alias?.scheme === 'java');
  return {
    ...statement,
    identities,
    platforms,
    affected: statement.affected.map((span) => (isJava ? javaSpan(span) : onNamedLine(span, line))),
  };
}
