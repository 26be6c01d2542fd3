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

const server = serveApp({ standIn: { cves: 60 } });

test('check 2: a new organization sees public CVEs, no badge and no integrations', async ({
  page,
}) => {
  await server.runDue('poll');
  await signIn(page, server, 'founder@fresh-test.dev');
  await page.getByLabel('Organization name').fill('Fresh Test');
  await page.getByRole('button', { name: 'Create organization' }).click();

  await expect(screen(page).getByRole('link', { name: 'CVE-2099-0003' })).toBeVisible();
  await expect(screen(page).getByRole('link', { name: 'Connect an integration' })).toBeVisible();
  await expect(screen(page).getByText('In Your Environment ·')).toHaveCount(0);
  await expectAccessible(page);
  await shots(page, 'feed-fresh');

  await openTab(page, 'Findings');
  await expect(screen(page).getByText('No integrations yet')).toBeVisible();
});
