import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { requestCode, verifyCode } from '@/lib/contract/auth';
import { createOrg } from '@/lib/contract/orgs';
import { anOrg, fakeApi, serveAccount, startApp, TOKENS } from '@/tests/support/app';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('on a phone: the server’s address, a wrong code, the right one, and a first organization', async () => {
  const account = serveAccount([]);
  fakeApi.serve(requestCode, () => ({ delivery: 'email' }));
  fakeApi.serve(verifyCode, ({ body }) =>
    body.code === '123456' ? TOKENS : fakeApi.refuse('invalid_code', 'That code is wrong'),
  );
  fakeApi.serve(createOrg, ({ body }) => {
    account.orgs = [anOrg({ name: body.name })];
    return account.orgs[0];
  });
  await startApp({ feed: SettingsScreen });

  await screen.findByText('Send code');
  type('Work e-mail', ' Admin@Acme-Test.dev');
  press('Send code');
  await screen.findByText('Server address must look like intel.company.com');

  type('Server address', '127.0.0.1:8080');
  press('Send code');
  await screen.findByText(/We sent 6 digits to admin@acme-test.dev/);
  expect(fakeApi.sent(requestCode)[0].url.origin).toBe('http://127.0.0.1:8080');
  expect(await AsyncStorage.getItem('server-address')).toBe('"http://127.0.0.1:8080"');

  type('Code', '654321');
  press('Sign in');
  await screen.findByText('That code is wrong');
  type('Code', '123 456');
  press('Sign in');

  await screen.findByText('Create Organization');
  type('Organization name', '  Acme  Labs ');
  press('Create organization');
  await screen.findByText('Your role: Owner');
  expect(fakeApi.sent(createOrg)[0].body).toEqual({
    name: 'Acme Labs',
    domain: null,
    timeZone: 'Europe/Berlin',
  });
});
