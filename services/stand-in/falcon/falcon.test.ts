import { afterAll, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { testClock } from '@/tests/support/clock';
import { startStandIn } from '../server';

const clock = testClock();
const standIn = await startStandIn({
  now: clock.now,
  falcon: { tenants: [{}, {}, { hosts: 20_000, findings: 1_000_000, programsPerHost: 100 }] },
});
afterAll(() => standIn.close());

const BASE = `${standIn.url}/api.crowdstrike.com`;
const SPOTLIGHT = '/spotlight/combined/vulnerabilities/v1';
const OPEN = "filter=status:'open'";

async function signIn(index = 0) {
  const { clientId, clientSecret } = standIn.falcon.tenant(index).connection.credentials;
  const body = new URLSearchParams({ client_id: clientId, client_secret: clientSecret });
  const token = await (await fetch(`${BASE}/oauth2/token`, { method: 'POST', body })).json();
  const headers = { authorization: `Bearer ${token.access_token}` };
  return async (path: string) => {
    const response = await fetch(BASE + path, { headers });
    return { status: response.status, ...(await response.json()) };
  };
}

test.each([
  ['no filter', ''],
  ['a wildcard', "filter=cve.id:'CVE-*'"],
  ['a plus sign that is not encoded', `${OPEN}+cve.is_cisa_kev:true`],
  ['a field that cannot be filtered', 'filter=cve.cisa_info.is_cisa_kev:true'],
  ['too large a page', `${OPEN}&limit=5001`],
  ['joined facets', `${OPEN}&facet=cve,host_info`],
])('refuses %s', async (_, query) => {
  expect((await (await signIn())(`${SPOTLIGHT}?${query}`)).status).toBe(400);
});

test('leaves out the blocks that were not asked for', async () => {
  const [record] = (await (await signIn())(`${SPOTLIGHT}?${OPEN}&facet=remediation`)).resources;
  expect(Object.keys(record.cve)).toEqual(['id']);
  expect([record.host_info, record.remediation.entities.length]).toEqual([undefined, 1]);
});

test('a cursor lasts two minutes, and a token thirty', async () => {
  const get = await signIn();
  const { after } = (await get(`${SPOTLIGHT}?${OPEN}`)).meta.pagination;
  const next = `${SPOTLIGHT}?${OPEN}&after=${encodeURIComponent(after)}`;
  expect((await get(next)).status).toBe(200);
  clock.advance(2 * MINUTE);
  expect((await get(next)).status).toBe(404);
  clock.advance(28 * MINUTE);
  expect((await get(next)).status).toBe(401);
});

test('a fleet has exactly the findings asked for', async () => {
  const { meta } = await (await signIn(2))(`${SPOTLIGHT}?${OPEN}`);
  expect(meta.pagination.total).toBe(1_000_000);
});

test('the two tenants share no host name', () => {
  const [first, second] = [0, 1].map((index) => standIn.falcon.tenant(index).hostnames());
  expect(new Set([...first, ...second]).size).toBe(first.length + second.length);
});
