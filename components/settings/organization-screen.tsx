import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { ConfirmDialog, Fact, formatDate, Row, Section } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import { useCan, useOrg } from '@/hooks/org';
import { useQuitOrg } from '@/hooks/org-admin';
import { deleteOrg, leaveOrg } from '@/lib/contract/orgs';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { OrganizationForm } from './organization-form';

function OwnerActions(): ReactNode {
  const org = useOrg();
  const remove = useQuitOrg(deleteOrg);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Section title="Ownership" footer="The Owner can leave only after transferring ownership.">
        <Row
          href="/settings/members"
          icon="arrow-switch"
          title="Transfer ownership"
          detail="Choose the new Owner among the members"
        />
        <Row
          danger
          icon="trash"
          title="Delete organization"
          disabled={useOffline()}
          onPress={() => setAsking(true)}
        />
      </Section>
      {asking && (
        <ConfirmDialog
          danger
          title="Delete this organization?"
          text="Everyone loses access and the credentials are erased at once. Findings, reports and chats are removed within 24 hours. This cannot be undone."
          typeToConfirm={org.name}
          action="Delete"
          onConfirm={() => remove.mutateAsync({})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function LeaveAction(): ReactNode {
  const org = useOrg();
  const leave = useQuitOrg(leaveOrg);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Section>
        <Row
          danger
          icon="sign-out"
          title="Leave organization"
          disabled={useOffline()}
          onPress={() => setAsking(true)}
        />
      </Section>
      {asking && (
        <ConfirmDialog
          danger
          title={`Leave ${org.name}?`}
          text="You lose access at once, and need an invitation to come back."
          action="Leave"
          onConfirm={() => leave.mutateAsync({})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OrganizationScreen(): ReactNode {
  const org = useOrg();
  const admin = useCan('admin');
  return (
    <Screen title="Organization">
      {admin ? (
        <OrganizationForm />
      ) : (
        <Section padded footer="Admins change these.">
          <Fact label="Name">{org.name}</Fact>
          <Fact label="Auto-join domain">{org.domain ?? 'None'}</Fact>
          <Fact label="Time zone">{org.timeZone}</Fact>
          <Fact label="Created">{formatDate(org.createdAt)}</Fact>
          <Fact label="Your role">{ROLE_LABELS[org.role]}</Fact>
        </Section>
      )}
      {org.role === 'owner' ? <OwnerActions /> : <LeaveAction />}
    </Screen>
  );
}
