import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Divider,
  Icon,
  plural,
  Row,
  Sheet,
  Text,
  Touchable,
  useTheme,
  useWide,
} from '@/components/ui';
import { useOrg } from '@/hooks/org';
import { selectOrg, useSession } from '@/hooks/session';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { OrgLogo } from './org-logo';

function OrgSheet({ onClose }: { onClose: () => void }): ReactNode {
  const current = useOrg();
  const { orgs = [], invitations = [] } = useSession((session) => session.account) ?? {};
  return (
    <Sheet flush title="Organizations" onClose={onClose}>
      {orgs.map((org) => (
        <Row
          key={org.id}
          title={org.name}
          detail={`${ROLE_LABELS[org.role]}${org.id === current.id ? ' · Open now' : ''}`}
          leading={<OrgLogo org={org} />}
          trailing={org.id === current.id && <Icon name="check" color="link" size={18} />}
          onPress={() => {
            onClose();
            selectOrg(org.id);
          }}
        />
      ))}
      <Divider />
      <Row
        icon="plus"
        title="Create or join an organization"
        trailing={
          invitations.length > 0 && (
            <Badge tone="info" label={plural(invitations.length, 'invitation')} />
          )
        }
        onPress={() => {
          onClose();
          router.push('/new-organization');
        }}
      />
    </Sheet>
  );
}

export function OrgSwitcher(): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  const org = useOrg();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${org.name}, switch organization`}
        onPress={() => setOpen(true)}
        style={tw('shrink flex-row items-center gap-2 rounded-lg px-2')}
      >
        <OrgLogo org={org} size={wide ? 28 : 24} />
        <Text
          variant={wide ? 'strong' : 'label'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={tw(wide ? 'flex-1' : 'shrink')}
        >
          {org.name}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {open && <OrgSheet onClose={() => setOpen(false)} />}
    </>
  );
}
