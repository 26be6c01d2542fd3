import { z } from 'zod';
import { ASSIGNABLE_ROLES, ROLES } from '../domain/roles';
import { email } from './auth';
import { id, instant, orgParams, pageOf, pageQuery } from './common';
import { accent, assignableRole, orgDomain, orgName, timeZone } from './org-fields';
import { route } from './route';

/** An organization as one of its members sees it; `role` is that member's. */
export const organization = z.object({
  id,
  name: z.string(),
  domain: z.string().nullable(),
  /** A path on this server, which needs the bearer token like any other. */
  logoUrl: z.string().nullable(),
  accent: z.string(),
  timeZone: z.string(),
  /** The Owner's user id. */
  ownerId: id,
  createdAt: instant,
  role: z.enum(ROLES),
});
export type Organization = z.infer<typeof organization>;

export const createOrg = route({
  method: 'POST',
  path: '/orgs',
  summary: 'Create an organization, as its Owner',
  access: 'user',
  body: z.object({ name: orgName, domain: orgDomain.optional(), timeZone: timeZone.optional() }),
  reply: organization,
  status: 201,
});

export const getOrg = route({
  method: 'GET',
  path: '/orgs/:id',
  summary: 'Read an organization',
  access: 'member',
  params: orgParams,
  reply: organization,
});

export const updateOrg = route({
  method: 'PATCH',
  path: '/orgs/:id',
  summary: 'Change the name, accent or time zone; the Owner also the auto-join domain',
  access: 'admin',
  params: orgParams,
  body: z.object({ name: orgName, domain: orgDomain, timeZone, accent }).partial(),
  reply: organization,
});

export const deleteOrg = route({
  method: 'DELETE',
  path: '/orgs/:id',
  summary: 'Delete an organization and all its records',
  access: 'owner',
  params: orgParams,
});

export const member = z.object({
  /** The membership's id, which the routes below call `memberId`. */
  id,
  userId: id,
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(ROLES),
  joinedVia: z.enum(['domain', 'invite', 'create']),
  createdAt: instant,
});
export type Member = z.infer<typeof member>;

const memberParams = orgParams.extend({ memberId: id });

export const listMembers = route({
  method: 'GET',
  path: '/orgs/:id/members',
  summary: 'List the members by address; `q` searches addresses and names',
  access: 'admin',
  params: orgParams,
  query: pageQuery.extend({ q: z.string().trim().max(254).optional() }),
  reply: pageOf(member),
});

export const changeRole = route({
  method: 'PATCH',
  path: '/orgs/:id/members/:memberId',
  summary: "Change a member's role, up to Admin",
  access: 'admin',
  params: memberParams,
  body: z.object({ role: assignableRole }),
  reply: member,
});

export const removeMember = route({
  method: 'DELETE',
  path: '/orgs/:id/members/:memberId',
  summary: 'Remove a member',
  access: 'admin',
  params: memberParams,
});

export const leaveOrg = route({
  method: 'POST',
  path: '/orgs/:id/leave',
  summary: 'Leave an organization',
  access: 'member',
  params: orgParams,
});

export const transferOwnership = route({
  method: 'POST',
  path: '/orgs/:id/transfer',
  summary: 'Make a member the Owner, and become an Admin',
  access: 'owner',
  params: orgParams,
  body: z.object({ memberId: id }),
  reply: organization,
});

export const invitation = z.object({
  id,
  email: z.string(),
  role: z.enum(ASSIGNABLE_ROLES),
  /** The sender's address. */
  invitedBy: z.string(),
  createdAt: instant,
  expiresAt: instant,
});
export type Invitation = z.infer<typeof invitation>;

export const invite = route({
  method: 'POST',
  path: '/orgs/:id/invitations',
  summary: 'Invite by e-mail, replacing any earlier invitation to that address',
  access: 'admin',
  params: orgParams,
  body: z.object({ email, role: assignableRole.default('member') }),
  /** When `emailed` is false the invitation still stands, and shows at the recipient's sign-in. */
  reply: invitation.extend({ emailed: z.boolean() }),
  status: 201,
});

export const listInvitations = route({
  method: 'GET',
  path: '/orgs/:id/invitations',
  summary: 'List the pending invitations by address',
  access: 'admin',
  params: orgParams,
  query: pageQuery,
  reply: pageOf(invitation),
});

export const revokeInvitation = route({
  method: 'DELETE',
  path: '/orgs/:id/invitations/:invitationId',
  summary: 'Withdraw an invitation',
  access: 'admin',
  params: orgParams.extend({ invitationId: id }),
});

export const AUDIT_ACTIONS = [
  'membership',
  'role',
  'organization',
  'credentials',
  'status',
  'export',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const auditEvent = z.object({
  id,
  at: instant,
  actorEmail: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  summary: z.string(),
});
export type AuditEvent = z.infer<typeof auditEvent>;

export const listAudit = route({
  method: 'GET',
  path: '/orgs/:id/audit',
  summary: 'Read the audit log, newest first',
  access: 'admin',
  params: orgParams,
  query: pageQuery.extend({ action: z.enum(AUDIT_ACTIONS).optional() }),
  reply: pageOf(auditEvent),
});
