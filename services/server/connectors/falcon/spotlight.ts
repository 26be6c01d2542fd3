import { isCveId } from '@/lib/domain/cve-id';
import type { SpotlightScope } from '@/lib/domain/integrations';
import type { ObservedPage, ReadRequest } from '../connector';
import { readRecords } from '../records';
import type { FalconApi, FalconModule } from './api';
import { anyOf, changedSince, probeList, readList, type List } from './paging';
import { toFinding, vulnerability } from './spotlight-record';

const VULNERABILITIES: List = {
  orderedBy: 'updated_timestamp',
  resumable: true,
  changesComeLast: true,
  pageSize: 1000,
  call: (page) => ({
    scope: 'Vulnerabilities',
    path: '/spotlight/combined/vulnerabilities/v1',
    query: { ...page, facet: ['cve', 'host_info', 'remediation'] },
  }),
};
/** Keeps the address of a request under 3 KB. */
const IDS_PER_QUERY = 100;

/** Expired records are read too: left unseen, they would be taken as fixed. */
const NOT_FIXED = anyOf('status', ['open', 'reopen', 'expired']);
const ANY_STATUS = anyOf('status', ['open', 'reopen', 'closed', 'expired']);

/** `skip` holds the CVEs whose records another query brings. */
type Query = { terms: string[]; skip?: Set<string> };

function byId(cveIds: string[], terms: string[]): Query[] {
  return Array.from({ length: Math.ceil(cveIds.length / IDS_PER_QUERY) }, (_, batch) => {
    const ids = cveIds.slice(batch * IDS_PER_QUERY, (batch + 1) * IDS_PER_QUERY);
    return { terms: [...terms, anyOf('cve.id', ids)] };
  });
}

/** The most urgent come first, so that they show while a long read is still running. */
function queriesFor(scope: SpotlightScope, request: ReadRequest): Query[] {
  const { since, watchlist, newlyWatched } = request;
  const window = since ? [ANY_STATUS, changedSince('updated_timestamp', since)] : [NOT_FIXED];
  if (scope === 'all') return [{ terms: window }];

  const watched = new Set([...watchlist, ...newlyWatched].filter(isCveId));
  const fresh = new Set(since ? newlyWatched.filter(isCveId) : []);
  const known = [...watched].filter((id) => !fresh.has(id));
  const wider = ['cve.is_cisa_kev:true'];
  if (scope === 'critical_high') wider.push(anyOf('cve.severity', ['CRITICAL', 'HIGH']));
  return [
    // Closed ones too: an earlier read may have brought them under Falcon's own flag or severity.
    ...byId([...fresh], [ANY_STATUS]),
    ...byId(known, window),
    ...wider.map((term) => ({ terms: [...window, term], skip: watched })),
  ];
}

async function* readSpotlight(api: FalconApi, queries: Query[]): AsyncGenerator<ObservedPage> {
  for (const { terms, skip } of queries) {
    for await (const { records, total } of readList(api, VULNERABILITIES, terms)) {
      const { items, rejected } = readRecords(records, vulnerability, 'id');
      const findings = items.filter(({ cve }) => !skip?.has(cve?.id ?? '')).map(toFinding);
      // Several queries overlap, so their totals do not add up to the read's.
      yield { findings, rejected, total: queries.length === 1 && !skip?.size ? total : undefined };
    }
  }
}

export function spotlight(api: FalconApi, scope: SpotlightScope): FalconModule {
  return {
    id: 'spotlight',
    label: 'Vulnerabilities (Spotlight)',
    provides: 'findings',
    incremental: true,
    probe: () => probeList(api, VULNERABILITIES, [NOT_FIXED]),
    read: (request) => readSpotlight(api, queriesFor(scope, request)),
  };
}
