import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { pdfPages } from '../support/documents';
import { connect } from '../support/integrations';
import { addMember } from '../support/members';
import {
  expect,
  expectAccessible,
  openTab,
  screen,
  serveApp,
  shots,
  signIn,
  test,
} from './support';

const server = serveApp({ standIn: { cves: 120 } });

const button = (page: Page, name: string) => screen(page).getByRole('button', { name });

async function downloadBy(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const pages = await pdfPages(fs.readFileSync(await download.path()));
  return { name: download.suggestedFilename(), text: pages.join(' ') };
}

test('check 8: a Director exports the last 30 days, and gets a PDF with tier counts and the top 10 CVEs', async ({
  page,
  context,
}) => {
  await server.runDue('poll');
  const org = await server.createOrg('owner@acme-test.dev', {
    name: 'Société Générale d’Électricité',
  });
  await connect(server, org, 'endpoint');
  await connect(server, org, 'code_scanner');
  const director = await addMember(server, org, 'director@acme-test.dev', 'director');
  const { tiers } = await director.get(`${org.path}/findings/counts`);
  const { items } = await director.get(`${org.path}/cves?group=environment&limit=10`);
  expect(items).toHaveLength(10);

  await signIn(page, server, director.email, '/settings');
  await openTab(page, 'Report');
  await button(page, 'Last 30 days').click();
  const chart = screen(page).getByRole('img', {
    name: `Findings by tier: P0 ${tiers.P0}, P1 ${tiers.P1}`,
  });
  await expect(chart).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'report');
  await screen(page).getByText(items[1].id).first().scrollIntoViewIfNeeded();
  await shots(page, 'report-preview');

  const exported = await downloadBy(page, 'Export PDF');
  expect(exported.name).toMatch(/^security-report-[\d-]+-to-[\d-]+\.pdf$/);
  expect(exported.text).toContain(`P0 Critical, exploited and confirmed ${tiers.P0} `);
  for (const { id } of items) expect(exported.text).toContain(id);

  // A real mailto link would start this machine's mail program.
  await page.evaluate(() => {
    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      if (this.protocol === 'mailto:') (window as any).mailto = this.href;
      else click.call(this);
    };
  });
  await button(page, 'Fleet health').click();
  const mailed = await downloadBy(page, 'E-mail');
  expect([exported, mailed].map(({ text }) => text.includes('Fleet health'))).toEqual([
    true,
    false,
  ]);
  await expect(screen(page).getByText('Attach it to your e-mail')).toBeVisible();
  expect(await page.evaluate('decodeURIComponent(mailto)')).toContain(
    'subject=Security report: Société',
  );

  await screen(page).getByLabel('End date').fill('2020-01-01');
  await expect(screen(page).getByText('The start date is after the end date')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await button(page, 'Last 7 days').click();
  await expect(button(page, 'E-mail')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'E-mail')).toBeDisabled();
});
