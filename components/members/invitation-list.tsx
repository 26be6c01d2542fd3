import { useState, type ReactNode } from 'react';
import { ConfirmDialog, EmptyState, formatDate, IconButton, PagedList, Row } from '@/components/ui';
import { useRevokeInvitation } from '@/hooks/org-admin';
import type { PagedQuery } from '@/hooks/paged-query';
import type { Page } from '@/lib/contract/common';
import type { Invitation } from '@/lib/contract/orgs';
import { ROLE_LABELS } from '@/lib/domain/roles';

export function InvitationList({ query }: { query: PagedQuery<Page<Invitation>> }): ReactNode {
  const revoke = useRevokeInvitation();
  const [asking, setAsking] = useState<Invitation | null>(null);
  return (
    <>
      <PagedList
        query={query}
        keyOf={(invitation) => invitation.id}
        renderItem={(invitation) => (
          <Row
            icon="mail"
            title={invitation.email}
            detail={`${ROLE_LABELS[invitation.role]} · from ${invitation.invitedBy} · expires ${formatDate(invitation.expiresAt)}`}
            trailing={
              <IconButton
                needsServer
                icon="x"
                label={`Withdraw the invitation to ${invitation.email}`}
                onPress={() => setAsking(invitation)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="mail"
            title="No pending invitations"
            text="Invite a colleague, and it is listed here until they answer."
          />
        }
      />
      {asking && (
        <ConfirmDialog
          danger
          title="Withdraw this invitation?"
          text={`${asking.email} will no longer be able to accept it.`}
          action="Withdraw"
          onConfirm={() => revoke.mutateAsync({ params: { invitationId: asking.id } })}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
