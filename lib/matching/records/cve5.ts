import type { Cve5Product } from '../affected';
import { parseCpe } from '../cpe';
import { ecosystemAt, ecosystemNamed, platformsIn } from '../platforms';
import { isVersion, parseRanges } from '../prose';
import { lowerBound, singleSpan, upperBound, type Span } from '../span';
import { newStatement, stated, type Statement } from './statement';

type Entry = NonNullable<Cve5Product['versions']>[number];

const LABELLED = /^([a-z][a-z ]{1,60}): ?(\d.*)$/i;
const REPOSITORY = /^(?:https:\/\/github\.com\/)?([a-z][a-z\d-]*)\/([a-z][\w.-]*)$/;
const EVERY_VERSION = /^(all|any)( versions?)?$/i;

function oneVersion(text: string, productName: string): string | null {
  if (isVersion(text)) return text.replace(/^v/i, '');
  const [span, ...more] = parseRanges(text, productName) ?? [];
  return span?.single && more.length === 0 ? span.to : null;
}

/** Null when the entry cannot be read; empty when it gives no versions. */
function spansOf(entry: Entry, productName: string): Span[] | null {
  const inclusive = entry.lessThan === undefined;
  const end = (entry.lessThan ?? entry.lessThanOrEqual)?.trim();
  const start = lowerBound(entry.version);
  if (!end || end === 'unspecified') {
    if (!start || !stated(start) || EVERY_VERSION.test(start)) return [];
    if (!end) return parseRanges(entry.version ?? '', productName);
  }
  const from = start && oneVersion(start, productName);
  if (start && !from) return null;
  if (!end || /^(unspecified|(\D.*)?\*)$/.test(end))
    return [{ from, to: null, toInclusive: false }];
  const to = oneVersion(end, productName);
  if (!to) return null;
  if (from !== to) return [{ from, ...upperBound(to, inclusive) }];
  // "X before X" is how some authors write "before X".
  return [
    inclusive ? { ...singleSpan(to), single: 'ambiguous' } : { from: null, to, toInclusive: false },
  ];
}

/** Cuts a span at each change of status. */
function withChanges(span: Span, entry: Entry): { span: Span; status: string | undefined }[] {
  const changes = (entry.changes ?? [])
    .filter(({ at }) => isVersion(at))
    .sort((a, b) => a.at.localeCompare(b.at, 'en', { numeric: true }));
  if (span.single || changes.length === 0) return [{ span, status: entry.status }];
  const starts = [{ at: span.from, status: entry.status }, ...changes];
  return starts.map(({ at, status }, index) => {
    const next = changes[index];
    return {
      span: next ? { from: at, to: next.at, toInclusive: false } : { ...span, from: at },
      status,
    };
  });
}

/** Atlassian and others give a range's start in one entry and its end in the next. */
function joinHalves(entries: Entry[]): Entry[] {
  const joined: Entry[] = [];
  for (const entry of entries) {
    const last = joined.at(-1);
    const isOpen = last?.lessThan === 'unspecified' && last.status === entry.status;
    if (isOpen && entry.version === 'unspecified')
      joined[joined.length - 1] = { ...entry, version: last.version };
    else joined.push(entry);
  }
  return joined;
}

function addEntry(statement: Statement, entry: Entry): void {
  const spans = spansOf(entry, `${statement.vendor} ${statement.product}`);
  if (!spans || spans.length === 0) {
    if (entry.status === 'unaffected') return;
    const end = entry.lessThan ?? entry.lessThanOrEqual;
    statement.unreadable.push(spans ? '' : [entry.version, end].filter(Boolean).join(' to '));
    return;
  }
  for (const { span, status = 'affected' } of spans.flatMap((one) => withChanges(one, entry))) {
    if (status === 'affected') statement.affected.push(span);
    else if (status === 'unaffected') statement.unaffected.push(span);
  }
}

function header(author: 'cna' | 'adp', entry: Cve5Product): Statement {
  const vendor = stated(entry.vendor);
  const packageName = stated(entry.packageName);
  const cpes = (entry.cpes ?? []).flatMap((name) => parseCpe(name) ?? []);
  const statement = newStatement(author, vendor, stated(entry.product) || packageName);
  if (entry.defaultStatus === 'affected' || entry.defaultStatus === 'unaffected')
    statement.otherwise = entry.defaultStatus;
  // Red Hat gives the distribution as the product, and what is flawed as the package.
  if (packageName && /^red ?hat/i.test(vendor))
    return { ...statement, product: packageName, ecosystem: 'rpm' };

  const [cpe] = cpes;
  const targets = cpes.every(({ targetSw }) => targetSw)
    ? cpes.map(({ targetSw }) => targetSw)
    : [];
  statement.platforms = platformsIn([...(entry.platforms ?? []), ...targets].join(' '));
  statement.ecosystem = ecosystemAt(entry.collectionURL ?? '') ?? ecosystemNamed(targets[0] ?? '');
  if (packageName) statement.otherNames.push({ vendor, product: packageName });
  const [, owner, repository] = REPOSITORY.exec(statement.product) ?? [];
  if (owner && repository) statement.otherNames.push({ vendor: owner, product: repository });
  // Several products in one entry's CPEs are the platforms that it runs on, not names for it.
  if (cpe?.part === 'a' && cpes.every(({ product }) => product === cpe.product)) {
    if (!statement.product) return { ...statement, vendor: cpe.vendor, product: cpe.product };
    if (!cpe.swEdition) statement.otherNames.push({ vendor: cpe.vendor, product: cpe.product });
  }
  return statement;
}

/** The statements in one entry of a CVE JSON 5 record's `affected` list. */
export function cve5Statements(author: 'cna' | 'adp', product: Cve5Product): Statement[] {
  const own = header(author, product);
  /** Oracle lists several products in one entry, as "Oracle Java SE:8u411". */
  const labelled = new Map<string, Statement>();
  const entries = product.versions ?? [];
  const releases = entries.filter(({ versionType }) => versionType !== 'git');
  if (releases.length === 0 && entries.length > 0) own.otherwise = 'unknown';
  for (const entry of joinHalves(releases)) {
    const [, label, version] = LABELLED.exec(entry.version ?? '') ?? [];
    if (!label || /^(versions?|affected)/i.test(label)) {
      addEntry(own, label ? { ...entry, version } : entry);
      continue;
    }
    const statement = labelled.get(label) ?? newStatement(author, own.vendor, label);
    labelled.set(label, statement);
    addEntry(statement, { ...entry, version });
  }
  const listsVersions = own.affected.length + own.unaffected.length + own.unreadable.length > 0;
  const statements = labelled.size > 0 && !listsVersions ? [] : [own];
  return [...statements, ...labelled.values()].filter((statement) => statement.product);
}
