import fs from 'node:fs';
import { pollNow } from '@/services/server/features/intel/poll';
import { connect } from '../support/integrations';
import { addMember } from '../support/members';
import { button, review, rows, saveStatus, sheet } from './findings-support';
import { expect, openTab, screen, serveApp, signIn, test } from './support';

const server = serveApp();
const CVE = 'CVE-2099-0003';
let org;

test.beforeAll(async () => {
  await pollNow(server.ctx, ['kev', 'nvd']);
  await server.settle();
  org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  await connect(server, org, 'endpoint', { filters: { spotlight: 'all' } });
  await connect(server, org, 'cloud');
});

const list = (query: string) => org.owner.all(`${org.path}/findings?${query}`);

async function openAs(page, name: string, address: string) {
  await addMember(server, org, `${name}@acme-test.dev`);
  await signIn(page, server, `${name}@acme-test.dev`, address);
}

test('a Member opens a finding and resolves it with a note; the list follows', async ({ page }) => {
  await openAs(page, 'triage', '/findings');
  await expect(rows(page).first()).toBeVisible();
  await expect(button(page, 'Sync now')).toHaveCount(0);
  await review(page, 'findings');

  // Slowly, so that the list reloads between keys: the field must keep the focus.
  await screen(page).getByRole('searchbox').pressSequentially('db-prod-7', { delay: 300 });
  await expect(rows(page).filter({ hasNotText: 'db-prod-7' })).toHaveCount(0);
  await rows(page).filter({ hasText: 'CVE-2099-0004' }).click();
  await expect(screen(page).getByText('P1: on KEV, high, confirmed on this host')).toBeVisible();
  await expect(screen(page).getByText(/^KEV due date: \d/)).toBeVisible();
  await expect(screen(page).getByRole('link', { name: 'CVE-2099-0004' })).toHaveAttribute(
    'href',
    '/cve/CVE-2099-0004',
  );
  await expect(screen(page).getByRole('link', { name: 'Ask AI' })).toBeVisible();
  await review(page, 'finding');

  await button(page, 'Set status').click();
  await sheet(page).waitFor();
  await review(page, 'status-sheet');
  await saveStatus(page, 'Resolved', '<b>Patched</b> in CHG-42');
  await screen(page).getByText('<b>Patched</b> in CHG-42').scrollIntoViewIfNeeded();
  await expect(screen(page).getByText('triage@acme-test.dev')).toBeVisible();
  await review(page, 'finding-history');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows(page).filter({ hasText: CVE })).toBeVisible();
  await expect(rows(page).filter({ hasText: 'CVE-2099-0004' })).toHaveCount(0);
  await openTab(page, 'Settings');
  await openTab(page, 'Findings');
  await expect(screen(page).getByRole('searchbox')).toHaveValue('db-prod-7');
});

test('a detection shows its facts and its link into the console', async ({ page }) => {
  const [{ id }] = await list('kind=detection');
  const { details } = await org.owner.get(`${org.path}/findings/${id}`);
  await openAs(page, 'responder', `/finding/${id}`);
  for (const fact of [details.tactic, details.technique, details.outcome]) {
    await expect(screen(page).getByText(fact, { exact: true }).last()).toBeVisible();
  }
  await expect(screen(page).getByRole('link', { name: 'Open in CrowdStrike' })).toBeVisible();
  await review(page, 'detection');
});

test('one change sets a whole group, except what the filters hide', async ({ page }) => {
  const all = await list(`tool=endpoint&group=${CVE}`);
  await org.owner.patch(`${org.path}/findings/${all[0].id}`, { status: 'accepted' });
  await openAs(page, 'patcher', '/findings?status=open');
  await screen(page).getByRole('switch', { name: 'Group by CVE' }).click();
  const group = rows(page).filter({ hasText: CVE });
  await expect(group).toHaveCount(1);
  await expect(group).toContainText(`${all.length - 1} assets`);
  await review(page, 'groups');

  await group.click();
  await expect(rows(page)).toHaveCount(all.length - 1);
  await review(page, 'group');
  await button(page, `Set status of ${all.length - 1} findings`).click();
  await saveStatus(page, 'In progress', 'Rolling out');
  await expect(page.getByRole('heading', { name: 'No findings match' })).toBeVisible();
  expect((await list(`tool=endpoint&group=${CVE}`)).map(({ status }) => status).sort()).toEqual([
    'accepted',
    ...Array(all.length - 1).fill('in_progress'),
  ]);
});

