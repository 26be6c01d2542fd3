export const identity = `
-- One row: tells which SECRET_KEY the data was written with.
create table key_fingerprint (
  only_row boolean primary key default true check (only_row),
  fingerprint text not null
);

create table rate_limits (
  key text primary key,
  hits integer not null,
  resets_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  guesses smallint not null,
  expires_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text collate "C" not null unique,
  display_name text,
  domain_trusted boolean not null default true,
  created_at timestamptz not null default now()
);

-- One sign-in on one device: the family of its refresh tokens.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  push_token text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (push_token);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  used_at timestamptz
);
create index on refresh_tokens (session_id);

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  domain text unique,
  accent text not null default '#2563eb',
  time_zone text not null default 'UTC',
  logo_version text,
  created_at timestamptz not null default now(),
  deleted_at timestamptz
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  user_id uuid not null references users,
  role text not null check (role in ('owner', 'admin', 'director', 'member')),
  joined_via text not null check (joined_via in ('domain', 'invite', 'create')),
  created_at timestamptz not null default now(),
  unique (org_id, user_id)
);
create index on memberships (user_id);
create unique index one_owner on memberships (org_id) where role = 'owner';

-- Who left or was removed, and so must not join again by domain.
create table departures (
  org_id uuid not null references organizations,
  user_id uuid not null references users,
  primary key (user_id, org_id)
);

create table invitations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  email text collate "C" not null,
  role text not null check (role in ('admin', 'director', 'member')),
  invited_by uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (org_id, email)
);
create index on invitations (email);

create table audit_log (
  org_id uuid not null references organizations,
  id uuid not null default gen_random_uuid(),
  at timestamptz not null,
  actor_email text not null,
  action text not null,
  summary text not null,
  primary key (org_id, at, id)
);
create index on audit_log (org_id, action, at, id);
call isolate('audit_log');
`;
