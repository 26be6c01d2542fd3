import type { SourcePage } from '../source';

/** A span of modification times to ask the API for, and the place reached in it. */
export type Window = {
  start: string;
  end: string;
  index?: number;
  total?: number;
  newest?: string;
  /** How often it has come back empty. */
  emptyReads?: number;
};

export type NvdCursor = {
  /** The feed files still to load, in order. */
  files: string[];
  fileCount: number;
  /** How many records are stored of the file that was interrupted. */
  partial?: { name: string; timestamp: string; records: number };
  /** The oldest timestamp among the loaded files. The API must supply every change after it. */
  oldestFile?: string;
  /** Every change between these two is stored, or lies in `gaps`. */
  covered?: { from: string; to: string };
  /** The window from `covered.to` onward, while it is being read. */
  head?: Window;
  gaps: Window[];
};

export type NvdPage = SourcePage<NvdCursor>;

/** The cursor of a run in progress. Each step replaces it, and never changes it in place. */
export class Run {
  constructor(public cursor: NvdCursor) {}

  /** Moves the cursor, and gives the page with which that move is stored. */
  page(change: Partial<NvdCursor>, content: Omit<NvdPage, 'next'> = {}): NvdPage {
    this.cursor = { ...this.cursor, ...change };
    return { ...content, next: this.cursor };
  }
}

const FIRST_YEAR = 2002;

/** Recent changes and the newest years come first, so that the feed is useful early. */
export function firstCursor(now: Date): NvdCursor {
  const thisYear = now.getUTCFullYear();
  const years = Array.from({ length: thisYear - FIRST_YEAR + 1 }, (_, n) => String(thisYear - n));
  return { files: ['modified', ...years], fileCount: years.length + 1, gaps: [] };
}
