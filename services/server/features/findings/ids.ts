import { hash } from 'node:crypto';

function digestOf(parts: unknown[]): string {
  return hash('sha256', JSON.stringify(parts), 'hex');
}

/** A UUID (version 8) that follows from its parts, so that a sync needs no look-up to find a row. */
export function derivedId(...parts: unknown[]): string {
  const hex = digestOf(parts);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** 52 bits of a hash, which a number holds exactly. */
export function fingerprint(...parts: unknown[]): number {
  return parseInt(digestOf(parts).slice(0, 13), 16);
}
