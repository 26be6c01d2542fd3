import { pollNow } from '@/services/server/features/intel/poll';
import { addMember } from '../support/members';
import { button, card, review, rows } from './findings-support';
import { expect, screen, serveApp, signIn, storedText, test } from './support';

const server = serveApp();

test('check 4: an Admin enters endpoint credentials, tests them, and sees findings with tiers', async ({
  page,
}) => {
  await pollNow(server.ctx, ['kev']);
  await server.settle();
  const org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  await addMember(server, org, 'admin@acme-test.dev', 'admin');
  const { clientId, clientSecret } = server.standIn.falcon.tenant().connection.credentials;

  await signIn(page, server, 'admin@acme-test.dev', '/findings');
  await expect(page.getByRole('heading', { name: 'No integrations yet' })).toBeVisible();
  await review(page, 'no-integrations');
  await screen(page).getByRole('link', { name: 'Connect an integration' }).click();

  const falcon = card(page, 'CrowdStrike Falcon');
  await expect(falcon.getByText('Not configured')).toBeVisible();
  await button(page, 'Connect CrowdStrike Falcon').click();
  await expect(falcon.getByText('Vulnerabilities: Read')).toBeVisible();
  await falcon.getByLabel('Client ID').fill(clientId!);
  await falcon.getByLabel('Client secret').fill(` ${clientSecret} `);
  await review(page, 'integration-form');
  await button(page, 'Save and test').click();

  await expect(falcon.getByText(`••••${clientSecret!.slice(-4)}`)).toBeVisible();
  await button(page, 'Test').click();
  await expect(page.getByText('CrowdStrike Falcon is connected')).toBeVisible();
  await expect(falcon.getByRole('status').first()).toHaveText('OK');
  await button(page, 'Sync now').click();
  await expect(screen(page).getByText(/^Sync again at \d\d:\d\d$/)).toBeVisible();
  await expect(button(page, 'Sync now')).toHaveCount(0);
  await expect(falcon.getByText('Next sync')).toBeVisible();
  await review(page, 'integration-ok');
  expect((await page.content()) + (await storedText(page))).not.toContain(clientSecret);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows(page).first()).toContainText('P0');
  await screen(page).getByRole('searchbox').fill('db-prod-7');
  await expect(rows(page).filter({ hasNotText: 'db-prod-7' })).toHaveCount(0);
  await expect(rows(page).filter({ hasText: 'CVE-2099-0003' })).toContainText('P0');
  await expect(rows(page).filter({ hasText: 'CVE-2099-0004' })).toContainText('P1');
});
