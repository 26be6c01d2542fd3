import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, Button, FailureBanner, FormField, Text, VERBATIM } from '@/components/ui';
import { useRequestCode } from '@/hooks/account';
import { useSession } from '@/hooks/session';
import { email } from '@/lib/contract/auth';
import {
  canSetServerAddress,
  serverAddress,
  serverAddressInput,
  setServerAddress,
} from '@/services/client/server-address';
import type { SentCode } from './code-step';
import { EntryPage } from './entry-page';

const fields = z.object({ email, server: canSetServerAddress ? serverAddressInput : z.string() });

type Props = { initialEmail: string; onSent: (sent: SentCode) => void };

export function EmailStep({ initialEmail, onSent }: Props): ReactNode {
  const expired = useSession((session) => session.ended === 'expired');
  const client = useQueryClient();
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { email: initialEmail, server: serverAddress() },
  });

  const submit = handleSubmit(async ({ email, server }) => {
    if (request.isPending) return;
    if (server !== serverAddress()) {
      await setServerAddress(server);
      void client.resetQueries();
    }
    request.mutate(email, { onSuccess: ({ delivery }) => onSent({ email, delivery }) });
  });

  return (
    <EntryPage
      title="Sign in"
      text="See which of today’s vulnerabilities touch your systems, and what to fix first."
    >
      {expired && <Banner text="Your session has ended. Sign in again to go on." />}
      {canSetServerAddress && (
        <FormField
          {...VERBATIM}
          control={control}
          name="server"
          label="Server address"
          placeholder="intel.company.com"
          hint="Where your team runs Vuln Intel."
          inputMode="url"
        />
      )}
      <FormField
        {...VERBATIM}
        control={control}
        name="email"
        label="Work e-mail"
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        autoFocus={!canSetServerAddress}
        onSubmitEditing={submit}
      />
      <FailureBanner error={request.error} />
      <Button variant="primary" label="Send code" busy={request.isPending} onPress={submit} />
      <Text variant="small" color="muted">
        New here? The same code creates your account. There is no password.
      </Text>
    </EntryPage>
  );
}
