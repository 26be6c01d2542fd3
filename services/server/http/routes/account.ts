import * as routes from '@/lib/contract/account';
import type { Context } from '../../context';
import { readAccount, setDisplayName, setPushToken } from '../../features/auth/account';
import { accept, decline } from '../../features/orgs/invitation-replies';
import { bearerOf } from '../access';
import type { Serve } from '../api';

export function accountRoutes(serve: Serve, ctx: Context): void {
  serve(routes.getMe, ({ user }) => readAccount(ctx, user));
  serve(routes.updateMe, async ({ user, body }) => {
    await setDisplayName(ctx, user, body.displayName);
    return readAccount(ctx, user);
  });
  serve(routes.registerPushToken, async ({ body, request }) =>
    setPushToken(ctx, await bearerOf(ctx, request), body.token),
  );
  serve(routes.acceptInvitation, ({ user, params }) => accept(ctx, user, params.invitationId));
  serve(routes.declineInvitation, ({ user, params }) => decline(ctx, user, params.invitationId));
}
