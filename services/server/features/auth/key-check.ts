import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import { OperatorError } from '../../errors';
import { keyFor } from './keys';

const fingerprintOf = (ctx: Context) => keyFor(ctx, 'fingerprint').toString('hex');

/** Refuses any key but the one that the data was written with. A new database takes the first. */
export async function checkSecretKey(ctx: Context): Promise<void> {
  const db = identityOf(ctx.db);
  const fingerprint = fingerprintOf(ctx);
  await db
    .insertInto('key_fingerprint')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('key_fingerprint').selectAll().executeTakeFirstOrThrow();
  if (stored.fingerprint === fingerprint) return;
  throw new OperatorError(
    `${ctx.config.SECRET_KEY ? 'SECRET_KEY' : 'The key in DATA_DIR'} is not the key that this database was written with. Nothing was changed.\n` +
      'Set SECRET_KEY to the original key. If that is lost, run `vuln-intel backup` and restore the ' +
      'file into an empty database: everything returns except the integration credentials.',
  );
}

/** Makes the present key the database's own. Credentials sealed under another stay unreadable. */
export async function adoptSecretKey(ctx: Context): Promise<void> {
  const fingerprint = fingerprintOf(ctx);
  await identityOf(ctx.db)
    .insertInto('key_fingerprint')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet({ fingerprint }))
    .execute();
}
