import { connect } from '../support/integrations';
import { button, card, review, rows, sheet } from './findings-support';
import { expect, screen, serveApp, signIn, test } from './support';

const server = serveApp({ standIn: { snyk: { tenants: [{ issues: 12 }] } } });

test('check 11: a medium finding without a mature exploit is hidden until the filter changes', async ({
  page,
}) => {
  const org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  await connect(server, org, 'code_scanner');
  const { total, hidden } = await org.owner.get(`${org.path}/findings/counts?tool=code_scanner`);
  const medium = (title: string) =>
    rows(page).filter({ hasText: title }).filter({ hasText: 'Medium' }).first();
  const quiet = medium('Regular expression denial of service');
  const view = button(page, 'Remove filter: Default: Critical, High or Mature exploit');

  // Tall enough to draw every row, so that one that is absent is hidden by the filter.
  await page.setViewportSize({ width: 390, height: 2400 });
  await signIn(page, server, 'owner@acme-test.dev', '/findings');
  await expect(screen(page).getByText(`${total} findings · ${hidden} hidden`)).toBeVisible();
  await expect(rows(page)).toHaveCount(total);
  await expect(medium('Prototype pollution')).toBeVisible();
  await expect(quiet).toHaveCount(0);
  await review(page, 'code-scanner');

  await button(page, 'Filters').click();
  await sheet(page).getByRole('button', { name: 'Medium' }).click();
  await expect(sheet(page).getByRole('switch', { name: 'Default view' })).not.toBeChecked();
  await review(page, 'filter-sheet');
  await sheet(page).getByRole('button', { name: /^Show/ }).click();
  await expect(quiet).toBeVisible();
  await page.reload();
  await expect(quiet).toBeVisible();

  await button(page, 'Remove filter: Medium').click();
  await expect(view).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(total + hidden);
  await expect(quiet).toBeVisible();

  await page.goto(`${server.url}/settings/integrations`);
  const snyk = card(page, 'Snyk');
  await snyk.getByRole('button', { name: 'Edit' }).click();
  for (const name of ['Critical', 'High', 'Mature exploit']) await button(page, name).click();
  await button(page, 'Save and test').click();
  await expect(snyk.getByText('Choose at least one severity')).toBeVisible();
  await button(page, 'Medium').click();
  await button(page, 'Save and test').click();
  await expect(snyk.getByRole('button', { name: 'Edit' })).toBeVisible();
  await page.goto(`${server.url}/findings`);
  await expect(button(page, 'Remove filter: Default: Medium')).toBeVisible();
  await expect(quiet).toBeVisible();
});
