import type { Page } from '@playwright/test';
import { publishCves } from '../support/cves';
import { connect } from '../support/integrations';
import {
  expect,
  expectAccessible,
  openTab,
  screen,
  serveApp,
  shots,
  signIn,
  storedText,
  test,
} from './support';

const server = serveApp();
const CVE = {
  id: 'CVE-2099-7001',
  title: 'Tollgate Proxy runs code from a crafted header',
  cvss: 9.8,
  epss: 0.5,
};
const BANNER = /^Offline – updated \d\d:\d\d$/;
const isApi = (url: URL) => /^\/(auth|me|orgs|sources|health)(\/|$)/.test(url.pathname);
let findingTitle: string;

test.beforeAll(async () => {
  const org = await server.createOrg('owner@acme-test.dev', {
    name: 'Acme',
    domain: 'acme-test.dev',
  });
  await publishCves(server.ctx, [CVE]);
  await connect(server, org, 'endpoint');
  findingTitle = (await org.owner.get(`${org.path}/findings?tool=endpoint`)).items[0].title;
});

const card = (page: Page) => screen(page).getByText(CVE.title).first();
const finding = (page: Page) => screen(page).getByText(findingTitle).first();
const banner = (page: Page) => screen(page).getByText(BANNER);

/** Loads Findings and the Feed, and waits until both are stored. */
async function load(page: Page, email: string) {
  await signIn(page, server, email, '/findings');
  await expect(finding(page)).toBeVisible();
  await openTab(page, 'Feed');
  await expect(card(page)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain(CVE.title);
  await expect(banner(page)).toBeHidden();
}

test('check 9: in airplane mode the Feed is shown from the cache, and Ask AI is disabled', async ({
  page,
  context,
}) => {
  await load(page, 'plane@acme-test.dev');
  await card(page).click();
  const askAi = screen(page).getByRole('link', { name: 'Ask AI' });
  await expect(askAi).toBeEnabled();

  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expect(askAi).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(banner(page)).toBeVisible();
  await expect(card(page)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'offline');

  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
});

test('check 9: a cold start without the server shows Feed and Findings, and signs nobody out', async ({
  page,
}) => {
  await load(page, 'cold@acme-test.dev');
  await page.route(isApi, (route) => route.abort());
  await page.reload();

  await expect(banner(page)).toBeVisible();
  await expect(card(page)).toBeVisible();
  await openTab(page, 'Findings');
  await expect(banner(page)).toBeVisible();
  await expect(finding(page)).toBeVisible();

  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
  await expect(finding(page)).toBeVisible();
});

test('check 9: a server that does not answer counts as offline', async ({ page }) => {
  await load(page, 'slow@acme-test.dev');
  await page.route(isApi, () => {});
  await page.reload();

  await expect(card(page)).toBeVisible();
  await expect(banner(page)).toBeVisible();
});
