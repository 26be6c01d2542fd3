import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import type { Index } from '../shared/catalog';
import { cveIdsAmong, optionalText } from '../shared/fields';
import { readEnvelope, readRecords } from '../shared/records';

const template = z.object({
  ID: z.string(),
  Info: z.object({ Name: optionalText }).optional(),
  file_path: z.string(),
});

function claimsOf(line: string): Claim[] {
  const { ID, Info, file_path: path } = template.parse(JSON.parse(line));
  return cveIdsAmong(ID.match(/CVE-\d+-\d+/gi) ?? []).map((cveId) => ({
    cveId,
    ref: path,
    updatedAt: null,
    url: `https://github.com/projectdiscovery/nuclei-templates/blob/main/${path}`,
    exploit: { title: Info?.Name ?? ID, maturity: 'poc', publishedAt: null },
  }));
}

/** One JSON object on each line. It holds no dates, so a changed file counts as new. */
export function readNucleiIndex(text: string, now: Date): Index {
  const lines = text.split('\n').filter((line) => line.trim());
  // A last line that is not whole means that the file is not.
  readEnvelope(z.object({}), lines.at(-1) ?? '', 'The index');
  const read = readRecords(lines, claimsOf);
  return { ...read, newestAt: now.toISOString(), records: lines.length - read.rejected.length };
}
