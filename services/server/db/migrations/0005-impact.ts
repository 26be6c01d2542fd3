export const impact = `
-- The CVEs that carry the "In Your Environment" badge.
create table org_cve_matches (
  org_id uuid not null references organizations,
  cve_id text collate "C" not null,
  confidence text not null check (confidence in ('confirmed', 'likely', 'unverified')),
  asset_count integer not null,
  confirmed_at timestamptz not null,
  primary key (org_id, cve_id)
);
call isolate('org_cve_matches');

create table impact_cursors (
  org_id uuid primary key references organizations,
  revision bigint not null default 0,
  rules text not null default '',
  software_id bigint not null default 0,
  inventory_revision bigint not null default 0,
  checked_inventory bigint not null default 0,
  inventoried_assets integer not null default 0,
  checked_at timestamptz
);
call isolate('impact_cursors');

-- The names that each software row goes by, so that a new CVE reads only its own products' rows.
create table software_keys (
  org_id uuid not null,
  key text collate "C" not null,
  software_id bigint not null,
  primary key (org_id, key, software_id),
  foreign key (org_id, software_id) references software on delete cascade
);
create index software_keys_by_software on software_keys (org_id, software_id);
call isolate('software_keys');

create table software_matches (
  org_id uuid not null,
  cve_id text collate "C" not null,
  software_id bigint not null,
  confidence text not null check (confidence in ('likely', 'unverified', 'possible')),
  reason text not null,
  primary key (org_id, cve_id, software_id),
  foreign key (org_id, software_id) references software on delete cascade
);
create index software_matches_by_software on software_matches (org_id, software_id);
call isolate('software_matches');

create table software_totals (
  org_id uuid not null references organizations,
  cve_id text collate "C" not null,
  tool text not null,
  confidence text not null,
  asset_count integer not null,
  primary key (org_id, cve_id, tool, confidence)
);
call isolate('software_totals');

create table pending_recounts (
  org_id uuid not null references organizations,
  cve_id text collate "C" not null,
  primary key (org_id, cve_id)
);
call isolate('pending_recounts');

-- Its key is what makes each message go out once.
create table sent_alerts (
  org_id uuid not null references organizations,
  kind text not null,
  subject text collate "C" not null,
  at timestamptz not null,
  primary key (org_id, kind, subject)
);
call isolate('sent_alerts');

create table notification_prefs (
  org_id uuid not null,
  user_id uuid not null,
  zero_day boolean not null default true,
  kev_added boolean not null default true,
  weekly_digest boolean not null default true,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references memberships (org_id, user_id) on delete cascade
);
call isolate('notification_prefs');

create table inbox_items (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  title text not null,
  body text not null,
  cve_ids text[] not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, user_id) references memberships (org_id, user_id) on delete cascade
);
create index inbox_items_by_user on inbox_items (org_id, user_id, created_at, id);
call isolate('inbox_items');

create table mail_outbox (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  title text not null,
  body text not null,
  cve_ids text[] not null,
  created_at timestamptz not null,
  due_at timestamptz not null,
  attempts integer not null default 0,
  primary key (org_id, id),
  foreign key (org_id, user_id) references memberships (org_id, user_id) on delete cascade
);
call isolate('mail_outbox');
`;
