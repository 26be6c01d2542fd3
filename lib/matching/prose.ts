import { lowerBound, MAX_VERSION_LENGTH, singleSpan, upperBound, type Span } from './span';

const MAX_LENGTH = 4000;

/** Wordings, longest first, and the sign that each stands for. */
const SIGNS: [RegExp, string][] = [
  [/^fixed in [^(]*\(affected ([^)]*)\)$/, '$1'],
  [
    /\b(and|or) (all )?(earlier|prior|below|before|older|lower|previous)\b(?! (to|than)\b| v?\d)/g,
    ' ⊣ ',
  ],
  [/\b(and|or) (all )?(later|above|newer|higher|after)\b(?! than\b| v?\d)/g, ' ⊢ '],
  [/\b(up )?to,? (but not including|but excluding|\(excluding\))/g, ' < '],
  [
    /\b(up )?to,? (and including|\(including\))|\b(less than|prior to) or equal to\b|<=|=<|≤/g,
    ' ≤ ',
  ],
  [/\b(prior to|before|below|(earlier|less|lower|older) than|fixed in)\b|</g, ' < '],
  [/\b(up to|through|thru|to)\b| [-–] /g, ' ≤ '],
  [/\b(starting (from|with|in|at)|from|since)\b|>=|=>|≥/g, ' ≥ '],
  [/\b(after|later than)\b|>/g, ' > '],
  [/\b((\d{1,9})\.[\w.]{1,30})-(?=v?\2\.\d)/g, '$1 ≤ '],
  [/(\d) (update|patch|sp|cu|build|hotfix|hf|beta|rc) ?(\d)/g, '$1-$2$3'],
  [/[,;\n]|\b(and|or)\b/g, ' , '],
  [
    /\b(all|versions?|releases?|affected|inclusive|lts|stable)\b|\bver\b\.?|\b(ver|id)(?=\d+\.\d)|=| \((ga|x64|x86|win64|(build|revision) ?-?[\w.]+)\)| (32|64)-?bit\b/g,
    ' ',
  ],
];

const VERSION = /^v?(\d[\w.+~*:-]*?)\.?$/;

/** Whether a whole field is one version and not words or a commit. */
export function isVersion(text: string): boolean {
  return (
    text.length <= MAX_VERSION_LENGTH &&
    VERSION.test(text.toLowerCase()) &&
    !/^[0-9a-f]{20,}$/i.test(text)
  );
}

function toTokens(text: string, productName: string): string[] {
  const signed = SIGNS.reduce(
    (rest, [wording, sign]) => rest.replace(wording, sign),
    text
      .toLowerCase()
      .replace(/[^\S\n]+/g, ' ')
      .trim(),
  );
  const ownWords = new Set(productName.toLowerCase().split(/\s+/));
  return signed.split(/\s+/).filter((word) => word && (isVersion(word) || !ownWords.has(word)));
}

/**
 * Reads ranges written in words or signs: "before 5.14.0", "2.6.9 and earlier", ">= 1.2, < 1.4",
 * lists. Words of `productName` are skipped; any other word makes the whole text unreadable (null).
 */
export function parseRanges(text: string, productName = ''): Span[] | null {
  if (text.length > MAX_LENGTH) return null;
  const spans: Span[] = [];
  let sign = '';
  let afterComma = false;
  for (const token of toTokens(text, productName)) {
    const last = spans[spans.length - 1];
    if (token === ',') {
      if (sign) return null;
      afterComma = true;
    } else if (token === '⊣' || token === '⊢') {
      if (!last?.to || sign) return null;
      spans[spans.length - 1] =
        token === '⊣'
          ? { from: null, ...upperBound(last.to, true) }
          : { from: last.from, to: null, toInclusive: false };
    } else if (['<', '≤', '>', '≥'].includes(token)) {
      if (sign) return null;
      sign = token;
    } else {
      const version = isVersion(token) ? VERSION.exec(token)?.[1] : undefined;
      if (!version) return null;
      if (sign === '<' || sign === '≤') {
        const isStart = last && (!last.to || (!afterComma && isOneRelease(last)));
        const start = isStart ? spans.pop() : undefined;
        spans.push({
          from: lowerBound(start?.from ?? undefined),
          ...(start?.fromExclusive && { fromExclusive: true }),
          ...upperBound(version, sign === '≤'),
        });
      } else if (sign) {
        const from = lowerBound(version);
        spans.push({
          from,
          ...(sign === '>' && { fromExclusive: true }),
          to: null,
          toInclusive: false,
        });
      } else spans.push(singleSpan(version));
      sign = '';
      afterComma = false;
    }
  }
  return sign || spans.length === 0 ? null : spans;
}

function isOneRelease(span: Span): boolean {
  return span.single !== undefined || span.to === `${span.from}.*`;
}
