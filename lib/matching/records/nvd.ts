import type { CpeConfiguration } from '../affected';
import { parseCpe, type Cpe } from '../cpe';
import { ecosystemNamed, platformsIn, type Platform } from '../platforms';
import { lowerBound, singleSpan, upperBound, type Span } from '../span';
import { newStatement, type Statement } from './statement';

type Node = CpeConfiguration['nodes'][number];
type Criterion = Node['cpeMatch'][number];

/** Editions that inventories list as products of their own. */
const NAMED_EDITIONS = ['esr', 'enterprise'];

export function cpeWords(field: string): string {
  return field.replace(/_/g, ' ');
}

function spanOf(criterion: Criterion, { version, update }: Cpe): Span | null {
  const withUpdate = (text: string) => (update ? `${text}-${update}` : text);
  // NVD often lists only the last flawed release, so earlier ones are not thereby safe.
  if (version) return { ...singleSpan(withUpdate(version)), single: 'ambiguous' };
  const { versionStartExcluding: after, versionEndIncluding: last } = criterion;
  const from = lowerBound(criterion.versionStartIncluding ?? after);
  const start = { from, ...(after && { fromExclusive: true }) };
  if (last) return { ...start, ...upperBound(withUpdate(last), true) };
  if (criterion.versionEndExcluding)
    return { ...start, ...upperBound(criterion.versionEndExcluding, false) };
  return from ? { ...start, to: null, toInclusive: false } : null;
}

/** What the other side of an AND asks for: operating systems, or failing that anything else. */
function conditionOf(others: Criterion[]): { platforms: Platform[]; onlyWith: string | null } {
  const cpes = others.flatMap(({ criteria }) => parseCpe(criteria) ?? []);
  const systems = cpes.filter(({ part, vendor }) => part === 'o' && vendor !== 'cisco');
  const platforms = platformsIn(systems.map(({ product }) => product).join(' '));
  return {
    platforms,
    onlyWith: platforms.length === 0 && cpes[0] ? cpeWords(cpes[0].product) : null,
  };
}

function nodeStatements(criteria: Criterion[], others: Criterion[]): Statement[] {
  const byProduct = new Map<string, Statement>();
  let condition: ReturnType<typeof conditionOf> | undefined;
  for (const criterion of criteria) {
    const cpe = criterion.vulnerable ? parseCpe(criterion.criteria) : null;
    if (!cpe) continue;
    condition ??= conditionOf(others);
    const edition = NAMED_EDITIONS.includes(cpe.swEdition) ? ` ${cpe.swEdition}` : '';
    const key = `${cpe.vendor}:${cpe.product}${edition}:${cpe.targetSw}`;
    let statement = byProduct.get(key);
    if (!statement) {
      const targets = platformsIn(cpe.targetSw);
      const ecosystem = ecosystemNamed(cpe.targetSw);
      const host = targets.length > 0 || ecosystem ? '' : cpeWords(cpe.targetSw);
      statement = {
        ...newStatement('nvd', cpeWords(cpe.vendor), cpeWords(cpe.product) + edition),
        ecosystem,
        platforms: targets.length > 0 ? targets : condition.platforms,
        onlyWith: host || condition.onlyWith,
        otherwise: 'unaffected',
      };
      byProduct.set(key, statement);
    }
    const span = spanOf(criterion, cpe);
    if (span) statement.affected.push(span);
    else statement.unreadable.push('');
  }
  return [...byProduct.values()];
}

/** The statements in one of NVD's configurations. `vulnerable: false` is only ever a condition. */
export function nvdStatements(configuration: CpeConfiguration): Statement[] {
  if (configuration.negate) return [];
  const nodes = configuration.nodes.filter((node) => !node.negate);
  return nodes.flatMap((node) => {
    const siblings =
      configuration.operator === 'AND' ? nodes.filter((other) => other !== node) : [];
    const within = node.operator === 'AND' ? node.cpeMatch.filter((one) => !one.vulnerable) : [];
    return nodeStatements(node.cpeMatch, [...within, ...siblings.flatMap((one) => one.cpeMatch)]);
  });
}
