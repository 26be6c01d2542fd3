import { afterAll, beforeAll, expect, test } from 'vitest';
import { last30Days, pdfPages } from '../support/documents';
import { connect } from '../support/integrations';
import { addMember } from '../support/members';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer({ standIn: { cves: 120 } })));
afterAll(() => server.close());

test("a Director exports the last 30 days: a PDF with the API's tier counts and top 10 CVEs", async () => {
  await server.runDue('poll');
  const org = await server.createOrg('owner@acme-test.dev');
  for (const tool of ['endpoint', 'code_scanner', 'cloud'] as const)
    await connect(server, org, tool);
  const director = await addMember(server, org, 'director@acme-test.dev', 'director');
  const range = last30Days(server.clock.now());

  const { status, headers, body } = await director.call('POST', `${org.path}/reports`, range);
  expect([status, headers.get('content-type')]).toEqual([200, 'application/pdf']);
  const [first, ...rest] = await pdfPages(body);
  const details = rest.join(' ');

  const { tiers } = await director.get(`${org.path}/findings/counts`);
  expect(Math.min(...Object.values<number>(tiers))).toBeGreaterThan(0);
  for (const [tier, count] of Object.entries(tiers))
    expect(first).toMatch(new RegExp(`${tier} [A-Z][a-z, ]+ ${count} `));

  expect(first).toContain('Endpoint vulnerabilities are read only for KEV CVEs and zero-days.');
  expect(first).toContain('the true figures may be higher');

  const { items } = await director.get(`${org.path}/cves?group=environment&limit=10`);
  expect(items).toHaveLength(10);
  expect(details.match(/\d+ CVE-\d+-\d+/g)?.slice(0, 10)).toEqual(
    items.map(({ score, id }) => `${score} ${id}`),
  );

  const fleet = await director.get(`${org.path}/fleet`);
  expect(details).toContain(`${fleet.total} endpoints`);
  expect(details).toContain(`Online Seen within 24 hours ${fleet.online} `);
  expect(details).toContain(`Stale Not seen for 7 days ${fleet.stale} `);

  const { items: audit } = await org.owner.get(`${org.path}/audit?action=export`);
  expect(audit).toMatchObject([{ actorEmail: director.email }]);
  expect((await director.get(`${org.path}/reports`)).items).toMatchObject([
    { ...range, createdBy: director.userId },
  ]);
});
