import { connect } from '../support/integrations';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const server = serveApp({ standIn: { cves: 40 } });

test('the built-in analyst answers; chats are saved, reopened and deleted; offline it is off', async ({
  page,
  context,
}) => {
  await server.runDue('poll');
  const org = await server.createOrg('owner@acme-test.dev');
  await connect(server, org, 'endpoint');
  await signIn(page, server, org.owner.email, '/ask?contextType=cve&contextId=CVE-2099-0003');
  const button = (name: string) => page.getByRole('button', { name });
  const question = screen(page).getByLabel('Question', { exact: true });
  await expect(screen(page).getByText('About CVE-2099-0003')).toBeVisible();
  await shots(page, 'ask-empty');

  await button('Remediation steps').click();
  await expect(screen(page).getByText('fixed in 7.2.6')).toBeVisible();
  await expect(screen(page).getByText('Rule-based analyst')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'ask-reply');

  await button('New chat').click();
  await expect(screen(page).getByText('fixed in 7.2.6')).toBeHidden();
  await question.fill('x'.repeat(4001));
  await expect(screen(page).getByText('must have at most 4000 characters')).toBeVisible();
  await expect(button('Send')).toBeDisabled();
  await question.fill('Are we exposed?');
  await question.press('Enter');
  await expect(screen(page).getByText('In Your Environment')).toBeVisible();
  await expect(question).toHaveValue('');

  await button('Saved chats').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Delete chat' })).toHaveCount(
    2,
  );
  await expectAccessible(page);
  await shots(page, 'ask-chats');
  await button('Delete chat: Are we exposed?').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(screen(page).getByText('Ask the analyst')).toBeVisible();
  await question.fill('And then?');
  await button('Saved chats').click();
  await expect(button('Delete chat')).toHaveCount(1);
  await page.getByRole('dialog').getByText('What are the remediation steps?').click();
  await expect(screen(page).getByText('fixed in 7.2.6')).toBeVisible();

  await context.setOffline(true);
  await expect(button('Send')).toBeDisabled();
  await expect(button('Leadership brief')).toBeDisabled();
  await expect(question).toHaveValue('And then?');
});
