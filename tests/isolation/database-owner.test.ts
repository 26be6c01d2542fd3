import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { APP_ROLE } from '@/services/server/db/engine';
import { catalogProblems, rowsOf } from './tables';
import { createTenant, fill, startWithCves } from './tenants';

const DATABASE_URL = process.env.DATABASE_URL;

// Managed PostgreSQL services give such an account, and never a superuser.
test.runIf(DATABASE_URL)(
  'a database owner with CREATEROLE can run the server, and is bound by the policies',
  async () => {
    const name = `vuln_intel_test_${randomBytes(6).toString('hex')}`;
    const admin = new pg.Client(DATABASE_URL);
    await admin.connect();
    onTestFinished(async () => {
      await admin.query(`drop database if exists ${name} with (force)`);
      await admin.query(`drop role ${name}`);
      await admin.end();
    });
    await admin.query(`create role ${name} login createrole password '${name}'`);
    await admin.query(`create database ${name} owner ${name}`);
    // From PostgreSQL 16, only an account with rights over an existing role can hand it out.
    await admin.query(`do $$ begin
    if current_setting('server_version_num')::int >= 160000 and to_regrole('${APP_ROLE}') is not null then
      grant ${APP_ROLE} to ${name};
    end if;
  end $$`);
    const url = Object.assign(new URL(DATABASE_URL!), {
      username: name,
      password: name,
      pathname: name,
    });

    const server = await startWithCves(() => ({ DATABASE_URL: url.href }));
    onTestFinished(server.close);
    const { engine } = server.ctx.db;
    const org = await fill(server, await createTenant(server, 'tenant-a', 0));
    expect(await catalogProblems(engine.pool)).toEqual([]);
    expect(await org.owner.all(`${org.path}/findings`)).not.toEqual([]);

    const seen = await engine.asOwner((client) =>
      client.query('select current_user, count(*) from findings'),
    );
    expect(seen.rows).toEqual([{ current_user: name, count: 0 }]);

    await org.owner.delete(org.path);
    await server.runDue();
    expect(Object.values(await rowsOf(server, org)).flat()).toEqual([]);
  },
);
