import { pollNow } from '@/services/server/features/intel/poll';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const corpus = process.env.CORPUS_DIR;

test.describe('recorded CVEs (skipped unless CORPUS_DIR names the recorded files)', () => {
  test.skip(!corpus, 'Set CORPUS_DIR to the folder of recorded files.');
  const server = serveApp({ at: new Date('2026-08-16T12:00:00Z'), standIn: { corpus } });

  test('a new organization browses real records', async ({ page }) => {
    test.slow();
    await pollNow(server.ctx, ['nvd', 'kev']).then(server.settle);
    await signIn(page, server, 'founder@fresh-test.dev');
    await page.getByLabel('Organization name').fill('Fresh Test');
    await page.getByRole('button', { name: 'Create organization' }).click();
    await screen(page).getByRole('button', { name: 'All time' }).click();

    const cards = screen(page).getByRole('link', { name: /^Score \d+ of 100/ });
    const seen = new Set<string>();
    await cards.first().hover();
    while (seen.size < 1000) {
      const shown = await cards.evaluateAll((links) => links.map((a) => a.getAttribute('href')!));
      expect(shown.length, 'cards drawn at once').toBeLessThan(60);
      shown.forEach((href) => seen.add(href));
      await page.mouse.wheel(0, 900);
    }

    for (const [id, ...texts] of [
      ['CVE-2021-44228', 'No assets were checked for this CVE', 'Update Apache Log4j2 to'],
      ['CVE-2025-43300', 'Why it is a zero-day', '17.7.10 or 18.6.2'],
      ['CVE-2021-45046', 'No record from NVD or the CVE Program', 'KEV due date'],
      ['CVE-2025-8782', 'This CVE was rejected'],
    ]) {
      await page.goto(`${server.url}/cve/${id}`);
      for (const text of texts) await expect(screen(page).getByText(text)).toBeVisible();
      await expect(screen(page).getByText('No match')).toHaveCount(0);
      const rightmost = await screen(page)
        .locator('[dir=auto]')
        .evaluateAll((all) => Math.max(...all.map((text) => text.getBoundingClientRect().right)));
      expect(rightmost, `${id} fits the screen`).toBeLessThanOrEqual(390);
      await expectAccessible(page);
      await shots(page, id);
    }
  });
});
