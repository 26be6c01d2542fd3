import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useCan } from '@/hooks/org';
import { TOOL_LABELS, type Tool } from '@/lib/domain/vocabulary';

export function integrationHref(tool?: Tool): Href {
  return { pathname: '/settings/integrations', params: tool ? { tool } : {} };
}

/** Shows nothing to those who may not connect a tool. */
export function ConnectButton({ tool }: { tool?: Tool }): ReactNode {
  if (!useCan('admin')) return null;
  const label = `Connect ${tool ? TOOL_LABELS[tool].vendor : 'an integration'}`;
  return <Button variant="primary" icon="plug" label={label} href={integrationHref(tool)} />;
}

/** In place of a tool's data; without `tool`, of every tool's. */
export function NotConnected({ tool }: { tool?: Tool }): ReactNode {
  const admin = useCan('admin');
  const text = tool
    ? 'Nothing has been checked here.'
    : 'Findings come from CrowdStrike Falcon, Snyk and Amazon Inspector.';
  return (
    <EmptyState
      icon="plug"
      title={tool ? `${TOOL_LABELS[tool].vendor} is not connected` : 'No integrations yet'}
      text={admin ? text : `${text} Ask an Admin to connect ${tool ? 'it' : 'one'}.`}
    >
      {admin && <ConnectButton tool={tool} />}
    </EmptyState>
  );
}
