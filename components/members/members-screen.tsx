import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Button, SearchField, Segments, useTheme } from '@/components/ui';
import { useInvitations, useMembers } from '@/hooks/org-admin';
import { InvitationList } from './invitation-list';
import { InviteSheet } from './invite-sheet';
import { MemberList } from './member-list';

export function MembersScreen(): ReactNode {
  const { tw } = useTheme();
  const [view, setView] = useState<'members' | 'invited'>('members');
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const members = useMembers(search);
  const invitations = useInvitations();
  const pending = invitations.data && !invitations.hasMore ? invitations.items.length : null;
  return (
    <Screen
      title="Members"
      scroll={false}
      query={view === 'members' ? members : invitations}
      actions={
        <Button
          needsServer
          variant="plain"
          icon="person-add"
          label="Invite"
          onPress={() => setInviting(true)}
        />
      }
    >
      <View style={tw('gap-1 border-b border-line px-4 py-2')}>
        <Segments
          label="Show"
          value={view}
          onChange={setView}
          options={[
            { value: 'members', label: 'Members' },
            { value: 'invited', label: 'Invited', count: pending },
          ]}
        />
        {view === 'members' && (
          <SearchField label="Search members" value={search} onChange={setSearch} />
        )}
      </View>
      {view === 'members' ? <MemberList query={members} /> : <InvitationList query={invitations} />}
      {inviting && (
        <InviteSheet
          onClose={() => setInviting(false)}
          onInvited={() => {
            setInviting(false);
            setView('invited');
          }}
        />
      )}
    </Screen>
  );
}
