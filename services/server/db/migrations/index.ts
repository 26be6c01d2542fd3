import { platform } from './0001-platform';
import { identity } from './0002-identity';
import { intel } from './0003-intel';
import { findings } from './0004-findings';
import { impact } from './0005-impact';
import { documents } from './0006-documents';

/** In order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '0001-platform': platform,
  '0002-identity': identity,
  '0003-intel': intel,
  '0004-findings': findings,
  '0005-impact': impact,
  '0006-documents': documents,
};
