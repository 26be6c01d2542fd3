import type { SiteId } from './articles';

/** How one site writes its feed. */
export type Site = {
  name: string;
  /** Host and path of the feed. */
  feed: string;
  /** Articles are at `https://<articles>/<slug>/`. */
  articles: string;
  /** `teaser` is plain CDATA, `wordpress` adds a footer, `escaped` and `encoded` hold the full text. */
  text: 'teaser' | 'wordpress' | 'escaped' | 'encoded';
  /** Minutes east of UTC in its dates. */
  offset?: number;
  twoDigitYear?: true;
};

export const SITES: Record<SiteId, Site> = {
  cisa: {
    name: 'All CISA Advisories',
    feed: 'www.cisa.gov/cybersecurity-advisories/all.xml',
    articles: 'www.cisa.gov/news-events/alerts',
    text: 'escaped',
    twoDigitYear: true,
  },
  bleepingcomputer: {
    name: 'BleepingComputer',
    feed: 'www.bleepingcomputer.com/feed/',
    articles: 'www.bleepingcomputer.com/news/security',
    text: 'teaser',
    offset: -240,
  },
  thehackernews: {
    name: 'The Hacker News',
    feed: 'feeds.feedburner.com/TheHackersNews',
    articles: 'thehackernews.com/2099/01',
    text: 'teaser',
    offset: 330,
  },
  securityweek: {
    name: 'SecurityWeek',
    feed: 'www.securityweek.com/feed/',
    articles: 'www.securityweek.com',
    text: 'wordpress',
  },
  rapid7: {
    name: 'Rapid7 Blog',
    feed: 'www.rapid7.com/rss.xml',
    articles: 'www.rapid7.com/blog/post',
    text: 'encoded',
  },
  tenable: {
    name: 'Tenable Blog',
    feed: 'www.tenable.com/blog/cyber-exposure-alerts/feed',
    articles: 'www.tenable.com/blog',
    text: 'escaped',
    offset: -300,
  },
  talos: {
    name: 'Cisco Talos Blog',
    feed: 'blog.talosintelligence.com/rss/',
    articles: 'blog.talosintelligence.com',
    text: 'encoded',
  },
  unit42: {
    name: 'Unit 42',
    feed: 'unit42.paloaltonetworks.com/feed/',
    articles: 'unit42.paloaltonetworks.com',
    text: 'wordpress',
  },
  googleti: {
    name: 'Threat Intelligence',
    feed: 'cloudblog.withgoogle.com/topics/threat-intelligence/rss/',
    articles: 'cloud.google.com/blog/topics/threat-intelligence',
    text: 'escaped',
  },
};

export const linkOf = (site: Site, slug: string): string => `https://${site.articles}/${slug}/`;
