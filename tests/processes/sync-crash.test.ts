import { afterAll, beforeAll, expect, test } from 'vitest';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import { seeded } from '@/services/stand-in/random';
import { startStandIn } from '@/services/stand-in/server';
import { freshDatabase } from '../support/database';
import { stateOf } from '../support/findings';
import { runCli, serveCli, spawnCli, until } from '../support/process';

const EMAIL = 'owner@acme-test.dev';
let standIn: Awaited<ReturnType<typeof startStandIn>>;
let database: Awaited<ReturnType<typeof freshDatabase>>;

beforeAll(async () => {
  const tenants = [{ hosts: 60, findings: 1200, programsPerHost: 4 }];
  standIn = await startStandIn({ now: () => new Date(), falcon: { pageSize: 60, tenants } });
  // Embedded: on a server each kill would leave a lease that takes 30 seconds to run out.
  database = await freshDatabase(null);
});
afterAll(() => standIn.close().then(database.drop));

test('syncs killed at seeded points end in the same state as a clean one', async () => {
  const env = { ...database.env, UPSTREAM_MIRROR: standIn.url };
  const falcon = standIn.falcon.tenant();
  const connect = async (owner: any, name: string) => {
    const path = `/orgs/${(await owner.post('/orgs', { name })).id}`;
    await owner.put(`${path}/integrations/endpoint`, {
      ...falcon.connection,
      filters: { spotlight: 'all' },
    });
    return path;
  };
  const withApi = async <T>(work: (owner: any) => Promise<T>) => {
    const api = await serveCli(env, ['--role', 'api']);
    return work(await api.signIn(EMAIL)).finally(() => api.stop());
  };
  const troubled = await withApi((owner) => connect(owner, 'Troubled'));

  const random = seeded(5, 9);
  const pages = () => standIn.requests.filter(({ url }) => url.includes('spotlight')).length;
  for (let kill = 0; kill < 3; kill++) {
    const failure = random.pick([FALCON_FAILURES.tokenExpired, FALCON_FAILURES.cursorExpired]);
    standIn.inject({ match: /spotlight.*after=/, after: 1, times: 1, ...failure() });
    const point = pages() + random.int(4, 12);
    const sync = spawnCli(['sync'], env);
    await until('the point of the kill', () => pages() >= point);
    expect(await sync.stop('SIGKILL')).toBeNull();
  }
  standIn.clearFaults();

  const clean = await withApi(async (owner) => {
    const { total } = await owner.get(`${troubled}/findings/counts`);
    expect(total).toBeGreaterThan(0);
    expect(await owner.all(`${troubled}/findings`)).toHaveLength(total);
    expect(await owner.all(`${troubled}/findings?status=resolved`)).toEqual([]);
    return connect(owner, 'Clean');
  });
  expect((await runCli(['sync'], env)).code).toBe(0);

  await withApi(async (owner) => {
    const state = await stateOf(owner, troubled);
    expect(state).toEqual(await stateOf(owner, clean));
    expect(state.counts.total).toBe(1206);
  });
});
