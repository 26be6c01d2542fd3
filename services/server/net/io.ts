import type { HttpClient } from './http-client';

/** All that a source or connector may touch. It sees no database and no organization. */
export type Io = { http: HttpClient; now(): Date; signal: AbortSignal };

/** One record that could not be read. The rest of its page is kept. */
export type Rejected = { ref: string; reason: string };
