import { afterEach, beforeEach, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { readModule } from '@/tests/support/connectors';
import { startUpstream } from '@/tests/support/upstream';
import { snyk } from '.';

let upstream: Awaited<ReturnType<typeof startUpstream>>;
let tenant: ReturnType<typeof upstream.standIn.snyk.tenant>;
beforeEach(async () => {
  upstream = await startUpstream({ snyk: { pageSize: 3 } });
  tenant = upstream.standIn.snyk.tenant();
});
afterEach(() => upstream.close());

const read = (id = 'issues') => readModule(snyk, upstream.io, tenant.connection, id);
const readIssue = async (id: string) => (await read()).findings.find((f) => f.externalId === id);
const check = (credentials = {}, region = 'us-01') =>
  snyk.test(upstream.io, {
    region,
    credentials: { ...tenant.connection.credentials, ...credentials },
    filters: {},
  });

test('repositories are the assets, and every severity is read', async () => {
  const { assets } = await read('projects');
  const { findings } = await read();
  expect(assets.map(({ name }) => name)).toContain('acme/storefront');
  expect(new Set(findings.map(({ externalId }) => externalId)).size).toBe(24);
  for (const { asset } of findings) expect(assets).toContainEqual(asset);
  expect(findings.find(({ title }) => title.startsWith('Prototype pollution'))).toMatchObject({
    severity: 'medium',
    maturity: 'mature',
    cveIds: [],
    packages: [{ name: 'tidy-options', version: '1.4.2', format: 'npm' }],
  });
});

test.each([
  [{ ignored: true }, { state: 'suppressed' }],
  [{ status: 'resolved', ignored: true }, { state: 'fixed' }],
  [{ effective_severity_level: 'info' }, { severity: 'low' }],
  [{ effective_severity_level: 'severe' }, { severity: null }],
  [{ exploit_details: undefined }, { maturity: 'unknown' }],
  [{ exploit_details: { maturity_levels: [{ level: 'Novel' }] } }, { maturity: 'unknown' }],
  [
    {
      exploit_details: { maturity_levels: [{ level: 'proof-of-concept' }, { level: 'ATTACKED' }] },
    },
    { maturity: 'mature' },
  ],
  [{ type: 'license', problems: undefined }, { kind: 'other' }],
  [
    { problems: [{ id: 'CVE-2099-0003' }, { id: 'SNYK-1' }, { id: 'CVE-2099-0004' }] },
    { cveIds: ['CVE-2099-0003', 'CVE-2099-0004'] },
  ],
])('reads %j', async (patch, expected) => {
  const id = tenant.addIssue({ cveId: 'CVE-2099-0003' });
  tenant.changeIssue(id, patch);
  expect(await readIssue(id)).toMatchObject(expected);
});

test('keeps an issue whose project is not listed', async () => {
  const id = tenant.addIssue({ repository: 'acme/new' });
  const project = tenant.projects.pop()!;
  expect((await readIssue(id))?.asset.externalId).toBe(project.id);
});

test.each([
  [{ token: 'marker-token' }, 'us-01', /did not accept the token in us-01/],
  [{}, 'eu-01', /Check the token and the region/],
  [{ orgId: 'acme' }, 'us-01', /not its name/],
  [{ orgId: '00000000-0000-4000-a000-000000000002' }, 'us-01', /no such organization/],
])('names the cause for %j in %s', async (credentials, region, message) => {
  const error = await check(credentials, region).catch((thrown) => thrown);
  expect(error).toMatchObject({ kind: 'auth', message: expect.stringMatching(message) });
  expect(error.message).not.toContain('marker');
});

test('takes an organization id in capitals, and names a missing permission', async () => {
  tenant.denied.add('issues');
  const { checks } = await check({ orgId: tenant.connection.credentials.orgId.toUpperCase() });
  expect(checks.map(({ failure }) => failure?.message)).toEqual([
    undefined,
    expect.stringContaining('org.project.snapshot.read'),
  ]);
});

test('pauses for a minute at a rate limit that names no wait', async () => {
  upstream.standIn.inject({ match: /issues/, after: 2, times: 1, status: 429 });
  expect((await read()).findings).toHaveLength(24);
  expect(upstream.waits).toEqual([MINUTE]);
});

test.each(['/orgs/x/issues', 'https://elsewhere.example/rest/orgs/x/issues'])(
  'takes only the cursor from the link %s',
  async (path) => {
    const body = JSON.stringify({ data: [], links: { next: `${path}?starting_after=v1%2B%3D` } });
    upstream.standIn.inject({ match: /issues/, times: 1, status: 200, body });
    expect((await read()).findings).toHaveLength(24);
    for (const { url } of upstream.standIn.requests) expect(url).toMatch(/^\/api.snyk.io\/rest/);
  },
);

test.each([
  [500, ''],
  [200, '<html></html>'],
  [200, '{}'],
  [200, '{"data":[],"links":{"next":"/orgs/x/issues?page=3"}}'],
  [200, '{"data":[],"links":{"next":"/orgs/x/issues?starting_after=again"}}'],
])('fails when page 2 is a %d with %s', async (status, body) => {
  upstream.standIn.inject({ match: /issues/, after: 1, status, body });
  await expect(read()).rejects.toMatchObject({
    kind: status === 500 ? 'unavailable' : 'bad-response',
  });
});
