import type { NEWS_SOURCE_IDS } from '@/lib/domain/vocabulary';

export type NewsFeed = {
  id: (typeof NEWS_SOURCE_IDS)[number];
  name: string;
  homepage: string;
  /** RSS or Atom. Trailing slashes matter to these sites. */
  url: string;
};

export const NEWS_FEEDS: NewsFeed[] = [
  {
    id: 'cisa',
    name: 'CISA advisories',
    homepage: 'https://www.cisa.gov/news-events/cybersecurity-advisories',
    url: 'https://www.cisa.gov/cybersecurity-advisories/all.xml',
  },
  {
    id: 'bleepingcomputer',
    name: 'BleepingComputer',
    homepage: 'https://www.bleepingcomputer.com/',
    url: 'https://www.bleepingcomputer.com/feed/',
  },
  {
    id: 'thehackernews',
    name: 'The Hacker News',
    homepage: 'https://thehackernews.com/',
    url: 'https://feeds.feedburner.com/TheHackersNews',
  },
  {
    id: 'securityweek',
    name: 'SecurityWeek',
    homepage: 'https://www.securityweek.com/',
    url: 'https://www.securityweek.com/feed/',
  },
  {
    id: 'rapid7',
    name: 'Rapid7',
    homepage: 'https://www.rapid7.com/blog/',
    url: 'https://www.rapid7.com/rss.xml',
  },
  {
    id: 'tenable',
    name: 'Tenable',
    homepage: 'https://www.tenable.com/blog',
    url: 'https://www.tenable.com/blog/cyber-exposure-alerts/feed',
  },
  {
    id: 'talos',
    name: 'Cisco Talos',
    homepage: 'https://blog.talosintelligence.com/',
    url: 'https://blog.talosintelligence.com/rss/',
  },
  {
    id: 'unit42',
    name: 'Unit 42',
    homepage: 'https://unit42.paloaltonetworks.com/',
    url: 'https://unit42.paloaltonetworks.com/feed/',
  },
  {
    id: 'googleti',
    name: 'Google Threat Intelligence',
    homepage: 'https://cloud.google.com/blog/topics/threat-intelligence',
    url: 'https://cloudblog.withgoogle.com/topics/threat-intelligence/rss/',
  },
];
