import { z } from 'zod';
import { isCveId } from '@/lib/domain/cve-id';
import { UpstreamError } from '../../net/upstream-error';
import { readInstant } from '../shared/dates';
import type { EpssScore } from '../source';

const COLUMNS = 'cve,epss,percentile';

const probability = z.number().min(0).max(1);
const score = z.compile(
  z.object({
    cveId: z.string().refine(isCveId, 'is not a CVE id'),
    epss: probability,
    percentile: probability,
  }),
);

/** The file quotes nothing, so a row is split on commas. */
export function readEpssRow(line: string): EpssScore {
  const [cveId, epss, percentile] = line.split(',');
  // `Number` reads a blank as 0, and a missing score is not a zero.
  const numberOf = (text?: string) => (text?.trim() ? Number(text) : undefined);
  return score.parse({ cveId, epss: numberOf(epss), percentile: numberOf(percentile) });
}

export function readEpssFile(text: string): { scoredAt: string | null; rows: string[] } {
  const lines = text.split(/\r?\n/).filter((line) => line.trim());
  const comment = lines[0]?.startsWith('#') ? lines.shift() : undefined;
  if (!lines.shift()?.startsWith(COLUMNS) || lines.length === 0) {
    throw new UpstreamError('bad-response', `The EPSS file has no rows of ${COLUMNS}`);
  }
  return { scoredAt: readInstant(/score_date:([^,]+)/.exec(comment ?? '')?.[1]), rows: lines };
}
