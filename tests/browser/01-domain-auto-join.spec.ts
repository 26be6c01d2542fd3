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

const server = serveApp();

test.beforeAll(async () => {
  await server.createOrg('owner@acme-test.dev', { name: 'Acme', domain: 'acme-test.dev' });
});

test('check 1: a new user on a claimed domain lands on its Feed as a Member', async ({ page }) => {
  await signIn(page, server, 'user@acme-test.dev');

  await expect(page.getByRole('heading', { name: 'Feed', level: 1 })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Acme, switch organization' })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(screen(page).getByText('Your role: Member')).toBeVisible();
});

test('check 1: a user on another domain goes to Create Organization', async ({ page }) => {
  await signIn(page, server, 'user@example.com');

  await expect(page.getByRole('heading', { name: 'Create Organization' })).toBeVisible();
  await expect(page.getByText('Acme')).toHaveCount(0);
  await expectAccessible(page);
  await shots(page, 'welcome');

  const create = page.getByRole('button', { name: 'Create organization' });
  await page.getByLabel('Organization name').fill('X');
  await create.click();
  await expect(page.getByText('Organization name must have 2 to 60 characters')).toBeVisible();

  await page.getByLabel('Organization name').fill('Example Security');
  await page.getByLabel('Auto-join domain').fill('acme-test.dev');
  await create.click();
  await expect(page.getByRole('alert')).toContainText('only the domain of your own address');
  await expect(page.getByLabel('Organization name')).toHaveValue('Example Security');

  await page.getByLabel('Auto-join domain').clear();
  await create.click();
  await expect(page).toHaveURL(`${server.url}/feed`);
  await openTab(page, 'Settings');
  await expect(screen(page).getByText('Your role: Owner')).toBeVisible();
});
