export const identity = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text,
  push_tokens text[] not null default '{}',
  created_at timestamptz not null default now()
);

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

create table audit_log (
  org_id uuid not null references organizations,
  id uuid not null default gen_random_uuid(),
  at timestamptz not null,
  actor_email text not null,
  action text not null,
  summary text not null,
  primary key (org_id, id)
);
call isolate('audit_log');
`;
