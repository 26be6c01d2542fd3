import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Button, FailureBanner, FormField, useTheme } from '@/components/ui';
import { useRequestCode, useVerifyCode } from '@/hooks/account';
import { verifyCode, type requestCode } from '@/lib/contract/auth';
import type { Reply } from '@/services/client/api';
import { EntryPage } from './entry-page';

export type SentCode = Reply<typeof requestCode> & { email: string };

export function CodeStep({
  email,
  delivery,
  onBack,
}: SentCode & { onBack: () => void }): ReactNode {
  const { tw } = useTheme();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(verifyCode.body),
    defaultValues: { email, code: '' },
  });

  const submit = handleSubmit((body) => {
    if (verify.isPending) return;
    resend.reset();
    verify.mutate(body);
  });

  function sendAgain(): void {
    verify.reset();
    resend.mutate(email, { onSuccess: () => reset() });
  }

  return (
    <EntryPage
      title="Enter your code"
      text={
        delivery === 'email'
          ? `We sent 6 digits to ${email}. They work for ten minutes.`
          : `This server sends no e-mail. The code for ${email} is printed in the terminal where it runs.`
      }
    >
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxLength={12}
        style={tw('text-xl tracking-[6px]')}
        onSubmitEditing={submit}
      />
      <FailureBanner error={verify.error ?? resend.error} />
      {resend.isSuccess && <Banner tone="ok" text="A new code is on its way." />}
      <Button variant="primary" label="Sign in" busy={verify.isPending} onPress={submit} />
      <View style={tw('-mx-3 -mt-2 flex-row flex-wrap justify-between')}>
        <Button variant="plain" label="Resend code" busy={resend.isPending} onPress={sendAgain} />
        <Button variant="plain" label="Change e-mail" onPress={onBack} />
      </View>
    </EntryPage>
  );
}
