export const intel = `
-- One row. A transaction that changes CVEs raises it first, which orders the writers.
create table intel_revision (revision bigint not null);
insert into intel_revision values (0);

-- What lists and rules need of a CVE, kept narrow because EPSS rewrites it daily.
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
  activity_at timestamptz not null,
  revision bigint not null
);

create table cve_announcements (
  revision bigint not null,
  cve_id text collate "C" not null,
  kind text not null check (kind in ('zero_day', 'kev_added')),
  at timestamptz not null,
  primary key (cve_id, kind)
);
`;
