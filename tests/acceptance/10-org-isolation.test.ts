import { expect, onTestFinished, test } from 'vitest';
import { startWithCves } from '../isolation/tenants';

test('a user in A and B who switches to B sees no finding of A anywhere', async () => {
  const server = await startWithCves();
  onTestFinished(server.close);
  const { path: a, owner: user } = await server.createOrg('user@acme-test.dev', { name: 'Org A' });
  const b = `/orgs/${(await user.post('/orgs', { name: 'Org B' })).id}`;
  await user.put(`${a}/integrations/endpoint`, server.standIn.falcon.tenant(0).connection);
  await server.settle();

  const finding = (await user.all(`${a}/findings`)).find(({ cveId, kev }) => cveId && kev);
  const cve = `/cves/${finding.cveId}`;
  for (const list of [
    '/findings',
    '/fleet/hosts',
    '/impact',
    '/cves?group=environment',
    `${cve}/assets`,
  ]) {
    expect(await user.all(a + list), list).not.toEqual([]);
    expect(await user.all(b + list), list).toEqual([]);
  }
  expect((await user.call('GET', `${b}/findings/${finding.id}`)).status).toBe(404);
  expect(await user.get(`${b}/fleet`)).toMatchObject({ total: 0 });
  const { score } = await user.get(a + cve);
  expect(await user.get(b + cve)).toMatchObject({ inEnvironment: false, score: score - 10 });
});
