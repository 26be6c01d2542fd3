import type { ReactNode } from 'react';
import { MembersScreen } from '@/components/members/members-screen';
import { RequireRole } from '@/components/shell/screen';

export default function Members(): ReactNode {
  return (
    <RequireRole needs="admin" title="Members">
      <MembersScreen />
    </RequireRole>
  );
}
