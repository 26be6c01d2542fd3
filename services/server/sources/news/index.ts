import { MINUTE } from '@/lib/domain/time';
import { latest } from '../shared/dates';
import { downloadIfChanged, MB, type FileVersion } from '../shared/download';
import type { Source } from '../source';
import { changesIn, type Seen } from './changes';
import { readEntries } from './entries';
import { NEWS_FEEDS, type NewsFeed } from './feeds';

type Cursor = { version: FileVersion; seen: Seen[] };

/** Full-text feeds run to a few megabytes, and some take 20 seconds to answer. */
const LIMITS = { maxBytes: 16 * MB, timeoutMs: MINUTE };

function newsSource({ url, ...site }: NewsFeed): Source<Cursor> {
  return {
    ...site,
    credit: `Headlines and quoted sentences are from ${site.name}, and link to the full article.`,
    revision: 1,
    async *pull(io, from) {
      const file = await downloadIfChanged(io, { url, ...LIMITS }, from?.version);
      if (!file) return;
      const entries = readEntries(file.text, new URL(url).host);
      const { seen, ...changes } = await changesIn(entries, from?.seen ?? [], {
        base: site.homepage,
        now: io.now(),
      });
      const newestAt = latest(seen.map(({ publishedAt }) => publishedAt));
      yield { ...changes, newestAt, next: { version: file.version, seen } };
    },
  };
}

export const NEWS_SOURCES: Source[] = NEWS_FEEDS.map(newsSource);
