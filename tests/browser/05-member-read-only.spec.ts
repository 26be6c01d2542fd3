import { addMember } from '../support/members';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const server = serveApp();
const ADMIN_ROWS = ['Integrations', 'Members', 'Branding', 'Audit log'];
let org;
let member;

test.beforeAll(async () => {
  org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  member = await addMember(server, org, 'member@acme-test.dev');
  await addMember(server, org, 'director@acme-test.dev', 'director');
  await addMember(server, org, 'admin@acme-test.dev', 'admin');
});

const row = (page, name) => screen(page).getByRole('link', { name, exact: true });
const reportTab = (page) => page.getByRole('navigation').getByRole('link', { name: 'Report' });

test('check 5: a Member has no Integrations entry, and a direct write is refused', async ({
  page,
}) => {
  await signIn(page, server, member.email, '/settings');

  await expect(screen(page).getByText('Your role: Member')).toBeVisible();
  for (const name of ADMIN_ROWS) await expect(row(page, name)).toHaveCount(0);
  await expect(reportTab(page)).toHaveCount(0);

  const write = await member.call('PUT', `${org.path}/integrations/endpoint`, {
    region: 'us-1',
    credentials: { clientId: 'a'.repeat(32), clientSecret: 'b'.repeat(40) },
  });
  expect(write.status).toBe(403);

  for (const address of ['integrations', 'members', 'branding', 'audit']) {
    await page.goto(`${server.url}/settings/${address}`);
    await expect(page.getByRole('heading', { name: 'Admins only' })).toBeVisible();
  }
  await expectAccessible(page);
  await shots(page, 'admins-only');
});

test('a Director also has the Report tab, and still none of the Admin rows', async ({ page }) => {
  await signIn(page, server, 'director@acme-test.dev', '/settings');

  await expect(reportTab(page)).toBeVisible();
  for (const name of ADMIN_ROWS) await expect(row(page, name)).toHaveCount(0);
});

test('an Admin has the Admin rows, until the role is taken away', async ({ page }) => {
  await signIn(page, server, 'admin@acme-test.dev', '/settings');
  for (const name of ADMIN_ROWS) await expect(row(page, name)).toBeVisible();

  const [admin] = await org.owner.all(`${org.path}/members?q=admin@`);
  await org.owner.patch(`${org.path}/members/${admin.id}`, { role: 'member' });
  await row(page, 'Members').click();
  await expect(page.getByRole('heading', { name: 'Admins only' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(screen(page).getByText('Your role: Member')).toBeVisible();
  await expect(row(page, 'Integrations')).toHaveCount(0);
});
