import { refreshTokens, requestCode, signOut, verifyCode } from '@/lib/contract/auth';
import type { Context } from '../../context';
import { endSessions, refreshSession } from '../../features/auth/sessions';
import { sendCode, signIn } from '../../features/auth/sign-in';
import { bearerOf, clientOf } from '../access';
import type { Serve } from '../api';

export function authRoutes(serve: Serve, ctx: Context): void {
  serve(requestCode, async ({ body, request }) => {
    await sendCode(ctx, clientOf(request), body.email);
    return { delivery: ctx.mailer ? ('email' as const) : ('console' as const) };
  });
  serve(verifyCode, ({ body, request }) => signIn(ctx, clientOf(request), body));
  serve(refreshTokens, ({ body }) => refreshSession(ctx, body.refreshToken));
  serve(signOut, async ({ body, request }) =>
    endSessions(ctx, { ...body, bearer: await bearerOf(ctx, request) }),
  );
}
