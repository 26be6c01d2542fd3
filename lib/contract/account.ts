import { z } from 'zod';
import { pushToken } from './auth';
import { id } from './common';
import { nameOf } from './org-fields';
import { invitation, organization } from './orgs';
import { route } from './route';

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string().nullable(),
  pushTokens: z.array(z.string()),
});
export type User = z.infer<typeof user>;

const receivedInvitation = invitation.extend({ orgName: z.string() });
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

export const account = z.object({
  user,
  /** In the order in which the user joined them. */
  orgs: z.array(organization),
  invitations: z.array(receivedInvitation),
});
export type Account = z.infer<typeof account>;

export const getMe = route({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user, with their organizations and pending invitations',
  access: 'user',
  reply: account,
});

/** Blank means no name. */
export const displayName = nameOf(0, 80)
  .transform((text) => text || null)
  .nullable();

export const updateMe = route({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name',
  access: 'user',
  body: z.object({ displayName }),
  reply: account,
});

export const registerPushToken = route({
  method: 'POST',
  path: '/me/push-tokens',
  summary: "Register this device's push token",
  access: 'user',
  body: z.object({ token: pushToken }),
});

const invitationParams = z.object({ invitationId: id });

export const acceptInvitation = route({
  method: 'POST',
  path: '/me/invitations/:invitationId/accept',
  summary: 'Accept an invitation',
  access: 'user',
  params: invitationParams,
  reply: organization,
});

export const declineInvitation = route({
  method: 'POST',
  path: '/me/invitations/:invitationId/decline',
  summary: 'Decline an invitation',
  access: 'user',
  params: invitationParams,
});
