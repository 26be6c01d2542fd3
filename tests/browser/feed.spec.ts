import { HOUR } from '@/lib/domain/time';
import { connect } from '../support/integrations';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const server = serveApp({ standIn: { cves: 600 } });
const EMAIL = 'admin@acme-test.dev';
const cards = (page) => screen(page).getByRole('link', { name: /^Score \d+ of 100/ });

test.beforeAll(async () => {
  await server.createOrg(EMAIL, { name: 'Acme Test' });
});

test('with no network the Feed says why it is empty, and Sources names the error', async ({
  page,
}) => {
  server.standIn.inject({ match: /./, network: 'drop' });
  await server.runDue('poll');
  server.standIn.clearFaults();
  await signIn(page, server, EMAIL);
  await expect(screen(page).getByText('The server cannot read its sources')).toBeVisible();
  await shots(page, 'feed-no-network');
  await screen(page).getByRole('link', { name: 'See the sources' }).click();
  await expect(screen(page).getByText('Failing')).toHaveCount(20);
  await expectAccessible(page);
});

test.describe('once loaded', () => {
  test.beforeAll(async () => {
    server.clock.advance(HOUR);
    await server.runDue('poll');
    const owner = await server.signIn(EMAIL);
    const [{ id }] = (await owner.get('/me')).orgs;
    await connect(server, { id, path: `/orgs/${id}`, owner }, 'endpoint');
  });

  test('it pages, searches as people paste, and keeps its filter over a reload', async ({
    page,
  }) => {
    await signIn(page, server, EMAIL);
    await expect(cards(page).nth(4)).toBeInViewport();
    await expectAccessible(page);
    await shots(page, 'feed');

    await screen(page).getByRole('button', { name: 'All time' }).click();
    const nextPage = page.waitForResponse(/\/cves\?.*cursor=/);
    await cards(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await Promise.race([nextPage, page.waitForTimeout(300).then(() => Promise.reject())]);
    }).toPass();

    await page.waitForTimeout(500);
    const inTheMiddle = () =>
      page.evaluate(() => document.elementFromPoint(200, 500)?.closest('a')?.pathname);
    const opened = await inTheMiddle();
    await page.mouse.click(200, 500);
    await expect(page).toHaveURL(server.url + opened);
    await screen(page).getByRole('button', { name: 'Back' }).click();
    await expect.poll(inTheMiddle, { message: 'Back keeps the place in the list' }).toBe(opened);

    await screen(page).getByRole('button', { name: 'Zero-Days' }).click();
    await page.reload();
    await expect(screen(page).getByText('Reported, no CVE yet')).toBeVisible();
    await expect(screen(page).getByRole('button', { name: 'Zero-Days' })).toBeInViewport();
    await shots(page, 'feed-zero-days');

    await screen(page).getByRole('button', { name: 'Search', exact: true }).click();
    await screen(page).getByRole('searchbox').fill(' cve‑2099–0004 ');
    await screen(page).getByRole('button', { name: 'Search all CVEs' }).click();
    await expect(cards(page)).toHaveText([/CVE-2099-0004/]);
  });

  test('CVE Detail leads with the verdict, and names what was not checked', async ({ page }) => {
    await signIn(page, server, EMAIL, '/cve/CVE-2099-0003');
    for (const text of [
      /In Your Environment · \d+ assets/,
      'Update Norvane TunnelGuard Client to 7.2.6',
      'KEV due date',
      'Why it is a zero-day',
      'Over the network',
    ]) {
      await expect(screen(page).getByText(text).first()).toBeVisible();
    }
    await expectAccessible(page);
    await shots(page, 'cve');
    await screen(page).getByRole('link', { name: 'Triage 4 findings' }).click();
    await expect(
      screen(page).getByRole('button', { name: 'Set status of 4 findings' }),
    ).toBeVisible();
    await page.goto(`${server.url}/cve/CVE-2099-0001`);
    await screen(page)
      .getByRole('link', { name: /^All \d+ assets/ })
      .click();
    await expect(screen(page).getByText('118.0.2 is below 118.0.5').nth(6)).toBeVisible();

    await page.goto(`${server.url}/cve/cve-2099-0002`);
    await expect(screen(page).getByText(/^No match in \d+ assets$/)).toBeVisible();
    await expect(
      screen(page)
        .getByText(/not checked for this CVE/)
        .first(),
    ).toBeVisible();
    await shots(page, 'cve-no-match');
  });

  test('what arrived since the last visit is marked, and markup in it stays text', async ({
    page,
  }) => {
    await signIn(page, server, EMAIL);
    await expect(cards(page).first()).toBeVisible();
    await expect(screen(page).getByText('New', { exact: true })).toHaveCount(0);

    server.clock.advance(HOUR);
    const weakness = '<img src=x onerror=alert(1)>';
    server.standIn.world.publish({
      id: 'CVE-2099-0700',
      weakness,
      cvss: 10,
      kevAddedAt: server.clock.now(),
    });
    await server.runDue('poll');
    await page.reload();
    await expect(cards(page).filter({ has: page.getByText('New', { exact: true }) })).toHaveText([
      /CVE-2099-0700.*<img src=x/,
    ]);
  });

  test('Sources credits each publisher, and a notification toggle is kept', async ({ page }) => {
    await signIn(page, server, EMAIL, '/feed-sources');
    await expect(screen(page).getByText('not endorsed or certified by the NVD')).toBeVisible();
    await shots(page, 'sources');

    await page.goto(`${server.url}/settings/notifications`);
    const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await screen(page).getByRole('switch', { name: 'KEV additions' }).click();
    await saved;
    await page.reload();
    await expect(screen(page).getByRole('switch', { name: 'KEV additions' })).not.toBeChecked();
    await expectAccessible(page);
    await shots(page, 'notifications');
  });
});
