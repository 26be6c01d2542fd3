import { z } from 'zod';
import { parseCveId } from '@/lib/domain/cve-id';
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
export const instant = z
  .string()
  .refine((value) => ISO_START.test(value) && !Number.isNaN(Date.parse(value)), 'not a time')
  .transform((value) => new Date(value).toISOString());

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
  return [...new Set(ids.flatMap((id) => (id && parseCveId(id)) || []))];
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
