// All records here are synthetic.
import { expect, it } from 'vitest';
import { DAY, HOUR } from '@/lib/domain/time';
import { standInFor } from '@/tests/support/sources';
import { redhat } from '.';

const start = standInFor(redhat);

it('reads string scores and fixed builds', async () => {
  const { poll, serve } = await start();
  const row = {
    CVE: 'CVE-2099-1000',
    bugzilla_description: 'CVE-2099-1000 libexample: overflow',
    CWE: '(CWE-190|CWE-125)->CWE-787',
    cvss_score: null,
    cvss3_score: '9.8',
    cvss3_scoring_vector: 'CVSS:3.0/AV:N',
    affected_packages: ['lib-1.8-example-2:1.4-3.el9', 'Example Product 7'],
  };
  serve(/cve\.json/, [row]);
  expect((await poll()).claims).toMatchObject([
    {
      title: 'libexample: overflow',
      cwes: ['CWE-190', 'CWE-125', 'CWE-787'],
      cvss: [{ version: '3.0', score: 9.8, provider: 'Red Hat' }],
      fixes: [{ product: 'lib-1.8-example', fix: '2:1.4-3.el9' }],
    },
  ]);
});

it('finds an edit past the first page within six hours', async () => {
  const { poll, serve, clock } = await start();
  await poll();
  serve(/page=2&/, [{ CVE: 'CVE-2099-1000' }]);
  clock.advance(5 * HOUR);
  expect((await poll()).ids).toEqual([]);
  clock.advance(2 * HOUR);
  expect((await poll()).ids).toContain('CVE-2099-1000');
});

it('leaves no hole after a long stop', async () => {
  const { poll, world, clock } = await start();
  await poll();
  world.publish({ id: 'CVE-2099-7007' });
  clock.advance(200 * DAY);
  expect((await poll()).ids).toContain('CVE-2099-7007');
});
