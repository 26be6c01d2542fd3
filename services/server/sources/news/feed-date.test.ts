import { expect, it } from 'vitest';
import { parseFeedDate } from './feed-date';

it.each([
  'Thu, 27 Aug 2026 12:00:00 +0000',
  'Thu, 27 Aug 26 12:00:00 +0000',
  'Thu, 27 Aug 2026 08:00:00 EDT',
  'Thu, 27 Aug 2026 17:30:00 +0530',
  'Thu, 27 Aug 2026 08:00:00 -04:00',
  'Thu, 27 Aug 2026 14:00:00 CEST',
  'Thu, 27 Aug 2026 12:00:00 Z',
  ' thursday,  27 AUGUST 2026 12:00 gmt\n',
  '27 Aug 2026 12:00:00',
  'August 27th, 2026 at 12:00 PM',
  '2026-08-27T12:00:00.000123Z',
  '2026-08-27T05:00:00-07:00',
  '2026-08-27 12:00:00',
  '2026-08-27 12:00:00 UTC',
])('reads %j', (written) => {
  expect(parseFeedDate(written)?.toISOString()).toBe('2026-08-27T12:00:00.000Z');
});

it.each(['01/02/2026', 'yesterday', 'Aug 27', '2026-02-30', '12'])('refuses %j', (written) => {
  expect(parseFeedDate(written)).toBeNull();
});
