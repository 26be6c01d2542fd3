import type { AdvisoryPackage, Affected } from '../affected';
import { splitList } from '../name-lists';
import { ecosystemNamed } from '../platforms';
import { parseRanges } from '../prose';
import { cve5Statements } from './cve5';
import { nvdStatements } from './nvd';
import { newStatement, stated, type Statement } from './statement';

function advisoryStatement({ ecosystem, name, range, fixedIn }: AdvisoryPackage): Statement {
  const text = range ?? (fixedIn ? `< ${fixedIn}` : '');
  const spans = parseRanges(text);
  return {
    ...newStatement('advisory', '', name),
    ecosystem: ecosystemNamed(ecosystem) ?? ecosystem.toLowerCase(),
    affected: spans ?? [],
    unaffected: fixedIn
      ? [{ from: fixedIn, to: fixedIn, toInclusive: true, single: 'listed' }]
      : [],
    unreadable: spans ? [] : [text],
    otherwise: 'unaffected',
  };
}

/** KEV names several products at once ("iOS, iPadOS, and macOS"), and servers too by "Windows". */
function namedStatement(vendor: string, product: string): Statement {
  const parts = splitList(product);
  const names = parts.includes('Windows') ? [...parts, 'Windows Server'] : parts;
  const otherNames = names.length > 1 ? names.map((name) => ({ vendor, product: name })) : [];
  return { ...newStatement('named', vendor, product), otherNames };
}

/** Flattens everything that a CVE's records say is affected, the most trusted author first. */
export function statementsOf(affected: Affected): Statement[] {
  const { cna = [], packages = [], cpe = [], adp = [], named = [] } = affected;
  return [
    ...cna.flatMap((product) => cve5Statements('cna', product)),
    ...packages.map(advisoryStatement),
    ...cpe.flatMap(nvdStatements),
    ...adp.flatMap((product) => cve5Statements('adp', product)),
    ...named
      .filter(({ product }) => stated(product))
      .map(({ vendor, product }) => namedStatement(stated(vendor), product)),
  ];
}

/** False for a product that a record lists only to say that it is safe. */
export function claimsHarm({ affected, unaffected, unreadable, otherwise }: Statement): boolean {
  if (affected.length > 0 || unreadable.length > 0 || otherwise === 'affected') return true;
  return otherwise === 'unknown' && unaffected.length === 0;
}
