import { logoSizeProblem } from '@/lib/domain/logo';
import { ApiError } from '../../errors';

const SIGNATURES = ['89504e470d0a1a0a', 'ffd8ff'];
const MAX_MEGAPIXELS = 40;
const STORED_SIDE = 512;

const refusal = (message: string) => new ApiError('invalid_request', message);

/** The picture drawn anew as a small PNG, so that nothing else in the file is kept or served. */
export async function toLogo(file: Buffer): Promise<Buffer> {
  const tooLarge = logoSizeProblem(file.length);
  if (tooLarge) throw new ApiError('too_large', tooLarge);
  // Before sharp sees it, which would also parse SVG and several other formats.
  const head = file.toString('hex', 0, 8);
  if (!SIGNATURES.some((signature) => head.startsWith(signature)))
    throw refusal('The logo must be a PNG or JPEG image, and this file is neither');

  const { default: sharp } = await import('sharp');
  const damaged = () => Promise.reject(refusal('The image is damaged or cut off; save it again'));
  const image = sharp(file, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw refusal(
      `The logo must have at most ${MAX_MEGAPIXELS} megapixels, and is ${width} × ${height}`,
    );
  return image
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(damaged);
}
