export type NvdRecord = {
  id: string;
  /** The feed file that holds it. */
  year: number;
  modifiedAt: number;
  /** One entry of `vulnerabilities`. */
  json(): string;
};

export type MsrcMonth = { id: string; firstReleased: string; lastReleased: string; json(): string };

/** What the routes serve, in each source's wire format: invented, or read from recorded files. */
export type FeedData = {
  /** Changes whenever any of the rest may have. */
  version(): string;
  nvd(): NvdRecord[];
  kev(): string;
  epss(): { day: string; csv: string };
  deltaLog(): string;
  cveRecord(id: string): string | undefined;
  github(): { updated_at: string }[];
  msrc(): MsrcMonth[];
  redhat(): { public_date: string }[];
  euvd(): { dateUpdated: string }[];
  exploitdb(): string;
  metasploit(): string;
  nuclei(): string;
};

/** Calls `make` again only when `key` has changed. */
export function cached<T>(key: () => unknown, make: () => T): () => T {
  let last: { key: unknown; value: T } | undefined;
  return () => {
    const current = key();
    if (!last || last.key !== current) last = { key: current, value: make() };
    return last.value;
  };
}

export function once<T>(make: () => T): () => T {
  return cached(() => null, make);
}

/** NVD's first file also holds all earlier years. */
export const FIRST_NVD_YEAR = 2002;

/** A time as NVD and Microsoft write it: UTC, with no zone. */
export function zoneless(date: Date): string {
  return date.toISOString().slice(0, -1);
}
