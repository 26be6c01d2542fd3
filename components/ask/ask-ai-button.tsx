import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'style'> & {
  contextType: 'cve' | 'finding';
  contextId: string;
};

/** Opens a chat about one CVE or finding. Disabled offline. */
export function AskAiButton({ contextType, contextId, ...look }: Props): ReactNode {
  return (
    <Button
      {...look}
      needsServer
      label="Ask AI"
      icon="comment-discussion"
      href={{ pathname: '/ask', params: { contextType, contextId } }}
    />
  );
}
