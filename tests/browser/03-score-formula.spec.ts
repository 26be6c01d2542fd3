import { expect, screen, serveApp, signIn, test } from './support';

const server = serveApp({ standIn: { cves: 20 } });

test('check 3: CVSS 9.8, EPSS 0.5 and KEV score 74, under Critical, KEV and High EPSS', async ({
  page,
}) => {
  await server.runDue('poll');
  await server.createOrg('admin@acme-test.dev');
  await signIn(page, server, 'admin@acme-test.dev');

  const card = screen(page).getByRole('link', { name: 'CVE-2099-0002' });
  for (const group of ['All', 'Critical', 'KEV', 'High EPSS']) {
    const chip = screen(page)
      .getByRole('group', { name: 'Groups' })
      .getByRole('button', { name: group });
    await chip.click();
    await expect(chip).toHaveAttribute('aria-pressed', 'true');
    await expect(card.getByRole('img', { name: 'Score 74 of 100' })).toBeVisible();
  }
  await expect(card).toContainText(/CVSS 9\.8.*EPSS 50(\.0)?%.*KEV/);

  await screen(page).getByRole('button', { name: 'Zero-Days' }).click();
  await expect(screen(page).getByRole('link', { name: 'CVE-2099-0005' })).toContainText(
    'CVSS pending',
  );
  await expect(card).toHaveCount(0);
});
