import { fireEvent, screen } from '@testing-library/react-native';
import { NO_FILTER, readFilter, writeFilter } from '@/hooks/finding-filter';
import { countFindings, listFindings } from '@/lib/contract/findings';
import { listIntegrations, listToolStatuses, syncNow } from '@/lib/contract/integrations';
import { anOrg, fakeApi, renderScreen, uuid } from '@/tests/support/app';
import { FindingsScreen } from './findings-screen';

const AT = '2026-03-01T09:15:00.000Z';
const MODULE = { id: 'issues', label: 'Issues', provides: 'findings', status: 'ok', error: null };
const aModule = (fields = {}) => ({ ...MODULE, lastReadAt: AT, rejected: 0, ...fields });
const PROGRESS = { label: 'Issues', step: 2, steps: 2, read: 500, total: 1200 };
const FINDING = {
  ...{ id: uuid(5), externalId: 'x', tool: 'cloud', kind: 'vulnerability', title: 'Overflow' },
  ...{ cveId: 'CVE-2099-0001', tier: 'P3', score: 52, severity: 'medium', kev: true },
  ...{ exploitMaturity: 'mature', exploited: true, stale: false, status: 'open' },
  ...{ assetId: uuid(6), assetName: 'bastion-1', assetType: 'vm', resolution: null },
  ...{ orgId: anOrg().id, firstSeen: AT, lastSeen: AT },
};

/** Change the returned objects to change later replies. */
function serveCloud(fields = {}) {
  const tool: any = {
    ...{ tool: 'cloud', status: 'ok', lastSyncAt: AT, lastError: null, stale: false },
    ...{ progress: null, nextSyncAt: null, filters: {}, modules: [aModule()] },
    ...{ region: 'us-east-1', lastFour: {}, syncAllowedAt: null },
    ...fields,
  };
  const items: object[] = [];
  fakeApi.serve(listToolStatuses, () => ({ items: [tool], nextCursor: null }));
  fakeApi.serve(listIntegrations, () => ({ items: [tool], nextCursor: null }));
  fakeApi.serve(listFindings, () => ({ items, nextCursor: null }));
  fakeApi.serve(countFindings, () => ({
    ...{ total: items.length, tiers: { P0: 0, P1: 0, P2: 0, P3: items.length } },
    ...{ hidden: 0, defaultView: null, exact: true },
  }));
  return { tool, items };
}

const MEMBER = [anOrg({ role: 'member' })];

test.each([
  ['Amazon Inspector is failing', { status: 'failing', lastError: 'Refused', stale: true }],
  ['Amazon Inspector is disabled', { status: 'disabled', stale: true }],
  ['The first sync has not finished', { lastSyncAt: null }],
  ['Some of this may be out of date', { stale: true }],
  ['Issues: unavailable', { modules: [aModule({ status: 'unavailable', lastReadAt: null })] }],
  ['2 records from Amazon Inspector could not be read', { modules: [aModule({ rejected: 2 })] }],
  ['Syncing: Issues · step 2 of 2 · 500 of 1,200 read', { progress: PROGRESS }],
])('an empty list is no all clear under "%s"', async (notice, fields) => {
  serveCloud(fields);
  await renderScreen(FindingsScreen, MEMBER);
  await screen.findByText(/an empty list is not an all clear/);
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.queryByText('0 findings')).toBeNull();
  expect(screen.queryByText('Fix')).toBeNull();
});

test('a tool that was read whole may have no findings, even without its software list', async () => {
  const software = { id: 'software', provides: 'software', status: 'unavailable' };
  serveCloud({ modules: [aModule(), aModule({ ...software, lastReadAt: null })] });
  await renderScreen(FindingsScreen, MEMBER);
  await screen.findByText('No unresolved findings');
  await screen.findByText('0 findings');
  expect(fakeApi.sent(listIntegrations)).toEqual([]);
});

test('when a sync ends, its findings are read before anything is said of them', async () => {
  const { tool, items } = serveCloud({ progress: PROGRESS, lastSyncAt: null });
  await renderScreen(FindingsScreen, MEMBER);
  await screen.findByText('Still syncing');

  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  fakeApi.serve(listFindings, () => answered.then(() => ({ items, nextCursor: null })));
  Object.assign(tool, { progress: null, lastSyncAt: AT });
  items.push(FINDING);
  await screen.findByText('1 finding', {}, { timeout: 5000 });
  expect(screen.queryByText('No unresolved findings')).toBeNull();

  answer();
  await screen.findByText('bastion-1');
  expect(screen.getByText('Exploited')).toBeOnTheScreen();
});

test('a list that could not be read again is no all clear', async () => {
  const { tool } = serveCloud({ progress: PROGRESS, lastSyncAt: null });
  await renderScreen(FindingsScreen, MEMBER);
  await screen.findByText('Still syncing');

  fakeApi.serve(listFindings, () => fakeApi.refuse('rate_limited', 'Too many requests'));
  Object.assign(tool, { progress: null, lastSyncAt: AT });
  await screen.findByText('Not fully checked', {}, { timeout: 5000 });
  expect(screen.queryByText('No unresolved findings')).toBeNull();
});

test('Sync now says when it is next allowed, rounded up', async () => {
  const { tool } = serveCloud();
  const syncAllowedAt = new Date(2026, 2, 1, 9, 20, 30).toISOString();
  fakeApi.serve(syncNow, () => ({ tools: ['cloud'], ...Object.assign(tool, { syncAllowedAt }) }));
  await renderScreen(FindingsScreen);
  fireEvent.press(await screen.findByText('Sync now'));
  await screen.findByText('Sync again at 09:21');
  expect(screen.queryByText('Sync now')).toBeNull();
});

test('only an Admin is offered "Connect an integration"', async () => {
  serveCloud({ status: 'unconfigured' });
  await renderScreen(FindingsScreen, MEMBER);
  await screen.findByText('No integrations yet');
  expect(screen.queryByText('Connect an integration')).toBeNull();
  expect(fakeApi.sent(listFindings)).toEqual([]);
});

test('a filter survives its address, as people type it', () => {
  const filter = readFilter({ tier: 'p1, P0', status: ['open', 'accepted'], kind: 'x', q: ' db ' });
  expect(writeFilter(filter)).toEqual({ tier: 'P0,P1', status: 'open,accepted', q: 'db' });
  expect(readFilter(writeFilter(filter))).toEqual({ ...filter, q: 'db' });
  expect(writeFilter(NO_FILTER)).toEqual({ defaults: 'off' });
});
