import { seeded } from '../../random';
import type { InventedCve } from '../../world';
import { FIRST_NVD_YEAR, zoneless, type NvdRecord } from '../data';
import * as words from './wording';

const NIST = 'nvd@nist.gov';
const REFERENCE_TAGS = [['Vendor Advisory'], ['Patch'], ['Third Party Advisory', 'VDB Entry']];

function cvssOf(score: number): object {
  const cvssData = {
    version: '3.1',
    vectorString: words.vectorOf(score),
    baseScore: score,
    baseSeverity: words.severityOf(score).toUpperCase(),
    attackVector: 'NETWORK',
    attackComplexity: 'LOW',
    privilegesRequired: 'NONE',
    userInteraction: 'NONE',
    scope: 'UNCHANGED',
    confidentialityImpact: 'HIGH',
    integrityImpact: 'HIGH',
    availabilityImpact: 'HIGH',
  };
  return { source: NIST, type: 'Primary', cvssData, exploitabilityScore: 3.9, impactScore: 5.9 };
}

/** One range, and as in real records a list of single old versions: mostly short, at times long. */
function configurationsOf(cve: InventedCve, fixedIn: string): object[] {
  const number = words.numberOf(cve);
  const product = `cpe:2.3:a:${words.slug(cve.vendor, '_')}:${words.slug(cve.product, '_')}`;
  const match = (version: string, index: number) => ({
    vulnerable: true,
    criteria: `${product}:${version}:*:*:*:*:*:*:*`,
    matchCriteriaId: `5F0C7A1E-${1000 + index}-4C20-9DE6-${String(number).padStart(12, '0')}`,
  });
  const listed = parseInt(fixedIn) >= 2 ? Math.floor(60 * seeded(number).next() ** 5) : 0;
  const cpeMatch = [
    { ...match('*', 0), versionEndExcluding: fixedIn },
    ...Array.from({ length: listed }, (_, n) => match(`1.${n >> 3}.${n % 8}`, n + 1)),
  ];
  return [{ nodes: [{ operator: 'OR', negate: false, cpeMatch }] }];
}

function recordOf(cve: InventedCve): object {
  const number = words.numberOf(cve);
  const site = words.siteOf(cve);
  const source = `psirt@${site}`;
  const header = {
    id: cve.id,
    sourceIdentifier: source,
    published: zoneless(cve.publishedAt),
    lastModified: zoneless(words.changedAt(cve)),
  };
  if (cve.rejected) {
    const descriptions = [{ lang: 'en', value: 'Rejected reason: withdrawn by its CNA.' }];
    return { ...header, vulnStatus: 'Rejected', descriptions, metrics: {}, references: [] };
  }
  const description = words.descriptionOf(cve);
  const [exploitation, automatable, technicalImpact] = words.decisionsOf(cve);
  const options = [{ exploitation }, { automatable }, { technicalImpact }];
  const ssvcData = { id: cve.id, options, role: 'CISA Coordinator', version: '2.0.3' };
  return {
    ...header,
    vulnStatus: cve.cvss === null ? 'Received' : 'Analyzed',
    cveTags: [],
    descriptions: [
      { lang: 'en', value: description },
      { lang: 'es', value: `Descripción sin traducir: ${description}` },
    ],
    affected: [{ source, affectedData: words.productsOf(cve) }],
    metrics:
      cve.cvss === null
        ? {}
        : {
            cvssMetricV31: [cvssOf(cve.cvss)],
            ssvcV203: [{ source: words.CISA_ORG_ID, ssvcData }],
          },
    weaknesses: [
      { source: NIST, type: 'Primary', description: [{ lang: 'en', value: words.cweOf(cve) }] },
    ],
    configurations:
      cve.cvss !== null && cve.fixedIn ? configurationsOf(cve, cve.fixedIn) : undefined,
    references: Array.from({ length: 2 + (number % 7) }, (_, n) => ({
      url: `https://${site}/security/advisories/SA-${number}${n ? `/note-${n}` : ''}`,
      source,
      tags: REFERENCE_TAGS[Math.min(n, 2)],
    })),
  };
}

/** Invented ids all have the year 2099, so the files are divided by the year of publication. */
export function nvdRecordOf(cve: InventedCve): NvdRecord {
  return {
    id: cve.id,
    year: Math.max(FIRST_NVD_YEAR, cve.publishedAt.getUTCFullYear()),
    modifiedAt: words.changedAt(cve).getTime(),
    json: () => JSON.stringify({ cve: recordOf(cve) }),
  };
}
