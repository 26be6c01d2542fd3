import { expect, test } from 'vitest';
import { createLogger } from './log';

test('secret fields and the rows inside database errors stay out of the log', () => {
  const lines: string[] = [];
  const log = createLogger('info', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('null value'), { detail: 'Failing row contains (marker)' });
  log.error({ err, token: 'marker', call: { body: { credentials: { id: 'marker' } } } }, 'Failed');
  expect(lines.join()).not.toContain('marker');
  expect(JSON.parse(lines[0])).toMatchObject({ level: 'error', err: { message: 'null value' } });
});
