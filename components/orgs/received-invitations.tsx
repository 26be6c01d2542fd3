import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, formatDate, Section, Text, useTheme } from '@/components/ui';
import { useAnswerInvitation } from '@/hooks/account';
import { useSession } from '@/hooks/session';
import type { ReceivedInvitation } from '@/lib/contract/account';
import { ROLE_LABELS } from '@/lib/domain/roles';

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { id, orgName, invitedBy, role, expiresAt } = invitation;
  const { tw } = useTheme();
  const answer = useAnswerInvitation(id);
  const button = (choice: 'accept' | 'decline', label: string): ReactNode => (
    <Button
      needsServer
      label={label}
      aria-label={`${label} the invitation to ${orgName}`}
      variant={choice === 'accept' ? 'primary' : 'secondary'}
      busy={answer.isPending && answer.variables === choice}
      disabled={answer.isPending}
      onPress={() => answer.mutate(choice)}
      style={tw('grow')}
    />
  );
  return (
    <View style={tw('gap-3 p-4')}>
      <View style={tw('gap-0.5')}>
        <Text variant="strong">{orgName}</Text>
        <Text variant="small" color="muted">
          {invitedBy} invited you as {ROLE_LABELS[role]}. Expires {formatDate(expiresAt)}.
        </Text>
      </View>
      <View style={tw('flex-row flex-wrap gap-3')}>
        {button('decline', 'Decline')}
        {button('accept', 'Accept')}
      </View>
    </View>
  );
}

export function ReceivedInvitations(): ReactNode {
  const invitations = useSession((session) => session.account?.invitations);
  if (!invitations?.length) return null;
  return (
    <Section title="Invitations for you">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
