import type { Config } from '../config';
import type { Counts } from '../db/backup/format';
import { restoreBackup } from '../db/backup/restore';
import { writeBackup } from '../db/backup/write';
import { openEngine, type Engine } from '../db/engine';
import { vacuumChanged } from '../db/vacuum';
import { adoptSecretKey, checkSecretKey } from '../features/auth/key-check';
import { createLogger } from '../log';
import { openRuntime, type Machine } from '../runtime';

/** Without migrating: a backup is taken as the database stands, and a restore needs an empty one. */
async function onEngine(
  config: Config,
  machine: Machine,
  work: (engine: Engine) => Promise<Counts>,
): Promise<string> {
  const engine = await openEngine(config, createLogger(config.LOG_LEVEL, machine.logs));
  const counts = Object.values(await work(engine).finally(engine.close));
  const rows = counts.reduce((sum, count) => sum + count, 0);
  return `${rows.toLocaleString('en')} rows of ${counts.length} tables`;
}

export async function backup(config: Config, machine: Machine, file: string): Promise<void> {
  const amount = await onEngine(config, machine, (engine) => writeBackup(engine, file));
  const key = config.SECRET_KEY ? 'SECRET_KEY' : `secret.key from ${config.DATA_DIR}`;
  machine.print(`Wrote ${amount} to ${file}. It holds no key: keep ${key} as well.`);
}

export async function restore(config: Config, machine: Machine, file: string): Promise<void> {
  const amount = await onEngine(config, machine, (engine) => restoreBackup(engine, file));
  const { ctx, close } = await openRuntime(config, machine);
  try {
    await vacuumChanged(ctx.db.engine);
    const sameKey = await checkSecretKey(ctx).then(
      () => true,
      () => false,
    );
    await adoptSecretKey(ctx);
    machine.print(`Restored ${amount} from ${file}.`);
    if (!sameKey) {
      machine.print(
        'The key is not the one that the backup was made under, so Admins will be asked to enter the integration credentials again.',
      );
    }
  } finally {
    await close();
  }
}
