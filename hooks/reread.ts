import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';
import type { Route } from '@/lib/contract/route';
import { routeKey } from './org-query';

/**
 * Reads `routes` again whenever `sign` changes, so that one small polled reply keeps the lists
 * beside it in step. `routes` must be a constant.
 */
export function useRereadOn(sign: unknown, routes: readonly Route[]): void {
  const client = useQueryClient();
  const current = JSON.stringify(sign) as string | undefined;
  const seen = useRef(current);
  useLayoutEffect(() => {
    if (seen.current !== undefined && seen.current !== current) {
      for (const route of routes) void client.invalidateQueries({ queryKey: routeKey(route) });
    }
    seen.current = current;
  }, [client, current, routes]);
}
