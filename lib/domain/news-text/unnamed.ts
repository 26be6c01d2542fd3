import type { Clause } from './clauses';
import { excerpt } from './sentences';
import type { Story } from './story';
import { weigh } from './verdict';
import { anyOf, words, ZERO_DAY } from './vocabulary';

/** Headlines of advice, sales, statistics and the exploit trade, which report no one flaw. */
const NOT_AN_INCIDENT = anyOf(
  '^(?:how|why|what|when|is|are|can|do)|how to|webinar|e-?book|white ?paper|guide|tips|ways to|best practices',
  '(?:stop|prevent|defend|protect|prepar|surviv|combat)(?:s|e|ing)? (?:against |for |from |your |the next )+',
  `(?:stops?|stopping|prevents?|preventing) ${words(1)}${ZERO_DAY}s?`,
  'launch(?:es)? (?:\\w+ ){0,3}(?:platform|product|service|program)|unveils|introduc(?:es|ing)|raises \\$\\S+|funding|acquires',
  'bount(?:y|ies)|brokers?|sentenced|pleads?|charged|jailed|sanction(?:s|ed)|sell(?:s|ing)|sold|for sale',
  `\\d{2,} ${ZERO_DAY}s|\\d+%|percent|survey|study`,
);

/** The sentence by which a story with no CVE id reports an exploited zero-day, or null. */
export function unnamedZeroDay(story: Story, lead: Clause[]): string | null {
  if (story.form === 'digest' || story.form === 'review') return null;
  if (NOT_AN_INCIDENT.test(story.title)) return null;
  const headline = story.headline.filter(({ background }) => !background);
  const { kind, evidence } = weigh([...headline, ...lead], []);
  if (kind !== 'zero_day' || !evidence) return null;
  // Deeper in the text the word is often said in general, of an attacker's habits.
  const isTheNews =
    headline.some(({ cues }) => cues.zeroDay) ||
    (evidence.cues.attacked && story.sentences.slice(0, 2).flat().includes(evidence));
  return isTheNews ? excerpt(evidence.sentence) : null;
}
