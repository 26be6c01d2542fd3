import { expect, test } from 'vitest';
import { withoutAllClear } from './all-clear';

async function passed(text: string) {
  async function* letters() {
    yield* text;
  }
  let result = '';
  for await (const piece of withoutAllClear(letters(), 'VERDICT.')) result += piece;
  return result;
}

test.each([
  'You are not affected.',
  'Your systems aren’t currently vulnerable!',
  'The company is **not** impacted.',
  'It does not affect your environment.',
  'None of your assets are exposed.',
  'Your fleet is unaffected.',
  "You're safe.",
  'No action is needed.',
])('"%s" gives way to the verdict', async (claim) => {
  expect(await passed(`It is on KEV. ${claim} Patch soon.`)).toBe(
    'It is on KEV. VERDICT. Patch soon.',
  );
});

test('the verdict is given once, and other text passes as it is', async () => {
  expect(await passed('Not affected.\nAll clear')).toBe('VERDICT.\n');
  const plain = 'Versions before 7.2.6 are affected.\n\n1. Do not wait. No match in 48 assets.';
  expect(await passed(plain)).toBe(plain);
});
