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
`;
