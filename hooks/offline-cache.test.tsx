import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { Screen } from '@/components/shell/screen';
import { Button, Text } from '@/components/ui';
import { getMe } from '@/lib/contract/account';
import { orgParams, pageOf, pageQuery } from '@/lib/contract/common';
import { route } from '@/lib/contract/route';
import { anOrg, fakeApi, renderScreen, startApp, uuid } from '@/tests/support/app';
import { serializeCache } from './offline-cache';
import { usePagedQuery } from './paged-query';
import { putOrg, refreshAccount, selectOrg, signOut, useSession } from './session';

const listHosts = route({
  method: 'GET',
  path: '/orgs/:id/hosts',
  summary: '',
  access: 'member',
  params: orgParams,
  query: pageQuery,
  reply: pageOf(z.object({ id: z.string() })),
});
const A = anOrg({ id: uuid(101), name: 'A' });
const B = anOrg({ id: uuid(102), name: 'B' });
const page = (ids, nextCursor = null) => ({ items: ids.map((id) => ({ id })), nextCursor });

function Hosts() {
  const hosts = usePagedQuery(listHosts, {}, { keep: true });
  return (
    <Screen tab title="Hosts" query={hosts}>
      {hosts.items.map(({ id }) => (
        <Text key={id}>{id}</Text>
      ))}
      <Button needsServer label="More" onPress={hosts.loadMore} />
    </Screen>
  );
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
async function stored() {
  await pass(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => {
  fakeApi.serve(listHosts, ({ params, query }) => {
    if (params.id === B.id) return page(['b-host']);
    return query.cursor ? page(['a-host', 'a-second']) : page(['a-host'], 'next');
  });
});

test('an offline cold start shows the first page under the banner, and recovers by itself', async () => {
  const { app } = await renderScreen(Hosts, [A]);
  await screen.findByText('a-host');
  fireEvent.press(screen.getByText('More'));
  await screen.findByText('a-second');
  expect(screen.getAllByText('a-host')).toHaveLength(1);
  expect(await stored()).not.toContain('a-second');
  app.unmount();

  // Twice, since a failed read must not replace what is stored.
  fakeApi.offline = true;
  const first = await startApp({ feed: Hosts });
  await screen.findByText(/^Offline – updated \d\d:\d\d$/);
  await pass(2000);
  first.unmount();
  await startApp({ feed: Hosts });
  await screen.findByText(/^Offline – updated \d\d:\d\d$/);
  expect(screen.getByText('a-host')).toBeVisible();
  expect(screen.getByRole('button', { name: 'More' })).toBeDisabled();

  fakeApi.offline = false;
  fakeApi.serve(listHosts, () => page(['a-new']));
  await screen.findByText('a-new');
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('a slow server, and then a failing one, leave the old data marked as old', async () => {
  const { app } = await renderScreen(Hosts, [A]);
  await screen.findByText('a-host');
  await pass(2000);
  app.unmount();

  fakeApi.serve(listHosts, () => new Promise(() => {}));
  await startApp({ feed: Hosts });
  await screen.findByText(/^Offline – updated/);
  expect(screen.getByText('a-host')).toBeVisible();

  fakeApi.serve(listHosts, () => fakeApi.refuse('internal', 'The database is away'));
  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText(/^Could not refresh – updated/);
  expect(screen.getByText('The database is away')).toBeVisible();
});

test('a late reply from A never shows under B', async () => {
  let answerA;
  fakeApi.serve(listHosts, ({ params }) =>
    params.id === B.id ? page(['b-host']) : new Promise((resolve) => (answerA = resolve)),
  );
  await renderScreen(Hosts, [A, B]);
  await waitFor(() => expect(answerA).toBeDefined());

  act(() => selectOrg(B.id));
  await screen.findByText('b-host');
  answerA(page(['a-host']));
  expect(await stored()).not.toContain('a-host');
  expect(screen.queryByText('a-host', { includeHiddenElements: true })).toBeNull();
});

test('losing a membership wipes that organization only, and signing out wipes the rest', async () => {
  const { account } = await renderScreen(Hosts, [A, B]);
  await screen.findByText('a-host');
  expect(await stored()).toContain('a-host');

  account.orgs = [B];
  fakeApi.serve(listHosts, ({ params }) =>
    params.id === B.id ? page(['b-host']) : fakeApi.refuse('not_found'),
  );
  fireEvent.press(screen.getByText('More'));
  await screen.findByText('b-host');
  const kept = await stored();
  expect(kept).toContain('b-host');
  expect(kept).not.toContain(A.id);

  fakeApi.offline = true;
  await act(() => signOut());
  await screen.findByText('Send code');
  expect(await stored()).toBe('[]');
});

test('an old read of the account does not undo a newer change', async () => {
  const { account } = await renderScreen(Hosts, [A]);
  await screen.findByText('a-host');
  fakeApi.serve(getMe, () => {
    putOrg(B);
    return account;
  });
  await act(refreshAccount);
  expect(useSession.getState().account?.orgs).toEqual([A, B]);
});

test('the stored cache is bounded, and one route does not crowd out another', () => {
  const kept = (count, size) => {
    const queries = Array.from({ length: count }, (_, n) => ({
      queryKey: [n === 0 ? '/findings' : '/cves'],
      state: { data: 'x'.repeat(size), dataUpdatedAt: n },
    }));
    const saved = JSON.parse(serializeCache({ clientState: { queries } } as any));
    return saved.clientState.queries.map(({ state }) => state.dataUpdatedAt);
  };
  expect(kept(200, 10)).toHaveLength(80);
  expect(kept(10, 190_000)).toEqual([9, 0, 8]);
});
