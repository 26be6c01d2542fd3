import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { OrgLogo } from '@/components/orgs/org-logo';
import { ReceivedInvitations } from '@/components/orgs/received-invitations';
import { Screen } from '@/components/shell/screen';
import { Avatar, ConfirmDialog, Row, Section } from '@/components/ui';
import { useCan, useScope } from '@/hooks/org';
import { signOut } from '@/hooks/session';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { serverAddress } from '@/services/client/server-address';

function SignOutSection(): ReactNode {
  const [asking, setAsking] = useState(false);
  const version = `Vuln Intel ${Constants.expoConfig?.version ?? ''}`;
  return (
    <>
      <Section footer={[version, serverAddress()].filter(Boolean).join(' · ')}>
        <Row icon="sign-out" title="Sign out" onPress={() => signOut()} />
        <Row icon="devices" title="Sign out everywhere" onPress={() => setAsking(true)} />
      </Section>
      {asking && (
        <ConfirmDialog
          title="Sign out everywhere?"
          text="Every phone and browser that is signed in as you, this one too, will need a new code."
          action="Sign out everywhere"
          onConfirm={() => signOut(true)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { user, org } = useScope();
  const admin = useCan('admin');
  const name = user.displayName ?? user.email;
  return (
    <Screen tab title="Settings">
      <ReceivedInvitations />
      <Section title="You">
        <Row
          href="/settings/profile"
          leading={<Avatar small name={name} />}
          title={name}
          detail={user.displayName ? user.email : 'Add your name'}
        />
        <Row href="/settings/notifications" icon="bell" title="Notifications" />
      </Section>
      <Section title="Organization">
        <Row
          href="/settings/organization"
          leading={<OrgLogo org={org} />}
          title={org.name}
          detail={`Your role: ${ROLE_LABELS[org.role]}`}
        />
        {admin && [
          <Row key="integrations" href="/settings/integrations" icon="plug" title="Integrations" />,
          <Row key="members" href="/settings/members" icon="people" title="Members" />,
          <Row key="branding" href="/settings/branding" icon="paintbrush" title="Branding" />,
          <Row key="audit" href="/settings/audit" icon="history" title="Audit log" />,
        ]}
      </Section>
      <Section title="Intelligence">
        <Row href="/feed-sources" icon="rss" title="Sources" />
        <Row href="/ask" icon="comment-discussion" title="Ask AI" />
      </Section>
      <SignOutSection />
    </Screen>
  );
}
