export const findings = `
-- A removed integration keeps its row, without credentials, while its findings are closed.
create table integrations (
  org_id uuid not null references organizations,
  tool text not null check (tool in ('code_scanner', 'endpoint', 'cloud')),
  status text not null check (status in ('unconfigured', 'ok', 'failing', 'disabled')),
  sealed_credentials text,
  last_four jsonb not null,
  region text not null,
  filters jsonb not null,
  revision integer not null default 1,
  last_error text,
  last_sync_at timestamptz,
  first_synced_at timestamptz,
  running_since timestamptz,
  requested boolean not null default true,
  due_at timestamptz,
  sync_now_at timestamptz,
  watchlist_digest text,
  primary key (org_id, tool)
);
call isolate('integrations');

create table integration_modules (
  org_id uuid not null,
  tool text not null,
  module text not null,
  position smallint not null,
  label text not null,
  provides text,
  status text not null check (status in ('pending', 'ok', 'unavailable', 'failing')),
  error text,
  scope text,
  read_at timestamptz,
  complete_at timestamptz,
  complete_wanted boolean not null default false,
  empty_since timestamptz,
  watched text[] not null default '{}',
  size integer not null default 0,
  rejected integer not null default 0,
  progress jsonb,
  primary key (org_id, tool, module),
  foreign key (org_id, tool) references integrations
);
call isolate('integration_modules');

-- Every sync rewrites the hosts' last_seen, so pages keep room for updates that touch no index.
create table assets (
  org_id uuid not null references organizations,
  id uuid not null,
  tool text not null,
  type text not null,
  external_id text not null,
  name text collate "C" not null,
  search text not null,
  origin text not null,
  listed boolean not null,
  retired_at timestamptz,
  platform text,
  os_version text,
  role text,
  last_seen timestamptz,
  sensor_version text,
  contained boolean not null default false,
  reduced_functionality boolean not null default false,
  liveness text check (liveness in ('online', 'recently_offline', 'stale')),
  outdated boolean not null default false,
  primary key (org_id, id)
) with (fillfactor = 70);
create index assets_by_name on assets (org_id, name, id);
call isolate('assets');

-- What findings on different assets share. Tier, score and counts live here, so that a change to
-- a CVE rewrites one row and not one per host, and no list or total has to read every finding.
create table flaws (
  org_id uuid not null references organizations,
  id uuid not null,
  tool text not null,
  module text not null,
  kind text not null,
  title text not null,
  cve_ids text[] not null,
  search text not null,
  tool_severity text,
  tool_cvss double precision,
  tool_maturity text not null,
  confirmed boolean not null,
  subject text collate "C" not null,
  severity text not null,
  maturity text not null,
  kev boolean not null,
  tier text not null,
  score smallint not null,
  rank smallint not null,
  open integer not null default 0,
  in_progress integer not null default 0,
  accepted integer not null default 0,
  resolved integer not null default 0,
  recount boolean not null default false,
  primary key (org_id, id)
) with (fillfactor = 70);
create index flaws_by_rank on flaws (org_id, rank, id);
create index flaws_by_subject on flaws (subject, org_id);
call isolate('flaws');

create table flaw_cves (
  org_id uuid not null,
  cve_id text collate "C" not null,
  flaw_id uuid not null,
  primary key (org_id, cve_id, flaw_id),
  foreign key (org_id, flaw_id) references flaws on delete cascade
);
create index flaw_cves_by_flaw on flaw_cves (flaw_id, org_id);
call isolate('flaw_cves');

create table subject_assets (
  org_id uuid not null references organizations,
  subject text collate "C" not null,
  tool text not null,
  asset_count integer not null,
  primary key (org_id, subject, tool)
);
call isolate('subject_assets');

-- Descriptions and fixes, stored once however many findings quote them.
create table finding_texts (
  org_id uuid not null references organizations,
  id uuid not null,
  details jsonb not null,
  primary key (org_id, id)
);
call isolate('finding_texts');

create table findings (
  org_id uuid not null,
  id uuid not null,
  flaw_id uuid not null,
  asset_id uuid not null,
  text_id uuid not null,
  digest bigint not null,
  first_seen timestamptz not null,
  seen_at timestamptz not null,
  updated_at timestamptz not null,
  resolved_at timestamptz,
  chosen_at timestamptz,
  changes integer not null,
  state text not null,
  status text not null,
  chosen text,
  resolution text,
  external_id text not null,
  details jsonb not null,
  primary key (org_id, id),
  foreign key (org_id, asset_id) references assets
);
-- These do not begin with org_id: while a first sync outgrows the statistics, the planner would take
-- "this organization" for a few rows and walk all of them in search of each id.
create index findings_by_flaw on findings (flaw_id, status, asset_id, id, org_id);
create index findings_by_asset on findings (asset_id, org_id);
call isolate('findings');

create table finding_history (
  org_id uuid not null,
  finding_id uuid not null,
  number integer not null,
  at timestamptz not null,
  status text not null,
  cause text not null,
  actor_email text,
  note text,
  primary key (org_id, finding_id, number),
  foreign key (org_id, finding_id) references findings on delete cascade
);
call isolate('finding_history');

create table finding_days (
  org_id uuid not null references organizations,
  day date not null,
  tool text not null,
  first_seen integer not null default 0,
  fixed integer not null default 0,
  by_hand integer not null default 0,
  out_of_scope integer not null default 0,
  tiers jsonb,
  primary key (org_id, day, tool)
);
call isolate('finding_days');

create table fleet_snapshots (
  org_id uuid not null references organizations,
  day date not null,
  taken_at timestamptz not null,
  counts jsonb not null,
  splits jsonb not null,
  primary key (org_id, day)
);
call isolate('fleet_snapshots');

create table sensor_builds (
  org_id uuid primary key references organizations,
  builds jsonb not null
);
call isolate('sensor_builds');

create table software (
  org_id uuid not null references organizations,
  id bigint not null,
  vendor text not null,
  name text not null,
  version text not null,
  platform text not null,
  format text not null,
  hash uuid not null,
  primary key (org_id, id),
  unique (org_id, hash)
);
call isolate('software');

create table asset_software (
  org_id uuid not null,
  asset_id uuid not null,
  software_id bigint not null,
  module text not null,
  primary key (org_id, software_id, asset_id, module),
  foreign key (org_id, asset_id) references assets
);
create index asset_software_by_asset on asset_software (asset_id, module, org_id);
call isolate('asset_software');

create table inventory_revisions (
  org_id uuid primary key references organizations,
  revision bigint not null
);
call isolate('inventory_revisions');
`;
