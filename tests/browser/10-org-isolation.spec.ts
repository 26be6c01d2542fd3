import type { Page } from '@playwright/test';
import { connect } from '../support/integrations';
import { addMember } from '../support/members';
import { expect, openTab, screen, serveApp, signIn, storedText, switchOrg, test } from './support';

const server = serveApp();
let a;
let b;
let findings;
/** Matches the name of any of A's assets. */
let assetsOfA: RegExp;

test.beforeAll(async () => {
  a = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  b = await server.createOrg('owner@globex-test.dev', { name: 'Globex' });
  await server.runDue('poll');
  await connect(server, a, 'endpoint');
  findings = await a.owner.all(`${a.path}/findings?tool=endpoint`);
  assetsOfA = new RegExp([...new Set(findings.map(({ assetName }) => assetName))].join('|'));
});

async function joinBoth(email: string) {
  const inA = await addMember(server, a, email);
  await addMember(server, b, email);
  return inA;
}

/** Looks at the whole page, hidden screens included. */
async function expectNothingOfA(page: Page) {
  await expect(screen(page).getByRole('heading', { level: 1 })).toBeVisible();
  await expect(screen(page).getByLabel('Loading', { exact: true })).toHaveCount(0);
  expect(await page.content()).not.toMatch(assetsOfA);
}

test('check 10: after a switch to B, no finding of A is visible anywhere', async ({ page }) => {
  const { email } = await joinBoth('both@example.com');
  await signIn(page, server, email, '/impact');
  await openTab(page, 'Findings');
  await expect(screen(page).getByText(assetsOfA).first()).toBeVisible();

  await switchOrg(page, 'Globex');
  await expect(screen(page).getByText('No integrations yet')).toBeVisible();
  for (const tab of ['Findings', 'Feed', 'Impact', 'Settings']) {
    await openTab(page, tab);
    await expectNothingOfA(page);
  }
  const { id, cveId } = findings.find((finding) => finding.cveId);
  for (const address of [`/cve/${cveId}`, '/fleet', '/inbox', `/finding/${id}`]) {
    await page.goto(server.url + address);
    await expectNothingOfA(page);
  }
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
});

test('check 10: a reply from A that arrives after the switch is not shown', async ({ page }) => {
  const { email } = await joinBoth('late@example.com');
  const held: (() => Promise<void>)[] = [];
  await page.route(`**${a.path}/findings?*`, async (route) => {
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await signIn(page, server, email, '/findings');
  await expect.poll(() => held.length).toBeGreaterThan(0);

  await switchOrg(page, 'Globex');
  await Promise.all(held.map((release) => release()));
  await expect(screen(page).getByText('No integrations yet')).toBeVisible();
  await expectNothingOfA(page);
});

test('check 10: someone removed from A has nothing of it left in the browser', async ({ page }) => {
  const { email, memberId } = await joinBoth('removed@example.com');
  await signIn(page, server, email, '/findings');
  await expect.poll(() => storedText(page)).toMatch(assetsOfA);

  await a.owner.delete(`${a.path}/members/${memberId}`);
  await openTab(page, 'Impact');
  await expect(page.getByRole('button', { name: 'Globex, switch organization' })).toBeVisible();
  await expectNothingOfA(page);
  await expect.poll(() => storedText(page)).not.toMatch(assetsOfA);
});
