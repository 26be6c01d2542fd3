import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import { UpstreamError } from '../../net/upstream-error';
import type { Catalog } from '../shared/catalog';
import { instant, latest, optionalInstant, readInstant } from '../shared/dates';
import { cveId, cwesAmong, keyReferences, optionalText } from '../shared/fields';
import { listOf, readEnvelope, readRecords } from '../shared/records';

export const KEV_HOMEPAGE = 'https://www.cisa.gov/known-exploited-vulnerabilities-catalog';

const envelope = z.object({
  dateReleased: optionalInstant,
  count: z.number(),
  vulnerabilities: z.array(z.unknown()),
});

const row = z.object({
  cveID: cveId,
  vendorProject: optionalText,
  product: optionalText,
  vulnerabilityName: optionalText,
  shortDescription: optionalText,
  requiredAction: optionalText,
  dateAdded: instant,
  dueDate: optionalInstant,
  knownRansomwareCampaignUse: optionalText,
  notes: optionalText,
  cwes: listOf(z.string()),
});

function claimOf(record: unknown): Claim {
  const { vendorProject: vendor, product, ...entry } = row.parse(record);
  return {
    cveId: entry.cveID,
    ref: '',
    updatedAt: null,
    url: `${KEV_HOMEPAGE}?field_cve=${entry.cveID}`,
    title: entry.vulnerabilityName,
    description: entry.shortDescription,
    cwes: cwesAmong(entry.cwes),
    references: keyReferences((entry.notes ?? '').split(/[\s;]+/).map((url) => ({ url }))),
    affected: vendor && product ? { named: [{ vendor, product }] } : undefined,
    kev: {
      dateAdded: entry.dateAdded.slice(0, 10),
      dueDate: entry.dueDate?.slice(0, 10) ?? null,
      requiredAction: entry.requiredAction ?? '',
      ransomware: entry.knownRansomwareCampaignUse?.toLowerCase() === 'known',
    },
  };
}

export function readKevCatalog(text: string): Catalog & { releasedAt: string | null } {
  const { dateReleased, count, vulnerabilities } = readEnvelope(envelope, text, 'The KEV catalog');
  if (count === 0 || count !== vulnerabilities.length) {
    throw new UpstreamError(
      'bad-response',
      `The KEV catalog is incomplete: it states ${count} entries and holds ${vulnerabilities.length}`,
    );
  }
  const read = readRecords(vulnerabilities, claimOf);
  const newestAt = latest(read.items.map(({ kev }) => readInstant(kev?.dateAdded)));
  return { ...read, newestAt, releasedAt: dateReleased };
}
