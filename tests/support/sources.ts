import { afterEach } from 'vitest';
import type { Claim } from '@/lib/domain/claim';
import type { Source } from '@/services/server/sources/source';
import { startUpstream } from './upstream';

type Upstream = Awaited<ReturnType<typeof startUpstream>>;

/** Polls a source as the runner does: each page's cursor is kept, as JSON, also after a failure. */
export function reader(source: Source, { io, standIn }: Upstream) {
  let cursor = null;
  return async function poll(onPage = (_page) => {}) {
    const pages = [];
    const before = standIn.requests.length;
    let error;
    try {
      for await (const page of source.pull(io, cursor)) {
        pages.push(page);
        cursor = JSON.parse(JSON.stringify(page.next));
        onPage(page);
      }
    } catch (thrown) {
      error = thrown;
    }
    const claims: Claim[] = pages.flatMap((page) => page.claims ?? []);
    return {
      pages,
      claims,
      ids: claims.map(({ cveId }) => cveId),
      claim: (id: string) => claims.findLast(({ cveId }) => cveId === id),
      epss: pages.flatMap((page) => page.epss ?? []),
      rejected: pages.flatMap((page) => page.rejected ?? []),
      listedEverything: pages.some((page) => page.listedEverything),
      requests: standIn.requests.slice(before),
      cursor,
      error,
    };
  };
}

/** Gives each test of a file a stand-in of its own, and closes it. */
export function standInFor(source: Source) {
  let upstream: Upstream | undefined;
  afterEach(async () => {
    await upstream?.close();
    upstream = undefined;
  });
  return async function start(options: Parameters<typeof startUpstream>[0] = {}) {
    upstream = await startUpstream({ at: new Date('2026-08-20T12:00:00Z'), cves: 60, ...options });
    const { standIn } = upstream;
    return {
      ...upstream,
      world: standIn.world,
      poll: reader(source, upstream),
      /** Answers with a body of the test's own; an object is sent as JSON. */
      serve(match: RegExp, body, more = {}) {
        const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
        standIn.inject({ match, status: 200, body: isRaw ? body : JSON.stringify(body), ...more });
      },
    };
  };
}
