import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useNextPath } from '@/components/shell/next-path';
import { useSession } from '@/hooks/session';
import { CodeStep, type SentCode } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const signedIn = useSession((session) => session.signInId !== null);
  const next = useNextPath();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [editing, setEditing] = useState(true);

  if (signedIn) return <Redirect href={next} />;
  if (sent && !editing) return <CodeStep {...sent} onBack={() => setEditing(true)} />;
  return (
    <EmailStep
      initialEmail={sent?.email ?? ''}
      onSent={(code) => {
        setSent(code);
        setEditing(false);
      }}
    />
  );
}
