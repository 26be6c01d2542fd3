import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openCredentials, sealCredentials, UnreadableCredentialsError } from './secrets';

const key = { secretKey: 'k'.repeat(32) };
const owner = { orgId: 'org-a', tool: 'endpoint' };
const plain = { clientId: 'id', clientSecret: 'marker-secret' };

test('any credentials come back as they were sealed', () => {
  fc.assert(
    fc.property(fc.record({ token: fc.string({ unit: 'binary' }) }), (credentials) => {
      expect(openCredentials(key, owner, sealCredentials(key, owner, credentials))).toEqual(
        credentials,
      );
    }),
    { seed: 1 },
  );
});

test('the sealed text hides them, and differs each time', () => {
  const sealed = sealCredentials(key, owner, plain);
  expect(Buffer.from(sealed, 'base64url').includes('marker-secret')).toBe(false);
  expect(sealed).not.toBe(sealCredentials(key, owner, plain));
});

test.each([
  ['key', { secretKey: 'x'.repeat(32) }, owner],
  ['organization', key, { ...owner, orgId: 'org-b' }],
  ['tool', key, { ...owner, tool: 'cloud' }],
])('they do not open for another %s', (_, otherKey, otherOwner) => {
  const sealed = sealCredentials(key, owner, plain);
  expect(() => openCredentials(otherKey, otherOwner, sealed)).toThrow(UnreadableCredentialsError);
});

test('a change to any byte, or a cut at any length, is noticed', () => {
  const bytes = Buffer.from(sealCredentials(key, owner, plain), 'base64url');
  for (let at = 0; at < bytes.length; at++) {
    const changed = Buffer.from(bytes.map((byte, n) => (n === at ? byte ^ 1 : byte)));
    for (const damaged of [changed, bytes.subarray(0, at)]) {
      expect(() => openCredentials(key, owner, damaged.toString('base64url'))).toThrow(
        UnreadableCredentialsError,
      );
    }
  }
});
