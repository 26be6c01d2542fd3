import { hkdfSync } from 'node:crypto';
import type { Context } from '../../context';

type Purpose = 'access-token' | 'refresh-token' | 'sign-in-code' | 'credentials' | 'fingerprint';

/** A 256-bit key for one use, so that no use can stand in for another. */
export function keyFor({ secretKey }: Pick<Context, 'secretKey'>, purpose: Purpose): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, 'vuln-intel', purpose, 32));
}
