import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listIntegrations, saveIntegration } from '@/lib/contract/integrations';
import { fakeApi, renderScreen } from '@/tests/support/app';
import { IntegrationsScreen } from './integrations-screen';

async function openForm(status: string, button: string) {
  const card = {
    ...{ tool: 'endpoint', status, lastSyncAt: null, lastError: null, stale: false },
    ...{ progress: null, nextSyncAt: null, filters: { spotlight: 'all' }, modules: [] },
    ...{ region: 'eu-1', lastFour: { clientId: 'c0de', clientSecret: '' }, syncAllowedAt: null },
  };
  fakeApi.serve(listIntegrations, () => ({ items: [card], nextCursor: null }));
  fakeApi.serve(saveIntegration, () => ({ ...card, status: 'ok' }));
  await renderScreen(IntegrationsScreen);
  fireEvent.press(await screen.findByText(button));
}

async function savedBody() {
  fireEvent.press(screen.getByText('Save and test'));
  await waitFor(() => expect(screen.queryByText('Save and test')).toBeNull());
  return fakeApi.sent(saveIntegration)[0].body;
}

test('a new tool needs every credential, and a bad paste is named before anything is sent', async () => {
  await openForm('unconfigured', 'Connect');
  fireEvent.changeText(screen.getByLabelText('Client secret'), 'two words');
  fireEvent.press(screen.getByText('Save and test'));
  await screen.findByText('Enter the Client ID');
  expect(screen.getByText(/^The Client secret holds a space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client secret').props.secureTextEntry).toBe(true);
  expect(fakeApi.sent(saveIntegration)).toEqual([]);
});

test('a rotated secret is sent alone, without what the paste wrapped it in', async () => {
  await openForm('ok', 'Edit');
  expect(screen.getByPlaceholderText('••••c0de (leave empty to keep)')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Client secret'), ' "rotated"\n');
  expect((await savedBody()).credentials).toEqual({ clientSecret: 'rotated' });
});

test('with no credential typed, the saved ones are left alone', async () => {
  await openForm('ok', 'Edit');
  expect(await savedBody()).toEqual({ region: 'eu-1', filters: { spotlight: 'all' } });
});
