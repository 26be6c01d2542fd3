import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import { instant, optionalInstant } from '../shared/dates';
import {
  cveId,
  cwesAmong,
  keyReferences,
  metricOfVector,
  optionalText,
  unlessEmpty,
} from '../shared/fields';
import { listOf } from '../shared/records';

const score = z.object({ score: z.number().nullish(), vector_string: optionalText }).nullish();

const advisory = z.object({
  ghsa_id: z.string().regex(/^GHSA(-\w+)+$/),
  cve_id: cveId.nullish(),
  summary: optionalText,
  description: optionalText,
  published_at: optionalInstant,
  updated_at: instant,
  withdrawn_at: optionalText,
  references: listOf(z.string()),
  cwes: listOf(z.object({ cwe_id: z.string() })),
  cvss_severities: z.object({ cvss_v3: score, cvss_v4: score }).nullish(),
  vulnerabilities: listOf(
    z.object({
      package: z.object({ ecosystem: z.string(), name: z.string() }),
      vulnerable_version_range: optionalText,
      first_patched_version: optionalText,
    }),
  ),
});

/** The first paragraph of prose. The rest of an advisory is long, and often holds exploit code. */
function openingOf(markdown = ''): string | undefined {
  const [beforeCode = ''] = markdown.split('```');
  const paragraphs = beforeCode.replace(/^#.*$/gm, '').split(/\r?\n\s*\n/);
  return paragraphs.map((text) => text.trim()).find(Boolean);
}

/** An advisory that has no CVE id yet gives no claim; it is listed again when it gains one. */
export function readAdvisory(json: unknown): { updatedAt: string; claims: Claim[] } {
  const entry = advisory.parse(json);
  const updatedAt = entry.updated_at;
  if (!entry.cve_id) return { updatedAt, claims: [] };
  const packages = entry.vulnerabilities.map((flaw) => ({
    ...flaw.package,
    range: flaw.vulnerable_version_range ?? null,
    fixedIn: flaw.first_patched_version ?? null,
  }));
  const cvss = Object.values(entry.cvss_severities ?? {}).flatMap((given) =>
    metricOfVector(given?.score, given?.vector_string, { author: 'other', provider: 'GitHub' }),
  );
  const claim: Claim = {
    cveId: entry.cve_id,
    ref: entry.ghsa_id,
    updatedAt,
    url: `https://github.com/advisories/${entry.ghsa_id}`,
    withdrawn: entry.withdrawn_at ? true : undefined,
    title: entry.summary,
    description: openingOf(entry.description),
    publishedAt: entry.published_at ?? undefined,
    cvss: unlessEmpty(cvss),
    cwes: cwesAmong(entry.cwes.map((cwe) => cwe.cwe_id)),
    references: keyReferences(entry.references.map((url) => ({ url }))),
    affected: unlessEmpty(packages) && { packages },
    fixes: unlessEmpty(
      packages.flatMap(({ name, fixedIn }) => (fixedIn ? { product: name, fix: fixedIn } : [])),
    ),
  };
  return { updatedAt, claims: [claim] };
}
