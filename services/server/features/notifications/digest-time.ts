import { DateTime } from 'luxon';

const DIGEST_HOUR = 8;

export type DigestWeek = {
  from: Date;
  to: Date;
  /** The local Monday that ends it, as YYYY-MM-DD; the same week keeps it when the zone changes. */
  monday: string;
  endedOn: string;
};

/** The week that ended on the latest Monday at 08:00 in `timeZone`. */
export function lastDigestWeek(now: Date, timeZone: string): DigestWeek {
  const local = DateTime.fromJSDate(now, { zone: timeZone }).setLocale('en');
  const mondayOf = (weeksAgo: number) =>
    local.minus({ weeks: weeksAgo }).startOf('week').set({ hour: DIGEST_HOUR, minute: 0 });
  const weeksAgo = mondayOf(0) <= local ? 0 : 1;
  const end = mondayOf(weeksAgo);
  return {
    from: mondayOf(weeksAgo + 1).toJSDate(),
    to: end.toJSDate(),
    monday: end.toFormat('yyyy-MM-dd'),
    endedOn: end.toFormat('d MMMM yyyy'),
  };
}
