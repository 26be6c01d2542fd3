import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Route, Sent } from '@/lib/contract/route';
import { call, type CallInput, type Part, type Reply } from '@/services/client/api';
import { KEPT_FOR } from './offline-cache';
import { useOrg } from './org';

type OtherParams<R extends Route> =
  Sent<R, 'params'> extends object ? Omit<Sent<R, 'params'>, 'id'> : undefined;

/** A call's input without the organization's id, which the hooks add. */
export type OrgInput<R extends Route> = Part<'params', OtherParams<R>> &
  Part<'query', Sent<R, 'query'>> &
  Part<'body', Sent<R, 'body'>> & { timeoutMs?: number };

export type QueryOptions = {
  /** Also kept on the device, to be shown offline. Only for Feed, Findings and what they need. */
  keep?: boolean;
  /** Shows the previous input's data until the new arrives. For counts, never for a verdict. */
  keepPrevious?: boolean;
  enabled?: boolean;
  staleTime?: number;
};

export function withOrgId<R extends Route>(orgId: string, input: OrgInput<R>): CallInput<R> {
  return { ...input, params: { ...input.params, id: orgId } } as unknown as CallInput<R>;
}

/** The start of the key of every query on this route. */
export function routeKey(route: Route): QueryKey {
  return [route.path];
}

/** The options that plain and paged queries share. A screen out of view does not fetch. */
export function useSharedOptions(options: QueryOptions, paged: boolean): object {
  const { keep, keepPrevious, enabled = true, staleTime } = options;
  return {
    enabled,
    subscribed: useIsFocused(),
    meta: { keep, paged },
    ...(keep && { gcTime: KEPT_FOR }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(staleTime !== undefined && { staleTime }),
  };
}

/** How often to read again; a function is given the latest data. */
export type Polling<Data> = { pollMs?: number | ((data: Data | undefined) => number | false) };

export function pollInterval<Data>({ pollMs }: Polling<Data>, data?: Data): number | false {
  return typeof pollMs === 'function' ? pollMs(data) : (pollMs ?? false);
}

/** Reads a route in the current organization. Each user and organization has a cache of its own. */
export function useOrgQuery<R extends Route>(
  route: R,
  input: OrgInput<R>,
  options: QueryOptions & Polling<Reply<R>> = {},
): UseQueryResult<Reply<R>> {
  const { id } = useOrg();
  return useQuery<Reply<R>>({
    ...useSharedOptions(options, false),
    queryKey: [...routeKey(route), input],
    queryFn: ({ signal }) => call(route, { ...withOrgId(id, input), signal }),
    refetchInterval: ({ state }) => pollInterval(options, state.data),
  });
}
