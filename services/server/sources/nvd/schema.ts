import { z } from 'zod';
import type { Claim, CvssMetric } from '@/lib/domain/claim';
import { cpeConfigurationSchema, cve5ProductSchema, type Affected } from '@/lib/matching/affected';
import { instant } from '../shared/dates';
import {
  cveId,
  cvssScore,
  cwesAmong,
  english,
  keyReferences,
  referenceList,
  ssvcOf,
  ssvcOptions,
  translations,
  unlessEmpty,
} from '../shared/fields';
import { listOf } from '../shared/records';

const NIST = 'nvd@nist.gov';
const CISA = '134c704f-9b21-4f2e-91b3-4a467353bcc0';

const scores = listOf(
  z.object({
    source: z.string().optional(),
    cvssData: z.object({ baseScore: cvssScore, vectorString: z.string().optional() }),
  }),
).optional();

const SCORE_LISTS = [
  ['cvssMetricV31', '3.1'],
  ['cvssMetricV40', '4.0'],
  ['cvssMetricV30', '3.0'],
  ['cvssMetricV2', '2.0'],
] as const;

const record = z.object({
  cve: z.object({
    id: cveId,
    sourceIdentifier: z.string().optional(),
    published: instant,
    lastModified: instant,
    vulnStatus: z.string().nullish(),
    descriptions: translations,
    metrics: z
      .object({
        cvssMetricV31: scores,
        cvssMetricV40: scores,
        cvssMetricV30: scores,
        cvssMetricV2: scores,
        ssvcV203: listOf(
          z.object({ source: z.string().optional(), ssvcData: z.object({ options: ssvcOptions }) }),
        ).optional(),
      })
      .nullish(),
    weaknesses: listOf(z.object({ description: translations })),
    configurations: listOf(cpeConfigurationSchema),
    affected: listOf(
      z.object({ source: z.string().optional(), affectedData: listOf(cve5ProductSchema) }),
    ),
    references: referenceList,
  }),
});
type NvdCve = z.infer<typeof record>['cve'];

/** Generated code reads the history's 400,000 records faster than zod's interpreter. */
const compiledRecord = z.compile(record);

/** NVD names a scorer by an e-mail address or a UUID. */
function scorer(source: string | undefined, cve: NvdCve): Pick<CvssMetric, 'author' | 'provider'> {
  if (source === NIST) return { author: 'nist', provider: 'NIST' };
  const name = source === CISA ? 'CISA' : source?.split('@')[1];
  return source && source === cve.sourceIdentifier
    ? { author: 'cna', provider: name ?? 'CNA' }
    : { author: 'other', provider: name ?? 'Third party' };
}

function cvssOf(cve: NvdCve): CvssMetric[] {
  const metrics: CvssMetric[] = [];
  for (const [list, version] of SCORE_LISTS) {
    for (const { source, cvssData } of cve.metrics?.[list] ?? []) {
      const { author, provider } = scorer(source, cve);
      const vector = cvssData.vectorString ?? null;
      metrics.push({ version, score: cvssData.baseScore, vector, author, provider });
    }
  }
  return metrics;
}

function affectedOf({ affected, configurations, sourceIdentifier }: NvdCve): Affected | undefined {
  const products = (fromCna: boolean) =>
    unlessEmpty(
      affected
        .filter(({ source }) => (source === sourceIdentifier) === fromCna)
        .flatMap(({ affectedData }) => affectedData),
    );
  const [cna, adp, cpe] = [products(true), products(false), unlessEmpty(configurations)];
  return (cna ?? adp ?? cpe) && { cna, adp, cpe };
}

/** One entry of `vulnerabilities`, from a feed file or the API. */
export function readNvdRecord(entry: unknown): Claim {
  const { cve } = compiledRecord.parse(entry);
  const decisions = cve.metrics?.ssvcV203;
  const ssvc = decisions?.find(({ source }) => source === CISA) ?? decisions?.[0];
  return {
    cveId: cve.id,
    ref: '',
    updatedAt: cve.lastModified,
    url: `https://nvd.nist.gov/vuln/detail/${cve.id}`,
    state: cve.vulnStatus?.toLowerCase() === 'rejected' ? 'rejected' : 'published',
    description: english(cve.descriptions),
    publishedAt: cve.published,
    cvss: unlessEmpty(cvssOf(cve)),
    cwes: cwesAmong(cve.weaknesses.flatMap(({ description }) => description.map((d) => d.value))),
    references: keyReferences(cve.references),
    affected: affectedOf(cve),
    ssvc: ssvc && ssvcOf(ssvc.ssvcData.options),
  };
}
