import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '@/tests/support/server';
import { OperatorError } from '../../errors';
import { adoptSecretKey, checkSecretKey } from './key-check';

test('a wrong key is refused by name and changes nothing, until it is adopted', async () => {
  const { ctx, close } = await startServer();
  onTestFinished(close);
  const other = { ...ctx, secretKey: 'another-key-0123456789abcdef0123456789' };
  await checkSecretKey(ctx);

  const refusal = await checkSecretKey(other).catch((error) => error);
  expect(refusal).toBeInstanceOf(OperatorError);
  expect(refusal.message).toMatch(/^SECRET_KEY is not the key/);
  await checkSecretKey(ctx);

  await adoptSecretKey(other);
  await checkSecretKey(other);
  await expect(checkSecretKey(ctx)).rejects.toThrow(OperatorError);
});
