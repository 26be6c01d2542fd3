import { randomUUID } from 'node:crypto';
import { SECOND } from '@/lib/domain/time';
import type { Engine } from './engine';

const LEASE_SECONDS = 30;
const RENEW_MS = 5 * SECOND;

const TAKE = `
  insert into leases values ($1, $2, now() + interval '${LEASE_SECONDS} seconds')
  on conflict (name) do update set holder = excluded.holder, expires_at = excluded.expires_at
  where leases.expires_at < now()`;
const RENEW = `
  update leases set expires_at = now() + interval '${LEASE_SECONDS} seconds'
  where name = $1 and holder = $2`;

/**
 * Runs `work` unless another process or job holds the lease `name`, and says whether it ran.
 * A crashed holder's lease runs out by itself; `lost` aborts if another takes it over.
 */
export async function withLease(
  { pool }: Engine,
  name: string,
  work: (lost: AbortSignal) => Promise<void>,
): Promise<boolean> {
  const lease = [name, randomUUID()];
  if ((await pool.query(TAKE, lease)).rowCount === 0) return false;

  const lost = new AbortController();
  const renewal = setInterval(() => {
    pool.query(RENEW, lease).then(
      ({ rowCount }) => rowCount === 0 && lost.abort(new Error(`Another worker took over ${name}`)),
      (error: unknown) => lost.abort(error),
    );
  }, RENEW_MS);
  try {
    await work(lost.signal);
    return true;
  } finally {
    clearInterval(renewal);
    await pool.query('delete from leases where name = $1 and holder = $2', lease);
  }
}

/** For the embedded engine at start, when no other process can be holding one. */
export async function dropLeases({ pool }: Engine): Promise<void> {
  await pool.query('delete from leases');
}
