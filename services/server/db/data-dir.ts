import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { messageOf, OperatorError } from '../errors';

/**
 * Creates the data folder for its owner alone and locks it; returns the release. The lock is the
 * operating system's, so it ends with the process however that ends.
 */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  let file: fs.FileHandle;
  try {
    await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
    file = await fs.open(path.join(dataDir, 'lock'), 'a', 0o600);
  } catch (error) {
    throw new OperatorError(`DATA_DIR ${dataDir} cannot be used: ${messageOf(error)}`);
  }
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new OperatorError(
    `DATA_DIR ${dataDir} is in use by another process. The embedded database serves one at a time: stop the server first, or set DATABASE_URL.`,
  );
}

/** The key kept in a locked data folder, generated on first use. */
export async function dataDirKey(dataDir: string): Promise<string> {
  const file = path.join(dataDir, 'secret.key');
  if (!(await fs.stat(file).catch(() => null))) {
    await fs.writeFile(`${file}.new`, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flush: true,
    });
    await fs.rename(`${file}.new`, file);
  }
  return (await fs.readFile(file, 'utf8')).trim();
}
