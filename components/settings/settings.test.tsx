import { fireEvent, screen } from '@testing-library/react-native';
import { updateOrg } from '@/lib/contract/orgs';
import { anOrg, fakeApi, renderScreen } from '@/tests/support/app';
import { OrganizationScreen } from './organization-screen';
import { SettingsScreen } from './settings-screen';

const ADMIN_ROWS = ['Integrations', 'Members', 'Branding', 'Audit log'];

test.each([
  ['owner', ADMIN_ROWS],
  ['admin', ADMIN_ROWS],
  ['director', []],
  ['member', []],
])('check 5: the Admin rows of Settings for the role %s', async (role, rows) => {
  await renderScreen(SettingsScreen, [anOrg({ role })]);
  await screen.findByText('Notifications');
  expect(ADMIN_ROWS.filter((row) => screen.queryByText(row))).toEqual(rows);
});

test('an Admin sends only what changed, and a failed save keeps it', async () => {
  const org = anOrg({ role: 'admin', domain: 'acme-test.dev' });
  fakeApi.serve(updateOrg, () => fakeApi.refuse('internal', 'The server could not finish this'));
  await renderScreen(OrganizationScreen, [org]);

  fireEvent.changeText(await screen.findByLabelText('Organization name'), 'Acme Labs');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('The server could not finish this');
  expect(screen.getByLabelText('Organization name')).toHaveDisplayValue('Acme Labs');
  expect(fakeApi.sent(updateOrg)[0].body).toEqual({ name: 'Acme Labs' });
  expect(screen.queryByText('Delete organization')).toBeNull();
});
