import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { keyFor, type Keyed } from './keys';

/** Sealed credentials open only for the organization and tool that they were sealed for. */
type CredentialsOwner = { orgId: string; tool: string };
type Credentials = Record<string, string>;

/** The credentials were sealed under another key or for another owner, or were altered. */
export class UnreadableCredentialsError extends Error {
  constructor() {
    super('The saved credentials cannot be read with this server’s key. Enter them again.');
  }
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const bindingOf = ({ orgId, tool }: CredentialsOwner) => Buffer.from(`${orgId}/${tool}`);

export function sealCredentials(ctx: Keyed, owner: CredentialsOwner, plain: Credentials): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(ctx, 'credentials'), nonce).setAAD(bindingOf(owner));
  const encrypted = Buffer.concat([cipher.update(JSON.stringify(plain)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64url');
}

export function openCredentials(ctx: Keyed, owner: CredentialsOwner, sealed: string): Credentials {
  const bytes = Buffer.from(sealed, 'base64url');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const tag = bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES);
  const encrypted = bytes.subarray(NONCE_BYTES + TAG_BYTES);
  try {
    const key = keyFor(ctx, 'credentials');
    const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(bindingOf(owner)).setAuthTag(tag);
    return JSON.parse(Buffer.concat([decipher.update(encrypted), decipher.final()]).toString());
  } catch {
    throw new UnreadableCredentialsError();
  }
}
