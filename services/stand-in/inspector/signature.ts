import { createHash, createHmac } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../vendors';
import type { InspectorTenant } from './tenant';

const AUTHORIZATION =
  /^AWS4-HMAC-SHA256 Credential=([^/]+)\/(\S+), SignedHeaders=(\S+), Signature=(\w+)$/;

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const hmac = (key: string | Buffer, text: string) =>
  createHmac('sha256', key).update(text).digest();

/** The account whose key signed the request, by Signature Version 4, for the real host and path. */
export function signer(
  tenants: InspectorTenant[],
  region: string,
  { headers, url, body }: FastifyRequest,
): InspectorTenant {
  const [, keyId, scope = '', signed = '', signature] =
    AUTHORIZATION.exec(headers.authorization ?? '') ?? [];
  const tenant = tenants.find(({ connection }) => connection.credentials.accessKeyId === keyId);
  if (!tenant) {
    const message = 'The security token included in the request is invalid.';
    throw new Refusal(403, message, 'UnrecognizedClientException');
  }

  const [, host, ...path] = url.split('/');
  const lines = signed
    .split(';')
    .map((name) => `${name}:${name === 'host' ? host : headers[name]}`);
  const canonical = ['POST', `/${path.join('/')}`, '', ...lines, '', signed, sha256(String(body))];
  const time = String(headers['x-amz-date']);
  const key = [time.slice(0, 8), region, 'inspector2', 'aws4_request'].reduce<string | Buffer>(
    hmac,
    `AWS4${tenant.connection.credentials.secretAccessKey}`,
  );
  const toSign = ['AWS4-HMAC-SHA256', time, scope, sha256(canonical.join('\n'))].join('\n');
  if (hmac(key, toSign).toString('hex') !== signature) {
    const message =
      'The request signature we calculated does not match the signature you provided.';
    throw new Refusal(403, message, 'InvalidSignatureException');
  }
  return tenant;
}
