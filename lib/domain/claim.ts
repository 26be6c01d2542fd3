import type { Affected } from '../matching/affected';
import type { SourceId } from './vocabulary';

export type CvssMetric = {
  version: '4.0' | '3.1' | '3.0' | '2.0';
  score: number;
  vector: string | null;
  author: 'nist' | 'cna' | 'other';
  /** Who scored it, for display. */
  provider: string;
};

export type KevEntry = {
  /** YYYY-MM-DD, as is `dueDate`. */
  dateAdded: string;
  dueDate: string | null;
  requiredAction: string;
  ransomware: boolean;
};

/** CISA's decision points, in lower case. */
export type Ssvc = {
  exploitation: 'none' | 'poc' | 'active' | null;
  automatable: 'yes' | 'no' | null;
  technicalImpact: 'partial' | 'total' | null;
};

/** `zero_day` is exploited before a patch existed; `exploited` is later, or at an unstated time. */
export type ExploitationKind = 'zero_day' | 'exploited' | 'mentioned';

/** What one source says about one CVE. Instants are ISO 8601 in UTC, as `toISOString` writes them. */
export type Claim = {
  cveId: string;
  /** Tells apart a source's several claims on one CVE (advisory id, module, link); otherwise ''. */
  ref: string;
  /** The version of the record. An older one never replaces a newer one. */
  updatedAt: string | null;
  /** Where a person reads it. */
  url: string;
  /** The source took this claim back. */
  withdrawn?: true;
  /** Only NVD and the CVE Program state this. */
  state?: 'published' | 'reserved' | 'rejected';
  /** The CVE's title. An article's or an exploit's goes in `report` or `exploit`. */
  title?: string;
  description?: string;
  /** When this source published its record of the CVE. */
  publishedAt?: string;
  cvss?: CvssMetric[];
  cwes?: string[];
  references?: { url: string; tags: string[] }[];
  affected?: Affected;
  /** A vendor's fixes: a version, a build, a KB number or an advisory. */
  fixes?: { product: string; fix: string; url?: string }[];
  kev?: KevEntry;
  ssvc?: Ssvc;
  /** Public exploit code or a check for it. */
  exploit?: { title: string; maturity: 'mature' | 'poc'; publishedAt: string | null };
  /** What an article, a vendor or an agency says of attacks, with the words that say it. */
  report?: {
    kind: ExploitationKind;
    at: string;
    title: string;
    sentence: string;
    /** It looks back at old attacks, so `at` does not date them. */
    retrospective?: true;
  };
};

/** A claim as it is kept. */
export type HeldClaim = Claim & {
  source: SourceId;
  /** When this version of it arrived. */
  seenAt: string;
  /** It was already old when its source was first read, so it alerts nobody. */
  historic: boolean;
};
