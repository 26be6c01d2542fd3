import { z } from 'zod';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import { MB } from '../shared/download';
import { readEnvelope } from '../shared/records';
import type { SourceIo } from '../source';
import type { Window } from './cursor';

const API = 'https://services.nvd.nist.gov/rest/json/cves/2.0';

const envelope = z.object({
  startIndex: z.number(),
  totalResults: z.number(),
  vulnerabilities: z.array(z.unknown()),
});

/** NVD allows 5 requests in any 30 s, or 50 with a key. */
const paceFor = (hasKey: boolean) => ({
  key: 'nvd',
  burst: 5,
  intervalMs: (hasKey ? 3.1 : 31) * SECOND,
});

function refusal(status: number, message: string | undefined): UpstreamError | undefined {
  if (status === 403) return new UpstreamError('rate-limited', 'The NVD API is limiting requests');
  if (status === 404 && /api ?key/i.test(message ?? '')) {
    return new UpstreamError('auth', 'The NVD API refused NVD_API_KEY');
  }
  return undefined;
}

/** The page of a window that starts at its `index`. */
export async function fetchPage(
  io: SourceIo,
  { start, end, index = 0 }: Window,
): Promise<{ total: number; records: unknown[] }> {
  const query = new URLSearchParams({
    lastModStartDate: start.replace('Z', '+00:00'),
    lastModEndDate: end.replace('Z', '+00:00'),
    resultsPerPage: '2000',
    startIndex: String(index),
  });
  const response = await io.http.request({
    url: `${API}?${query}`,
    secretHeaders: io.keys.nvd ? { apiKey: io.keys.nvd } : undefined,
    pace: paceFor(Boolean(io.keys.nvd)),
    maxBytes: 128 * MB,
    timeoutMs: 2 * MINUTE,
    signal: io.signal,
  });
  const refused = refusal(response.status, response.header('message'));
  if (refused) {
    await response.discard();
    throw refused;
  }
  const page = readEnvelope(envelope, await (await response.ok()).text(), "The NVD API's reply");
  const { totalResults: total, vulnerabilities: records } = page;
  const lacksRecords = records.length === 0 && (index < total || (index > 0 && total === 0));
  if (lacksRecords || page.startIndex !== index) {
    throw new UpstreamError('bad-response', `The NVD API left out the records from ${index} on`);
  }
  return { total, records };
}
