import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { refreshTokens } from '@/lib/contract/auth';
import { route } from '@/lib/contract/route';
import { fakeApi } from '@/tests/support/fake-api';
import { call, download, fetchImage } from './api';
import { connection } from './connection';
import { serverAddressInput } from './server-address';
import { beginSignIn, endSignIn, signIn } from './tokens';

const getThing = route({
  method: 'GET',
  path: '/orgs/:id/things',
  summary: '',
  access: 'member',
  params: z.object({ id: z.string() }),
  query: z.object({ q: z.string(), tier: z.string() }).partial(),
  reply: z.object({ count: z.number() }),
});
const read = () => call(getThing, { params: { id: 'a' } });
const signedIn = () => signIn.getState().current !== null;
const NEW = { accessToken: 'new', refreshToken: 'second' };

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSignIn({ accessToken: 'old', refreshToken: 'first' });
  fakeApi.serve(refreshTokens, () => NEW);
  fakeApi.serve(getThing, ({ token }) =>
    token === 'new' ? { count: 1 } : fakeApi.refuse('unauthenticated'),
  );
});

test('parameters stay text, and empty ones are left out', async () => {
  await call(getThing, { params: { id: '../a?b' }, query: { q: 'c++ & #1', tier: '' } });
  const { url, query } = fakeApi.sent(getThing)[0];
  expect(url.pathname).toBe('/orgs/..%2Fa%3Fb/things');
  expect(query).toEqual({ q: 'c++ & #1' });
});

test('many 401s share one refresh, and only the refresh token is stored', async () => {
  expect(await Promise.all([read(), read(), read()])).toEqual(Array(3).fill({ count: 1 }));
  expect(fakeApi.sent(refreshTokens).map(({ body }) => body)).toEqual([{ refreshToken: 'first' }]);
  expect(JSON.parse((await AsyncStorage.getItem('sign-in'))!)).toEqual({
    id: expect.any(String),
    refreshToken: 'second',
  });
});

test('a refused refresh signs out', async () => {
  fakeApi.serve(refreshTokens, () => fakeApi.refuse('unauthenticated'));
  await expect(read()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(signedIn()).toBe(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a second 401 signs out, with no second refresh', async () => {
  fakeApi.serve(getThing, () => fakeApi.refuse('unauthenticated'));
  await expect(read()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(fakeApi.sent(refreshTokens)).toHaveLength(1);
  expect(signedIn()).toBe(false);
});

test.each([
  ['a lost network', () => Promise.reject(new TypeError('Network request failed')), 'offline'],
  ['a proxy with no server', () => fakeApi.raw(502, '<h1>Bad Gateway</h1>'), 'offline'],
  ['a hotel’s sign-in page', () => fakeApi.raw(200, '<h1>Welcome</h1>'), 'bad_reply'],
  ['a proxy’s own 401', () => fakeApi.raw(401, 'Unauthorized'), 'bad_reply'],
  ['a server fault', () => fakeApi.refuse('internal'), 'internal'],
  ['a rate limit', () => fakeApi.refuse('rate_limited'), 'rate_limited'],
])('%s during the refresh does not sign out', async (_, handler, code) => {
  fakeApi.serve(refreshTokens, handler);
  await expect(read()).rejects.toMatchObject({ code });
  expect(signedIn()).toBe(true);

  fakeApi.serve(refreshTokens, () => NEW);
  expect(await read()).toEqual({ count: 1 });
});

test('a refresh that ends after sign-out does not sign in again', async () => {
  fakeApi.serve(refreshTokens, () => endSignIn().then(() => NEW));
  await expect(read()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(signedIn()).toBe(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a call is never repeated as the next user', async () => {
  fakeApi.serve(getThing, () => beginSignIn(NEW).then(() => fakeApi.refuse('unauthenticated')));
  await expect(read()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(fakeApi.sent(getThing)).toHaveLength(1);
  expect(signedIn()).toBe(true);
});

test('a reply outside the contract is refused', async () => {
  fakeApi.serve(getThing, () => ({ count: 'many' }));
  await expect(read()).rejects.toMatchObject({ code: 'bad_reply' });
});

test('a silent server is slow first, and then out of reach', async () => {
  fakeApi.serve(getThing, () => new Promise(() => {}));
  const failure = read().catch((error) => error);
  await jest.advanceTimersByTimeAsync(4000);
  expect(connection.getState()).toEqual({ reachable: true, slowReads: 1 });
  await jest.advanceTimersByTimeAsync(11_000);
  expect(await failure).toMatchObject({ code: 'offline' });
  expect(connection.getState()).toEqual({ reachable: false, slowReads: 0 });
});

test('a call that its screen gave up says nothing about the network', async () => {
  fakeApi.serve(getThing, () => new Promise(() => {}));
  const controller = new AbortController();
  const reading = call(getThing, { params: { id: 'a' }, signal: controller.signal });
  controller.abort();
  await expect(reading).rejects.toThrow('Aborted');
  expect(connection.getState().reachable).toBe(true);
});

test('a file keeps its bytes and the name that the server gave', async () => {
  fakeApi.serve(getThing, () =>
    fakeApi.raw(200, '\x89\xff', {
      'content-type': 'image/png',
      'content-disposition': 'attachment; filename="logo 1.png"',
    }),
  );
  const { name, bytes } = await download(getThing, { params: { id: 'a' } });
  expect([name, [...bytes]]).toEqual(['logo 1.png', [0x89, 0xff]]);
  expect(await fetchImage('/orgs/a/things')).toBe('data:image/png;base64,if8=');
  await expect(fetchImage('//127.0.0.2/orgs/a/things')).rejects.toMatchObject({
    code: 'bad_reply',
  });
});

test.each([
  [' Intel.Company.com/ ', 'https://intel.company.com'],
  ['https://intel.company.com/feed?group=kev', 'https://intel.company.com'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['localhost:8080', 'http://localhost:8080'],
  ['10.0.0.1.company.com', 'https://10.0.0.1.company.com'],
  ['ftp://company.com', undefined],
  ['two words', undefined],
  ['', undefined],
])('the server address %j is %s', (typed, address) => {
  expect(serverAddressInput.safeParse(typed).data).toBe(address);
});
