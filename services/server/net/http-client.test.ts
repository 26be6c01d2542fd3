import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startUpstream } from '@/tests/support/upstream';

let upstream;
beforeAll(async () => {
  upstream = await startUpstream({ cves: 0 });
});
afterAll(() => upstream.close());
beforeEach(() => {
  upstream.standIn.clearFaults();
  upstream.standIn.requests.length = 0;
  upstream.waits.length = 0;
});

const answer = (fault) => upstream.standIn.inject({ match: /one\.example/, ...fault });
const get = (options = {}) =>
  upstream.io.http.request({
    url: 'https://one.example/a?b=%2B',
    maxBytes: 1000,
    signal: upstream.io.signal,
    ...options,
  });
const text = async (options = {}) => (await (await get(options)).ok()).text();

test('a redirect stays on the mirror, and a secret does not follow it to another host', async () => {
  answer({ status: 302, headers: { location: 'https://two.example/c' } });
  answer({ match: /two\.example/, status: 200, body: 'moved' });
  expect(await text({ secretHeaders: { apikey: 'marker' } })).toBe('moved');
  expect(upstream.standIn.requests.map(({ url, headers }) => [url, headers.apikey])).toEqual([
    ['/one.example/a?b=%2B', 'marker'],
    ['/two.example/c', undefined],
  ]);
});

test.each([
  ['http://two.example/', 'not https'],
  ['https://one.example/again', 'too many times'],
])('a redirect to %s is refused', async (location, message) => {
  answer({ status: 302, headers: { location } });
  await expect(text()).rejects.toThrow(message);
});

test('a POST is never sent on', async () => {
  answer({ status: 308, headers: { location: 'https://two.example/' } });
  expect((await get({ method: 'POST', body: 'secret' })).status).toBe(308);
  expect(upstream.standIn.requests).toHaveLength(1);
});

test('passing failures are tried again, after the wait that they ask for', async () => {
  answer({ status: 429, headers: { 'retry-after': '7' }, times: 1 });
  answer({ network: 'drop', times: 1 });
  answer({ status: 503, times: 1 });
  answer({ status: 200, body: 'at last' });
  expect(await text()).toBe('at last');
  expect(upstream.waits).toEqual([7000, 2000, 4000]);
});

test.each([
  [{ status: 429, headers: { 'retry-after': '3600' } }, 'rate-limited'],
  [{ status: 401 }, 'auth'],
  [{ status: 500 }, 'unavailable'],
  [{ network: 'hang' }, 'unavailable'],
  [{ network: 'cut' }, 'bad-response'],
])('%j fails as %s', async (fault, kind) => {
  answer(fault);
  await expect(text({ timeoutMs: 200, retries: 0 })).rejects.toMatchObject({ kind });
});

test('the size limit counts unpacked bytes', async () => {
  answer({
    status: 200,
    headers: { 'content-encoding': 'gzip' },
    body: gzipSync('0'.repeat(100_000)),
  });
  await expect(text()).rejects.toThrow('over the limit');
});

test('paced requests wait their turn', async () => {
  answer({ status: 200 });
  const pace = { key: 'one', intervalMs: 60_000, burst: 2 };
  for (let n = 0; n < 5; n++) await text({ pace });
  expect(upstream.waits.map((ms) => Math.round(ms / 60_000))).toEqual([1, 1, 2]);
});
