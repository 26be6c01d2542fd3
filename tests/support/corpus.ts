import { existsSync } from 'node:fs';
import path from 'node:path';

/** A path inside the folder of recorded files. */
export function corpusPath(...parts: string[]) {
  const dir = process.env.CORPUS_DIR;
  if (!dir || !existsSync(dir)) throw new Error('Set CORPUS_DIR to the folder of recorded files.');
  return path.resolve(dir, ...parts);
}
