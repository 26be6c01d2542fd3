import type { Platform } from '../platforms';
import type { Span } from '../span';

/** In order of trust. `named` gives a product's name and nothing more. */
export const AUTHORS = ['cna', 'advisory', 'nvd', 'adp', 'named'] as const;
export type Author = (typeof AUTHORS)[number];

export type Named = { vendor: string; product: string };

/** What one author says of one product, whatever the shape of the record. */
export type Statement = {
  author: Author;
  vendor: string;
  product: string;
  /** The same product by its package name or CPE. */
  otherNames: Named[];
  /** Set for a library or plug-in; `rpm` for a distribution's own build. */
  ecosystem: string | null;
  /** Empty when any. */
  platforms: Platform[];
  /** Other software or hardware that must be present too. */
  onlyWith: string | null;
  affected: Span[];
  unaffected: Span[];
  /** Affected versions given in words that we cannot read. */
  unreadable: string[];
  /** The status of the versions not listed. */
  otherwise: 'affected' | 'unaffected' | 'unknown';
};

const PLACEHOLDER =
  /^\[?(n\/a|na|unknown|unspecified|not applicable|none|multiple products|[-*]|)\]?$/i;

/** A name or version field without the "n/a" that stands for nothing. */
export function stated(text: string | undefined): string {
  const trimmed = text?.trim() ?? '';
  return PLACEHOLDER.test(trimmed) ? '' : trimmed;
}

export function newStatement(author: Author, vendor: string, product: string): Statement {
  return {
    author,
    vendor,
    product,
    otherNames: [],
    ecosystem: null,
    platforms: [],
    onlyWith: null,
    affected: [],
    unaffected: [],
    unreadable: [],
    otherwise: 'unknown',
  };
}
