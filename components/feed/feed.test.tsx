import { act, fireEvent, screen } from '@testing-library/react-native';
import { AskAiButton } from '@/components/ask/ask-ai-button';
import { VerdictSection } from '@/components/cve/verdict-section';
import { useVerdict } from '@/hooks/impact';
import { getFeedSummary, listCves, type Cve } from '@/lib/contract/cves';
import { countFindings } from '@/lib/contract/findings';
import { getVerdict, listCveAssets } from '@/lib/contract/impact';
import { listToolStatuses } from '@/lib/contract/integrations';
import { fakeApi, renderScreen, startApp, uuid } from '@/tests/support/app';
import { FeedScreen } from './feed-screen';

const AT = '2026-03-01T09:15:00.000Z';
const CVE: Cve = {
  ...{ id: 'CVE-2099-0001', title: 'Overflow in Lantern', description: '', score: 74 },
  ...{ cvss: 9.8, cvssVector: null, epss: 0.5, epssPercentile: null, exploitMaturity: 'none' },
  ...{ kev: true, kevDateAdded: '2026-03-01', isZeroDay: false, isCurrentZeroDay: false },
  ...{ inEnvironment: false, confidence: null, assetCount: 0, products: [], sources: [] },
  ...{ publishedAt: AT, activityAt: AT, noticedAt: AT },
};
const pageOf = (items: any[]) => ({ items, nextCursor: null });

/** `items` are in the group All alone. */
async function openFeed(items: object[], { tool = 'ok' } = {}) {
  const counts = { environment: 0, kev: 0, critical: 0, zero_day: 0, high_epss: 0 };
  const status = { tool: 'endpoint', status: tool, lastSyncAt: AT, lastError: null, stale: false };
  fakeApi.serve(listCves, ({ query }) => pageOf(query.group === 'all' ? items : []));
  fakeApi.serve(getFeedSummary, () => ({
    ...{ asOf: AT, updatedAt: AT, days: 30, fellBack: false, loading: null },
    ...{ counts: { all: items.length, ...counts }, actNow: [], reportedWithoutCve: [] },
    warnings: [],
  }));
  fakeApi.serve(listToolStatuses, () =>
    pageOf([{ ...status, progress: null, nextSyncAt: null, filters: {}, modules: [] }]),
  );
  return renderScreen(FeedScreen);
}

test('check 9: offline, the Feed shows its cached items under the banner, and Ask AI is disabled', async () => {
  const { app } = await openFeed([CVE]);
  await screen.findByText(CVE.title);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  app.unmount();

  fakeApi.offline = true;
  await startApp({
    feed: () => (
      <>
        <FeedScreen />
        <AskAiButton contextType="cve" contextId={CVE.id} />
      </>
    ),
  });
  await screen.findByText(/^Offline – updated \d\d:\d\d$/);
  expect(screen.getByText(CVE.title)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Ask AI' })).toBeDisabled();
});

describe('a card', () => {
  test('shows the score, both figures and KEV, and no badge without a match', async () => {
    await openFeed([CVE]);
    await screen.findByLabelText('Score 74 of 100');
    for (const text of [CVE.id, CVE.title, 'CVSS 9.8', 'EPSS 50%']) screen.getByText(text);
    expect(screen.getByRole('link', { name: /CVE-2099-0001/ })).toHaveTextContent(/KEV/);
    expect(screen.queryByText(/In Your Environment ·/)).toBeNull();
  });

  test('tells a missing figure from a zero, and says how sure a match is', async () => {
    const match = { inEnvironment: true, confidence: 'unverified', assetCount: 1204 };
    await openFeed([{ ...CVE, ...match, cvss: null, epss: 0 }]);
    await screen.findByText('CVSS pending');
    expect(screen.getByText('EPSS 0%')).toBeOnTheScreen();
    expect(
      screen.getByText('In Your Environment · 1,204 assets, version unverified'),
    ).toBeOnTheScreen();
  });
});

describe('an empty Feed', () => {
  test('says that nothing has loaded', async () => {
    await openFeed([]);
    expect(await screen.findByText('No CVEs have loaded yet')).toBeOnTheScreen();
  });

  test('names the group and its window, and offers all time', async () => {
    await openFeed([CVE]);
    fireEvent.press(await screen.findByText('Critical'));
    await screen.findByText('Nothing in Critical in the last 30 days');
    fireEvent.press(screen.getByText('Show all time'));
    expect(await screen.findByText('Nothing in Critical')).toBeOnTheScreen();
  });

  test.each([
    ['ok', 'In Your Environment0', 'No match so far'],
    ['unconfigured', 'In Your Environment', 'No integrations yet'],
  ])('counts matches only when a tool has looked: %s', async (tool, chip, title) => {
    await openFeed([CVE], { tool });
    fireEvent.press(await screen.findByText('In Your Environment'));
    await screen.findByText(title);
    expect(screen.getByRole('button', { name: /In Your Environment/ })).toHaveTextContent(chip);
  });
});

describe('the verdict', () => {
  const Verdict = () => <VerdictSection cve={CVE} query={useVerdict(CVE.id)} />;
  const BLANK = { confidence: null, assetCount: 0, possibleCount: 0, checkedAssets: 9, gaps: [] };
  const serveVerdict = (fields: any) =>
    fakeApi.serve(getVerdict, () => ({ ...BLANK, checkedAt: AT, ...fields }));

  test('of a match names assets, and leads to the findings of each tool that has some', async () => {
    const headline = 'In Your Environment · 14 assets';
    serveVerdict({ state: 'matched', headline, confidence: 'confirmed', assetCount: 14 });
    const asset = { assetId: uuid(6), assetName: 'db-prod-7', assetType: 'host', tool: 'endpoint' };
    fakeApi.serve(listCveAssets, () => ({
      ...pageOf([{ ...asset, confidence: 'confirmed', reason: '' }]),
      nextCursor: 'more',
    }));
    fakeApi.serve(countFindings, ({ query }) => ({
      total: query.tool === 'endpoint' ? 15 : 0,
      ...{ tiers: { P0: 0, P1: 0, P2: 0, P3: 0 }, hidden: 0, defaultView: null, exact: true },
    }));
    await renderScreen(Verdict);
    for (const text of [headline, 'db-prod-7', 'All 14 assets']) await screen.findByText(text);
    expect(await screen.findByText(/^Triage/)).toHaveTextContent('Triage 15 findings');
  });

  test('of no match says when, and what was not checked', async () => {
    const gap = { tool: 'cloud', kind: 'not_connected', message: 'The cloud was not checked.' };
    serveVerdict({ state: 'no_match', headline: 'No match in 9 assets', gaps: [gap] });
    await renderScreen(Verdict);
    await screen.findByText('No match in 9 assets');
    expect(screen.getByText(/^Checked .*2026/)).toBeOnTheScreen();
    expect(screen.getByText(gap.message)).toBeOnTheScreen();
  });

  test('that fails to load does not read as no match', async () => {
    fakeApi.serve(getVerdict, () => fakeApi.refuse('not_found', 'CVE not found'));
    await renderScreen(Verdict);
    expect(await screen.findByText(/^Your assets could not be checked/)).toBeOnTheScreen();
  });
});
