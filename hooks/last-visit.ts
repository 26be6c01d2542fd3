import { useEffect, useState } from 'react';
import { z } from 'zod';
import { MINUTE } from '@/lib/domain/time';
import { scopedValue, useScope } from './org';

const visits = z.object({ previous: z.string().nullable(), latest: z.string() });
type Visits = z.infer<typeof visits>;

/** Coming back sooner is the same visit, so a reload does not clear the marks. */
const AWAY = 30 * MINUTE;

export function afterLooking(known: Visits | null, asOf: string): Visits {
  if (!known) return { previous: null, latest: asOf };
  const away = Date.parse(asOf) - Date.parse(known.latest);
  if (away <= 0) return known;
  return { previous: away > AWAY ? known.latest : known.previous, latest: asOf };
}

/** When the visit to the Feed before this one ended, by the server's clock; null on the first. */
export function useLastVisit(asOf: string | undefined): string | null {
  const scope = useScope();
  const [previous, setPrevious] = useState<string | null>(null);
  useEffect(() => {
    if (!asOf) return;
    const stored = scopedValue(scope, 'feed-visits', visits);
    void stored.read().then((known) => {
      const next = afterLooking(known, asOf);
      setPrevious(next.previous);
      return stored.write(next);
    });
  }, [scope, asOf]);
  return previous;
}
