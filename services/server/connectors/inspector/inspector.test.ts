import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readModule } from '@/tests/support/connectors';
import { startUpstream } from '@/tests/support/upstream';
import { inspector } from '.';

let upstream: Awaited<ReturnType<typeof startUpstream>>;
let tenant: ReturnType<typeof upstream.standIn.inspector.tenant>;
beforeEach(async () => {
  upstream = await startUpstream({ inspector: { pageSize: 5 } });
  tenant = upstream.standIn.inspector.tenant();
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await upstream.close();
});

const read = () => readModule(inspector, upstream.io, tenant.connection, 'findings');
const connection = (credentials = {}, region = 'us-east-1') => ({
  region,
  credentials: { ...tenant.connection.credentials, ...credentials },
  filters: {},
});

test('reads the findings of machines, images and functions', async () => {
  const { findings } = await read();
  expect(new Set(findings.map(({ externalId }) => externalId)).size).toBe(18);
  expect(new Set(findings.map(({ asset }) => `${asset.type} ${asset.name}`))).toEqual(
    new Set(['vm bastion-1', 'vm search-2', 'image checkout:latest', 'function resize-upload']),
  );
  expect((await inspector.open(upstream.io, connection())).account).toBe('111122223333');
});

const flaw = (details: object) => ({ packageVulnerabilityDetails: details });
const vim = { name: 'vim', epoch: 2, version: '9.0', release: '1.amzn2', packageManager: 'OS' };

test.each([
  [{}, { severity: 'critical', cvss: 9.8, maturity: 'poc', cveIds: ['CVE-2099-0003'] }],
  [{ status: 'CLOSED' }, { state: 'fixed' }],
  [{ status: 'SUPPRESSED' }, { state: 'suppressed' }],
  [{ severity: 'INFORMATIONAL' }, { severity: 'low' }],
  [
    { severity: 'UNTRIAGED', exploitAvailable: undefined },
    { severity: null, maturity: 'unknown' },
  ],
  [
    flaw({ vulnerabilityId: 'USN-1-1', relatedVulnerabilities: ['CVE-2099-0004', 'GHSA-x'] }),
    { cveIds: ['CVE-2099-0004'] },
  ],
  [
    flaw({ vulnerablePackages: [vim] }),
    { packages: [{ version: '2:9.0-1.amzn2', format: 'rpm' }] },
  ],
  [{ resources: [{ id: 'r-1', type: 'SOMETHING_NEW' }] }, { asset: { name: 'r-1', type: 'vm' } }],
])('reads %j', async (patch, expected) => {
  const arn = tenant.addFinding('vm:bastion-1', 'CVE-2099-0003', patch);
  const { findings } = await read();
  expect(findings.find(({ externalId }) => externalId === arn)).toMatchObject(expected);
});

test('rejects a finding without a resource, and keeps the rest', async () => {
  const ref = tenant.addFinding('vm:bastion-1', 'CVE-2099-0003', { resources: [] });
  const { findings, rejected } = await read();
  expect([findings.length, rejected]).toMatchObject([18, [{ ref }]]);
});

test('says that Inspector is off, and never reads that as no findings', async () => {
  const elsewhere = connection({}, 'eu-north-1');
  const { checks } = await inspector.test(upstream.io, elsewhere);
  expect(checks[0].failure?.message).toMatch(/^Amazon Inspector is off in eu-north-1/);
  tenant.status = 'SUSPENDED';
  await expect(read()).rejects.toThrow(/is off in us-east-1 \(suspended\)/);
});

test.each(['ListFindings', 'BatchGetAccountStatus'] as const)('names %s', async (action) => {
  tenant.denied.add(action);
  const { checks } = await inspector.test(upstream.io, connection());
  expect(checks[0].failure).toEqual({
    kind: 'permission',
    message: `The access key lacks the permission "inspector2:${action}".`,
  });
});

test.each([
  [{ accessKeyId: 'MARKER' }, /does not know this access key ID/],
  [{ secretAccessKey: 'MARKER' }, /did not accept the secret access key/],
])('names the cause for %j', async (credentials, message) => {
  const error = await inspector.test(upstream.io, connection(credentials)).catch((e) => e);
  expect(error).toMatchObject({ kind: 'auth', message: expect.stringMatching(message) });
  expect(error.message).not.toContain('MARKER');
});

test("uses nothing of the server's own AWS settings", async () => {
  const { standIn, io } = upstream;
  const ambient = standIn.inspector.tenant(1).connection.credentials;
  const settings = {
    AWS_ACCESS_KEY_ID: ambient.accessKeyId,
    AWS_SECRET_ACCESS_KEY: ambient.secretAccessKey,
    AWS_SESSION_TOKEN: 'ambient',
    AWS_REGION: 'eu-west-1',
    AWS_DEFAULTS_MODE: 'auto',
    AWS_USE_FIPS_ENDPOINT: 'true',
    AWS_USE_DUALSTACK_ENDPOINT: 'true',
    // Were the SDK to use any of these, the request would show in the stand-in's log.
    AWS_ENDPOINT_URL: `${standIn.url}/ambient`,
    AWS_EC2_METADATA_SERVICE_ENDPOINT: standIn.url,
    AWS_CONTAINER_CREDENTIALS_FULL_URI: `${standIn.url}/ambient`,
  };
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);

  const empty = connection({ accessKeyId: '', secretAccessKey: ' ' });
  await expect(inspector.test(io, empty)).rejects.toThrow(/Enter the Access key ID/);
  await expect(inspector.test(io, connection({}, 'elsewhere.example/'))).rejects.toThrow(/one of/);
  expect(standIn.requests).toEqual([]);

  expect((await read()).findings).toHaveLength(18);
  for (const { url, headers } of standIn.requests) {
    expect(url).toMatch(/^\/inspector2\.us-east-1\.amazonaws\.com\//);
    expect(headers.authorization).toContain(tenant.connection.credentials.accessKeyId);
    expect(headers['x-amz-security-token']).toBeUndefined();
  }
});

test('waits when throttled, and goes on past an empty page', async () => {
  const { standIn, waits } = upstream;
  const body = JSON.stringify({ findings: [], nextToken: btoa('arn:') });
  standIn.inject({ match: /list/, times: 1, status: 429, headers: { 'retry-after': '7' } });
  standIn.inject({ match: /list/, times: 1, status: 200, body });
  expect((await read()).findings).toHaveLength(18);
  expect(waits).toEqual([7000]);
});

test.each([
  [500, '{"message":"Internal error"}', 'unavailable'],
  [503, '<html>Busy</html>', 'unavailable'],
  [429, '', 'rate-limited'],
  [200, '', 'bad-response'],
  [200, '{}', 'bad-response'],
  [200, '<html></html>', 'bad-response'],
  [200, '{"findings":[],"nextToken":"again"}', 'bad-response'],
])('fails when page 2 is a %d with %s', async (status, body, kind) => {
  upstream.standIn.inject({ match: /list/, after: 1, status, body });
  await expect(read()).rejects.toMatchObject({ kind });
});
