import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import {
  Chip,
  ChipRow,
  EmptyState,
  formatWhen,
  PagedList,
  Row,
  useTheme,
  type IconName,
} from '@/components/ui';
import { useAuditLog } from '@/hooks/org-admin';
import { AUDIT_ACTIONS, type AuditAction } from '@/lib/contract/orgs';

const KINDS: Record<AuditAction, { label: string; icon: IconName }> = {
  membership: { label: 'Members', icon: 'people' },
  role: { label: 'Roles', icon: 'id-badge' },
  organization: { label: 'Organization', icon: 'organization' },
  credentials: { label: 'Credentials', icon: 'key' },
  status: { label: 'Statuses', icon: 'issue-closed' },
  export: { label: 'Exports', icon: 'download' },
};

export function AuditScreen(): ReactNode {
  const { tw } = useTheme();
  const [action, setAction] = useState<AuditAction>();
  const log = useAuditLog(action);
  return (
    <Screen title="Audit log" query={log} scroll={false}>
      <View style={tw('border-b border-line py-1')}>
        <ChipRow label="Kind of event">
          <Chip label="All" selected={!action} onPress={() => setAction(undefined)} />
          {AUDIT_ACTIONS.map((kind) => (
            <Chip
              key={kind}
              label={KINDS[kind].label}
              selected={kind === action}
              onPress={() => setAction(kind)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={action}
        query={log}
        keyOf={(event) => event.id}
        renderItem={(event) => (
          <Row
            icon={KINDS[event.action].icon}
            title={event.summary}
            detail={`${event.actorEmail} · ${formatWhen(event.at)}`}
          />
        )}
        empty={
          <EmptyState
            icon="history"
            title="Nothing of this kind yet"
            text="Joins, exports, and changes to roles, credentials and statuses are recorded here."
          />
        }
      />
    </Screen>
  );
}
