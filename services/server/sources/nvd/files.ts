import { z } from 'zod';
import { MINUTE } from '@/lib/domain/time';
import type { HttpResponse } from '../../net/http-response';
import { instant, latest } from '../shared/dates';
import { MB } from '../shared/download';
import { readEnvelope, readRecords } from '../shared/records';
import type { SourceIo } from '../source';
import type { NvdCursor, NvdPage, Run } from './cursor';
import { readNvdRecord } from './schema';
import { RecordSplitter } from './splitter';

/** Small, because requests wait while a page is parsed. */
const PAGE_SIZE = 500;

const envelope = z.object({ timestamp: instant, vulnerabilities: z.array(z.unknown()) });

export function requestFile(io: SourceIo, name: string): Promise<HttpResponse> {
  return io.http.request({
    url: `https://nvd.nist.gov/feeds/json/cve/2.0/nvdcve-2.0-${name}.json.gz`,
    maxBytes: 4096 * MB,
    timeoutMs: MINUTE,
    retries: 1,
    signal: io.signal,
  });
}

/** The cursor's change once a file is done with. `timestamp` is when its records were current. */
function finished(cursor: NvdCursor, name: string, timestamp?: string): Partial<NvdCursor> {
  return {
    files: cursor.files.filter((other) => other !== name),
    partial: cursor.partial?.name === name ? undefined : cursor.partial,
    oldestFile: [cursor.oldestFile, timestamp].sort()[0],
  };
}

async function* streamFile(run: Run, name: string, reply: HttpResponse): AsyncGenerator<NvdPage> {
  const { partial, files, fileCount } = run.cursor;
  const splitter = new RecordSplitter();
  let header: { timestamp: string; total: number; stored: number } | undefined;
  let records = 0;
  let texts: string[] = [];

  const content = (share: number) => {
    const { items, rejected } = readRecords(texts, (text) => readNvdRecord(JSON.parse(text)));
    texts = [];
    const done = (fileCount - files.length + Math.min(share, 1)) / fileCount;
    const label = name === 'modified' ? 'Recent changes' : `CVEs of ${name}`;
    const newestAt = latest(items.map((claim) => claim.updatedAt));
    return { claims: items, rejected, newestAt, progress: { label, done } };
  };

  const readHeader = () => {
    const timestamp = /"timestamp"\s*:\s*"([^"]+)"/.exec(splitter.envelope)?.[1] ?? '';
    const total = Number(
      /"totalResults"\s*:\s*([1-9]\d*)/.exec(splitter.envelope)?.[1] ?? Infinity,
    );
    // A file that was rebuilt since the interruption may hold its records in another order.
    const resumes = timestamp && partial?.name === name && partial.timestamp === timestamp;
    return { timestamp, total, stored: resumes ? partial.records : 0 };
  };

  for await (const chunk of reply.chunks({ gunzip: true })) {
    for (const text of splitter.push(chunk)) {
      header ??= readHeader();
      if (++records > header.stored) texts.push(text);
      if (texts.length < PAGE_SIZE) continue;
      const place = { name, timestamp: header.timestamp, records };
      yield run.page({ partial: place }, content(records / header.total));
    }
  }
  const { timestamp } = readEnvelope(envelope, splitter.end(), 'The file');
  const last = content(1);
  yield run.page(finished(run.cursor, name, timestamp), last);
}

/** Streams one feed file, from where an earlier run stopped. */
export async function* loadFile(
  io: SourceIo,
  run: Run,
  name: string,
  response: HttpResponse,
): AsyncGenerator<NvdPage> {
  const isNewYear = io.now().toISOString().startsWith(`${name}-01`);
  if (response.status === 404 && (name === 'modified' || isNewYear)) {
    // The API supplies all that these two would hold, and a new year's file may not exist yet.
    await response.discard();
    const timestamp = isNewYear ? `${name}-01-01T00:00:00.000Z` : undefined;
    return yield run.page(finished(run.cursor, name, timestamp));
  }
  yield* streamFile(run, name, await response.ok());
}
