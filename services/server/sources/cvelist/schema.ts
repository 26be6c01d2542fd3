import { z } from 'zod';
import type { Claim, CvssMetric } from '@/lib/domain/claim';
import { cve5ProductSchema } from '@/lib/matching/affected';
import { optionalInstant } from '../shared/dates';
import {
  cveId,
  cvssScore,
  cwesAmong,
  english,
  keyReferences,
  optionalText,
  referenceList,
  ssvcOf,
  ssvcOptions,
  translations,
  unlessEmpty,
} from '../shared/fields';
import { listOf } from '../shared/records';

const CISA = 'CISA-ADP';
const STATES = { PUBLISHED: 'published', RESERVED: 'reserved', REJECTED: 'rejected' } as const;
const SCORE_KEYS = [
  ['cvssV3_1', '3.1'],
  ['cvssV4_0', '4.0'],
  ['cvssV3_0', '3.0'],
  ['cvssV2_0', '2.0'],
] as const;

const score = z.object({ baseScore: cvssScore, vectorString: optionalText }).optional();
const decision = z.object({ type: z.literal('ssvc'), content: z.object({ options: ssvcOptions }) });

const container = z.object({
  providerMetadata: z.object({ shortName: optionalText }).optional(),
  title: optionalText,
  descriptions: translations,
  rejectedReasons: translations,
  affected: listOf(cve5ProductSchema),
  problemTypes: listOf(z.object({ descriptions: listOf(z.object({ cweId: optionalText })) })),
  references: referenceList,
  metrics: listOf(
    z.object({
      cvssV3_1: score,
      cvssV4_0: score,
      cvssV3_0: score,
      cvssV2_0: score,
      other: decision.optional().catch(undefined),
    }),
  ),
});
type Container = z.infer<typeof container>;

const record = z.object({
  cveMetadata: z.object({
    cveId,
    state: z.enum(['PUBLISHED', 'RESERVED', 'REJECTED']),
    datePublished: optionalInstant,
    dateUpdated: optionalInstant,
  }),
  containers: z.object({ cna: container, adp: listOf(container) }).optional(),
});

const nameOf = (publisher: Container) => publisher.providerMetadata?.shortName;

function cvssOf(publisher: Container, author: CvssMetric['author']): CvssMetric[] {
  const provider = nameOf(publisher) === CISA ? 'CISA' : (nameOf(publisher) ?? 'CNA');
  return publisher.metrics.flatMap((metric) =>
    SCORE_KEYS.flatMap(([key, version]) => {
      const given = metric[key];
      if (!given) return [];
      return {
        version,
        score: given.baseScore,
        vector: given.vectorString ?? null,
        author,
        provider,
      };
    }),
  );
}

function detailsOf(cna: Container, adp: Container[]): Partial<Claim> {
  const all = [cna, ...adp];
  const products = {
    cna: unlessEmpty(cna.affected),
    adp: unlessEmpty(adp.flatMap(({ affected }) => affected)),
  };
  const ssvc = adp.find((one) => nameOf(one) === CISA)?.metrics.find(({ other }) => other)?.other;
  const problems = all.flatMap((one) => one.problemTypes.flatMap((type) => type.descriptions));
  return {
    title: cna.title,
    description: english(cna.descriptions) ?? english(cna.rejectedReasons),
    cvss: unlessEmpty([...cvssOf(cna, 'cna'), ...adp.flatMap((one) => cvssOf(one, 'other'))]),
    cwes: cwesAmong(problems.map(({ cweId }) => cweId)),
    references: keyReferences(all.flatMap(({ references }) => references)),
    affected: (products.cna ?? products.adp) && products,
    ssvc: ssvc && ssvcOf(ssvc.content.options),
  };
}

/** A record in CVE JSON 5. */
export function readCveRecord(json: unknown): Claim {
  const { cveMetadata: meta, containers } = record.parse(json);
  return {
    cveId: meta.cveId,
    ref: '',
    updatedAt: meta.dateUpdated ?? meta.datePublished,
    url: `https://www.cve.org/CVERecord?id=${meta.cveId}`,
    state: STATES[meta.state],
    publishedAt: meta.datePublished ?? undefined,
    ...(containers && detailsOf(containers.cna, containers.adp)),
  };
}
