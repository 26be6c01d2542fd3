import pLimit from 'p-limit';
import type { Claim } from '@/lib/domain/claim';
import type { Io, Rejected } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';
import { MB } from '../shared/download';
import { readRecords } from '../shared/records';
import { readCveRecord } from './schema';

export const CVE_LIST = 'https://raw.githubusercontent.com/CVEProject/cvelistV5/main/cves';

const AT_ONCE = 6;

/** One record, as a list of one claim or of one rejection. Both are empty when there is none. */
export async function fetchRecord(
  io: Io,
  id: string,
): Promise<{ items: Claim[]; rejected: Rejected[] }> {
  const [, year, number = ''] = id.split('-');
  const response = await io.http.request({
    url: `${CVE_LIST}/${year}/${Number(number.slice(0, -3))}xxx/${id}.json`,
    pace: { key: 'cvelist', intervalMs: 20 },
    maxBytes: 16 * MB,
    retries: 1,
    signal: io.signal,
  });
  if (response.status === 404) {
    await response.discard();
    return { items: [], rejected: [] };
  }
  const { items, rejected } = readRecords([await (await response.ok()).json()], readCveRecord);
  return { items, rejected: rejected.map(({ reason }) => ({ ref: id, reason })) };
}

export type Fetched = {
  claims: Claim[];
  rejected: Rejected[];
  /** The ids that were answered for, and need not be asked for again. */
  settled: Set<string>;
  failures: Map<string, UpstreamError>;
};

/** After this many failed requests the host is in trouble, and is asked no more. */
export const MAX_FAILURES = 12;

export async function fetchRecords(io: Io, ids: string[]): Promise<Fetched> {
  const fetched: Fetched = { claims: [], rejected: [], settled: new Set(), failures: new Map() };
  const fetchOne = async (id: string) => {
    if (fetched.failures.size >= MAX_FAILURES) return;
    try {
      const { items, rejected } = await fetchRecord(io, id);
      fetched.claims.push(...items);
      fetched.rejected.push(...rejected);
      fetched.settled.add(id);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      fetched.failures.set(id, error);
    }
  };
  const limit = pLimit(AT_ONCE);
  await Promise.all(ids.map((id) => limit(fetchOne, id)));
  return fetched;
}
