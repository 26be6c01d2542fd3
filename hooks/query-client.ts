import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { failedWith } from '@/services/client/failure';
import { refreshAccount } from './session';

/** A refusal may mean that the role has changed, or that the membership has ended. */
function recheckAccess(error: Error): void {
  if (failedWith(error, 'forbidden', 'not_found')) refreshAccount().catch(() => undefined);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: recheckAccess }),
    mutationCache: new MutationCache({ onError: recheckAccess }),
    defaultOptions: {
      queries: {
        // Fail at once when offline, so that the screen can say why; never queue.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 10 * SECOND,
        gcTime: 30 * MINUTE,
        retry: (failures, error) => failures < 1 && failedWith(error, 'internal', 'unavailable'),
      },
      // A finished mutation would otherwise hold on to the credentials that it sent.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
