import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INTEGRATIONS } from './integrations';

const { endpoint, code_scanner: scanner, cloud } = INTEGRATIONS;

test('a key survives whatever a paste leaves around it', () => {
  const wrapping = fc.string({ unit: fc.constantFrom(...' \t\r\n"\'\u00A0\u200B\uFEFF“”') });
  const key = fc.stringMatching(/^[A-Za-z0-9+/=_.-]{1,80}$/);
  fc.assert(
    fc.property(wrapping, key, wrapping, (before, value, after) => {
      const pasted = before + value + after;
      expect(cloud.credentials.parse({ accessKeyId: pasted, secretAccessKey: pasted })).toEqual({
        accessKeyId: value,
        secretAccessKey: value,
      });
    }),
    { seed: 1 },
  );
});

test.each([
  [undefined, 'Enter the Client secret'],
  ['  ', 'Enter the Client secret'],
  ['two\nlines', 'holds a space or a character that no key has'],
  ['••••abcd', 'holds a space or a character that no key has'],
  ['x'.repeat(2001), 'longer than 2000 characters'],
])('refuses a bad secret, naming the cause (%#)', (clientSecret, message) => {
  const { error } = endpoint.credentials.safeParse({ clientId: 'id', clientSecret });
  expect(error?.issues).toMatchObject([
    { path: ['clientSecret'], message: expect.stringContaining(message) },
  ]);
});

test('a region is one of a list, as its console writes it', () => {
  expect(endpoint.region.parse(' US-GOV-1 ')).toBe('us-gov-1');
  expect(scanner.region.parse('SNYK-EU-01')).toBe('eu-01');
  expect(() => cloud.region.parse('https://elsewhere.example')).toThrow(/must be one of/);
});

test('filters have defaults, and a misspelt one is refused', () => {
  expect(endpoint.filters.parse(undefined)).toEqual({ spotlight: 'kev' });
  expect(scanner.filters.parse({ severities: ['Critical'] })).toEqual({
    severities: ['critical'],
    maturities: ['mature'],
  });
  expect(endpoint.filters.safeParse({ scope: 'all' }).success).toBe(false);
  expect(() => scanner.filters.parse({ severities: [], maturities: [] })).toThrow(/at least one/);
});
