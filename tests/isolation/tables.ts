import type pg from 'pg';
import { APP_ROLE } from '@/services/server/db/engine';
import { IDENTITY_TABLES } from '@/services/server/db/tables/identity';
import { PUBLIC_TABLES } from '@/services/server/db/tables/intel';
import type { TestServer } from '../support/server';

type Client = Pick<pg.ClientBase, 'query'>;

/** Everything that holds or shows rows, in any schema but the system's and the job queue's. */
const RELATIONS = `
  select c.oid::regclass::text as name, c.relkind as kind,
    c.relrowsecurity and c.relforcerowsecurity as forced,
    pg_has_role('${APP_ROLE}', c.relowner, 'member')
      or has_table_privilege('${APP_ROLE}', c.oid, 'truncate') as "aboveThePolicy",
    (select attnotnull from pg_attribute where attrelid = c.oid and attname = 'org_id') as "orgRequired",
    array(select polcmd::text || pg_get_expr(polqual, c.oid) || coalesce(pg_get_expr(polwithcheck, c.oid), '')
      from pg_policy where polrelid = c.oid) as policies,
    array(select pg_get_indexdef(indexrelid) from pg_index where indrelid = c.oid and indisunique) as keys,
    (select coalesce(json_agg(json_build_object('parent', confrelid::regclass, 'text', pg_get_constraintdef(oid))), '[]')
      from pg_constraint where conrelid = c.oid and contype = 'f') as "foreignKeys"
  from pg_class c join pg_namespace n on n.oid = c.relnamespace
  where relkind in ('r', 'p', 'v', 'm', 'f') and nspname !~ '^(pg_.*|information_schema|pgboss)$'
  order by 1`;

const relationsIn = async (client: Client) => (await client.query(RELATIONS)).rows;
const isDeclared = ({ name }) => PUBLIC_TABLES.includes(name) || IDENTITY_TABLES.includes(name);

/** Whatever is not declared public or identity counts as a tenant table. */
export async function tenantTables(client: Client): Promise<string[]> {
  return (await relationsIn(client)).filter((table) => !isDeclared(table)).map(({ name }) => name);
}

/** Every way in which the schema falls short of the second wall, in words. */
export async function catalogProblems(client: Client): Promise<string[]> {
  const all = await relationsIn(client);
  const tenants = all.filter((table) => !isDeclared(table));
  const tenant = (name) => tenants.find((table) => table.name === name);
  const reachesOrg = ({ name, foreignKeys }) =>
    foreignKeys.some(
      ({ parent, text }) =>
        text.includes('(org_id') &&
        parent !== name &&
        (['organizations', 'memberships'].includes(parent) ||
          (tenant(parent) && reachesOrg(tenant(parent)))),
    );

  const rules = (table) =>
    isDeclared(table)
      ? {
          'is public but names an organization':
            PUBLIC_TABLES.includes(table.name) && table.orgRequired !== null,
          'points into a tenant table': table.foreignKeys.some(({ parent }) => tenant(parent)),
        }
      : {
          'is a view or a partitioned table, which policies do not cover': table.kind !== 'r',
          'is neither under forced row-level security nor declared public or identity':
            !table.forced,
          'does not have exactly the standard policy':
            `${table.policies}` !== '*(org_id = current_org())',
          'can be owned or truncated by the application role': table.aboveThePolicy,
          'lacks a required org_id': !table.orgRequired,
          'has no primary key, or a key that does not begin with org_id':
            !table.keys.some((key) => key.includes('_pkey')) ||
            table.keys.some((key) => !key.includes('(org_id')),
          'can point into another organization': table.foreignKeys.some(
            ({ parent, text }) =>
              (tenant(parent) || parent === 'memberships') &&
              !/KEY \(org_id.*REFERENCES \w+\(org_id/.test(text),
          ),
          'can outlive its organization': !reachesOrg(table),
        };

  const { rows: definers } = await client.query(`
    select proname from pg_proc where prosecdef and pronamespace = 'public'::regnamespace`);
  return [
    ...all.flatMap((table) =>
      Object.entries(rules(table)).flatMap(([problem, found]) =>
        found ? `${table.name} ${problem}` : [],
      ),
    ),
    ...definers.map(({ proname }) => `${proname} runs with its owner's rights`),
  ];
}

/** Every row that names an organization, as text by table, from the catalog. */
export async function rowsOf(server: TestServer, { id }: { id: string }) {
  const client = await server.ctx.db.engine.pool.connect();
  try {
    const tables = (await relationsIn(client)).filter(({ orgRequired }) => orgRequired !== null);
    const parts = [...tables.map(({ name }) => [name, 'org_id']), ['organizations', 'id']].map(
      ([name, key]) =>
        `select '${name}' as name, array(select r::text from ${name} r where ${key} = '${id}' order by 1) as rows`,
    );
    const [, { rows }] = (await client.query(
      `select set_config('app.org_id', '${id}', true); ${parts.join(' union all ')}`,
    )) as any;
    return Object.fromEntries<string[]>(rows.map(({ name, rows }) => [name, rows]));
  } finally {
    client.release();
  }
}

/** Leaves only the first wall standing: the filters in the queries. */
export function switchPoliciesOff(server: TestServer) {
  return server.ctx.db.engine.asOwner(async (client) => {
    for (const table of await tenantTables(client))
      await client.query(`alter table ${table} disable row level security`);
  });
}
