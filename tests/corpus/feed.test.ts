import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parseTar } from 'nanotar';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { failedSources, pollNow } from '@/services/server/features/intel/poll';
import { corpusPath } from '../support/corpus';
import { startServer, type TestServer } from '../support/server';

// The expected values are worked out here from the raw files, with none of the product's code.

function texts(...path: string[]) {
  const file = corpusPath(...path);
  const bytes = file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file);
  if (!file.endsWith('.tar.gz')) return [bytes.toString()];
  return parseTar(new Uint8Array(bytes)).flatMap(({ name, text }) =>
    name.endsWith('.json') ? text : [],
  );
}

function newestNvdRecords() {
  const records = new Map<string, any>();
  for (const name of readdirSync(corpusPath('nvd')).filter((file) => /\.(json|gz)$/.test(file))) {
    for (const { cve } of texts('nvd', name).flatMap((text) => JSON.parse(text).vulnerabilities)) {
      if (cve.lastModified > (records.get(cve.id)?.lastModified ?? '')) records.set(cve.id, cve);
    }
  }
  return records;
}

function cvssOf(cve): number | null {
  const scores = ['V31', 'V40', 'V30', 'V2'].flatMap((version) => {
    const metrics = cve?.metrics?.[`cvssMetric${version}`] ?? [];
    const by = (source) => metrics.filter((metric) => metric.source === source);
    return [...by('nvd@nist.gov'), ...by(cve?.sourceIdentifier), ...metrics].map(
      ({ cvssData }) => cvssData.baseScore,
    );
  });
  return scores.find((score) => score > 0) ?? scores[0] ?? null;
}

function expectedFeed() {
  const nvd = newestNvdRecords();
  const catalog = JSON.parse(texts('kev', 'kev-2026.08.07.json.gz')[0]).vulnerabilities;
  const kev = new Map<string, string>(catalog.map((row) => [row.cveID, row.dateAdded]));
  const rows = texts('epss', 'epss_scores-2026-08-15.rebuilt.csv.gz')[0]
    .trim()
    .split('\n')
    .slice(2);
  const epss = new Map(rows.map((row) => row.split(',')).map(([id, score]) => [id, Number(score)]));
  expect([nvd.size, kev.size, epss.size]).toEqual([26_949, 1662, 360_142]);

  const ids = [...new Set([...nvd.keys(), ...kev.keys()])].filter(
    (id) => nvd.get(id)?.vulnStatus !== 'Rejected',
  );
  return ids.sort().map((id) => {
    const [cve, added] = [nvd.get(id), kev.get(id)];
    const cvss = cvssOf(cve);
    const whole = (value: number | null | undefined, digits: number) =>
      BigInt((value ?? 0).toFixed(digits).replace('.', ''));
    const points =
      400_000_000n * whole(cvss, 1) + 30n * whole(epss.get(id), 9) + (added ? 20_000_000_000n : 0n);
    return {
      id,
      cvss,
      epss: epss.get(id) ?? null,
      kev: added !== undefined,
      score: Number((points + 500_000_000n) / 1_000_000_000n),
      publishedAt: cve ? `${cve.published}Z` : null,
      isZeroDay: Boolean(
        cve &&
        added &&
        Date.parse(added) - Date.parse(cve.published.slice(0, 10)) <= 7 * 86_400_000,
      ),
    };
  });
}

const expected = expectedFeed();

const ZONES = ['Pacific/Kiritimati', 'America/Los_Angeles'];

describe.each(ZONES)('NVD, KEV and EPSS under TZ=%s', (zone) => {
  let server: TestServer;
  let org: Awaited<ReturnType<TestServer['createOrg']>>;
  const ids = async (query: string) =>
    (await org.owner.all(`${org.path}/cves?${query}`)).map(({ id }) => id).sort();

  beforeAll(async () => {
    vi.stubEnv('TZ', zone);
    expect(new Date().getTimezoneOffset()).not.toBe(0);
    server = await startServer({
      at: new Date('2026-08-16T12:00:00Z'),
      standIn: { corpus: corpusPath() },
    });
    server.standIn.inject({ match: /cvelistV5/, status: 503 });
    await pollNow(server.ctx, ['nvd', 'kev', 'epss']).then(server.settle);
    org = await server.createOrg('admin@acme-test.dev');
  });
  afterAll(async () => {
    await server.close();
    vi.unstubAllEnvs();
  });

  test('every record is stored, and none announced', async () => {
    const { rows } = await server.ctx.db.engine.pool.query(`
      select (select count(*) from cve_claims where source = 'nvd') as nvd,
        (select count(*) from epss_scores) as epss, (select count(*) from cve_announcements) as announced`);
    expect(rows).toEqual([{ nvd: 26_949, epss: 360_142, announced: 0 }]);
    expect(await failedSources(server.ctx)).toEqual([]);
  });

  test('every served score, date and flag is right, in order, and no Rejected CVE is listed', async () => {
    const served = await org.owner.all(`${org.path}/cves`);
    expect(served.filter(({ score }, index) => score > (served[index - 1]?.score ?? 100))).toEqual(
      [],
    );
    expect(served.filter(({ title }) => title.length < 5)).toEqual([]);
    const byId = new Map(served.map((cve) => [cve.id, cve]));
    expect(served).toHaveLength(expected.length);
    const wrong = expected.filter((cve) =>
      Object.entries(cve).some(([key, value]) => byId.get(cve.id)?.[key] !== value),
    );
    expect(wrong.slice(0, 5).map(({ id }) => byId.get(id))).toMatchObject(wrong.slice(0, 5));
  });

  test('each group holds its CVEs and counts them', async () => {
    const { counts } = await org.owner.get(`${org.path}/feed`);
    const rules = {
      kev: (cve) => cve.kev,
      critical: (cve) => cve.cvss >= 9,
      high_epss: (cve) => cve.epss >= 0.1,
      zero_day: (cve) => cve.isZeroDay,
    };
    for (const [group, holds] of Object.entries(rules)) {
      const members = expected.filter(holds).map(({ id }) => id);
      expect([await ids(`group=${group}`), counts[group]]).toEqual([members, members.length]);
    }
  });

  test('CVE-2025-43300 is a zero-day, and Log4Shell is found by its product', async () => {
    const { zeroDayEvidence } = await org.owner.get(`${org.path}/cves/CVE-2025-43300`);
    expect(zeroDayEvidence).toMatchObject([
      { source: 'kev', sentence: 'Added to KEV on the day that it was published.' },
    ]);
    expect(await ids('q=apache+log4j')).toContain('CVE-2021-44228');
  });

  if (zone !== ZONES.at(-1)) return;
  test('the other sources join in, and every KEV CVE opens', async () => {
    server.standIn.clearFaults();
    await server.runDue('poll');
    const { items } = await org.owner.get('/sources');
    expect(items.filter(({ error, rejectedRecords }) => error || rejectedRecords)).toEqual([]);
    for (const id of await ids('group=kev'))
      expect((await org.owner.get(`${org.path}/cves/${id}`)).kevEntry).not.toBeNull();
  });
});
