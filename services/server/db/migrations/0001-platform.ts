import PgBoss from 'pg-boss';
import { APP_ROLE } from '../engine';

/** pg-boss's own plan, without the transaction that it brings and the schema that exists by then. */
const jobTables = PgBoss.getConstructionPlans('pgboss').replace(
  /^\s*(BEGIN;|COMMIT;|SET LOCAL .*|CREATE SCHEMA .*)$/gm,
  '',
);

export const platform = `
-- The application role owns the job tables, because each new queue adds a partition to them.
create schema pgboss;
grant usage, create on schema pgboss to ${APP_ROLE};
set role ${APP_ROLE};
${jobTables}
reset role;

create table leases (
  name text primary key,
  holder uuid not null,
  expires_at timestamptz not null
);

-- After a transaction a local setting reads '', which must mean no organization.
create function current_org() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.org_id', true), '')::uuid;

-- Every tenant table is passed to this. Forced, so that the policy binds the table's owner too.
create procedure isolate(tenant_table regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', tenant_table);
  execute format('create policy own_org on %s using (org_id = current_org())', tenant_table);
end $$;
`;
