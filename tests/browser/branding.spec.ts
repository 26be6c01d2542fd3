import { picture } from '../support/documents';
import { expect, expectAccessible, screen, serveApp, shots, signIn, test } from './support';

const server = serveApp();

test('an Owner sets a logo and an accent; a false or oversize image is told why', async ({
  page,
}) => {
  const org = await server.createOrg('owner@acme-test.dev', { name: 'Acme' });
  await signIn(page, server, org.owner.email, '/settings/branding');
  const button = (name: string) => page.getByRole('button', { name });
  async function upload(buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button('Upload logo').click(),
    ]);
    await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  }

  await upload(Buffer.from('not a picture'));
  await expect(screen(page).getByText('must be a PNG or JPEG image')).toBeVisible();
  await upload(Buffer.alloc(2 * 2 ** 20));
  await expect(screen(page).getByText('must be 1 MB or less, and this file is 2 MB')).toBeVisible();
  await upload(await picture().png().toBuffer());
  await expect(screen(page).locator('img[src^="data:image/png"]')).toBeAttached();

  await screen(page).getByLabel('Hex code').fill('greenish');
  await button('Save colour').click();
  await expect(screen(page).getByText('must be a colour such as')).toBeVisible();
  await button('Teal').click();
  await expectAccessible(page);
  await shots(page, 'branding');
  await button('Save colour').click();
  await expect.poll(async () => (await org.owner.get(org.path)).accent).toBe('#0f766e');

  await page.goto(`${server.url}/settings`);
  await expect(button('switch organization').locator('img')).toBeAttached();
  await page.goto(`${server.url}/settings/branding`);
  await button('Remove').click();
  await button('Remove logo').click();
  await expect(button('Upload logo')).toBeVisible();
});
