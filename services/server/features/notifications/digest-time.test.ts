import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '@/lib/domain/time';
import { lastDigestWeek } from './digest-time';

test('a week always ends on the latest local Monday at 08:00, and joins the one before', () => {
  const zone = fc.constantFrom(
    'UTC',
    'America/New_York',
    'Europe/Berlin',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const now = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(now, zone, (at, timeZone) => {
      const { from, to } = lastDigestWeek(at, timeZone);
      expect(
        to.toLocaleString('en-GB', {
          timeZone,
          weekday: 'long',
          hour: '2-digit',
          minute: '2-digit',
        }),
      ).toBe('Monday 08:00');
      expect(at.getTime() - to.getTime()).toBeGreaterThanOrEqual(0);
      expect(at.getTime() - to.getTime()).toBeLessThan(7 * DAY + HOUR);
      expect(lastDigestWeek(new Date(to.getTime() - 1), timeZone).to).toEqual(from);
    }),
    { seed: 6, numRuns: 300 },
  );
});
