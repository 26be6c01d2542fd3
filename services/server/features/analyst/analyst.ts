import type { AnalystKind } from '@/lib/contract/analyst';
import type { CveDetail } from '@/lib/contract/cve-detail';
import type { Cve } from '@/lib/contract/cves';
import type { Finding } from '@/lib/contract/findings';
import type { Verdict } from '@/lib/contract/impact';
import type { Overview } from '../reports/overview';
import type { Scrubbed } from './scrub';

// All that an analyst can be given: public CVE data, enums, counts and scrubbed text. No field may
// hold an asset's name, an external id, or anything that a tool or a person wrote.

export type PublicCve = Pick<
  CveDetail,
  | 'id'
  | 'title'
  | 'description'
  | 'cvss'
  | 'epss'
  | 'isZeroDay'
  | 'exploitMaturity'
  | 'kevEntry'
  | 'vectorInWords'
  | 'affected'
  | 'fixes'
> & {
  /** The lists of products and fixes were cut short. */
  hasMoreFixes: boolean;
  reportedExploitedBy: string[];
  exploitsListedBy: string[];
  sources: string[];
};

export type FindingFacts = Pick<
  Finding,
  'tool' | 'kind' | 'tier' | 'severity' | 'exploitMaturity' | 'assetType' | 'status' | 'stale'
>;

/** A verdict's sentences are the server's own, made of counts and the tools' product names. */
export type CveFacts = {
  about: 'cve';
  cve: PublicCve;
  score: number;
  verdict: Pick<Verdict, 'state' | 'headline' | 'confidence'> & { gaps: string[] };
  finding: FindingFacts | null;
};

export type OrganizationFacts = Overview & {
  about: 'organization';
  topCves: Pick<Cve, 'id' | 'title' | 'score' | 'kev' | 'assetCount'>[];
};

export type Facts =
  | CveFacts
  | OrganizationFacts
  | { about: 'finding'; finding: FindingFacts }
  | { about: 'unknown_cve'; cveId: string };

export type AnalystInput = {
  facts: Facts;
  /** Oldest first. */
  earlier: { question: Scrubbed; reply: Scrubbed }[];
  question: Scrubbed;
};

export interface Analyst {
  kind: AnalystKind;
  /** The reply piece by piece. Throws unless the reply is whole. */
  answer(input: AnalystInput, signal: AbortSignal): AsyncIterable<string>;
}
