import { z } from 'zod';
import { MATURITIES, type Maturity } from '@/lib/domain/vocabulary';
import type { ObservedFinding } from '../connector';
import { cveIdsAmong, cvssScore, identifier, instant, lenient, severityOf, text } from '../records';
import type { Project } from './projects';

const coordinate = z.object({
  is_upgradeable: lenient(z.boolean()),
  is_patchable: lenient(z.boolean()),
  is_pinnable: lenient(z.boolean()),
  remedies: lenient(z.array(z.object({ description: text }))),
  representations: lenient(
    z.array(
      z.object({
        dependency: lenient(z.object({ package_name: z.string(), package_version: z.string() })),
        sourceLocation: lenient(z.object({ file: text })),
      }),
    ),
  ),
});

export const issue = z.object({
  id: identifier,
  attributes: z.object({
    title: text,
    key: text,
    type: text,
    description: text,
    status: text,
    ignored: lenient(z.boolean()),
    effective_severity_level: text,
    created_at: instant,
    updated_at: lenient(instant),
    problems: lenient(z.array(z.object({ id: text }))),
    severities: lenient(z.array(z.object({ source: text, score: cvssScore }))),
    exploit_details: lenient(z.object({ maturity_levels: z.array(z.object({ level: text })) })),
    coordinates: lenient(z.array(coordinate)),
  }),
  relationships: z.object({ scan_item: z.object({ data: z.object({ id: identifier }) }) }),
});
type Issue = z.output<typeof issue>;

/** The words of CVSS 3, CVSS 4 and Snyk's first API, without case or punctuation. */
const MATURITY_WORDS: Record<Maturity, string[]> = {
  mature: ['high', 'functional', 'attacked', 'mature'],
  poc: ['proofofconcept', 'poc'],
  none: ['notdefined', 'unproven', 'unreported', 'noknownexploit'],
  unknown: [],
};

function maturityOf({ exploit_details }: Issue['attributes']): Maturity {
  const words = (exploit_details?.maturity_levels ?? []).map(({ level = '' }) =>
    level.toLowerCase().replace(/[^a-z]/g, ''),
  );
  const isNamed = (maturity: Maturity) => words.some((w) => MATURITY_WORDS[maturity].includes(w));
  return MATURITIES.find(isNamed) ?? 'unknown';
}

function fixOf(coordinates: z.output<typeof coordinate>[]): string | undefined {
  const remedy = coordinates.flatMap(({ remedies = [] }) => remedies)[0]?.description;
  if (remedy) return remedy;
  if (coordinates.some((place) => place.is_upgradeable)) return 'Upgrade the dependency';
  if (coordinates.some((place) => place.is_pinnable))
    return 'Pin the dependency to a fixed version';
  return coordinates.some((place) => place.is_patchable) ? "Apply Snyk's patch" : undefined;
}

function stateOf({ status, ignored }: Issue['attributes']): ObservedFinding['state'] {
  if (status === 'resolved') return 'fixed';
  return ignored ? 'suppressed' : 'open';
}

export function toFinding({ id, attributes }: Issue, project: Project): ObservedFinding {
  const { coordinates = [], severities = [], problems = [] } = attributes;
  const places = coordinates.flatMap(({ representations = [] }) => representations);
  const packages = new Map(
    places
      .flatMap(({ dependency }) => dependency ?? [])
      .map(({ package_name: name, package_version: version }) => [
        `${name} ${version}`,
        { vendor: '', name, version, platform: '', format: project.format },
      ]),
  );
  const product = [...packages.keys()][0] ?? places[0]?.sourceLocation?.file;
  const title = attributes.title || attributes.key || 'Issue';
  const cveIds = cveIdsAmong(problems.map((problem) => problem.id));
  const score = severities.find(({ source }) => source === 'Snyk') ?? severities[0];
  const isVulnerability =
    cveIds.length > 0 || ['package_vulnerability', 'code'].includes(attributes.type ?? '');
  return {
    externalId: id,
    asset: project.repository,
    kind: isVulnerability ? 'vulnerability' : 'other',
    title: product ? `${title} in ${product}` : title,
    cveIds,
    severity: severityOf(attributes.effective_severity_level),
    cvss: score?.score ?? null,
    maturity: maturityOf(attributes),
    confirmed: true,
    state: stateOf(attributes),
    firstSeen: attributes.created_at,
    updatedAt: attributes.updated_at ?? attributes.created_at,
    details: {
      description: attributes.description,
      // One repository can hold the same issue in several manifests.
      product: product ? `${product} (${project.name})` : project.name,
      fix: fixOf(coordinates),
    },
    packages: project.format ? [...packages.values()] : [],
  };
}
