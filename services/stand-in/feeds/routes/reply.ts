import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

export type ServedFile = { body: Buffer; etag: string; type: string };
export type Query = Record<string, string | undefined>;

export const JSON_TYPE = 'application/json; charset=utf-8';

export function fileOf(content: string | Buffer, type = JSON_TYPE): ServedFile {
  const body = typeof content === 'string' ? Buffer.from(content) : content;
  return { body, type, etag: `"${createHash('sha1').update(body).digest('hex')}"` };
}

export function sendFile(reply: FastifyReply, { body, etag, type }: ServedFile): FastifyReply {
  reply.header('etag', etag);
  const unchanged = reply.request.headers['if-none-match'] === etag;
  return unchanged ? reply.status(304).send() : reply.type(type).send(body);
}

/** The first parameter that is unknown, or whose value does not fit its pattern. */
export function badParameter(
  request: FastifyRequest,
  patterns: Record<string, RegExp>,
): string | undefined {
  return Object.entries(request.query as Query).find(
    ([name, value]) => !patterns[name]?.test(String(value)),
  )?.[0];
}
