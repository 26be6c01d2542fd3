import type { ReactNode } from 'react';
import { Select } from '@/components/ui';
import { ASSIGNABLE_ROLES, ROLE_LABELS, type AssignableRole } from '@/lib/domain/roles';

const RIGHTS: Record<AssignableRole, string> = {
  admin: 'Also manages integrations, members and branding.',
  director: 'Reads everything, and exports leadership reports.',
  member: 'Reads the feed and findings, sets statuses and asks the AI.',
};

const OPTIONS = ASSIGNABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

type Props = { value: AssignableRole; onChange: (role: AssignableRole) => void };

export function RoleSelect(props: Props): ReactNode {
  return <Select {...props} label="Role" options={OPTIONS} hint={RIGHTS[props.value]} />;
}
