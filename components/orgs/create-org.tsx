import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EntryPage } from '@/components/auth/entry-page';
import { HOME } from '@/components/shell/next-path';
import { Screen } from '@/components/shell/screen';
import { Button, FailureBanner, FormField, Section, VERBATIM } from '@/components/ui';
import { useAccountSync, useCreateOrg } from '@/hooks/account';
import { useScope } from '@/hooks/org';
import { signOut, useSession } from '@/hooks/session';
import { createOrg } from '@/lib/contract/orgs';
import { domainField } from './domain-field';
import { ReceivedInvitations } from './received-invitations';

function CreateOrgForm({ email }: { email: string }): ReactNode {
  const create = useCreateOrg();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createOrg.body),
    defaultValues: { name: '', domain: '' },
  });
  const submit = handleSubmit((body) => create.isPending || create.mutate(body));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Organization name"
        autoComplete="organization"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormField
        {...VERBATIM}
        {...domainField(email)}
        control={control}
        name="domain"
        label="Auto-join domain (optional)"
        onSubmitEditing={submit}
      />
      <FailureBanner error={create.error} />
      <Button
        needsServer
        variant="primary"
        label="Create organization"
        busy={create.isPending}
        onPress={submit}
      />
    </>
  );
}

/** For someone who is signed in and belongs nowhere yet. */
export function WelcomeScreen(): ReactNode {
  const account = useSession((session) => session.account);
  useAccountSync();
  if (!account || account.orgs.length > 0) return <Redirect href={HOME} />;
  return (
    <EntryPage
      title="Create Organization"
      text={`You are signed in as ${account.user.email}. Start an organization as its Owner, or accept an invitation to one.`}
    >
      <ReceivedInvitations />
      <CreateOrgForm email={account.user.email} />
      <Button variant="plain" label="Sign out" onPress={() => signOut()} />
    </EntryPage>
  );
}

export function NewOrgScreen(): ReactNode {
  const { user } = useScope();
  useAccountSync();
  return (
    <Screen title="Create Organization">
      <ReceivedInvitations />
      <Section
        padded
        title="New organization"
        footer="You become its Owner. Its data is kept apart from your other organizations."
      >
        <CreateOrgForm email={user.email} />
      </Section>
    </Screen>
  );
}
