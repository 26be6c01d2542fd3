import type { ChatContext } from '@/lib/domain/analyst';

/** Follows the word "About". */
export function subjectOf({ contextType, contextId }: ChatContext): string {
  if (contextType === 'cve') return contextId ?? 'a CVE';
  return contextType === 'finding' ? 'a finding' : 'your organization';
}
