import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { registerPushToken } from '@/lib/contract/account';
import { getUnread, listInbox } from '@/lib/contract/notifications';
import { PUSH_POLL_MS } from '@/services/client/push-channel';
import { fakeApi, renderScreen } from '@/tests/support/app';
import { InboxScreen } from './inbox-screen';
import { PushAlerts } from './push-alerts';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const alert = (day: number) => ({
  id: `alert-${day}`,
  kind: 'zero_day',
  title: `Alert ${day}`,
  body: 'Matches 2 assets.',
  cveId: null,
  cveIds: [],
  createdAt: `2026-03-0${day}T08:00:00.000Z`,
  read: false,
});

async function openInbox(status: string) {
  const state = { items: [alert(1)], tokens: [] };
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ status });
  fakeApi.serve(listInbox, () => ({ items: state.items, nextCursor: null }));
  fakeApi.serve(getUnread, () => ({ unread: state.items.length, newest: state.items[0] }));
  fakeApi.serve(registerPushToken, ({ body }) => void state.tokens.push(body.token));
  await renderScreen(() => (
    <>
      <InboxScreen />
      <PushAlerts />
    </>
  ));
  await screen.findByText('Alert 1');
  return state;
}

test('with permission the token is stored, and only a new alert raises a banner', async () => {
  const state = await openInbox('granted');
  await act(() => jest.advanceTimersByTimeAsync(PUSH_POLL_MS));
  state.items = [alert(2), alert(1)];
  await act(() => jest.advanceTimersByTimeAsync(3 * PUSH_POLL_MS));

  await screen.findByText('Alert 2');
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toEqual([
    [{ content: { title: 'Alert 2', body: 'Matches 2 assets.' }, trigger: null }],
  ]);
  expect(state.tokens).toEqual([expect.stringMatching(/^local:/)]);
});

test('when denied, the inbox says so and offers Settings', async () => {
  const state = await openInbox('denied');
  await screen.findByText('Notifications are off on this device');
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(state.tokens).toEqual([]);
});
