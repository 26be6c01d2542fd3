import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Screen } from '@/components/shell/screen';
import { Button, DiscardGuard, FailureBanner, Field, FormField, Section } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/account';
import { useScope } from '@/hooks/org';
import { updateMe } from '@/lib/contract/account';

export function ProfileScreen(): ReactNode {
  const { user } = useScope();
  const update = useUpdateProfile();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(updateMe.body),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  const submit = handleSubmit((body) =>
    update.mutate(body, { onSuccess: () => reset({ displayName: body.displayName ?? '' }) }),
  );
  return (
    <Screen title="Profile">
      <DiscardGuard when={formState.isDirty} />
      <Section padded>
        <FormField
          control={control}
          name="displayName"
          label="Name"
          hint="Shown to the Admins of your organizations."
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
        <Field readOnly label="E-mail" value={user.email} hint="You sign in with this address." />
        <FailureBanner error={update.error} />
        <Button
          needsServer
          variant="primary"
          label="Save"
          busy={update.isPending}
          disabled={!formState.isDirty}
          onPress={submit}
        />
      </Section>
    </Screen>
  );
}
