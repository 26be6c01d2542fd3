import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect } from '../support/integrations';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('a medium finding without a mature exploit is hidden until the filter changes', async () => {
  const org = await server.createOrg('owner@acme-test.dev');
  await connect(server, org, 'code_scanner');
  const list = (query = '') => org.owner.all(`${org.path}/findings?tool=code_scanner${query}`);
  const shows = async (title: string, query?: string) =>
    (await list(query)).some((row) => row.title.startsWith(title) && row.severity === 'medium');
  const quiet = 'Regular expression denial of service';

  expect(await shows(quiet)).toBe(false);
  expect(await shows('Prototype pollution')).toBe(true);
  expect(await shows(quiet, '&severity=medium')).toBe(true);
  expect(await shows(quiet, '&defaults=off')).toBe(true);

  const [shown, all] = [await list(), await list('&defaults=off')];
  expect(await org.owner.get(`${org.path}/findings/counts?tool=code_scanner`)).toMatchObject({
    total: shown.length,
    hidden: all.length - shown.length,
    defaultView: { severities: ['critical', 'high'], maturities: ['mature'] },
  });

  await org.owner.put(`${org.path}/integrations/code_scanner`, {
    filters: { severities: ['medium'], maturities: [] },
  });
  expect(await list()).toEqual(all.filter(({ severity }) => severity === 'medium'));
});
