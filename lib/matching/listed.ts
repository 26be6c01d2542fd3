import { identityOf, packageKey, type Directory, type Identity } from './identity';
import { readName, readVendor, withoutPlatformSuffix } from './names';
import type { Platform } from './platforms';
import type { Statement } from './records/statement';
import type { Span } from './span';
import { javaVersion } from './versions/java';
import { leadingNumbers } from './versions/order';

/** A record's statement, resolved once and then compared with any number of software rows. */
export type Listed = Statement & { identities: Identity[] };

/** "Zoom Desktop Client" is installed as "Zoom". */
const DELIVERED_AS = /( desktop)? (apps?|application|client)$/;

function spellingsOf(words: string[], majors: Set<string | undefined>): string[][] {
  const text = words.join(' ');
  const plain = text.replace(DELIVERED_AS, '');
  // "OpenVPN 2" and "Log4j2" end in the number that their versions start with.
  const unnumbered = plain.replace(/ ?(\d{1,2})$/, (ending, major: string) =>
    majors.has(major) ? '' : ending,
  );
  return [...new Set([text, plain, unnumbered])].filter(Boolean).map((name) => name.split(' '));
}

function javaSpan(span: Span): Span {
  const plain = (version: string | null) => version && (javaVersion(version) ?? version);
  return { ...span, from: plain(span.from), to: plain(span.to) };
}

export function resolveStatement(directory: Directory, statement: Statement): Listed {
  const bounds = statement.affected.flatMap(({ from, to }) => [from, to]);
  const majors = new Set(bounds.map((bound) => leadingNumbers(bound ?? '')[0]));
  let { ecosystem } = statement;
  let named: Platform[] = [];
  const identities = [statement, ...statement.otherNames].map(({ vendor, product }) => {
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
    if (name.forEditor) ecosystem = 'vscode';
    const spellings = spellingsOf(words, majors);
    if (name.forEditor) spellings.push([...words, 'extension']);
    return identityOf(directory, maker, spellings, {
      ecosystem: ecosystem === 'rpm' ? null : ecosystem,
      year: name.year,
    });
  });
  const isJava = identities.some(({ alias }) => alias?.scheme === 'java');
  return {
    ...statement,
    identities,
    platforms: named.length > 0 ? named : statement.platforms,
    affected: isJava ? statement.affected.map(javaSpan) : statement.affected,
  };
}
