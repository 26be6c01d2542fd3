import type { Analyst, AnalystInput, Facts } from '../analyst';
import { cveNamedIn } from '../named-cve';
import { standingOf } from '../standing';
import { cveAnswers } from './cve';
import { findingAnswers } from './finding';
import { organizationAnswers } from './organization';
import type { Answers, Line, Topic } from './wording';

const CUES: [Topic, RegExp][] = [
  ['brief', /\b(?:brief|leadership|summar|overview|explain|executive|board|tell me about)/i],
  ['risk', /\b(?:risk|exploit|attack|danger|sever|serious|urgent|epss|cvss|kev\b|zero.day)/i],
  ['remediation', /\b(?:remediat|fix|patch|mitigat|up(?:grad|dat)|workaround|should \w+ do)/i],
  ['exposure', /\b(?:expos|affect|vulnerable|impact|safe\b|assets?\b|hosts?\b|environment)/i],
];

const CANNOT_ANSWER =
  'I cannot answer that. I follow fixed rules, and can give a leadership brief, the exploitation risk, remediation steps, or whether your assets match a CVE.';

function answersFor(facts: Exclude<Facts, { about: 'unknown_cve' }>): Answers {
  if (facts.about === 'cve') return cveAnswers(facts);
  return facts.about === 'finding' ? findingAnswers(facts.finding) : organizationAnswers(facts);
}

function paragraphsFor({ facts, question }: AnalystInput): Line[] {
  if (facts.about === 'unknown_cve') return [standingOf(facts)];
  const answers = answersFor(facts);
  const topics = CUES.filter(([, cue]) => cue.test(question));
  if (topics.length > 0) return topics.flatMap(([topic]) => answers[topic]);
  return cveNamedIn(question) ? answers.brief : [CANNOT_ANSWER];
}

/** The default analyst. It needs no model, and nothing leaves the server. */
export const ruleAnalyst: Analyst = {
  kind: 'rules',
  async *answer(input) {
    const paragraphs = [...new Set(paragraphsFor(input).filter(Boolean))];
    yield* paragraphs.map((paragraph, index) => `${index > 0 ? '\n\n' : ''}${paragraph}`);
  },
};
