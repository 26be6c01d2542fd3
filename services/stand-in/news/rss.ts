import { MINUTE, shift } from '@/lib/domain/time';
import type { InventedArticle } from './articles';
import { linkOf, type Site } from './sites';

const escape = (text: string): string => text.replace(/[&<>"]/g, (c) => `&#${c.charCodeAt(0)};`);

function dateOf({ offset = 0, twoDigitYear }: Site, date: Date): string {
  const minutes = Math.abs(offset);
  const hhmm = String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
  const written = shift(date, offset * MINUTE)
    .toUTCString()
    .replace('GMT', `${offset < 0 ? '-' : '+'}${hhmm}`);
  return twoDigitYear ? written.replace(/ \d\d(\d\d) /, ' $1 ') : written;
}

function textOf(site: Site, { title, body }: InventedArticle): string {
  const paragraphs = body.split('\n').map(escape);
  const html = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
  const description = (text = ''): string => `<description><![CDATA[${text}]]></description>`;
  switch (site.text) {
    case 'teaser':
      return description(`${paragraphs.join(' ')} [...]`);
    case 'wordpress':
      return description(`${html}<p>The post ${escape(title)} appeared first on ${site.name}.</p>`);
    case 'escaped':
      return `<description>${escape(html)}</description>`;
    case 'encoded':
      return `${description(paragraphs[0])}<content:encoded><![CDATA[${html}]]></content:encoded>`;
  }
}

export function rssOf(site: Site, articles: InventedArticle[]): string {
  const items = articles.map(
    (article) => `<item>
  <title>${escape(article.title)}</title>
  <link>${escape(linkOf(site, article.slug))}</link>
  <guid isPermaLink="false">/node/${escape(article.slug)}</guid>
  <pubDate>${dateOf(site, article.publishedAt)}</pubDate>
  <dc:creator>${escape(article.author ?? site.name)}</dc:creator>
  ${textOf(site, article)}
</item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:content="http://purl.org/rss/1.0/modules/content/">
<channel>
<title>${site.name}</title>
<link>https://${site.articles}/</link>
<description>Synthetic: every article in this feed is invented.</description>
${items.join('\n')}
</channel>
</rss>`;
}
