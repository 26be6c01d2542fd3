// All records here are synthetic.
import { expect, it } from 'vitest';
import { standInFor } from '@/tests/support/sources';
import { github } from '.';

const start = standInFor(github);
const advisory = (more) => ({
  ghsa_id: 'GHSA-aaaa-bbbb-cccc',
  cve_id: 'CVE-2099-1000',
  updated_at: '2026-08-20T10:00:00Z',
  ...more,
});

it('starts 90 days back, follows next links with the token, and resumes', async () => {
  const { poll, standIn, io, world } = await start({ cves: 60_000 });
  io.keys.github = 'marker-token';
  standIn.inject({ match: /after=/, status: 422, after: 1, times: 1 });
  const first = await poll();
  expect(first.requests[0].url).toContain('modified=2026-05-22T11');
  expect(first.requests[1].headers.authorization).toBe('Bearer marker-token');
  expect(first.claims).toHaveLength(200);

  const second = await poll();
  const listed = [...world.all()].filter(
    ({ id, modifiedAt }) => id.slice(9) % 8 === 0 && modifiedAt > new Date('2026-05-22T11:00Z'),
  );
  expect(new Set([...first.ids, ...second.ids])).toEqual(new Set(listed.map(({ id }) => id)));
  expect(second.claims).toHaveLength(listed.length - 199);
});

it('reads packages and fixes, and leaves out placeholder scores and code', async () => {
  const { poll, serve } = await start();
  const flaw = {
    package: { ecosystem: 'npm', name: 'left' },
    vulnerable_version_range: '>= 1.2, < 1.4',
    first_patched_version: '1.4',
  };
  const cvss_severities = {
    cvss_v3: { score: 0, vector_string: null },
    cvss_v4: { score: 9.3, vector_string: 'CVSS:4.0/AV:N' },
  };
  const description = '### Summary\r\nA flaw.\r\n```\r\nattack()\r\n```';
  serve(/advisories/, [
    advisory({ description, cvss_severities, vulnerabilities: [flaw] }),
    advisory({ cve_id: null }),
    advisory({ cve_id: 'CVE-2099-1001', withdrawn_at: '2026-08-20T10:00:00Z' }),
  ]);
  const { claims, rejected } = await poll();
  expect(rejected).toEqual([]);
  expect(claims).toMatchObject([
    {
      ref: 'GHSA-aaaa-bbbb-cccc',
      description: 'A flaw.',
      cvss: [{ version: '4.0', score: 9.3 }],
      affected: { packages: [{ ecosystem: 'npm', name: 'left', range: '>= 1.2, < 1.4' }] },
      fixes: [{ product: 'left', fix: '1.4' }],
    },
    { cveId: 'CVE-2099-1001', withdrawn: true },
  ]);
});

it('follows no next link to another host', async () => {
  const { poll, serve } = await start();
  serve(/advisories/, [advisory()], { headers: { link: '<https://other.example/x>; rel="next"' } });
  const run = await poll();
  expect(run.error.message).toMatch(/another host/);
  expect(run.requests).toHaveLength(1);
});

it('names the remedy when the request limit is used up', async () => {
  const { poll, standIn } = await start();
  standIn.inject({ match: /advisories/, status: 403, headers: { 'x-ratelimit-remaining': '0' } });
  const { error } = await poll();
  expect([error.kind, error.message]).toEqual([
    'rate-limited',
    expect.stringMatching(/GITHUB_TOKEN/),
  ]);
});
