import { formatDate } from '@/components/ui';
import type { Member } from '@/lib/contract/orgs';

const HOW: Record<Member['joinedVia'], string> = {
  create: 'Created the organization',
  domain: 'Joined by domain',
  invite: 'Joined by invitation',
};

export function describeJoin({ joinedVia, createdAt }: Member): string {
  return `${HOW[joinedVia]} · ${formatDate(createdAt)}`;
}
