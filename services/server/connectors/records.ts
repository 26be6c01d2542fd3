import { z } from 'zod';
import { isCveId, parseCveId } from '@/lib/domain/cve-id';
import { SEVERITIES, type Severity } from '@/lib/domain/vocabulary';
import type { Rejected } from '../net/io';

/** A field that a record can do without: missing, null or of another type, it reads as undefined. */
export function lenient<T extends z.ZodType>(schema: T): z.ZodCatch<z.ZodOptional<T>> {
  return schema.optional().catch(undefined);
}

export const text = lenient(z.string());
export const identifier = z.string().min(1).max(512);
export const cvssScore = lenient(z.number().min(0).max(10));

const ISO_START = /^[12]\d{3}-\d\d-\d\dT/;
/** Spotlight's spelling, on a day that every month has. Going through `Date` costs far more. */
const WHOLE_SECOND =
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])T([01]\d|2[0-3])(:[0-5]\d){2}Z$/;

/** A time, as `toISOString` writes it. */
export const instant = z
  .string()
  .overwrite((value) => {
    if (WHOLE_SECOND.test(value)) return `${value.slice(0, -1)}.000Z`;
    return (ISO_START.test(value) && new Date(value).toJSON()) || '';
  })
  .min(1, 'not a time');

/** Reads each record by itself, so that a bad one costs only itself. Of one id, the last counts. */
export function readRecords<Schema extends z.ZodType>(
  records: unknown[],
  schema: Schema,
  idField: string,
): { items: z.output<Schema>[]; rejected: Rejected[] } {
  const items = new Map<unknown, z.output<Schema>>();
  const rejected: Rejected[] = [];
  for (const record of records) {
    const id = (record as Record<string, unknown> | null)?.[idField];
    const result = schema.safeParse(record);
    if (result.success) {
      items.set(id ?? record, result.data);
    } else {
      const [issue] = result.error.issues;
      const reason = `${issue?.path.join('.') || 'record'}: ${issue?.message}`;
      rejected.push({ ref: identifier.safeParse(id).data ?? '', reason });
    }
  }
  return { items: [...items.values()], rejected };
}

export function severityOf(word: string | undefined): Severity | null {
  const folded = word?.toLowerCase();
  if (folded === 'info' || folded === 'informational' || folded === 'none') return 'low';
  return SEVERITIES.find((severity) => severity === folded) ?? null;
}

/** The CVEs among ids of any kind, each once. */
export function cveIdsAmong(ids: (string | undefined)[]): string[] {
  const cveIds = new Set<string>();
  for (const id of ids) {
    const cveId = id && (isCveId(id) ? id : parseCveId(id));
    if (cveId) cveIds.add(cveId);
  }
  return [...cveIds];
}

/** The app opens these links, so no other scheme gets through. */
export function webUrl(link: string | undefined): string | undefined {
  return link && /^https?:\/\//i.test(link) ? link : undefined;
}

/** The package format of a Linux distribution, by its name. */
export function distributionFormat(name: string | undefined): 'deb' | 'apk' | 'rpm' {
  if (/ubuntu|debian|mint|kali/i.test(name ?? '')) return 'deb';
  return /alpine|wolfi|chainguard/i.test(name ?? '') ? 'apk' : 'rpm';
}
