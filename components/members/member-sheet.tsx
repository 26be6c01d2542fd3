import { useState, type ReactNode } from 'react';
import { Button, ConfirmDialog, Divider, FailureBanner, Sheet, Text } from '@/components/ui';
import { useScope } from '@/hooks/org';
import { useChangeRole, useRemoveMember, useTransferOwnership } from '@/hooks/org-admin';
import type { Member } from '@/lib/contract/orgs';
import type { AssignableRole } from '@/lib/domain/roles';
import { describeJoin } from './describe-join';
import { RoleSelect } from './role-select';

export type EditableMember = Member & { role: AssignableRole };

export function MemberSheet({
  member,
  onClose,
}: {
  member: EditableMember;
  onClose: () => void;
}): ReactNode {
  const { user, org } = useScope();
  const change = useChangeRole();
  const remove = useRemoveMember();
  const transfer = useTransferOwnership();
  const [role, setRole] = useState<AssignableRole>(member.role);
  const [asking, setAsking] = useState<'remove' | 'transfer' | null>(null);
  const params = { memberId: member.id };

  return (
    <Sheet title={member.displayName ?? member.email} onClose={onClose}>
      <Text variant="small" color="muted">
        {describeJoin(member)}
      </Text>
      <RoleSelect value={role} onChange={setRole} />
      <FailureBanner error={change.error} />
      <Button
        needsServer
        variant="primary"
        label="Save role"
        busy={change.isPending}
        disabled={role === member.role}
        onPress={() => change.mutate({ params, body: { role } }, { onSuccess: onClose })}
      />
      {member.userId !== user.id && (
        <>
          <Divider />
          {org.role === 'owner' && (
            <Button needsServer label="Transfer ownership" onPress={() => setAsking('transfer')} />
          )}
          <Button
            needsServer
            variant="danger"
            label="Remove from organization"
            onPress={() => setAsking('remove')}
          />
        </>
      )}
      {asking === 'remove' && (
        <ConfirmDialog
          danger
          title={`Remove ${member.email}?`}
          text="They lose access at once, and do not join again by their domain."
          action="Remove"
          onConfirm={() => remove.mutateAsync({ params }).then(onClose)}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'transfer' && (
        <ConfirmDialog
          danger
          title={`Make ${member.email} the Owner?`}
          text="You become an Admin, and only they can give ownership back."
          action="Transfer"
          onConfirm={() => transfer.mutateAsync({ body: params }).then(onClose)}
          onClose={() => setAsking(null)}
        />
      )}
    </Sheet>
  );
}
