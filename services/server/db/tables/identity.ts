import type { Generated } from 'kysely';
import type { AuditAction, Member } from '@/lib/contract/orgs';
import type { AssignableRole, Role } from '@/lib/domain/roles';

export type IdentityTables = {
  key_fingerprint: { only_row: Generated<true>; fingerprint: string };
  rate_limits: { key: string; hits: number; resets_at: Date };
  sign_in_codes: { email: string; code_hash: string; guesses: number; expires_at: Date };
  users: {
    id: Generated<string>;
    email: string;
    display_name: string | null;
    /** False while the user has only signed in during heavy guessing at their domain's codes. */
    domain_trusted: Generated<boolean>;
    created_at: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    push_token: string | null;
    created_at: Date;
    expires_at: Date;
  };
  refresh_tokens: { hash: string; session_id: string; used_at: Date | null };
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
    joined_via: Member['joinedVia'];
    created_at: Generated<Date>;
  };
  departures: { org_id: string; user_id: string };
  invitations: {
    id: Generated<string>;
    org_id: string;
    email: string;
    role: AssignableRole;
    invited_by: string;
    created_at: Date;
    expires_at: Date;
  };
};

/** Tables that hold accounts or jobs. Only features/auth, features/orgs and db reach them. */
export const IDENTITY_TABLES = [
  'key_fingerprint',
  'rate_limits',
  'sign_in_codes',
  'users',
  'sessions',
  'refresh_tokens',
  'organizations',
  'memberships',
  'departures',
  'invitations',
  'leases',
  'migrations',
];

export type AuditTables = {
  audit_log: {
    org_id: string;
    id: Generated<string>;
    at: Date;
    actor_email: string;
    action: AuditAction;
    summary: string;
  };
};
