import { useState, type ReactNode } from 'react';
import { Avatar, Badge, EmptyState, PagedList, Row } from '@/components/ui';
import { useScope } from '@/hooks/org';
import type { PagedQuery } from '@/hooks/paged-query';
import type { Page } from '@/lib/contract/common';
import type { Member } from '@/lib/contract/orgs';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { describeJoin } from './describe-join';
import { MemberSheet, type EditableMember } from './member-sheet';

export function MemberList({ query }: { query: PagedQuery<Page<Member>> }): ReactNode {
  const { user } = useScope();
  const [open, setOpen] = useState<EditableMember | null>(null);
  return (
    <>
      <PagedList
        query={query}
        keyOf={(member) => member.id}
        renderItem={(member) => {
          const { role, displayName, email, userId } = member;
          const name = displayName ?? email;
          return (
            <Row
              leading={<Avatar name={name} />}
              title={userId === user.id ? `${name} (you)` : name}
              detail={displayName ? email : describeJoin(member)}
              trailing={
                <Badge label={ROLE_LABELS[role]} tone={role === 'owner' ? 'info' : 'neutral'} />
              }
              onPress={role === 'owner' ? undefined : () => setOpen({ ...member, role })}
            />
          );
        }}
        empty={
          <EmptyState
            icon="search"
            title="No member matches"
            text="Try part of a name or an e-mail address."
          />
        }
      />
      {open && <MemberSheet member={open} onClose={() => setOpen(null)} />}
    </>
  );
}
