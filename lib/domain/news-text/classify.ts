import type { ExploitationKind } from '../claim';
import { attribute } from './attribution';
import { looksBack } from './retrospective';
import { excerpt } from './sentences';
import { readStory, type Article } from './story';
import { headlineFor, subjectsOf } from './subjects';
import { unnamedZeroDay } from './unnamed';
import { completion, weigh } from './verdict';

export type CveReading = {
  cveId: string;
  kind: ExploitationKind;
  /** The words that say it. */
  sentence: string;
  /** The article recalls old attacks. */
  retrospective: boolean;
};

export type Reading = {
  cves: CveReading[];
  /** The evidence, when the article reports an exploited zero-day and names no CVE at all. */
  unnamedZeroDay: string | null;
};

/** What an article says of attacks on each CVE that it names. */
export function classifyArticle(article: Article & { publishedAt: Date }): Reading {
  const story = readStory(article);
  const attribution = attribute(story);
  const { said, lead } = attribution;
  if (said.size === 0) return { cves: [], unnamedZeroDay: unnamedZeroDay(story, lead) };

  const subjects = new Set(subjectsOf(story, attribution));
  const opening = story.form === 'digest' ? [] : [...story.headline, ...lead];
  const year = article.publishedAt.getUTCFullYear();
  const cves = [...said].map(([cveId, own]): CveReading => {
    const isSubject = subjects.has(cveId);
    const shared = isSubject
      ? [...headlineFor(story, cveId), ...lead]
      : completion(own, opening, story.form === 'round_up');
    const verdict = weigh(own, shared);
    return {
      cveId,
      kind: verdict.kind,
      sentence: excerpt(verdict.evidence?.sentence ?? story.title, cveId),
      retrospective: looksBack(story, year, { cveId, verdict, isSubject, cveCount: said.size }),
    };
  });
  return { cves, unnamedZeroDay: null };
}
