import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Route } from '@/lib/contract/route';
import { call, type Reply } from '@/services/client/api';
import { showDone, showFailure } from '@/services/client/toast';
import { useOrg } from './org';
import { routeKey, withOrgId, type OrgInput } from './org-query';
import { useSession } from './session';

export type OrgMutation<R extends Route> = UseMutationResult<Reply<R>, Error, OrgInput<R>>;

type Options<R extends Route> = {
  /** The routes whose data this changes; by default all of them. */
  changes?: Route[];
  /** A toast for success. */
  done?: string | ((reply: Reply<R>) => string);
  /** No toast for a failure, because the screen shows `error` itself. */
  quiet?: boolean;
  onSuccess?: (reply: Reply<R>) => unknown;
};

/** Writes through a route in the current organization, then reads again what it changed. */
export function useOrgMutation<R extends Route>(
  route: R,
  { changes, done, quiet, onSuccess }: Options<R> = {},
): OrgMutation<R> {
  const { id } = useOrg();
  const client = useQueryClient();
  // A toast about one organization must not appear under another.
  const current = (): boolean => useSession.getState().orgId === id;
  return useMutation({
    mutationFn: (input: OrgInput<R>) => call(route, withOrgId(id, input)),
    async onSuccess(reply) {
      await onSuccess?.(reply);
      if (!current()) return;
      if (done) showDone(typeof done === 'string' ? done : done(reply));
      const keys = changes?.map(routeKey) ?? [[]];
      await Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
    },
    onError: (error) => !quiet && current() && showFailure(error),
  });
}
