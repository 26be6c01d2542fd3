import PgBoss from 'pg-boss';
import { APP_ROLE } from '../engine';

/** pg-boss's own plan, without the transaction that it brings. */
const jobTables = PgBoss.getConstructionPlans('pgboss').replace(
  /^\s*(BEGIN;|COMMIT;|SET LOCAL .*)$/gm,
  '',
);

export const platform = `
${jobTables}
-- Queues are made here, because processes that make one at the same moment deadlock.
-- The last is the one by which pg-boss runs its own schedules.
select pgboss.create_queue('wake', '{"policy": "short"}');
select pgboss.create_queue('tick', '{"policy": "short"}');
select pgboss.create_queue('__pgboss__send-it', '{"policy": "standard"}');
grant usage on schema pgboss to ${APP_ROLE};
grant select, insert, update, delete on all tables in schema pgboss to ${APP_ROLE};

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
