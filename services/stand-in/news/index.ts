import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { NEWS_SOURCE_IDS } from '@/lib/domain/vocabulary';
import { fileOf, sendFile } from '../feeds/routes/reply';
import type { World } from '../world';
import { articlesOf, type InventedArticle, type SiteId } from './articles';
import { rssOf } from './rss';
import { linkOf, SITES } from './sites';

export type NewsOptions = { corpus?: string };

export type NewsControls = {
  /** Adds an article and returns its link. Posting a slug again edits that article. */
  post(article: Pick<InventedArticle, 'title' | 'body'> & Partial<InventedArticle>): string;
  /** Serves `body` as a site's whole feed; null ends that. */
  serve(site: SiteId, body: string | Buffer | null): void;
};

/** The latest recording whose name starts with the site's id. */
async function recorded(corpus: string, site: SiteId): Promise<Buffer | undefined> {
  const folder = path.join(corpus, 'news');
  const names = (await readdir(folder).catch(() => [])).sort();
  const name = names.findLast((file) => file.startsWith(`${site}-`) && file.endsWith('.xml'));
  return name ? readFile(path.join(folder, name)) : undefined;
}

export function registerNews(
  app: FastifyInstance,
  world: World,
  { corpus }: NewsOptions,
): NewsControls {
  const posted = new Map<string, InventedArticle>();
  const served = new Map<SiteId, string | Buffer | null>();

  function invented(site: SiteId): string {
    const all = [...(corpus ? [] : articlesOf(world, NEWS_SOURCE_IDS)), ...posted.values()];
    const bySlug = new Map(all.filter((one) => one.site === site).map((one) => [one.slug, one]));
    const newestFirst = [...bySlug.values()].sort(
      (a, b) => b.publishedAt.getTime() - a.publishedAt.getTime(),
    );
    return rssOf(SITES[site], newestFirst);
  }

  for (const site of NEWS_SOURCE_IDS) {
    app.get(`/${SITES[site].feed}`, async (_request, reply) => {
      const body =
        served.get(site) ?? (corpus ? await recorded(corpus, site) : undefined) ?? invented(site);
      return sendFile(reply, fileOf(body, 'application/rss+xml; charset=utf-8'));
    });
  }

  return {
    post({ site = 'bleepingcomputer', slug = `story-${posted.size + 1}`, ...article }) {
      const link = linkOf(SITES[site], slug);
      const publishedAt = article.publishedAt ?? posted.get(link)?.publishedAt ?? world.now();
      posted.set(link, { ...article, site, slug, publishedAt });
      return link;
    },
    serve: (site, body) => void served.set(site, body),
  };
}
