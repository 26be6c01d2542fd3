import type { Story } from './story';
import type { Verdict } from './verdict';
import { anyOf } from './vocabulary';

/** A piece that names this many CVEs is a survey of the past, unless it covers a batch of fixes. */
const SURVEY_SIZE = 8;

const LOOKS_BACK = anyOf(
  'last year|earlier this year|(?:months|years) ago|in the past|historically|previously (?:exploited|used|abused)',
);
const PRESENT = anyOf('new|newly|now|today|this week|currently|ongoing|being|actively');

type Mention = { cveId: string; verdict: Verdict; isSubject: boolean; cveCount: number };

/** Whether the article recalls old attacks, so that its date says nothing of when they began. */
export function looksBack(story: Story, year: number, mention: Mention): boolean {
  const { kind, evidence } = mention.verdict;
  if (kind === 'mentioned' || !evidence) return false;
  if (story.form === 'review' || evidence.background) return true;
  const age = year - Number(mention.cveId.slice(4, 8));
  const recalls =
    LOOKS_BACK.test(evidence.text) ||
    Number(/\b(?:in|during) (?:\w+[ -])?(20\d\d)\b/i.exec(evidence.text)?.[1]) < year;
  // An old flaw can come under attack today, but its time as a zero-day is long past.
  if (mention.isSubject)
    return kind === 'zero_day' && (age > 1 || (age > 0 && LOOKS_BACK.test(evidence.text)));
  if (recalls || (kind === 'zero_day' && age > 1)) return true;
  if (story.form !== 'single' || PRESENT.test(evidence.text)) return false;
  return age > 0 || mention.cveCount >= SURVEY_SIZE;
}
