import { useQueryClient, type Query } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';
import type { Route } from '@/lib/contract/route';

type Which = (query: Query) => boolean;

export function queriesOf(...routes: Route[]): Which {
  return ({ queryKey }) => routes.some(({ path }) => path === queryKey[0]);
}

export function queriesExcept(...routes: Route[]): Which {
  return (query) => !queriesOf(...routes)(query);
}

/**
 * Reads some queries again whenever `sign` changes, so that one small polled reply keeps the lists
 * beside it in step.
 */
export function useRereadOn(sign: unknown, predicate: Which): void {
  const client = useQueryClient();
  const current = JSON.stringify(sign) as string | undefined;
  const seen = useRef(current);
  // Before the paint, so that "synced" is never shown beside a list from before the sync.
  useLayoutEffect(() => {
    if (seen.current !== undefined && seen.current !== current) {
      void client.invalidateQueries({ predicate });
    }
    seen.current = current;
  }, [client, current, predicate]);
}
