import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { DAY } from '@/lib/domain/time';
import { cached, FIRST_NVD_YEAR, once, zoneless, type FeedData, type NvdRecord } from '../data';
import { badParameter, fileOf, JSON_TYPE, sendFile, type Query, type ServedFile } from './reply';

const TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;
const PARAMETERS = {
  lastModStartDate: TIME,
  lastModEndDate: TIME,
  resultsPerPage: /^(1?\d{1,3}|2000)$/,
  startIndex: /^\d+$/,
  cveId: /^CVE-\d{4}-\d{4,}$/,
};

function* documentOf(records: NvdRecord[], at: Date, startIndex = 0, total = records.length) {
  const header = {
    resultsPerPage: records.length,
    startIndex,
    totalResults: total,
    format: 'NVD_CVE',
    version: '2.0',
    timestamp: zoneless(at),
  };
  yield `${JSON.stringify(header).slice(0, -1)},"vulnerabilities":[`;
  for (let start = 0; start < records.length; start += 200) {
    const texts = records.slice(start, start + 200).map((record) => record.json());
    yield (start ? ',' : '') + texts.join(',');
  }
  yield ']}';
}

async function feedFileOf(records: NvdRecord[], at: Date): Promise<ServedFile> {
  const packed = Readable.from(documentOf(records, at)).pipe(createGzip({ level: 1 }));
  return fileOf(await buffer(packed), 'application/x-gzip');
}

/** Serves the feed files and the API. Returns a function that builds every file ahead of time. */
export function serveNvd(
  app: FastifyInstance,
  data: FeedData,
  now: () => Date,
): () => Promise<void> {
  // As at NVD, a year's file is a snapshot, and later changes come by the API.
  const years = once(() => {
    const [at, records] = [now(), data.nvd()];
    const files = new Map<string, () => Promise<ServedFile>>();
    for (let year = FIRST_NVD_YEAR; year <= at.getUTCFullYear(); year++) {
      const held = () => records.filter((record) => record.year === year);
      files.set(
        String(year),
        once(() => feedFileOf(held(), at)),
      );
    }
    return files;
  });
  const modified = cached(data.nvd, () => {
    const since = now().getTime() - 8 * DAY;
    return feedFileOf(
      data.nvd().filter((record) => record.modifiedAt >= since),
      now(),
    );
  });

  app.get<{ Params: { file: string } }>(
    '/nvd.nist.gov/feeds/json/cve/2.0/:file',
    async (request, reply) => {
      const name = /^nvdcve-2\.0-(\w+)\.json\.gz$/.exec(request.params.file)?.[1] ?? '';
      const file = name === 'modified' ? modified : years().get(name);
      return file ? sendFile(reply, await file()) : reply.status(404).send();
    },
  );

  app.get<{ Querystring: Query }>('/services.nvd.nist.gov/rest/json/cves/2.0', (request, reply) => {
    const refuse = (message: string) => reply.status(404).header('message', message).send();
    const bad = badParameter(request, PARAMETERS);
    if (bad) return refuse(`Invalid parameter: ${encodeURIComponent(bad)}.`);
    const { lastModStartDate: start, lastModEndDate: end, cveId } = request.query;
    if (!start !== !end) return refuse('Both lastModStartDate and lastModEndDate are required.');
    const [from, to] = start && end ? [Date.parse(start), Date.parse(end)] : [0, Infinity];
    if (start && (to < from || to - from > 120 * DAY)) {
      return refuse('Date range cannot exceed 120 days.');
    }
    const found = data
      .nvd()
      .filter(
        ({ id, modifiedAt }) => modifiedAt >= from && modifiedAt <= to && (cveId ?? id) === id,
      );
    const index = Number(request.query.startIndex ?? 0);
    const page = found.slice(index, index + Number(request.query.resultsPerPage ?? 2000));
    return reply.type(JSON_TYPE).send([...documentOf(page, now(), index, found.length)].join(''));
  });

  return async () =>
    void (await Promise.all([modified, ...years().values()].map((make) => make())));
}