test('the CSV holds the filtered list, and a source opens on its own defaults', async ({
  page,
}) => {
  await openAs(page, 'exporter', '/findings?severity=low');
  await button(page, 'Code scanner').click();
  await expect(page.getByRole('heading', { name: 'Snyk is not connected' })).toBeVisible();
  await button(page, 'Cloud').click();
  const expected = await list('tool=cloud&tier=P2');
  await button(page, `P2: ${expected.length}`).click();
  await expect(rows(page).first()).toContainText('P2');
  await review(page, 'cloud');

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = fs.readFileSync(await (await download).path(), 'utf8');
  const lines = csv.trim().split('\n').slice(1);
  expect(lines).toHaveLength(expected.length);
  expect(lines.filter((line) => !/^"?P2\b/.test(line))).toEqual([]);

  await rows(page).first().click();
  await expect(screen(page).getByText('Reported by Amazon Inspector')).toBeVisible();
  await review(page, 'cloud-finding');
});

test('a save that fails keeps the note, and leaving it asks first', async ({ page }) => {
  const [{ id }] = await list('tool=cloud');
  await openAs(page, 'unlucky', `/finding/${id}`);
  await button(page, 'Set status').click();
  await sheet(page).getByRole('button', { name: 'Accepted' }).click();
  await sheet(page).getByLabel('Note (optional)').fill('Behind the firewall');
  const error = { code: 'internal', message: 'The server could not finish this' };
  await page.route(`**/findings/${id}`, (route) => route.fulfill({ status: 500, json: { error } }));
  await sheet(page).getByRole('button', { name: 'Save status' }).click();
  await expect(sheet(page).getByText(error.message)).toBeVisible();

  await sheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: 'Discard your note?' })).toBeVisible();
  await sheet(page).getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Behind the firewall');
});

test('long names and large counts stay within a small phone', async ({ page }) => {
  const COUNTS = /^(total|hidden|P\d|online|stale|outdated|contained|assetCount|findingCount)$/;
  const inflate = (key: string, value: unknown) => {
    if (COUNTS.test(key) && typeof value === 'number') return value * (key < 'a' ? 4321 : 432);
    if (key === 'assetName' || key === 'name') return `${value}.${'eu-central.'.repeat(7)}example`;
    return key === 'title' ? `${value}, ${'and a great deal more '.repeat(6)}` : value;
  };
  await page.route(/\/orgs\/.*\/(findings|fleet)/, async (route) =>
    route.fulfill({ json: JSON.parse(await (await route.fetch()).text(), inflate) }),
  );
  const [{ id, assetId }] = await list('tool=endpoint&kind=vulnerability');
  await signIn(page, server, 'owner@acme-test.dev', '/findings');
  await page.setViewportSize({ width: 320, height: 640 });

  for (const [name, address, text] of [
    ['findings', '/findings?severity=critical,high,medium', 'a great deal more'],
    ['finding', `/finding/${id}`, 'a great deal more'],
    ['fleet', '/fleet', 'All hosts'],
    ['host', `/fleet/host/${assetId}`, 'a great deal more'],
  ] as const) {
    await page.goto(server.url + address);
    await expect(screen(page).getByText(text).first()).toBeVisible();
    const outside = await screen(page)
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts.flatMap((node) =>
          node.getBoundingClientRect().right > 320 ? [node.textContent] : [],
        ),
      );
    expect(outside, address).toEqual([]);
    await review(page, `long-${name}`);
  }
});
