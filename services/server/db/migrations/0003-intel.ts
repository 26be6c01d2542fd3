export const intel = `
-- One row. A transaction that changes CVEs locks it first, which orders the writers.
create table intel_revision (revision bigint not null);
insert into intel_revision values (0);

-- What each source says. Everything below about a CVE, but its EPSS, is derived from these.
create table cve_claims (
  cve_id text collate "C" not null,
  source text collate "C" not null,
  ref text collate "C" not null,
  body text not null,
  withdrawn boolean not null,
  historic boolean not null,
  seen_at timestamptz not null,
  primary key (cve_id, source, ref)
);
create index cve_claims_by_source on cve_claims (source);

-- Several times quicker than the default, where the server was built with it.
do $$ begin
  alter table cve_claims alter body set compression lz4;
exception when feature_not_supported then null;
end $$;

-- Most percentiles change daily, so half of each page is left for the rows' next versions.
create table epss_scores (
  cve_id text collate "C" primary key,
  epss double precision not null,
  percentile double precision not null
) with (fillfactor = 50);

-- What lists and rules need of a CVE, kept narrow and half empty because EPSS rewrites it too.
create table cves (
  id text collate "C" primary key,
  cvss double precision,
  epss double precision,
  kev boolean not null,
  kev_due_date date,
  maturity text not null,
  is_zero_day boolean not null,
  exploited_at timestamptz,
  rejected boolean not null,
  score smallint not null,
  groups smallint not null default 0,
  activity_at timestamptz not null,
  noticed_at timestamptz not null default 'epoch',
  revision bigint not null,
  live_revision bigint not null default 0
) with (fillfactor = 50);
create index cves_all on cves (score desc, activity_at desc, id) where groups & 1 <> 0;
create index cves_kev on cves (score desc, activity_at desc, id) where groups & 2 <> 0;
create index cves_critical on cves (score desc, activity_at desc, id) where groups & 4 <> 0;
create index cves_zero_day on cves (score desc, activity_at desc, id) where groups & 8 <> 0;
create index cves_high_epss on cves (score desc, activity_at desc, id) where groups & 16 <> 0;
create index cves_watched on cves (id) where kev or is_zero_day;
create index cves_rejected on cves (id) where rejected;
create index cves_withdrawn on cves (id) where groups = 0 and not rejected;
create index cves_by_activity on cves (activity_at) include (groups);
create index cves_by_revision on cves (revision);

-- How many CVEs have each value of cves.groups, so that no request counts them all.
create table cve_totals (groups smallint primary key, total integer not null);

create table cve_cards (
  id text collate "C" primary key,
  title text not null,
  description text not null,
  cvss_vector text,
  published_at timestamptz,
  kev_date_added date,
  products jsonb not null,
  links jsonb not null
);

-- The rank is repeated here, so that a common word's many CVEs are ordered without a join.
create table cve_search (
  id text collate "C" primary key,
  score smallint not null,
  groups smallint not null,
  activity_at timestamptz not null,
  words tsvector not null
);
create index cve_search_words on cve_search using gin (words);

-- No plan needs statistics on these, and gathering them took a fifth of a first load. Without
-- them a search also always starts from its index.
alter table cve_claims alter body set statistics 0, alter ref set statistics 0;
alter table cve_search alter words set statistics 0;
alter table cve_cards alter title set statistics 0, alter description set statistics 0,
  alter cvss_vector set statistics 0, alter products set statistics 0, alter links set statistics 0;

create table cve_announcements (
  revision bigint not null,
  cve_id text collate "C" not null,
  kind text not null check (kind in ('zero_day', 'kev_added')),
  at timestamptz not null,
  primary key (cve_id, kind)
);
create index cve_announcements_by_revision on cve_announcements (revision);

create table cve_lookups (
  cve_id text collate "C" primary key,
  named_at timestamptz not null,
  historic boolean not null,
  due_at timestamptz not null
);

create table unnamed_reports (
  url text primary key,
  source text not null,
  title text not null,
  sentence text not null,
  published_at timestamptz not null
);

create table source_states (
  id text primary key,
  revision integer not null default 0,
  cursor text,
  due_at timestamptz not null,
  first_polled_at timestamptz not null,
  last_success_at timestamptz,
  newest_at timestamptz,
  error text,
  failures integer not null default 0,
  rejected_records integer not null default 0,
  progress_label text,
  progress_done double precision
);
`;
