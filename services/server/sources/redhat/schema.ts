import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import { optionalInstant } from '../shared/dates';
import {
  cveId,
  cwesAmong,
  keyReferences,
  MAX_FIXES,
  metricOfVector,
  optionalText,
  unlessEmpty,
} from '../shared/fields';
import { listOf } from '../shared/records';

const SITE = 'https://access.redhat.com';

const score = z.union([z.string(), z.number()]).nullish().transform(Number);

const row = z.object({
  CVE: cveId,
  public_date: optionalInstant,
  bugzilla_description: optionalText,
  advisories: listOf(z.string()),
  /** Despite its name, the builds that hold the fix. */
  affected_packages: listOf(z.string()),
  CWE: optionalText,
  cvss_score: score,
  cvss_scoring_vector: optionalText,
  cvss3_score: score,
  cvss3_scoring_vector: optionalText,
});

/** Splits `name-epoch:version-release`. Anything else names a product with no build. */
function fixOf(build: string): NonNullable<Claim['fixes']> {
  const [, product, epoch, version] = /^(.+)-(\d+):(.+)$/.exec(build) ?? [];
  return product ? [{ product, fix: `${epoch === '0' ? '' : `${epoch}:`}${version}` }] : [];
}

export function readRedHatRow(json: unknown): Claim {
  const entry = row.parse(json);
  const by = { author: 'other', provider: 'Red Hat' } as const;
  const errata = entry.advisories.toSorted().map((id) => ({
    url: `${SITE}/errata/${id}`,
    tags: ['Vendor Advisory'],
  }));
  return {
    cveId: entry.CVE,
    ref: '',
    updatedAt: null,
    url: `${SITE}/security/cve/${entry.CVE}`,
    title: entry.bugzilla_description?.replace(/^(CVE-\d+-\d+\s+)+/, ''),
    publishedAt: entry.public_date ?? undefined,
    cvss: unlessEmpty([
      ...metricOfVector(entry.cvss3_score, entry.cvss3_scoring_vector, by),
      ...metricOfVector(entry.cvss_score, entry.cvss_scoring_vector, by),
    ]),
    cwes: cwesAmong(entry.CWE?.match(/CWE-\d+/g) ?? []),
    references: keyReferences(errata),
    fixes: unlessEmpty(entry.affected_packages.toSorted().flatMap(fixOf).slice(0, MAX_FIXES)),
  };
}
