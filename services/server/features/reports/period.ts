import { DateTime } from 'luxon';
import type { ReportRange } from '@/lib/contract/reports';
import { dayIn, rangeProblem } from '@/lib/domain/report';
import { ApiError } from '../../errors';

/** Whole days in a time zone: from `start`, up to but not including `end`. */
export type Period = ReportRange & { start: Date; end: Date; today: string; timeZone: string };

/** A range that runs into the future ends today. */
export function periodOf(range: ReportRange, timeZone: string, now: Date): Period {
  const local = (text: string) => DateTime.fromISO(text, { zone: timeZone });
  const dayOf = (text: string) => local(text).toISODate() ?? '';
  const [rangeFrom, askedTo, today] = [
    dayOf(range.rangeFrom),
    dayOf(range.rangeTo),
    dayIn(timeZone, now),
  ];
  const problem = rangeProblem(rangeFrom, askedTo, today);
  if (problem) throw new ApiError('invalid_request', problem);
  const rangeTo = askedTo < today ? askedTo : today;
  return {
    rangeFrom,
    rangeTo,
    start: local(rangeFrom).toJSDate(),
    end: local(rangeTo).plus({ days: 1 }).startOf('day').toJSDate(),
    today,
    timeZone,
  };
}
