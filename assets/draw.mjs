// Draws the app's icons: `node assets/draw.mjs`. The mark is a shield cut into ranked bars.
import { Buffer } from 'node:buffer';
import path from 'node:path';
import sharp from 'sharp';

const SHIELD = 'M50 8 86 20v28c0 21-14 37-36 46C28 85 14 69 14 48V20z';
const BARS = [
  [31, 40],
  [45, 28],
  [59, 16],
].map(([y, width]) => `<rect x="30" y="${y}" width="${width}" height="8" rx="4" fill="#000"/>`);

function draw(file, size, { scale, ground = 'none', radius = 0 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <mask id="mark"><path d="${SHIELD}" fill="#fff"/>${BARS.join('')}</mask>
    <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>
    </g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground !== 'none' && radius === 0) image.removeAlpha();
  return image.png().toFile(path.join(import.meta.dirname, file));
}

await draw('icon.png', 1024, { scale: 0.68, ground: '#14171C' });
await draw('mark.png', 1024, { scale: 0.5 });
await draw('favicon.png', 192, { scale: 0.74, ground: '#14171C', radius: 22 });
