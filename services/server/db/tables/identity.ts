import type { Generated } from 'kysely';
import type { Role } from '@/lib/domain/roles';

export type IdentityTables = {
  users: {
    id: Generated<string>;
    email: string;
    display_name: string | null;
    push_tokens: Generated<string[]>;
    created_at: Generated<Date>;
  };
  organizations: {
    id: Generated<string>;
    name: string;
    domain: string | null;
    accent: Generated<string>;
    time_zone: Generated<string>;
    /** Changes with each upload; null when there is no logo. */
    logo_version: string | null;
    created_at: Generated<Date>;
    deleted_at: Date | null;
  };
  memberships: {
    id: Generated<string>;
    org_id: string;
    user_id: string;
    role: Role;
    joined_via: 'domain' | 'invite' | 'create';
    created_at: Generated<Date>;
  };
};

/** Tables that hold accounts or jobs. Only features/auth, features/orgs and db reach them. */
export const IDENTITY_TABLES = ['users', 'organizations', 'memberships', 'leases', 'migrations'];

export type AuditTables = {
  audit_log: {
    org_id: string;
    id: Generated<string>;
    at: Date;
    actor_email: string;
    action: string;
    summary: string;
  };
};
