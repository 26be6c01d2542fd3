import { isWebLink } from '../shared/fields';
import type { Entry } from './entries';
import { parseFeedDate } from './feed-date';
import { textOfHtml } from './html';

export type NewsArticle = { url: string; title: string; body: string; publishedAt: Date };

const MAX_ARTICLE_CHARS = 1_000_000;
/** The HTML parser slows with the square of the nesting, which this bounds. */
const MAX_TAGS = 40_000;
const MAX_TITLE_CHARS = 300;
const MAX_URL_CHARS = 2000;
const PAID_LABEL = /^(?:sponsored|advertorial|advertisement|partner content|paid content)\b/i;
const PAID_TITLE = /^[[(]?(?:sponsored|advertorial)(?: \w+)? ?[\]):|–-]/i;

export function isSponsored({ title, authors, categories }: Entry): boolean {
  return PAID_TITLE.test(title) || [...authors, ...categories].some((l) => PAID_LABEL.test(l));
}

/** Throws an error that names the cause. An entry with no date takes `firstSeen`. */
export function toArticle(entry: Entry, base: string, firstSeen: Date): NewsArticle {
  const url = entry.link ? URL.parse(entry.link, base) : null;
  if (!url || !isWebLink(url.href) || url.href.length > MAX_URL_CHARS)
    throw new Error('The item has no http or https link');
  if (entry.title.length + entry.body.length > MAX_ARTICLE_CHARS)
    throw new Error(`The item is over the limit of ${MAX_ARTICLE_CHARS} characters`);
  if (((entry.title + entry.body).match(/<[a-z]/gi)?.length ?? 0) > MAX_TAGS)
    throw new Error(`The item is over the limit of ${MAX_TAGS} HTML elements`);
  const date = entry.date ? parseFeedDate(entry.date) : firstSeen;
  if (!date) throw new Error(`The date "${entry.date?.slice(0, 60)}" cannot be read`);
  const title = [...textOfHtml(entry.title).replace(/\s+/g, ' ').trim()];
  return {
    url: url.href,
    title: title.slice(0, MAX_TITLE_CHARS).join(''),
    body: textOfHtml(entry.body),
    // CISA dates everything at noon, which can be hours ahead.
    publishedAt: date > firstSeen ? firstSeen : date,
  };
}
