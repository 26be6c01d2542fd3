import { parseFeed, type AtomFeed, type RssFeed } from 'feedsmith';
import { UpstreamError } from '../../net/upstream-error';

/** An RSS item or an Atom entry, as written. `title` and `body` are HTML. */
export type Entry = {
  guid?: string;
  link?: string;
  title: string;
  body: string;
  date?: string;
  authors: string[];
  categories: string[];
};

const MAX_ENTRIES = 1000;
/** The parser accepts a document that stops halfway, which would pass for a shorter feed. */
const CLOSED = /<\/(?:\w+:)?(?:rss|feed)\s*>/i;

/** The full text when there is one, after the teaser unless it repeats it. */
function bodyOf(teaser = '', full = ''): string {
  return full.includes(teaser.slice(0, 60)) ? full : `<div>${teaser}</div>${full}`;
}

function fromRss(item: RssFeed.Item<string>): Entry {
  const guid = item.guid?.value;
  return {
    guid,
    link:
      item.feedburner?.origLink ??
      item.link ??
      (item.guid?.isPermaLink === false ? undefined : guid),
    title: item.title ?? '',
    body: bodyOf(item.description, item.content?.encoded),
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.updated,
    authors: [...(item.dc?.creators ?? []), ...(item.authors ?? []).map(({ name }) => name ?? '')],
    categories: (item.categories ?? []).map(({ name }) => name ?? ''),
  };
}

function fromAtom(entry: AtomFeed.Entry<string>): Entry {
  return {
    guid: entry.id,
    link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    title: entry.title?.value ?? '',
    body: bodyOf(entry.summary?.value, entry.content?.value),
    date: entry.published ?? entry.updated,
    authors: (entry.authors ?? []).map(({ name }) => name ?? ''),
    categories: (entry.categories ?? []).map(({ term }) => term ?? ''),
  };
}

function parse(xml: string): Entry[] | null {
  try {
    const { format, feed } = parseFeed(xml);
    if (format === 'rss') return (feed.items ?? []).map(fromRss);
    return format === 'atom' ? (feed.entries ?? []).map(fromAtom) : null;
  } catch {
    return null;
  }
}

/** Fails for anything but a whole RSS or Atom document. Declared entities are never expanded. */
export function readEntries(xml: string, host: string): Entry[] {
  const refuse = (problem: string): never => {
    throw new UpstreamError('bad-response', `The reply from ${host} ${problem}`);
  };
  const entries = CLOSED.test(xml) ? parse(xml) : null;
  if (!entries) {
    const isPage = /<(?:!doctype html|html)\b/i.test(xml.slice(0, 500));
    return refuse(isPage ? 'is a web page, not a feed' : 'is not a complete RSS or Atom feed');
  }
  if (entries.length > MAX_ENTRIES) refuse(`is over the limit of ${MAX_ENTRIES} items`);
  return entries;
}
