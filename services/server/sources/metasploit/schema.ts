import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import type { Index } from '../shared/catalog';
import { latest, optionalInstant } from '../shared/dates';
import { cveIdsAmong, optionalText } from '../shared/fields';
import { listOf, readEnvelope, readRecords } from '../shared/records';

const entry = z.object({
  fullname: z.string(),
  name: optionalText,
  type: z.string(),
  mod_time: optionalInstant,
  references: listOf(z.string()),
});

function readModule(json: unknown): { changedAt: string | null; claims: Claim[] } {
  const { fullname, name, type, mod_time: changedAt, references } = entry.parse(json);
  const path = fullname.split('/').map(encodeURIComponent).join('/');
  // Auxiliary and post modules are largely scanners, and show no more than a proof of concept.
  const maturity = type === 'exploit' ? 'mature' : 'poc';
  const claims = cveIdsAmong(references).map((cveId): Claim => ({
    cveId,
    ref: fullname,
    updatedAt: null,
    url: `https://www.rapid7.com/db/modules/${path}/`,
    // `disclosure_date` is the flaw's, and says nothing of when the module came out.
    exploit: { title: name ?? fullname, maturity, publishedAt: null },
  }));
  return { changedAt, claims };
}

export function readMetasploitIndex(text: string): Index {
  const modules = Object.values(readEnvelope(z.record(z.string(), z.unknown()), text, 'The index'));
  const { items, rejected } = readRecords(modules, readModule);
  return {
    items: items.flatMap(({ claims }) => claims),
    rejected,
    newestAt: latest(items.map(({ changedAt }) => changedAt)),
    records: items.length,
  };
}
