import { foldDashes } from '../cve-id';

/** Longer runs (tables, code, text with no stops) are cut, so that every rule works on short input. */
const MAX_SENTENCE_CHARS = 1500;

const INVISIBLE = /[\u00AD\u200B-\u200D\u2060\uFEFF]/g;
const LOOSE_ID = /\bCVE\)?[ :_-]{0,3}((?:19|20)\d\d)[ _-]{1,3}(\d{4,19})\b/gi;
/** WordPress repeats the headline in a footer, where it would pass for a second statement. */
const FOOTER = /\bThe post .{1,400} (?:appeared first|first appeared) on .{1,120}$/gm;
const FOOTNOTE_MARK = /\[\d{1,3}\]/g;
const SENTENCE_END =
  /(?<=[.!?…]["'”’)\]]?) (?<!\b(?:[A-Z]|Inc|Corp|Ltd|Co|vs|e\.g|i\.e|Mr|Dr|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\. )(?=["“'‘([]?[A-Z0-9]|[a-z][A-Z])| (?=Table \d+[:.])|\n/;
const PIECE = new RegExp(`\\S.{0,${MAX_SENTENCE_CHARS}}(?= |$)|\\S{1,${MAX_SENTENCE_CHARS}}`, 'g');

/** Single spaces, plain hyphens and canonical ids. Line breaks stay: they end a paragraph. */
export function tidy(text: string): string {
  return foldDashes(text.replace(INVISIBLE, '').replace(/ [–—] /g, ' - '))
    .replace(/[^\S\n]+/g, ' ')
    .replace(LOOSE_ID, 'CVE-$1-$2')
    .trim();
}

export function sentencesOf(text: string): string[] {
  return tidy(text)
    .replace(FOOTER, '')
    .replace(FOOTNOTE_MARK, '')
    .split(SENTENCE_END)
    .flatMap((sentence) => sentence.trim().match(PIECE) ?? []);
}

const MAX_EXCERPT_CHARS = 400;

/** A sentence short enough to quote; of a long one, the part around `focus`. */
export function excerpt(sentence: string, focus = ''): string {
  if (sentence.length <= MAX_EXCERPT_CHARS) return sentence;
  const latest = sentence.length - MAX_EXCERPT_CHARS;
  const from = Math.max(0, Math.min(latest, sentence.indexOf(focus) - MAX_EXCERPT_CHARS / 2));
  const part = sentence
    .slice(from, from + MAX_EXCERPT_CHARS)
    .replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');
  return `${from > 0 ? '…' : ''}${part}${from < latest ? '…' : ''}`;
}
