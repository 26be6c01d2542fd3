import { DateTime } from 'luxon';
import type { InventedCve } from '../../world';
import { zoneless, type MsrcMonth } from '../data';
import * as words from './wording';

const toSeconds = (date: Date) => `${date.toISOString().slice(0, 19)}Z`;

export function githubAdvisoryOf(
  cve: InventedCve,
): { updated_at: string } & Record<string, unknown> {
  const digits = String(words.numberOf(cve)).padStart(8, '0');
  const id = `GHSA-demo-${digits.slice(0, 4)}-${digits.slice(4)}`;
  const none = { vector_string: null, score: 0 };
  return {
    ghsa_id: id,
    cve_id: cve.id,
    html_url: `https://github.com/advisories/${id}`,
    summary: words.titleOf(cve),
    description: `### Summary\n${words.descriptionOf(cve)}\n\n### Patches\nUpgrade.`,
    type: 'reviewed',
    severity: words.severityOf(cve.cvss),
    references: [`https://github.com/advisories/${id}`],
    published_at: toSeconds(cve.publishedAt),
    updated_at: toSeconds(words.changedAt(cve)),
    withdrawn_at: cve.rejected ? toSeconds(words.changedAt(cve)) : null,
    vulnerabilities: [
      {
        package: {
          ecosystem: 'npm',
          name: `@${words.slug(cve.vendor)}/${words.slug(cve.product)}`,
        },
        vulnerable_version_range: cve.fixedIn && `< ${cve.fixedIn}`,
        first_patched_version: cve.fixedIn,
      },
    ],
    cvss_severities: {
      cvss_v3: cve.cvss ? { vector_string: words.vectorOf(cve.cvss), score: cve.cvss } : none,
      cvss_v4: none,
    },
    cwes: [{ cwe_id: words.cweOf(cve), name: cve.weakness }],
  };
}

export function redhatRowOf(cve: InventedCve): { public_date: string } & Record<string, unknown> {
  const severities = { critical: 'critical', high: 'important', medium: 'moderate', low: 'low' };
  const name = words.slug(cve.product);
  return {
    CVE: cve.id,
    severity: severities[words.severityOf(cve.cvss)],
    public_date: toSeconds(cve.publishedAt),
    advisories: cve.fixedIn ? [`RHSA-2099:${words.numberOf(cve)}`] : [],
    bugzilla_description: `${name}: ${words.titleOf(cve)}`,
    cvss_score: null,
    cvss_scoring_vector: null,
    CWE: words.cweOf(cve),
    affected_packages: cve.fixedIn ? [`${name}-0:${cve.fixedIn}-1.el9`] : [],
    resource_url: `https://access.redhat.com/hydra/rest/securitydata/cve/${cve.id}.json`,
    ...(cve.cvss && { cvss3_scoring_vector: words.vectorOf(cve.cvss), cvss3_score: `${cve.cvss}` }),
  };
}

function msrcEntryOf(cve: InventedCve): object {
  const ProductID = [String(words.numberOf(cve))];
  const status = `Publicly Disclosed:No;Exploited:${cve.zeroDayReportedAt ? 'Yes' : 'No'}`;
  const kb = String(5_000_000 + words.numberOf(cve));
  const URL = `https://catalog.update.microsoft.com/v7/site/Search.aspx?q=KB${kb}`;
  return {
    Title: { Value: words.titleOf(cve) },
    Notes: [
      { Title: 'Description', Type: 2, Value: `<p>${words.descriptionOf(cve)}</p>\n` },
      { Title: cve.vendor, Type: 8, Value: cve.vendor },
    ],
    ReleaseDate: '0001-01-01T00:00:00',
    CVE: cve.id,
    CWE: [{ ID: words.cweOf(cve), Value: cve.weakness }],
    ProductStatuses: [{ ProductID, Type: 3 }],
    Threats: [{ Description: { Value: status }, Type: 1 }],
    CVSSScoreSets: cve.cvss
      ? [{ BaseScore: cve.cvss, Vector: words.vectorOf(cve.cvss), ProductID }]
      : [],
    Remediations: cve.fixedIn
      ? [{ Description: { Value: kb }, URL, ProductID, Type: 2, FixedBuild: cve.fixedIn }]
      : [],
    RevisionHistory: [
      {
        Number: '1.0',
        Date: zoneless(cve.publishedAt),
        Description: { Value: '<p>Information published.</p>\n' },
      },
    ],
  };
}

/** A document for each month with a CVE, and for each of the last three. */
export function msrcMonthsOf(cves: InventedCve[], now: Date): MsrcMonth[] {
  const monthOf = (date: Date) =>
    DateTime.fromJSDate(date, { zone: 'utc' }).setLocale('en-US').startOf('month');
  const byMonth = new Map<number, InventedCve[]>(
    [0, 1, 2].map((months) => [monthOf(now).minus({ months }).toMillis(), []]),
  );
  for (const cve of cves) {
    const start = monthOf(cve.publishedAt).toMillis();
    byMonth.set(start, [...(byMonth.get(start) ?? []), cve]);
  }
  return Array.from(byMonth, ([start, held]) => {
    const id = monthOf(new Date(start)).toFormat('yyyy-LLL');
    const last = new Date(Math.max(start, ...held.map((cve) => words.changedAt(cve).getTime())));
    const document = () => ({
      DocumentTracking: {
        Identification: { ID: { Value: id } },
        InitialReleaseDate: zoneless(new Date(start)),
        CurrentReleaseDate: zoneless(last),
      },
      ProductTree: {
        FullProductName: held.map((cve) => ({
          ProductID: String(words.numberOf(cve)),
          Value: cve.product,
        })),
      },
      Vulnerability: held.map(msrcEntryOf),
    });
    const [firstReleased, lastReleased] = [new Date(start).toISOString(), last.toISOString()];
    return { id, firstReleased, lastReleased, json: () => JSON.stringify(document()) };
  });
}
