import { HOUR } from '@/lib/domain/time';
import { printedCode } from '../support/api';
import {
  enterCode,
  expect,
  expectAccessible,
  openTab,
  screen,
  serveApp,
  shots,
  signIn,
  test,
} from './support';

const server = serveApp();

/** What is stored, apart from the push token, which names the device and not the user. */
const userKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key !== 'push-token'));

test.beforeAll(async () => {
  await server.createOrg('owner@acme-test.dev', { name: 'Acme', domain: 'acme-test.dev' });
});

test('a bad address and a wrong code are explained, and a new code can be sent', async ({
  page,
}) => {
  await page.goto(server.url);
  await page.getByLabel('Work e-mail').fill('nobody');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('must be an e-mail address');
  await expectAccessible(page);
  await shots(page, 'sign-in');

  await page.getByLabel('Work e-mail').fill('  Typed@Acme-Test.dev ');
  await page.keyboard.press('Enter');
  const code = page.getByLabel('Code', { exact: true });
  await code.waitFor();
  const right = printedCode(server.printed, 'typed@acme-test.dev');
  await code.fill(right === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);
  await shots(page, 'code');

  server.clock.advance(HOUR);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await code.fill(printedCode(server.printed, 'typed@acme-test.dev')!.replace(/^.../, '$& '));
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`${server.url}/feed`);
});

test('an address survives sign-in and reload, and has a way back', async ({ page }) => {
  await signIn(page, server, 'link@acme-test.dev', '/settings/profile?from=mail');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/settings/profile?from=mail`);

  await page.reload();
  await expect(page).toHaveTitle('Profile · Vuln Intel');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(`${server.url}/settings`);
});

test('sign-in never leads out of the app', async ({ page }) => {
  await signIn(page, server, 'away@acme-test.dev', '/sign-in?next=//127.0.0.1:1/');
  await expect(page).toHaveURL(`${server.url}/feed`);
});

test('an expired token is renewed, and a revoked session returns to where it was', async ({
  page,
}) => {
  const email = 'expiry@acme-test.dev';
  await signIn(page, server, email, '/settings/profile');
  const save = async (name) => {
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByRole('button', { name: 'Save' }).click();
  };
  await page.getByLabel('Name', { exact: true }).waitFor();

  server.clock.advance(HOUR);
  await save('On call');
  await expect(page.getByText('Name saved')).toBeVisible();

  const elsewhere = await server.signIn(email);
  await elsewhere.post('/auth/logout', {
    refreshToken: elsewhere.tokens.refreshToken,
    everywhere: true,
  });
  server.clock.advance(HOUR);
  await save('Too late');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(await userKeys(page)).toEqual([]);

  await enterCode(page, server, email);
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('On call');
});

test('signing out wipes this browser, in every tab', async ({ page, context }) => {
  await signIn(page, server, 'tabs@acme-test.dev');
  await openTab(page, 'Settings');
  const other = await context.newPage();
  await other.goto(`${server.url}/settings`);
  await expect(screen(other).getByText('Your role: Member')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page).toHaveURL(`${server.url}/sign-in`);
  await expect(other.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => userKeys(page)).toEqual([]);
});

test('signing out everywhere ends the other sessions', async ({ page }) => {
  const phone = await server.signIn('both@acme-test.dev');
  await signIn(page, server, phone.email, '/settings');
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(page).toHaveURL(`${server.url}/sign-in`);
  const { refreshToken } = phone.tokens;
  expect((await phone.call('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('an unknown address says so', async ({ page }) => {
  await page.goto(`${server.url}/no/such/page`);
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to the Feed' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
