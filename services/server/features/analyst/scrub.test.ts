import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SUGGESTED_PROMPTS } from '@/lib/domain/analyst';
import { createScrubber } from './scrub';

const scrub = createScrubber({
  names: [
    'db-prod-7',
    'WEB01.eu.corp.example',
    'acme/payments-api',
    'acme/risk',
    'shop/checkout:2.4.1',
    'Zoë’s MacBook Pro',
    'build (nightly) *+',
    'db',
    '10.4.4.4',
    '東京サーバ',
  ],
  ids: ['issue-4711'],
});

test.each([
  ['is DB-PROD-7.corp.example exposed?', 'is [asset] exposed?'],
  ['db_prod_7, db prod 7, dbprod7 or DB‑PROD‑7.', '[asset], [asset], [asset] or [asset].'],
  ['ｄｂ-ｐｒｏｄ-７ and db-\u200bprod-7', '[asset] and [asset]'],
  [
    'https://db-prod-7[.]corp[.]example:8443/x?q=%20db-prod-7',
    'https://[asset]:8443/x?q=%20[asset]',
  ],
  ['CORP\\db-prod-7$ and db-prod-77', 'CORP\\[asset]$ and [asset]'],
  ['web01 or web01.other.example', '[asset] or [asset]'],
  ['acme/payments-api, or just payments-api', '[asset], or just [asset]'],
  ['shop/checkout:2.4.1 and checkout', '[asset] and [asset]'],
  ["ZOE'S MACBOOK PRO", '[asset]'],
  ['build nightly failed', '[asset] failed'],
  ['東京サーバは安全? dbは?', '[asset]は安全? [asset]は?'],
  ['ISSUE-4711 again', '[id] again'],
  ['10.1.2.3:22, 192.168.001.010, 10[.]0[.]0[.]1.', '[ip]:22, [ip], [ip].'],
  ['fe80::1, [2001:db8::8a2e:370:7334]:443, addr:2001:db8::1.', '[ip], [[ip]]:443, addr:[ip].'],
  ['ip-10-0-3-7.ec2.internal and i-0abc1234def567890', '[ip] and [id]'],
  ['arn:aws:lambda:us-east-1:123456789012:function:pay?', '[arn]?'],
  ['mail Some.One+x@acme-test.dev.', 'mail [e-mail].'],
  [`${'ab12'.repeat(8)}_${'cd34'.repeat(8)} 3F2504E0-4F89-11D3-9A0C-0305E82C3301`, '[id] [id]'],
])('%s', (typed, sent) => expect(scrub(typed)).toBe(sent));

test.each([
  'Does CVE-2024-3400 affect 115.0.5790.170, or lodash@4.17.21?',
  'Any feedback on the 10 brisk changes at 10:30:15 in std::vector?',
  ...SUGGESTED_PROMPTS.map(({ message }) => message),
])('leaves alone: %s', (typed) => expect(scrub(typed)).toBe(typed));

test('no name survives, whatever its case, separators and surroundings', () => {
  const word = fc.stringMatching(/^[a-zé]{2,8}\d{0,3}$/);
  const separator = fc.constantFrom('-', '_', '.', '/', ' ');
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1, maxLength: 4 }),
      separator,
      separator,
      fc.string(),
      fc.string(),
      (words, stored, typed, before, after) => {
        const name = words.join(typed).toUpperCase();
        const sent = createScrubber({ names: [words.join(stored)], ids: [] })(
          `${before} «${name}» ${after}`,
        );
        expect(sent).toContain('[');
        expect(sent).not.toContain(`«${name}`);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
