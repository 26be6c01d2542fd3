import { createHttpClient } from '@/services/server/net/http-client';
import { startStandIn, type StandInOptions } from '@/services/stand-in/server';
import { testClock } from './clock';

/** The stand-in, with the `io` by which a source or connector reaches it. Waits are noted and skipped. */
export async function startUpstream({
  at,
  ...options
}: Partial<StandInOptions> & { at?: Date } = {}) {
  const clock = testClock(at);
  const standIn = await startStandIn({ now: clock.now, ...options });
  const waits: number[] = [];
  const http = createHttpClient({ mirror: standIn.url, sleep: async (ms) => void waits.push(ms) });
  return {
    standIn,
    clock,
    waits,
    io: { http, now: clock.now, signal: new AbortController().signal, keys: {} },
    async close() {
      await http.close();
      await standIn.close();
    },
  };
}

export async function collect<T>(pages: AsyncIterable<T>) {
  const all: T[] = [];
  for await (const page of pages) all.push(page);
  return all;
}
