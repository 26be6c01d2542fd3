import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { acceptInvitation, declineInvitation, updateMe } from '@/lib/contract/account';
import { requestCode, verifyCode } from '@/lib/contract/auth';
import { createOrg, type Organization } from '@/lib/contract/orgs';
import type { Sent } from '@/lib/contract/route';
import { MINUTE } from '@/lib/domain/time';
import { call, fetchImage, type Reply } from '@/services/client/api';
import { failedWith } from '@/services/client/failure';
import { showDone, showFailure } from '@/services/client/toast';
import { beginSignIn } from '@/services/client/tokens';
import type { QueryState } from './query-state';
import { putOrg, refreshAccount, selectOrg, setAccount, useSession } from './session';

type Action<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** Keeps the account, with its roles and memberships, fresh while someone is signed in. */
export function useAccountSync(): QueryState {
  const signInId = useSession((session) => session.signInId);
  return useQuery({
    queryKey: ['account', signInId],
    queryFn: () => refreshAccount().then(() => null),
    enabled: signInId !== null,
    refetchInterval: MINUTE,
  });
}

export function useRequestCode(): Action<string, Reply<typeof requestCode>> {
  return useMutation({ mutationFn: (email) => call(requestCode, { body: { email } }) });
}

export function useVerifyCode(): Action<Sent<typeof verifyCode, 'body'>> {
  return useMutation({ mutationFn: async (body) => beginSignIn(await call(verifyCode, { body })) });
}

export function useUpdateProfile(): Action<Sent<typeof updateMe, 'body'>> {
  return useMutation({
    mutationFn: async (body) => setAccount(await call(updateMe, { body })),
    onSuccess: () => showDone('Name saved'),
  });
}

function enter(org: Organization): void {
  putOrg(org);
  selectOrg(org.id);
}

export function useCreateOrg(): Action<Sent<typeof createOrg, 'body'>> {
  return useMutation({
    async mutationFn(fields) {
      const timeZone = getCalendars()[0]?.timeZone ?? undefined;
      enter(await call(createOrg, { body: { ...fields, timeZone } }));
    },
    // A colleague may just have claimed the domain, and reading the account joins it.
    onError: (error) => failedWith(error, 'conflict') && refreshAccount().catch(() => undefined),
  });
}

export function useAnswerInvitation(invitationId: string): Action<'accept' | 'decline'> {
  const input = { params: { invitationId } };
  return useMutation({
    async mutationFn(answer) {
      if (answer === 'accept') enter(await call(acceptInvitation, input));
      else await call(declineInvitation, input);
    },
    onError: (error) => showFailure(error),
    onSettled: () => refreshAccount().catch(() => undefined),
  });
}

/** The logo as a data URI, once it has loaded. */
export function useOrgLogo({ logoUrl }: Pick<Organization, 'logoUrl'>): string | undefined {
  return useQuery({
    queryKey: ['logo', logoUrl],
    queryFn: ({ signal }) => fetchImage(logoUrl ?? '', signal),
    enabled: logoUrl !== null,
    staleTime: 10 * MINUTE,
  }).data;
}
