import { clausesOf, type Clause } from './clauses';
import { sentencesOf, tidy } from './sentences';
import { anyOf, FLAWS, idsIn, words } from './vocabulary';

/** An article as plain text. A line break in `body` ends a paragraph, list item or table row. */
export type Article = { title: string; body: string };

export type Story = {
  title: string;
  headline: Clause[];
  /** The clauses of each sentence of the body. */
  sentences: Clause[][];
  /**
   * `digest`: unrelated stories under one headline. `round_up`: one vendor's batch of fixes, of
   * which the headline singles out a few. `review`: a look back over a period.
   */
  form: 'single' | 'round_up' | 'digest' | 'review';
};

/** How many sentences a writer takes to say what the story is about. */
export const OPENING_SENTENCES = 6;

const MAX_TITLE_CHARS = 500;
const DIGEST = anyOf(
  'recap|round-?up|newsletter|digest|weekly|in other news|(?:this|the) week in|week in review|threatsday|podcast|stormcast',
);
const REVIEW = anyOf(
  'in review|retrospective|look(?:ing)? back|lessons (?:from|learned)|trends|annual (?:report|review)|routinely exploited',
  `(?:top|most exploited) ${words(4)}${FLAWS}`,
  `20\\d\\d ${words(3)}review`,
  `20\\d\\d ${words(2)}(?:exploitation|threat|landscape) (?:analysis|report)`,
  `${FLAWS} ${words(3)}(?:of|in) 20\\d\\d(?! \\w)`,
);
const ROUND_UP = anyOf(
  'patch (?:tuesday|day)|(?:security|patch) update review',
  `(?:(?!20\\d\\d )\\d{2,4}\\+?|dozens of|hundreds of) (?:new |security )?(?:${FLAWS}|fixes|patches)`,
);

function formOf(title: string): Story['form'] {
  if (DIGEST.test(title)) return 'digest';
  if (ROUND_UP.test(title)) return 'round_up';
  return REVIEW.test(title) && idsIn(title).length === 0 ? 'review' : 'single';
}

export function readStory(article: Article): Story {
  const title = tidy(article.title.slice(0, MAX_TITLE_CHARS).replaceAll('\n', ' '));
  return {
    title,
    headline: clausesOf(title),
    sentences: sentencesOf(article.body).map(clausesOf),
    form: formOf(title),
  };
}
