import type { Page } from '@playwright/test';
import { connect } from '../support/integrations';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const server = serveApp({
  env: (standIn) => ({ AI_BASE_URL: `${standIn}/v1`, AI_MODEL: 'local' }),
  standIn: { cves: 40 },
});
test.beforeAll(() => server.runDue('poll'));
test.beforeEach(() => server.standIn.model.behave({}));

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function type(page: Page, question: string) {
  await screen(page).getByLabel('Question', { exact: true }).fill(question);
  await button(page, 'Send').click();
}

test('check 7: Ask AI on a finding of db-prod-7: the AI log has the CVE id, and not the name', async ({
  page,
}) => {
  const org = await server.createOrg('owner@acme-test.dev');
  await connect(server, org, 'endpoint');
  const { items } = await org.owner.get(`${org.path}/findings?q=db-prod-7&group=CVE-2099-0003`);
  await signIn(page, server, org.owner.email, `/finding/${items[0].id}`);
  await expect(screen(page).getByText('db-prod-7').first()).toBeVisible();

  await screen(page).getByRole('link', { name: 'Ask AI' }).click();
  await button(page, 'Exploitation risk').click();
  await expect(screen(page).getByText('AI model, which can be wrong')).toBeVisible();
  await expect(screen(page).getByText('write about CVE-2099-0003')).toBeVisible();
  await type(page, 'is DB-PROD-7.corp.example exposed?');
  await expect(button(page, 'What was sent')).toHaveCount(2);

  const log = await (await fetch(`${server.standIn.url}/ai-log`)).text();
  expect(log).toContain('CVE-2099-0003');
  expect(log).not.toMatch(/db-prod-7/i);

  await button(page, 'What was sent').last().click();
  await expect(page.getByRole('dialog').getByText('is [asset] exposed?')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'ask-sent');
});

test('a reply streams in as text; a broken one keeps the question, through a reload too', async ({
  page,
}) => {
  const org = await server.createOrg('owner@broken.dev');
  await signIn(page, server, org.owner.email, '/ask');
  const { model } = server.standIn;

  model.behave({ fault: 'break' });
  await type(page, 'What now?');
  await expect(screen(page).getByText('Analyst unavailable, try again')).toBeVisible();
  await page.reload();
  await expect(screen(page).getByText('What now?')).toBeVisible();
  await shots(page, 'ask-failed');

  const markup = '![x](https://example.com/x.png) <img src="x.png">';
  model.behave({ text: markup });
  await button(page, 'Try again').click();
  await expect(screen(page).getByText(markup)).toBeVisible();
  await expect(screen(page).getByText('What now?')).toHaveCount(1);
  await expect(screen(page).locator('img')).toHaveCount(0);

  model.behave({ text: 'The first half. And then comes the second half.', fault: 'stall' });
  await type(page, 'Go on');
  await expect(screen(page).getByText('The first half.')).toBeVisible();
  await expect(screen(page).getByText('Writing…')).toBeVisible();
});
