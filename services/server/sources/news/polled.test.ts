import { afterAll, beforeAll, expect, it } from 'vitest';
import { startServer } from '@/tests/support/server';
import { pollNow } from '../../features/intel/poll';

let server;
beforeAll(async () => void (server = await startServer({ standIn: { cves: 20 } })));
afterAll(() => server.close());

it('follows a story from no id, to a zero-day, to its correction', async () => {
  const { path, owner } = await server.createOrg('admin@acme-test.dev');
  const title = 'Norvane zero-day exploited';
  async function afterPosting(body) {
    server.standIn.news.post({ slug: 'story', title, body });
    await pollNow(server.ctx, ['bleepingcomputer']);
    await server.settle();
    const { items } = await owner.get(`${path}/cves?group=zero_day`);
    const { reportedWithoutCve } = await owner.get(`${path}/feed`);
    return {
      listed: items.some(({ id }) => id === 'CVE-2099-8888'),
      unnamed: reportedWithoutCve.some((report) => report.title === title),
    };
  }
  expect(await afterPosting('No id yet.')).toEqual({ listed: false, unnamed: true });
  expect(await afterPosting('It is CVE-2099-8888.')).toEqual({ listed: true, unnamed: false });
  expect(await afterPosting('Correction: CVE-2099-8888 was not exploited.')).toEqual({
    listed: false,
    unnamed: false,
  });
});
