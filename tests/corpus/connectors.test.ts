import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import type { ReadRequest } from '@/services/server/connectors/connector';
import { CONNECTORS } from '@/services/server/connectors/registry';
import { readModule } from '../support/connectors';
import { corpusPath } from '../support/corpus';
import { startUpstream } from '../support/upstream';

const { standIn, io, clock, waits, close } = await startUpstream({ corpus: corpusPath() });
afterEach(() => standIn.clearFaults());
afterAll(close);

async function whole(...given: Parameters<typeof readModule>) {
  const result = await readModule(...given);
  expect(result.rejected).toEqual([]);
  return result;
}

function tally<T>(items: T[], keyOf: (item: T) => unknown) {
  const counts: Record<string, number> = {};
  for (const key of items.map(keyOf).map(String)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

describe('Falcon', () => {
  const connection = (tenant = 0, spotlight = 'kev') => ({
    ...standIn.falcon.tenant(tenant).connection,
    filters: { spotlight },
  });
  const read = (id: string, request: Partial<ReadRequest> = {}, via = connection()) =>
    whole(CONNECTORS.endpoint, io, via, id, request);
  const file = (name: string) => JSON.parse(readFileSync(corpusPath('falcon', name), 'utf8'));
  const replay = (match: RegExp, { status, headers, body }: any) =>
    standIn.inject({ match, times: 1, status, headers, body: body ? JSON.stringify(body) : '' });

  test('Spotlight gives 411 findings in all, 18 by its KEV flag and 19 with our list', async () => {
    const kev = gunzipSync(readFileSync(corpusPath('kev/kev-2026.08.07.json.gz'))).toString();
    const watchlist = JSON.parse(kev).vulnerabilities.map((entry: any) => entry.cveID);
    const { findings } = await read('spotlight', {}, connection(0, 'all'));
    expect(tally(findings, (f) => `${f.state} ${f.cveIds.length}`)).toEqual({ 'open 1': 411 });
    expect((await read('spotlight')).findings).toHaveLength(18);
    expect((await read('spotlight', { watchlist })).findings).toHaveLength(19);
  });

  test('the two recorded pages are read as they were sent', async () => {
    for (const page of [1, 2]) {
      replay(/spotlight/, { status: 200, body: file(`spotlight-page-${page}.json`) });
    }
    replay(/spotlight/, { status: 200, body: { resources: [] } });
    expect((await read('spotlight', {}, connection(0, 'all'))).findings).toHaveLength(411);
  });

  test('newer Spotlight records, and those with a host and a fix', async () => {
    expect((await read('spotlight', {}, connection(1, 'all'))).findings).toMatchObject([
      {
        maturity: 'poc',
        details: { fix: 'Update e2fsprogs on Amazon Linux 2', fixUrl: undefined },
      },
      { title: 'CVE-2023-41992 in Mac OS 13', severity: 'high', maturity: 'mature' },
    ]);
  });

  test('hosts', async () => {
    const { assets } = await read('hosts');
    expect(tally(assets, ({ host }) => host?.platform)).toEqual({ Windows: 8, Mac: 2 });
    expect(assets.filter(({ host }) => host?.contained)).toHaveLength(1);
    expect(assets.find(({ name }) => name === 'ADDC01')?.software?.version).toBe('10.0.17763.1935');
  });

  test('detections', async () => {
    const { findings } = await read('detections', { since: new Date('2020-01-01') });
    expect(tally(findings, ({ state, severity }) => `${state} ${severity}`)).toEqual({
      'open low': 1,
      'fixed high': 4,
      'fixed critical': 1,
    });
  });

  test('the 82 of 240 applications that have a name, three of them without a date', async () => {
    const { software } = await read('software');
    expect(tally(software, (row) => row.software.platform)).toEqual({ macos: 82 });
  });

  test('a scroll whose token repeats', async () => {
    for (const exchange of file('http-devices-scroll-walk.json')) replay(/scroll/, exchange);
    expect((await read('hosts')).assets).toHaveLength(3);
  });

  test.each(['http-token-400-bad-client-id.json', 'http-token-403-not-authorized.json'])(
    '%s is a refusal of the credentials',
    async (name) => {
      replay(/token/, file(name));
      await expect(read('hosts')).rejects.toThrow(/did not accept the client ID/);
    },
  );

  test('a token for another region, and the redirects to it', async () => {
    replay(/^\/api.crowdstrike.com\/oauth2/, file('http-token-308-wrong-region.json'));
    replay(/^\/api.us-2.crowdstrike.com\/oauth2/, file('http-token-201.json'));
    expect((await CONNECTORS.endpoint.open(io, connection())).region).toBe('us-2');

    standIn.requests.length = 0;
    replay(/scroll/, file('http-data-308-wrong-region.json'));
    await read('hosts');
    expect(standIn.requests[2].url).toBe('/api.us-2.crowdstrike.com/oauth2/token');
  });

  test('a rate limit', async () => {
    const exchange = file('http-data-429.json');
    clock.set(new Date(exchange.headers.date));
    replay(/scroll/, exchange);
    await read('hosts');
    clock.set(new Date());
    expect(waits).toHaveLength(1);
    expect(waits[0]).toBeGreaterThanOrEqual(1000);
    expect(waits[0]).toBeLessThanOrEqual(2000);
  });
});

test('Snyk', async () => {
  const read = (id: string) =>
    whole(CONNECTORS.code_scanner, io, standIn.snyk.tenant().connection, id);
  const { findings } = await read('issues');
  expect((await read('projects')).assets).toHaveLength(1);
  expect(tally(findings, ({ state }) => state)).toEqual({ open: 5, suppressed: 4, fixed: 1 });
  expect(tally(findings, (f) => f.maturity)).toEqual({ mature: 1, poc: 2, none: 2, unknown: 5 });
});

test('Amazon Inspector', async () => {
  const { connection } = standIn.inspector.tenant();
  const { findings } = await whole(CONNECTORS.cloud, io, connection, 'findings');
  expect(tally(findings, ({ state }) => state)).toEqual({ open: 1148, fixed: 5 });
  expect(tally(findings, ({ asset }) => asset.type)).toEqual({ image: 903, vm: 222, function: 28 });
  expect(tally(findings, ({ kind }) => kind)).toEqual({ vulnerability: 1135, other: 18 });
  const advisories = findings.filter(({ title }) => /^(IN1|GHSA|NSWG|USN)-/.test(title));
  expect(advisories.filter(({ cveIds }) => cveIds.length > 0)).toHaveLength(157);
});
