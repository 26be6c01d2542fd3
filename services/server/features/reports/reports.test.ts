import { afterAll, beforeAll, expect, test } from 'vitest';
import { dayIn, lastDays } from '@/lib/domain/report';
import { DAY, shift } from '@/lib/domain/time';
import { publishCves } from '@/tests/support/cves';
import { last30Days, pdfPages } from '@/tests/support/documents';
import { connect, syncOrg } from '@/tests/support/integrations';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneReports } from './records';

let server: TestServer;
let org, range;
beforeAll(async () => {
  server = await startServer({ at: new Date('2026-11-10T20:00:00Z'), standIn: { cves: 120 } });
  await server.runDue('poll');
  org = await server.createOrg('owner@acme-test.dev', { name: 'Société Łódź <b>Сибирь</b>' });
  await connect(server, org, 'endpoint', { filters: { spotlight: 'all' } });
  range = last30Days(server.clock.now());
});
afterAll(() => server.close());

const preview = (query = range, within = org) =>
  within.owner.get(`${within.path}/reports/preview?${new URLSearchParams(query)}`);
const pages = async (body = {}, within = org) =>
  pdfPages(await within.owner.post(`${within.path}/reports`, { ...range, ...body }));

test('overdue KEV and zero-days are those of the feed, software matches included', async () => {
  const matched = await org.owner.all(`${org.path}/cves?group=environment`);
  const details = await Promise.all(
    matched.filter(({ kev }) => kev).map(({ id }) => org.owner.get(`${org.path}/cves/${id}`)),
  );
  const overdue = details.filter(({ kevEntry }) => kevEntry.dueDate < range.rangeTo);
  const figures = await preview();
  expect(overdue.length).toBeGreaterThan(0);
  expect(figures).toMatchObject({
    matchedCves: matched.length,
    matchedKev: details.length,
    overdueKev: {
      total: overdue.length,
      items: overdue.slice(0, 10).map(({ id, kevEntry }) => ({ id, day: kevEntry.dueDate })),
    },
  });
  const current = matched.filter(({ isCurrentZeroDay }) => isCurrentZeroDay);
  expect(current.map(({ confidence }) => confidence)).toContain('likely');
  expect(figures.zeroDays.items.map(({ id }) => id)).toEqual(current.map(({ id }) => id));
});

test.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/Los_Angeles', 'UTC'])(
  'new and resolved are counted by the days of %s',
  async (timeZone) => {
    await org.owner.patch(org.path, { timeZone });
    const findings = await org.owner.all(`${org.path}/findings?status=open,accepted,resolved`);
    await org.owner.patch(`${org.path}/findings/${findings[0].id}`, { status: 'resolved' });
    const today = dayIn(timeZone, server.clock.now());
    const days = findings.map(({ firstSeen }) => dayIn(timeZone, new Date(firstSeen)));

    for (let back = 0; back < 12; back++) {
      const { rangeFrom, rangeTo } = lastDays(
        1 + (back % 3) * 9,
        lastDays(back + 1, today).rangeFrom,
      );
      expect(
        (await preview({ rangeFrom, rangeTo })).movement,
        `${rangeFrom} ${rangeTo}`,
      ).toMatchObject({
        firstSeen: days.filter((day) => day >= rangeFrom && day <= rangeTo).length,
        byHand:
          rangeTo === today
            ? findings.filter(({ status }, n) => n === 0 || status === 'resolved').length
            : 0,
      });
    }
  },
);

test('only the chosen sections are printed, and outside text stays text', async () => {
  const title = `{"image":"/etc/passwd"} <a href="x">é</a> ${'W'.repeat(400)}`;
  const ids = (await preview()).topCves.items.map(({ id }) => id);
  await server.ctx.db.public
    .updateTable('cve_cards')
    .set({ title })
    .where('id', 'in', ids)
    .execute();
  const [first, ...rest] = await pages({ sections: ['top_cves'] });
  expect(first).toContain('Société Łódź <b>Сибирь</b>');
  expect(rest.join().match(/CVE-\d+-\d+/g)).toEqual(ids);
  expect(rest.join().split('{"image":"/etc/passwd"} <a href="x">é</a>')).toHaveLength(11);
  expect([first, ...rest].join()).not.toMatch(/Findings by tier|Fleet health|Overdue KEV/);
});

test('an organization with no tools is told that its exposure is unknown, and gets public CVEs', async () => {
  const empty = await server.createOrg('owner@empty.dev');
  await publishCves(server.ctx, [
    { id: 'CVE-2098-1111', cvss: 10, epss: 1, kevAddedAt: server.clock.now() },
  ]);
  const [first, second] = await pages({}, empty);
  expect(first).toContain('exposure is unknown');
  expect(first).not.toContain('P0');
  expect(second).toMatch(/Top 10 public CVEs .* Vulnerability 90 CVE-2098-1111/);
});

test('a failing tool is named on page one', async () => {
  server.standIn.inject({ match: /crowdstrike/, status: 401 });
  await syncOrg(server, org);
  const [first] = await pages();
  expect(first).toContain('CrowdStrike Falcon (endpoint) Failing Last synced 10 Nov 2026');
  expect(first).toContain('the true figures may be higher');
});

test('an instant stands for its day, and a range ends today at the latest', async () => {
  expect(
    await preview({ rangeFrom: '2026-11-01T23:30:00-05:00', rangeTo: '2030-01-01' }),
  ).toMatchObject({
    rangeFrom: '2026-11-02',
    rangeTo: '2026-11-10',
  });
});

test.each([
  [{ rangeFrom: '2026-11-05', rangeTo: '2026-11-01' }, 'The start date is after the end date'],
  [{ rangeFrom: '2027-01-01', rangeTo: '2027-02-01' }, 'The start date is in the future'],
  [{ rangeFrom: '0026-01-01' }, 'The start date is before the year 2000'],
  [{ rangeFrom: '01/02/2026' }, 'rangeFrom must be a date written YYYY-MM-DD'],
  [{ rangeTo: '2026-02-30' }, 'rangeTo must be a date written YYYY-MM-DD'],
  [{ sections: [] }, 'sections must name at least one section'],
])('%j is told why, and records nothing', async (fields, message) => {
  const before = await org.owner.all(`${org.path}/reports`);
  const { status, body } = await org.owner.call('POST', `${org.path}/reports`, {
    ...range,
    ...fields,
  });
  expect([status, body.error.message]).toEqual([400, message]);
  expect(await org.owner.all(`${org.path}/reports`)).toEqual(before);
});

test('the record of an export is kept for 400 days', async () => {
  const left = async (days: number) => {
    await server.ctx.db.withOrg(org.id, (tx) =>
      pruneReports(tx, shift(server.clock.now(), days * DAY)),
    );
    return (await org.owner.all(`${org.path}/reports`)).length;
  };
  expect([await left(399), await left(401)]).toEqual([2, 0]);
});
