import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accent, orgDomain, orgName, timeZone } from './org-fields';

const fields = { accent, orgDomain, orgName, timeZone };

test.each([
  ['orgName', '  Acme \t Corp\n', 'Acme Corp'],
  ['orgName', 'Ac\0me\u202e', 'Acme'],
  ['orgName', '🔒'.repeat(60), '🔒'.repeat(60)],
  ['orgName', '東京', '東京'],
  ['orgName', '🔒', undefined],
  ['orgName', ' \u200b\u200b ', undefined],
  ['orgDomain', ' @Acme.COM ', 'acme.com'],
  ['orgDomain', 'https://acme.co.uk/', 'acme.co.uk'],
  ['orgDomain', 'pat@acme.com.', 'acme.com'],
  ['orgDomain', ' ', null],
  ['orgDomain', 'acme', undefined],
  ['orgDomain', 'pat@', undefined],
  ['orgDomain', '*.acme.com', undefined],
  ['orgDomain', 'acme.com, acme.org', undefined],
  ['orgDomain', 'a@acme.com, b@acme.org', undefined],
  ['accent', ' 0F766E', '#0f766e'],
  ['accent', '#06c', '#0066cc'],
  ['accent', '#0f766', undefined],
  ['timeZone', 'america/new york', 'America/New_York'],
  ['timeZone', 'Asia/Kolkata', 'Asia/Kolkata'],
  ['timeZone', 'utc', 'UTC'],
  ['timeZone', '', undefined],
])('%s reads %j as %j', (field, typed, expected) => {
  expect(fields[field].safeParse(typed).data).toBe(expected);
});

test.each(Object.keys(fields))('what %s gives is taken again unchanged', (field) => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.domain(),
    fc.stringMatching(/^#?[\dA-F]{3,6}$/),
  );
  fc.assert(
    fc.property(typed, (text) => {
      const { success, data } = fields[field].safeParse(text);
      if (success) expect(fields[field].parse(data)).toBe(data);
    }),
    { seed: 1, numRuns: 500 },
  );
});
