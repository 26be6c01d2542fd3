import { DAY, HOUR, shift } from '@/lib/domain/time';
import type { NEWS_SOURCE_IDS } from '@/lib/domain/vocabulary';
import type { InventedCve, World } from '../world';

export type SiteId = (typeof NEWS_SOURCE_IDS)[number];

export type InventedArticle = {
  site: SiteId;
  /** The last part of its link, and its identity. */
  slug: string;
  title: string;
  /** Plain text. A line break ends a paragraph. */
  body: string;
  publishedAt: Date;
  author?: string;
};

const KEV_NEWS_DAYS = 30;
/** The newest generated CVEs come first, so older ones need no look. */
const GENERATED_IN_THE_NEWS = 2000;
const RESEARCH_SITES: SiteId[] = ['rapid7', 'tenable', 'talos', 'unit42', 'googleti'];

const nameOf = (cve: InventedCve): string => `${cve.vendor} ${cve.product}`;
const flawOf = (cve: InventedCve): string =>
  `${cve.id} (${cve.weakness.toLowerCase()}) affects ${nameOf(cve)}${cve.fixedIn ? ` before ${cve.fixedIn}` : ''}.`;

function zeroDayStories(cve: InventedCve, publishedAt: Date): InventedArticle[] {
  const slug = `${cve.id.toLowerCase()}-zero-day`;
  return [
    {
      site: 'bleepingcomputer',
      slug,
      publishedAt,
      title: `${cve.vendor} warns of ${cve.product} zero-day exploited in attacks`,
      body: `Attackers exploited ${cve.id} in ${nameOf(cve)} as a zero-day, the vendor says.`,
    },
    {
      site: 'rapid7',
      slug,
      publishedAt,
      title: `${cve.id}: ${nameOf(cve)} Exploited in the Wild`,
      body: `${flawOf(cve)}\nThe vulnerability was exploited before a patch was available.\nReview exposed systems for signs of compromise.`,
    },
  ];
}

function kevStories(cve: InventedCve, publishedAt: Date): InventedArticle[] {
  const slug = `${cve.id.toLowerCase()}-exploited`;
  return [
    {
      site: 'cisa',
      slug,
      publishedAt,
      title: 'CISA Adds One Known Exploited Vulnerability to Catalog',
      body: `The catalog has a new entry, based on evidence of active exploitation:\n${flawOf(cve)}`,
    },
    {
      site: cve.cvss !== null && cve.cvss >= 9 ? 'thehackernews' : 'securityweek',
      slug,
      publishedAt,
      title: `${nameOf(cve)} Flaw Under Active Exploitation`,
      body: `Threat actors are exploiting ${cve.id} against ${nameOf(cve)} installations.`,
    },
  ];
}

function* newsworthy(world: World): Iterable<InventedCve> {
  let left = world.written.size + GENERATED_IN_THE_NEWS;
  for (const cve of world.all()) {
    if (left-- === 0) return;
    if (!cve.rejected) yield cve;
  }
}

function analysis(site: SiteId, cve: InventedCve): InventedArticle {
  return {
    site,
    slug: `${cve.id.toLowerCase()}-analysis`,
    publishedAt: cve.publishedAt,
    title: `A closer look at ${cve.id} in ${nameOf(cve)}`,
    body: `${flawOf(cve)}\nAn attacker could exploit it with a crafted request.`,
  };
}

/** What the sites have written about the world as it is now. */
export function articlesOf(world: World, sites: readonly SiteId[]): InventedArticle[] {
  const articles: InventedArticle[] = sites.map((site) => ({
    site,
    slug: 'keeping-an-asset-inventory',
    publishedAt: shift(world.startedAt, -6 * HOUR),
    title: 'Keeping an asset inventory current',
    body: 'Teams that know what they run respond faster.',
  }));
  const kevSince = shift(world.startedAt, -KEV_NEWS_DAYS * DAY);
  const researchers = [...RESEARCH_SITES];
  for (const cve of newsworthy(world)) {
    if (cve.zeroDayReportedAt) articles.push(...zeroDayStories(cve, cve.zeroDayReportedAt));
    if (cve.kevAddedAt && cve.kevAddedAt > kevSince)
      articles.push(...kevStories(cve, cve.kevAddedAt));
    const site = world.written.has(cve.id) ? undefined : researchers.pop();
    if (site) articles.push(analysis(site, cve));
  }
  if (world.written.has('CVE-2099-0001')) {
    articles.push({
      site: 'securityweek',
      slug: 'halvern-mail-gateway-zero-day',
      publishedAt: shift(world.startedAt, -3 * HOUR),
      title: 'Halvern Mail Gateway Zero-Day Exploited in Attacks',
      body: 'The vendor is working on a fix and has not yet requested an identifier for the flaw.',
    });
  }
  return articles;
}
