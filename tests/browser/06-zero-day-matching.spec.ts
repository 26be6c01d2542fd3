import { MINUTE } from '@/lib/domain/time';
import { STORY_PRODUCTS } from '@/services/stand-in/world';
import { connect } from '../support/integrations';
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

const server = serveApp({ standIn: { cves: 200 } });

test('check 6: a zero-day for an installed product: alert, badge and Impact Dashboard, with the app open', async ({
  page,
}) => {
  const org = await server.createOrg('admin@acme-test.dev', { name: 'Acme Test' });
  await server.runDue('poll');
  for (const tool of ['endpoint', 'code_scanner'] as const) await connect(server, org, tool);
  await signIn(page, server, 'admin@acme-test.dev');
  await expect(screen(page).getByRole('link', { name: 'Inbox, 2 unread' })).toBeVisible();

  const id = 'CVE-2099-0600';
  const { vendor, product } = STORY_PRODUCTS.notes;
  const [host] = server.standIn.falcon.tenant().hostsRunning(product).toSorted();
  server.clock.advance(16 * MINUTE);
  server.standIn.world.publish({
    id,
    vendor,
    product,
    fixedIn: '4.1.2',
    zeroDayReportedAt: server.clock.now(),
  });
  await server.runDue('poll');

  await expect(screen(page).getByRole('link', { name: 'Inbox, 4 unread' })).toBeVisible({
    timeout: 30_000,
  });
  await expect(screen(page).getByRole('region', { name: 'Act now' })).toContainText(id);
  await screen(page).getByRole('button', { name: 'Zero-Days' }).click();
  await expect(
    screen(page).getByRole('link', { name: new RegExp(`${id}.*In Your Environment`) }),
  ).toBeVisible();

  await openTab(page, 'Impact');
  await expect(
    screen(page).getByRole('table', { name: id }).getByRole('row', { name: host }),
  ).toContainText('EndpointLikely');
  await expectAccessible(page);
  await shots(page, 'impact');

  await screen(page).getByRole('link', { name: 'Inbox' }).click();
  await expect(screen(page).getByText('Unread')).toHaveCount(4);
  await expectAccessible(page);
  await shots(page, 'inbox');
  await screen(page).getByRole('link', { name: id }).first().click();
  await expect(screen(page).getByText('4.1.0 is below 4.1.2').first()).toBeVisible();
  await page.goBack();
  await expect(screen(page).getByText('Unread')).toHaveCount(3);
});
