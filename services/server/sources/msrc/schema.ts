import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import { parseCveId } from '@/lib/domain/cve-id';
import type { Rejected } from '../../net/io';
import { textOfHtml } from '../news/html';
import { instant, optionalInstant } from '../shared/dates';
import {
  cwesAmong,
  isWebLink,
  MAX_FIXES,
  metricOfVector,
  optionalText,
  unlessEmpty,
} from '../shared/fields';
import { listOf, readEnvelope, readRecords } from '../shared/records';

/** CVRF's numeric types. */
const NOTE = { description: 2, issuer: 8 };
const EXPLOIT_STATUS = 1;
const VENDOR_FIX = 2;
const KNOWN_AFFECTED = 3;

const wrapped = z
  .object({ Value: optionalText })
  .nullish()
  .transform((text) => text?.Value);
const productIds = listOf(z.string());

const document = z.object({
  DocumentTracking: z.object({ InitialReleaseDate: instant }),
  ProductTree: z
    .object({ FullProductName: listOf(z.object({ ProductID: z.string(), Value: z.string() })) })
    .nullish(),
  Vulnerability: z.array(z.unknown()).nullish(),
});

const vulnerability = z.object({
  CVE: z.string(),
  Title: wrapped,
  Notes: listOf(z.object({ Type: z.number(), Value: optionalText })),
  CWE: listOf(z.object({ ID: z.string() })),
  ProductStatuses: listOf(z.object({ Type: z.number(), ProductID: productIds })),
  Threats: listOf(z.object({ Type: z.number(), Description: wrapped })),
  CVSSScoreSets: listOf(z.object({ BaseScore: z.number(), Vector: optionalText })),
  Remediations: listOf(
    z.object({
      Type: z.number(),
      Description: wrapped,
      URL: optionalText,
      FixedBuild: optionalText,
      ProductID: productIds,
    }),
  ),
  RevisionHistory: listOf(z.object({ Date: optionalInstant, Description: wrapped })),
});
type Vulnerability = z.infer<typeof vulnerability>;
type Revision = { at: string; says: string };
type Month = { releasedAt: string; products: Map<string, string> };

/**
 * The document shows only today's status. `Exploited:Yes` dates from the first release, and so from
 * before the patch, unless a later revision speaks of exploitation.
 */
function reportOf(entry: Vulnerability, publishedAt: string, later: Revision[]): Claim['report'] {
  const exploited = entry.Threats.some(
    ({ Type, Description = '' }) =>
      Type === EXPLOIT_STATUS && /(^|;)\s*Exploited\s*:\s*Yes\s*(;|$)/i.test(Description),
  );
  if (!exploited) return undefined;
  const title = entry.Title ?? entry.CVE;
  const change = later.find(({ says }) => /exploit(ed|ation|ability)/i.test(says));
  const [kind, at, when] = change
    ? (['exploited', change.at, 'in a revision after its first release'] as const)
    : (['zero_day', publishedAt, 'when it first released the advisory'] as const);
  return { kind, at, title, sentence: `Microsoft marked ${entry.CVE} "Exploited: Yes" ${when}.` };
}

function fixesOf({ Remediations }: Vulnerability, { products }: Month): Claim['fixes'] {
  const fixes = Remediations.filter(({ Type }) => Type === VENDOR_FIX).flatMap((remedy) => {
    const { Description: name = '', FixedBuild: build = '', URL: url = '' } = remedy;
    // FixedBuild sometimes holds a link.
    const parts = [/^\d+$/.test(name) && `KB${name}`, !isWebLink(build) && build].filter(Boolean);
    const fix = parts.join(', ') || name;
    return remedy.ProductID.flatMap((id) => {
      const product = products.get(id);
      return product && fix ? { product, fix, url: isWebLink(url) ? url : undefined } : [];
    });
  });
  return unlessEmpty(fixes.slice(0, MAX_FIXES));
}

function claimOf(json: unknown, month: Month): Claim | [] {
  const entry = vulnerability.parse(json);
  const cveId = parseCveId(entry.CVE);
  // General advisories have ADV ids.
  if (!cveId) return [];
  const [first, ...later] = entry.RevisionHistory.flatMap(({ Date: at, Description: says = '' }) =>
    at ? { at, says } : [],
  ).sort((a, b) => a.at.localeCompare(b.at));
  const publishedAt = first?.at ?? month.releasedAt;
  const note = (type: number) => entry.Notes.find(({ Type }) => Type === type)?.Value;
  // Microsoft also lists the Linux and Chromium CVEs of others.
  const isOwn = note(NOTE.issuer) === 'Microsoft';
  const [worst] = entry.CVSSScoreSets.toSorted((a, b) => b.BaseScore - a.BaseScore);
  const by = { author: isOwn ? 'cna' : 'other', provider: 'Microsoft' } as const;
  const named = entry.ProductStatuses.filter(({ Type }) => isOwn && Type === KNOWN_AFFECTED)
    .flatMap(({ ProductID }) => ProductID.flatMap((id) => month.products.get(id) ?? []))
    .map((product) => ({ vendor: 'Microsoft', product }));
  return {
    cveId,
    ref: '',
    updatedAt: later.at(-1)?.at ?? publishedAt,
    url: `https://msrc.microsoft.com/update-guide/vulnerability/${cveId}`,
    title: entry.Title,
    description: textOfHtml(note(NOTE.description) ?? '').trim() || undefined,
    publishedAt,
    cvss: unlessEmpty(metricOfVector(worst?.BaseScore, worst?.Vector, by)),
    cwes: cwesAmong(entry.CWE.map(({ ID }) => ID)),
    affected: unlessEmpty(named) && { named },
    fixes: fixesOf(entry, month),
    report: reportOf(entry, publishedAt, later),
  };
}

/** One month's CVRF document. */
export function readMonth(text: string): { items: Claim[]; rejected: Rejected[] } {
  const read = readEnvelope(document, text, "Microsoft's monthly document");
  const names = read.ProductTree?.FullProductName ?? [];
  const month = {
    releasedAt: read.DocumentTracking.InitialReleaseDate,
    products: new Map(names.map(({ ProductID, Value }) => [ProductID, Value])),
  };
  return readRecords(read.Vulnerability ?? [], (json) => claimOf(json, month));
}

const index = z.object({
  value: listOf(z.object({ ID: z.string().regex(/^[\w-]+$/), CurrentReleaseDate: instant })).refine(
    (months) => months.length > 0,
    'lists no month',
  ),
});

/** Each month's id, with the time of its latest release. */
export function readIndex(text: string): Record<string, string> {
  const { value } = readEnvelope(index, text, "Microsoft's index");
  return Object.fromEntries(value.map((month) => [month.ID, month.CurrentReleaseDate]));
}
