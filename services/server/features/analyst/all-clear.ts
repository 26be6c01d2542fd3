const EXPOSED = 'affect|impact|vulnerable|exposed|at risk|susceptible|concern';

const ALL_CLEAR = new RegExp(
  [
    `(?:\\b(?:not|never|no longer)|n['’]t)(?: \\w+){0,3} (?:${EXPOSED})`,
    `\\b(?:no|none|nothing)\\b(?: [\\w,]+){0,6} (?:${EXPOSED})`,
    `\\bun(?:affected|impacted|exposed)\\b|\\ball[ -]clear\\b|\\bin the clear\\b`,
    `\\bno (?:risk|exposure|threat|(?:further )?action|need to (?:patch|act|worry))\\b`,
    `(?:\\b(?:are|is)|['’]re)(?: \\w+)? (?:safe|secure|immune)\\b`,
  ].join('|'),
  'i',
);

const SENTENCE_END = /(?<=[.!?]\s|\n)/;

const soundsAllClear = (sentence: string) =>
  ALL_CLEAR.test(sentence.replace(/[*_]/g, '').replace(/\s+/g, ' '));

/**
 * Passes a model's reply on sentence by sentence. Asking a model not to give an all clear does not
 * stop it, so the first such sentence becomes `standing`, and later ones are dropped.
 */
export async function* withoutAllClear(
  pieces: AsyncIterable<string>,
  standing: string,
): AsyncGenerator<string> {
  let [pending, correction] = ['', standing];
  const checked = (sentence: string) => {
    if (!soundsAllClear(sentence)) return sentence;
    const replacement = correction + (/\s$/.exec(sentence)?.[0] ?? '');
    correction = '';
    return replacement;
  };
  for await (const piece of pieces) {
    const sentences = (pending + piece).split(SENTENCE_END);
    pending = sentences.pop() ?? '';
    yield* sentences.map(checked);
  }
  yield checked(pending);
}
