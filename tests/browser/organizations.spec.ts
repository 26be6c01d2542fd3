import { addMember } from '../support/members';
import {
  expect,
  expectAccessible,
  openTab,
  screen,
  serveApp,
  shots,
  signIn,
  storedText,
  switchOrg,
  test,
} from './support';

const server = serveApp();
const LONG_NAME = 'Acme Société Générale de Sécurité Informatique International';
const LONG_EMAIL = 'security-operations-night-shift-escalations@emea.acme-test.dev';

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await button(page, option).click();
}

test('an Owner invites, changes a role, removes, transfers, and finds it all in the audit log', async ({
  page,
}) => {
  const org = await server.createOrg('owner@acme-test.dev', { name: LONG_NAME });
  await addMember(server, org, LONG_EMAIL);
  await addMember(server, org, 'deputy@acme-test.dev', 'admin');
  await signIn(page, server, org.owner.email, '/settings');
  await expect(screen(page).getByText('Your role: Owner')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'settings');

  await page.getByRole('link', { name: 'Members' }).click();
  await expect(page.getByText(LONG_EMAIL)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'members');

  await button(page, 'Invite').click();
  await page.getByLabel('E-mail').fill('Board@Acme-Test.dev');
  await choose(page, 'Role', 'Director');
  await expectAccessible(page);
  await shots(page, 'invite');
  await button(page, 'Send invitation').click();
  await expect(page.getByText('Director · from owner@acme-test.dev')).toBeVisible();
  await button(page, 'Withdraw the invitation to board@acme-test.dev').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('No pending invitations')).toBeVisible();

  await button(page, 'Members').click();
  await page.getByRole('searchbox').fill('NIGHT');
  await expect(page.getByText('deputy@acme-test.dev')).toBeHidden();
  const member = screen(page).getByRole('button', { name: LONG_EMAIL });
  await member.click();
  await choose(page, 'Role', 'Director');
  await shots(page, 'member');
  await button(page, 'Save role').click();
  await expect(member).toContainText('Director');
  await member.click();
  await button(page, 'Remove from organization').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No member matches')).toBeVisible();

  await button(page, 'Clear search').click();
  await screen(page).getByRole('button', { name: 'deputy@' }).click();
  await button(page, 'Transfer ownership').click();
  await button(page, 'Transfer').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(screen(page).getByText('Your role: Admin')).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(screen(page).getByText(LONG_EMAIL).first()).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'audit');
  await button(page, 'Exports').click();
  await expect(page.getByText('Nothing of this kind yet')).toBeVisible();
});

test('an Owner edits the organization, is asked before losing a change, and deletes it', async ({
  page,
}) => {
  const org = await server.createOrg('owner@globex-test.dev', { name: 'Globex' });
  await signIn(page, server, org.owner.email, '/settings');
  await screen(page).getByRole('link', { name: 'Your role' }).click();

  await page.getByLabel('Organization name').fill('Globex Labs');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  await button(page, 'Cancel').click();

  await page.getByLabel('Auto-join domain').fill('@Globex-Test.dev');
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await page.getByRole('searchbox').fill('new york');
  await button(page, 'America/New York').waitFor();
  if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/select.png` });
  await button(page, 'America/New York').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Organization saved')).toBeVisible();
  expect(await org.owner.get(org.path)).toMatchObject({
    name: 'Globex Labs',
    domain: 'globex-test.dev',
    timeZone: 'America/New_York',
  });
  await shots(page, 'organization');
  await expect(page.getByText('Organization saved')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Delete organization').click();
  await expect(button(page, 'Delete')).toBeDisabled();
  await page.getByLabel('to confirm').fill('globex labs');
  await shots(page, 'delete');
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Create Organization' })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(org.id);
});

test('a user accepts an invitation, creates a second organization, switches and leaves', async ({
  page,
}) => {
  const host = await server.createOrg('owner@initech-test.dev', { name: 'Initech' });
  await host.owner.post(`${host.path}/invitations`, {
    email: 'guest@example.com',
    role: 'director',
  });
  await signIn(page, server, 'guest@example.com');
  await expect(page.getByText('owner@initech-test.dev invited you as Director')).toBeVisible();
  await shots(page, 'invited');
  await button(page, 'Accept the invitation to Initech').click();

  await button(page, 'Initech, switch organization').click();
  await button(page, 'Create or join an organization').click();
  await page.getByLabel('Organization name').fill(LONG_NAME);
  await button(page, 'Create organization').click();
  await expect(page).toHaveURL(`${server.url}/feed`);

  await openTab(page, 'Settings');
  await button(page, `${LONG_NAME}, switch organization`).click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await switchOrg(page, 'Initech');
  await expect(screen(page).getByText('Your role: Director')).toBeVisible();
  await page.reload();

  await screen(page).getByRole('link', { name: 'Your role: Director' }).click();
  await button(page, 'Leave organization').click();
  await button(page, 'Leave').click();
  await expect(button(page, `${LONG_NAME}, switch organization`)).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(host.id);
});

test('the side rail leads to each tab, also from a screen above the tabs', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const org = await server.createOrg('owner@wide-test.dev');
  await signIn(page, server, org.owner.email, '/settings/members');
  await openTab(page, 'Impact');
  await expect(page).toHaveURL(`${server.url}/impact`);
  await openTab(page, 'Settings');
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('link', { name: 'Settings' })).toHaveAttribute(
    'aria-current',
    'page',
  );
  await openTab(page, 'Findings');
  await expect(page.getByRole('heading', { name: 'Findings', level: 1 })).toBeVisible();
  await expectAccessible(page);
});
