// All records here are synthetic.
import { expect, it } from 'vitest';
import { standInFor } from '@/tests/support/sources';
import { msrc } from '.';
import { readMonth } from './schema';

const start = standInFor(msrc);
const RELEASED = '2026-08-11T07:00:00';
const read = (...Vulnerability) =>
  readMonth(
    JSON.stringify({
      DocumentTracking: { InitialReleaseDate: RELEASED },
      ProductTree: { FullProductName: [{ ProductID: '1', Value: 'Example Server' }] },
      Vulnerability,
    }),
  );
const entry = (status, revised?) => ({
  CVE: 'CVE-2099-1000',
  Threats: [{ Type: 1, Description: { Value: status } }],
  RevisionHistory: [
    ...(revised ? [{ Date: '2026-08-18T07:00:00', Description: { Value: revised } }] : []),
    { Date: RELEASED, Description: { Value: 'Information published.' } },
  ],
});
const YES = 'Publicly Disclosed:No;Exploited:Yes;Latest Software Release:Exploitation Detected';

it.each([
  [YES, undefined, 'zero_day', '2026-08-11'],
  [YES, 'Added an acknowledgement.', 'zero_day', '2026-08-11'],
  [YES, 'Corrected the Exploitability Index and Exploited flag.', 'exploited', '2026-08-18'],
  [YES, 'Microsoft is aware of active exploitation.', 'exploited', '2026-08-18'],
  [
    'Exploited:No;Latest Software Release:Exploitation More Likely',
    undefined,
    undefined,
    undefined,
  ],
  ['Publicly Disclosed:Yes', undefined, undefined, undefined],
])('reads %j, revised as %j, as %s', (status, revised, kind, day) => {
  const [{ report }] = read(entry(status, revised)).items;
  expect([report?.kind, report?.at.slice(0, 10)]).toEqual([kind, day]);
});

it('gives fixes and plain text, and passes over ADV ids', () => {
  const { items, rejected } = read(
    { CVE: 'ADV990001' },
    {
      ...entry(''),
      Notes: [
        { Type: 2, Value: '<p>Reads &lt;files&gt;.</p>' },
        { Type: 8, Value: 'Microsoft' },
      ],
      CVSSScoreSets: [7, 8.1].map((BaseScore) => ({ BaseScore, Vector: 'CVSS:3.1/AV:N' })),
      Remediations: [
        {
          Type: 2,
          Description: { Value: '5001' },
          FixedBuild: '10.0.1',
          ProductID: ['1'],
          URL: '',
        },
      ],
    },
  );
  expect(rejected).toEqual([]);
  expect(items).toMatchObject([
    {
      description: 'Reads <files>.',
      cvss: [{ score: 8.1, author: 'cna' }],
      fixes: [{ product: 'Example Server', fix: 'KB5001, 10.0.1' }],
    },
  ]);
});

it('asks by name for recent months that the index leaves out', async () => {
  const { poll, serve, standIn, world, clock } = await start();
  world.publish({ id: 'CVE-2099-7001', vendor: 'Microsoft', zeroDayReportedAt: clock.now() });
  serve(/updates/, { value: [{ ID: '2016-Apr', CurrentReleaseDate: '2018-04-10T07:00:00Z' }] });
  standIn.inject({ match: /2026-Jul/, status: 404 });
  const run = await poll();
  expect(run.error).toBeUndefined();
  expect(run.claim('CVE-2099-7001').report.kind).toBe('zero_day');
  const asked = run.requests.map(({ url }) => url.split('/').at(-1));
  expect(asked).toEqual(['updates', '2026-Aug', '2026-Jul', '2026-Jun']);
});

it('reads the other months past a bad one, and that one later', async () => {
  const { poll, serve } = await start({ cves: 600 });
  serve(/2026-Aug/, '<cvrfdoc/>', { times: 1 });
  const first = await poll();
  expect(first.error.message).toMatch(/^2026-Aug/);
  expect(first.claims.length).toBeGreaterThan(0);
  const second = await poll();
  expect(second.error).toBeUndefined();
  expect(second.requests.map(({ url }) => url.split('/').at(-1))).toEqual(['updates', '2026-Aug']);
});
