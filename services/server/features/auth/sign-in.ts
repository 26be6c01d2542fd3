import { sql } from 'kysely';
import type { Tokens } from '@/lib/contract/auth';
import { DAY, HOUR, MINUTE } from '@/lib/domain/time';
import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import { ApiError } from '../../errors';
import { domainOf, joinByDomain } from '../orgs/domains';
import type { SignedInUser } from './authenticate';
import { GUESSES_PER_CODE, issueCode, redeemCode } from './codes';
import { isSpent, refill, refund, spend, tally, type Limit } from './rate-limit';
import { startSession } from './sessions';

const limit = (name: string, max: number, windowMs: number, refusal: string): Limit => ({
  name,
  max,
  windowMs,
  refusal,
});
const WRONG_CODES = 'Too many wrong codes';

// A client may be a whole office behind one address, so its limits are roomy.
const CLIENT_CODES = limit('client-codes', 600, 10 * MINUTE, 'Too many sign-ins from your network');
const CLIENT_MISSES = limit('client-misses', 300, HOUR, `${WRONG_CODES} from your network`);
const ADDRESS_CODES = limit('address-codes', 8, 15 * MINUTE, 'Too many codes were sent');
const ADDRESS_MISSES = limit('address-misses', GUESSES_PER_CODE, 15 * MINUTE, WRONG_CODES);
const ADDRESS_DAILY_MISSES = limit('address-daily-misses', 25, DAY, WRONG_CODES);
// Any made-up address on a claimed domain would auto-join, and each has a budget of its own. So
// beyond this limit a right code still signs in, but no longer proves that the user is on the domain.
const DOMAIN_MISSES = limit('domain-misses', 200, DAY, WRONG_CODES);

/** Reads no account, so that the reply and its timing are alike for all addresses. */
export async function sendCode(ctx: Context, client: string, email: string): Promise<void> {
  await spend(ctx, [CLIENT_CODES, client], [ADDRESS_CODES, email]);
  await issueCode(ctx, email);
}

function saveUser(ctx: Context, email: string, domainTrusted: boolean): Promise<SignedInUser> {
  return identityOf(ctx.db)
    .insertInto('users')
    .values({ email, domain_trusted: domainTrusted, created_at: ctx.now() })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ domain_trusted: sql`users.domain_trusted or excluded.domain_trusted` }),
    )
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

export async function signIn(
  ctx: Context,
  client: string,
  { email, code }: { email: string; code: string },
): Promise<Tokens> {
  const domain = domainOf(email);
  // Counted as a miss before it is compared, so that guesses sent at once cannot outrun the count.
  await spend(ctx, [CLIENT_MISSES, client], [ADDRESS_DAILY_MISSES, email], [ADDRESS_MISSES, email]);
  if (!(await redeemCode(ctx, email, code))) {
    await tally(ctx, [DOMAIN_MISSES, domain]);
    throw new ApiError(
      'invalid_code',
      'That code is wrong or has expired. Check it, or send a new one.',
    );
  }

  await refund(ctx, [CLIENT_MISSES, client]);
  for (const used of [ADDRESS_CODES, ADDRESS_MISSES, ADDRESS_DAILY_MISSES])
    await refill(ctx, [used, email]);
  const domainTrusted = !(await isSpent(ctx, [DOMAIN_MISSES, domain]));
  if (!domainTrusted) ctx.log.warn({ domain }, 'Auto-join is paused: too many wrong codes');

  const user = await saveUser(ctx, email, domainTrusted);
  await joinByDomain(ctx, user);
  return startSession(ctx, user.id);
}
