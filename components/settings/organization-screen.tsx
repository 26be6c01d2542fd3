import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { ConfirmDialog, Fact, formatDate, Row, Section } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import { useCan, useOrg } from '@/hooks/org';
import { useQuitOrg } from '@/hooks/org-admin';
import { deleteOrg, leaveOrg } from '@/lib/contract/orgs';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { OrganizationForm } from './organization-form';

const LEAVE = {
  icon: 'sign-out',
  action: 'Leave',
  text: 'You lose access at once, and need an invitation to come back.',
} as const;
const DELETE = {
  icon: 'trash',
  action: 'Delete',
  text: 'Everyone loses access and the credentials are erased at once. Findings, reports and chats are removed within 24 hours. This cannot be undone.',
} as const;

/** The Owner cannot leave, and nobody else can delete. */
function QuitRow({ owner }: { owner: boolean }): ReactNode {
  const org = useOrg();
  const offline = useOffline();
  const quit = useQuitOrg(owner ? deleteOrg : leaveOrg);
  const [asking, setAsking] = useState(false);
  const { icon, action, text } = owner ? DELETE : LEAVE;
  return (
    <>
      <Row
        danger
        icon={icon}
        title={`${action} organization`}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={`${action} ${org.name}?`}
          text={text}
          typeToConfirm={owner ? org.name : undefined}
          action={action}
          onConfirm={() => quit.mutateAsync({})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OrganizationScreen(): ReactNode {
  const org = useOrg();
  const admin = useCan('admin');
  const owner = useCan('owner');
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
      <Section
        footer={owner ? 'The Owner can leave only after transferring ownership.' : undefined}
      >
        {owner && (
          <Row
            href="/settings/members"
            icon="arrow-switch"
            title="Transfer ownership"
            detail="Choose the new Owner among the members"
          />
        )}
        <QuitRow owner={owner} />
      </Section>
    </Screen>
  );
}
