import {
  changeRole,
  deleteOrg,
  invite,
  leaveOrg,
  listAudit,
  listInvitations,
  listMembers,
  removeMember,
  revokeInvitation,
  transferOwnership,
  updateOrg,
  type AuditAction,
  type AuditEvent,
  type Invitation,
  type Member,
} from '@/lib/contract/orgs';
import type { Page } from '@/lib/contract/common';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { useScope } from './org';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { dropOrg, putOrg } from './session';

// Each of these is used from a form or a dialog, which shows the failure itself.
const quiet = true;

export function useUpdateOrg(): OrgMutation<typeof updateOrg> {
  return useOrgMutation(updateOrg, { quiet, done: 'Organization saved', onSuccess: putOrg });
}

/** Leaving and deleting both end with the organization gone from this device. */
export function useQuitOrg<R extends typeof leaveOrg | typeof deleteOrg>(route: R): OrgMutation<R> {
  const { org } = useScope();
  return useOrgMutation(route, { quiet, onSuccess: () => dropOrg(org.id) });
}

export function useTransferOwnership(): OrgMutation<typeof transferOwnership> {
  return useOrgMutation(transferOwnership, {
    quiet,
    done: 'Ownership transferred',
    onSuccess: putOrg,
  });
}

export function useMembers(q: string): PagedQuery<Page<Member>> {
  return usePagedQuery(listMembers, { query: { q } }, { keepPrevious: true });
}

export function useChangeRole(): OrgMutation<typeof changeRole> {
  const { user, org } = useScope();
  return useOrgMutation(changeRole, {
    quiet,
    done: ({ email, role }) => `${email} is now ${ROLE_LABELS[role]}`,
    onSuccess: ({ userId, role }) => userId === user.id && putOrg({ ...org, role }),
  });
}

export function useRemoveMember(): OrgMutation<typeof removeMember> {
  return useOrgMutation(removeMember, { quiet, done: 'Member removed' });
}

export function useInvitations(): PagedQuery<Page<Invitation>> {
  return usePagedQuery(listInvitations, {});
}

export function useInvite(): OrgMutation<typeof invite> {
  return useOrgMutation(invite, {
    quiet,
    done: ({ email, emailed }) =>
      emailed
        ? `Invitation sent to ${email}`
        : 'Invited. No e-mail went out, so tell them to sign in.',
  });
}

export function useRevokeInvitation(): OrgMutation<typeof revokeInvitation> {
  return useOrgMutation(revokeInvitation, { quiet, done: 'Invitation withdrawn' });
}

export function useAuditLog(action: AuditAction | undefined): PagedQuery<Page<AuditEvent>> {
  return usePagedQuery(listAudit, { query: { action } }, { staleTime: 0 });
}
