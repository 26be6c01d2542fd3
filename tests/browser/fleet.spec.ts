import { DAY } from '@/lib/domain/time';
import { connect, syncOrg } from '../support/integrations';
import { button, review, rows } from './findings-support';
import { expect, screen, serveApp, signIn, test } from './support';

const DAYS = 8;
const server = serveApp({ at: new Date(Date.now() - DAYS * DAY) });

test('Fleet Health leads from a count to its hosts, and from a host to its findings', async ({
  page,
}) => {
  const org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  const falcon = server.standIn.falcon.tenant();
  await connect(server, org, 'endpoint');
  falcon.changeHost('db-prod-7', { status: 'contained', reduced_functionality_mode: 'yes' });
  for (let day = 0; day < DAYS; day++) {
    server.clock.advance(DAY);
    falcon.addHost(`new-${day}`);
    await syncOrg(server, org);
  }
  const owner = await server.signIn('owner@acme-test.dev');
  const fleet = await owner.get(`${org.path}/fleet`);
  const link = (name: string | RegExp) => screen(page).getByRole('link', { name });
  const hosts = screen(page).locator('a[href^="/fleet/host/"]');

  await signIn(page, server, 'owner@acme-test.dev', '/findings');
  await expect(link('Fleet Health')).toContainText(`${fleet.online} online`);
  await link('Fleet Health').click();
  const { online, stale, outdated, contained } = fleet;
  const bars = `Online ${online}, Stale ${stale}, Outdated ${outdated}, Contained ${contained}`;
  await expect(screen(page).getByRole('img', { name: bars })).toBeVisible();
  await review(page, 'fleet');
  const chart = (await screen(page).getByRole('img', { name: bars }).boundingBox())!;
  await page.mouse.click(chart.x + chart.width * 0.9, chart.y + chart.height / 2);
  await expect(hosts).toHaveCount(contained);
  await page.getByRole('button', { name: 'Back' }).click();

  await button(page, 'Contained').click();
  const trend = screen(page).getByRole('img', { name: 'Contained hosts by day' });
  expect((await trend.getAttribute('aria-label'))!.split(', ')).toHaveLength(DAYS + 1);
  await link(/^Linux \d/).scrollIntoViewIfNeeded();
  await review(page, 'fleet-splits');

  const windows = fleet.byPlatform.find(({ platform }) => platform === 'Windows');
  await link(`Windows, Stale: ${windows.stale}`).click();
  await expect(hosts).toHaveCount(windows.stale);
  await button(page, 'Remove filter: Stale').click();
  await expect(hosts.filter({ hasText: 'Online' }).first()).toBeVisible();
  await review(page, 'hosts');
  await page.getByRole('button', { name: 'Back' }).click();

  await link(/^Reduced functionality/).click();
  await expect(hosts).toHaveCount(fleet.reducedFunctionality);
  await hosts.filter({ hasText: 'db-prod-7' }).click();
  await expect(page.getByRole('heading', { name: 'db-prod-7' })).toBeVisible();
  await expect(rows(page).filter({ hasText: 'CVE-2099-0003' })).toBeVisible();
  await expect(rows(page).filter({ hasNotText: 'db-prod-7' })).toHaveCount(0);
  await review(page, 'host');

  falcon.deny('Hosts');
  await syncOrg(server, org);
  await page.goto(`${server.url}/fleet`);
  await expect(screen(page).getByRole('alert')).toContainText('Out of date');
  await expect(screen(page).getByRole('img', { name: bars })).toBeVisible();
});
