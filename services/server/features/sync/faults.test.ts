import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@/lib/domain/time';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import type { Fault } from '@/services/stand-in/faults';
import { seeded, type Random } from '@/services/stand-in/random';
import { disconnectTestOrgs, stateOf, testOrg } from '@/tests/support/findings';
import { startServer, type TestServer } from '@/tests/support/server';

const SEEDS = [0, 1, 2, 3];
let server: TestServer;
beforeAll(async () => {
  const fleet = { region: 'us-1', hosts: 12, findings: 60, programsPerHost: 2, detections: 4 };
  const falcon = { pageSize: 10, tenants: SEEDS.map(() => fleet) };
  server = await startServer({ standIn: { cves: 100, falcon } });
});
afterEach(() => disconnectTestOrgs(server));
afterAll(() => server.close());

function faultOf(random: Random): Fault {
  const { rateLimited, serverError, errorInSuccess, tokenExpired, cursorExpired } = FALCON_FAILURES;
  return {
    match: random.pick([/spotlight/, /spotlight/, /devices/, /alerts/, /discover/, /crowdstrike/]),
    after: random.int(0, 5),
    times: random.pick([1, 2, 30]),
    ...random.pick<Omit<Fault, 'match'>>([
      rateLimited(server.clock.now()),
      serverError(),
      errorInSuccess(),
      tokenExpired(),
      cursorExpired(),
      { network: 'drop' },
      { network: 'cut' },
      { status: 200, body: '<html>Maintenance</html>' },
    ]),
  } as Fault;
}

test.each(SEEDS)(
  'seed %d: faults resolve nothing wrongly, and the next sync makes up for them',
  async (tenant) => {
    const random = seeded(5, tenant);
    const falcon = server.standIn.falcon.tenant(tenant);
    const [clean, troubled] = [await testOrg(server), await testOrg(server)];
    const settings = { tenant, filters: { spotlight: 'all' } };
    const injectFaults = () => [0, 1, 2].forEach(() => server.standIn.inject(faultOf(random)));
    const closed = new Set<string>();

    await clean.connect('endpoint', settings);
    injectFaults();
    await troubled.connect('endpoint', settings);
    server.standIn.clearFaults();
    await troubled.sync();

    for (const pause of [10 * MINUTE, DAY]) {
      for (const host of falcon.hostnames()) {
        const cveId = random.pick(falcon.findingsOf(host));
        if (!cveId || random.chance(0.4)) continue;
        closed.add(falcon.closeFinding(host, cveId));
        if (random.chance(0.5)) falcon.dropFinding(host, cveId);
      }
      await clean.wait(pause);
      await troubled.wait(0);
      await clean.sync();
      injectFaults();
      await troubled.sync();
      server.standIn.clearFaults();
      const resolved = await troubled.list('status=resolved');
      expect(resolved.filter(({ externalId }) => !closed.has(externalId))).toEqual([]);

      await troubled.sync();
      expect(await stateOf(troubled.owner, troubled.path)).toEqual(
        await stateOf(clean.owner, clean.path),
      );
    }
    expect(await troubled.list('status=resolved')).toHaveLength(closed.size);
  },
);
