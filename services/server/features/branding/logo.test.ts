import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { last30Days, logoBody, picture } from '@/tests/support/documents';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
let org, path;
beforeAll(async () => {
  server = await startServer();
  org = await server.createOrg('owner@acme-test.dev');
  path = `${org.path}/logo`;
});
afterAll(() => server.close());

const png = () => picture(200, 100).png().toBuffer();
const padded = async (size: number) => Buffer.concat([await png()], size);
const upload = (file: Buffer) => org.owner.call('POST', path, { data: file.toString('base64') });

test('a JPEG is stored as a small upright PNG, without its metadata', async () => {
  const photo = picture(2000, 1000)
    .withExif({ IFD0: { Artist: 'marker' } })
    .withMetadata({ orientation: 6 });
  const { logoUrl } = await org.owner.post(path, await logoBody(photo.jpeg()));
  const { body, headers } = await org.owner.call('GET', logoUrl);
  expect(headers.get('content-type')).toBe('image/png');
  expect(await sharp(body).metadata()).toMatchObject({ format: 'png', width: 256, height: 512 });
  expect(body.includes('marker')).toBe(false);
});

test('a file of exactly 1 MB is taken, also as a data URI, and gets a new address', async () => {
  const before = await org.owner.get(org.path);
  const data = `data:image/png;base64,${(await padded(2 ** 20)).toString('base64')}`;
  expect((await org.owner.post(path, { data })).logoUrl).not.toBe(before.logoUrl);
});

test.each<[string, () => Promise<Buffer> | Buffer, number, string]>([
  ['one byte over', () => padded(2 ** 20 + 1), 413, '1 MB or less, and this file is 1.1 MB'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'PNG or JPEG',
  ],
  ['a WebP', () => picture().webp().toBuffer(), 400, 'PNG or JPEG'],
  ['a cut-off PNG', async () => (await png()).subarray(0, 150), 400, 'damaged or cut off'],
  ['a signature alone', async () => (await png()).subarray(0, 8), 400, 'damaged or cut off'],
  ['a huge picture', () => picture(7000, 6000).png().toBuffer(), 400, '40 megapixels'],
])('%s is refused, and the logo stays', async (_, file, status, cause) => {
  const before = await org.owner.get(path);
  const reply = await upload(await file());
  expect([reply.status, reply.body.error.message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
  expect(await org.owner.get(path)).toEqual(before);
});

test('the report shows the logo until it is removed', async () => {
  const hasImage = async () =>
    (await org.owner.post(`${org.path}/reports`, last30Days(server.clock.now()))).includes(
      '/Subtype /Image',
    );
  expect(await hasImage()).toBe(true);
  expect(await org.owner.delete(path)).toMatchObject({ logoUrl: null });
  expect(await hasImage()).toBe(false);
  expect((await org.owner.call('GET', path)).status).toBe(404);
  const { items } = await org.owner.get(`${org.path}/audit?action=organization`);
  expect(items[0].summary).toBe('Removed the logo');
});
