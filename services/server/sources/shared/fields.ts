import { z } from 'zod';
import type { Claim, CvssMetric, Ssvc } from '@/lib/domain/claim';
import { isCveId, parseCveId } from '@/lib/domain/cve-id';
import { listOf } from './records';

const MAX_REFERENCES = 40;
const KEY_TAG = /patch|vendor.advisory|mitigation|exploit/i;

export const MAX_FIXES = 100;

export const cveId = z.string().transform((text, context) => {
  const id = isCveId(text) ? text : parseCveId(text);
  if (!id) context.addIssue({ code: 'custom', message: 'is not a CVE id' });
  return id ?? z.NEVER;
});

/** Text that may be missing, null or blank. */
export const optionalText = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || undefined);

export const cvssScore = z.number().min(0).max(10);

export const translations = listOf(z.object({ lang: z.string(), value: z.string() }));

export const referenceList = listOf(
  z.object({ url: z.string(), tags: z.array(z.string()).nullish() }),
);

export function isWebLink(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** The distinct CVE ids among identifiers of all kinds. */
export function cveIdsAmong(identifiers: string[]): string[] {
  return [...new Set(identifiers.flatMap((text) => parseCveId(text) ?? []))];
}

/** Undefined for an empty list, which a claim leaves out. */
export function unlessEmpty<T>(list: T[]): T[] | undefined {
  return list.length > 0 ? list : undefined;
}

/** The English text, or else the first. */
export function english(texts: z.infer<typeof translations>): string | undefined {
  return (texts.find(({ lang }) => /^en/i.test(lang)) ?? texts[0])?.value.trim() || undefined;
}

/** Real CWE ids, without placeholders such as NVD-CWE-noinfo. */
export function cwesAmong(names: (string | null | undefined)[]): string[] | undefined {
  const ids = names.filter((name): name is string => /^CWE-\d+$/.test(name ?? ''));
  return unlessEmpty([...new Set(ids)]);
}

/** Each web link once. Of a long list, patches and advisories are kept first. */
export function keyReferences(listed: z.infer<typeof referenceList>): Claim['references'] {
  const byUrl = new Map<string, string[]>();
  for (const { url, tags } of listed) {
    if (isWebLink(url) && !byUrl.get(url)?.length) byUrl.set(url, tags ?? []);
  }
  const all = Array.from(byUrl, ([url, tags]) => ({ url, tags }));
  if (all.length <= MAX_REFERENCES) return unlessEmpty(all);
  const isKey = ({ tags }: { tags: string[] }) => tags.some((tag) => KEY_TAG.test(tag));
  return [...all.filter(isKey), ...all.filter((link) => !isKey(link))].slice(0, MAX_REFERENCES);
}

/** A score whose version only its vector tells. Zero or no vector is how feeds write "no score". */
export function metricOfVector(
  score: number | null | undefined,
  vector: string | null | undefined,
  by: Pick<CvssMetric, 'author' | 'provider'>,
): CvssMetric[] {
  if (!score || !vector || !cvssScore.safeParse(score).success) return [];
  const stated = (['4.0', '3.1', '3.0'] as const).find((v) => vector.startsWith(`CVSS:${v}/`));
  const version = stated ?? (vector.includes('/Au:') ? '2.0' : null);
  return version ? [{ version, score, vector, ...by }] : [];
}

export const ssvcOptions = z.array(z.record(z.string(), z.unknown()));

/** Reads one-key objects, whose keys and values vary in case and spacing. */
export function ssvcOf(options: z.infer<typeof ssvcOptions>): Ssvc {
  const given = new Map(
    options
      .flatMap((option) => Object.entries(option))
      .map(([key, value]) => [key.toLowerCase().replaceAll(' ', ''), String(value).toLowerCase()]),
  );
  const oneOf = <T extends string>(key: string, values: T[]) =>
    values.find((value) => value === given.get(key)) ?? null;
  return {
    exploitation: oneOf('exploitation', ['none', 'poc', 'active']),
    automatable: oneOf('automatable', ['yes', 'no']),
    technicalImpact: oneOf('technicalimpact', ['partial', 'total']),
  };
}
