import { connectionTo } from '@/services/stand-in/demo';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import { connect, syncOrg } from '../support/integrations';
import { button, card, review, rows, sheet } from './findings-support';
import { expect, screen, serveApp, signIn, test } from './support';

const server = serveApp();
const FALCON = 'CrowdStrike Falcon';

test('a missing scope is named, and never reads as no findings', async ({ page }) => {
  const tenant = server.standIn.falcon.tenant(1);
  tenant.deny('Vulnerabilities');
  tenant.deny('Alerts');
  const org = await server.createOrg('scopes@acme-test.dev');
  await connect(server, org, 'endpoint', { tenant: 1 });

  await signIn(page, server, 'scopes@acme-test.dev', '/findings');
  await expect(page.getByRole('heading', { name: 'Not fully checked' })).toBeVisible();
  await expect(screen(page).getByText('Vulnerabilities (Spotlight): unavailable')).toBeVisible();
  await expect(screen(page).getByText('0 findings')).toHaveCount(0);
  await review(page, 'denied');

  await screen(page).getByRole('link', { name: 'Fix' }).first().click();
  await button(page, 'Test').click();
  await expect(page.getByText('Connected, without Detections')).toBeVisible();
  await expect(card(page, FALCON).getByText('the scope "Vulnerabilities: Read"')).toBeVisible();
  await review(page, 'integration-denied');

  tenant.allow('Vulnerabilities');
  tenant.allow('Alerts');
  await button(page, 'Test').click();
  await expect(page.getByText(`${FALCON} is connected`)).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Vulnerabilities to read: KEV and zero-days').click();
  await page.getByText('All vulnerabilities').click();
  await button(page, 'Save and test').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(card(page, FALCON).getByText('All vulnerabilities')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows(page).first()).toBeVisible();
  await expect(screen(page).getByRole('alert')).toHaveCount(0);
});

test('a failing tool turns red and keeps its findings; it can be disabled and removed', async ({
  page,
}) => {
  const org = await server.createOrg('outage@acme-test.dev');
  await connect(server, org, 'endpoint');
  server.standIn.inject({ match: /crowdstrike/, ...FALCON_FAILURES.serverError() });
  await syncOrg(server, org);
  server.standIn.clearFaults();

  await signIn(page, server, 'outage@acme-test.dev', '/findings');
  await expect(screen(page).getByRole('alert')).toContainText(`${FALCON} is failing`);
  await expect(rows(page).first()).toContainText('Stale');
  await review(page, 'failing');
  await screen(page).getByRole('link', { name: 'Fix' }).click();
  const status = card(page, FALCON).getByRole('status').first();
  await expect(status).toHaveText('Failing');
  await expect(card(page, FALCON).getByRole('alert')).toContainText('500');
  await review(page, 'integration-failing');

  await button(page, `More for ${FALCON}`).click();
  await sheet(page).getByRole('button', { name: 'Disable' }).click();
  await expect(status).toHaveText('Disabled');
  await button(page, 'Enable').click();
  await expect(status).toHaveText('OK');

  await button(page, `More for ${FALCON}`).click();
  await sheet(page).getByRole('button', { name: 'Remove' }).click();
  await sheet(page).getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(status).toHaveText('Not configured');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'No integrations yet' })).toBeVisible();
});

test('wrong credentials get their cause, and never replace working ones', async ({ page }) => {
  await server.createOrg('cloud@acme-test.dev');
  const { accessKeyId, secretAccessKey } = connectionTo(server.standIn, 'cloud', 0).credentials;
  await signIn(page, server, 'cloud@acme-test.dev', '/settings/integrations?tool=cloud');
  const inspector = card(page, 'Amazon Inspector');
  const status = inspector.getByRole('status').first();
  const secret = inspector.getByLabel('Secret access key');

  await button(page, 'Save and test').click();
  await expect(inspector.getByText('Enter the Access key ID')).toBeVisible();
  await inspector.getByLabel('Access key ID').fill('STANDINACCESSKEY9999');
  await secret.fill(secretAccessKey!);
  await button(page, 'Save and test').click();
  await expect(status).toHaveText('Failing');

  await inspector.getByLabel('Access key ID').fill(accessKeyId!);
  await button(page, 'Save and test').click();
  await expect(status).toHaveText('OK');
  await expect(inspector.getByText('Next sync')).toBeVisible();

  await button(page, 'Edit').click();
  await expect(secret).toHaveValue('');
  await inspector.getByLabel('Access key ID').fill('STANDINACCESSKEY9999');
  await button(page, 'Save and test').click();
  await expect(inspector.getByText('The saved credentials were kept')).toBeVisible();
  await expect(status).toHaveText('OK');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
});

test('a first sync shows its progress, and the findings arrive by themselves', async ({ page }) => {
  const { http } = server.ctx;
  const request = http.request;
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  let calls = 0;
  // The first call for detections is the connection test's, and the second is the sync's.
  http.request = async (sent) => {
    if (sent.url.includes('/alerts/') && ++calls === 2) await held;
    return request(sent);
  };
  try {
    const org = await server.createOrg('patient@acme-test.dev');
    const connection = connectionTo(server.standIn, 'endpoint', 0);
    await org.owner.put(`${org.path}/integrations/endpoint`, connection);
    await signIn(page, server, 'patient@acme-test.dev', '/findings');
    await expect(page.getByRole('heading', { name: 'Still syncing' })).toBeVisible();
    await expect(screen(page).getByText(/^Syncing: .* step \d of 5/)).toBeVisible();
    await review(page, 'syncing');
  } finally {
    release();
    http.request = request;
  }
  await expect(rows(page).first()).toContainText('P0');
  await expect(screen(page).getByText('The first sync has not finished')).toHaveCount(0);
});
