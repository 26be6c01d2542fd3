/** WCAG AA for body text. Colours here are written #RRGGBB. */
export const MIN_CONTRAST = 4.5;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const STEPS = 25;

function channel(colour: string, index: number): number {
  return parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
}

function luminance(colour: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channel(colour, index) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `from`, moved a `share` (0 to 1) of the way to `to`. */
export function mix(from: string, to: string, share: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(channel(from, index) * (1 - share) + channel(to, index) * share),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** White where it is readable on this ground, and otherwise black, which then always is. */
export function textOn(ground: string): string {
  return contrast(WHITE, ground) >= MIN_CONTRAST ? WHITE : BLACK;
}

/** The colour, darkened or lightened no more than is needed to read it on this ground. */
export function readableOn(ground: string, colour: string): string {
  const extreme = textOn(ground);
  for (let step = 0; step < STEPS; step++) {
    const candidate = mix(colour, extreme, step / STEPS);
    if (contrast(candidate, ground) >= MIN_CONTRAST) return candidate;
  }
  return extreme;
}
