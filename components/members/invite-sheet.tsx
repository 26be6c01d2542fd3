import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FailureBanner, FormField, Sheet, VERBATIM } from '@/components/ui';
import { useInvite } from '@/hooks/org-admin';
import { invite } from '@/lib/contract/orgs';
import type { AssignableRole } from '@/lib/domain/roles';
import { RoleSelect } from './role-select';

export function InviteSheet({
  onClose,
  onInvited,
}: Record<'onClose' | 'onInvited', () => void>): ReactNode {
  const send = useInvite();
  const [role, setRole] = useState<AssignableRole>('member');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(invite.body),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(
    ({ email }) =>
      send.isPending || send.mutate({ body: { email, role } }, { onSuccess: onInvited }),
  );
  return (
    <Sheet title="Invite someone" onClose={onClose}>
      <FormField
        {...VERBATIM}
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@company.com"
        hint="They see nothing until they sign in and accept."
        inputMode="email"
        autoFocus
        onSubmitEditing={submit}
      />
      <RoleSelect value={role} onChange={setRole} />
      <FailureBanner error={send.error} />
      <Button
        needsServer
        variant="primary"
        label="Send invitation"
        busy={send.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
