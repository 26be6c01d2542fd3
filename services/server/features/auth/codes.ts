import { randomInt } from 'node:crypto';
import { MINUTE, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import { ApiError } from '../../errors';
import { keyedHash } from './keys';

const CODE_MINUTES = 10;
export const GUESSES_PER_CODE = 5;

/** Keyed, because a plain hash of six digits is undone in a moment. */
const hashOf = (ctx: Context, email: string, code: string) =>
  keyedHash(ctx, 'sign-in-code', `${email} ${code}`);

async function deliver(ctx: Context, email: string, code: string): Promise<void> {
  if (!ctx.mailer) return ctx.print(`Sign-in code for ${email}: ${code}`);
  try {
    await ctx.mailer.send({
      to: email,
      subject: 'Your sign-in code',
      text:
        `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. ` +
        `If you did not ask for it, ignore this message and give the code to nobody.\n\n${ctx.config.PUBLIC_URL}\n`,
    });
  } catch (err) {
    ctx.log.error({ err }, 'The mail server at SMTP_URL did not take a sign-in code');
    throw new ApiError(
      'unavailable',
      'The mail server did not take the code. Check the address and try again, or tell whoever runs this server.',
    );
  }
}

/** Replaces the address's code. The earlier one stays valid when the new one cannot be sent. */
export async function issueCode(ctx: Context, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await deliver(ctx, email, code);
  const fresh = {
    code_hash: hashOf(ctx, email, code),
    guesses: 0,
    expires_at: shift(ctx.now(), CODE_MINUTES * MINUTE),
  };
  await identityOf(ctx.db)
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

/** Uses the code up if it is right, and counts a guess if not. */
export function redeemCode(ctx: Context, email: string, code: string): Promise<boolean> {
  return identityOf(ctx.db)
    .transaction()
    .execute(async (trx) => {
      const stored = await trx
        .updateTable('sign_in_codes')
        .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
        .where('email', '=', email)
        .where('guesses', '<', GUESSES_PER_CODE)
        .where('expires_at', '>', ctx.now())
        .returning('code_hash')
        .executeTakeFirst();
      if (stored?.code_hash !== hashOf(ctx, email, code)) return false;
      await trx.deleteFrom('sign_in_codes').where('email', '=', email).execute();
      return true;
    });
}
