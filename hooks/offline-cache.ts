import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { DAY } from '@/lib/domain/time';
import type { Scope } from './org';
import { firstPageOnly, isRefused } from './query-state';
import { mayStore, storagePrefix } from './session';

export const KEPT_FOR = 14 * DAY;
const MAX_QUERIES = 80;
/** Android reads no stored value over 2 MB, and a browser gives all organizations about 5 MB. */
const MAX_CHARACTERS = 600_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** A query as it is restored: its last good data, the first page only, and due for a refresh. */
function atRest(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: query.meta?.paged ? firstPageOnly(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchStatus: 'idle',
      fetchMeta: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/**
 * Keeps what fits: the newest query of every route, then the second newest of each, and so on.
 * Reading many CVEs therefore never pushes out the Findings.
 */
export function serializeCache(client: PersistedClient): string {
  const seen = new Map<unknown, number>();
  const ranked = client.clientState.queries
    .map(atRest)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const turn = (seen.get(query.queryKey[0]) ?? 0) + 1;
      seen.set(query.queryKey[0], turn);
      return { query, turn };
    })
    .sort((a, b) => a.turn - b.turn);

  let room = MAX_CHARACTERS;
  const queries = ranked
    .slice(0, MAX_QUERIES)
    .map(({ query }) => query)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function offlineCache({ user, org }: Scope): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: `${storagePrefix(user.id, org.id)}cache`,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one may come after the wipe.
        setItem: async (key, value) => mayStore(key) && AsyncStorage.setItem(key, value),
      },
      serialize: serializeCache,
    }),
    maxAge: KEPT_FOR,
    buster: Constants.expoConfig?.version,
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keep === true && state.data !== undefined && !isRefused(state),
      shouldDehydrateMutation: () => false,
    },
  };
}
