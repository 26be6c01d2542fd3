import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { orgParams } from '@/lib/contract/common';
import type { Access } from '@/lib/contract/route';
import type { Role } from '@/lib/domain/roles';
import type { Context } from '../context';
import type { OrgTx } from '../db/database';
import { ApiError } from '../errors';
import { readBearer, type Bearer } from '../features/auth/access-token';
import { authenticate, type SignedInUser } from '../features/auth/authenticate';
import { requireRole } from '../features/orgs/change';
import { roleIn } from '../features/orgs/directory';

export type OrgAccess = {
  id: string;
  role: Role;
  /** `withOrg` for the organization that the caller was admitted to. */
  run<T>(work: (tx: OrgTx) => Promise<T>): Promise<T>;
};

export type Caller = { user?: SignedInUser; org?: OrgAccess };

/**
 * The caller's address, as far as TRUST_PROXY lets it be believed. An IPv6 network counts as one
 * client, and a port that a proxy appends is dropped.
 */
export function clientOf({ ip = '' }: FastifyRequest): string {
  return normalizeIP(ip.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2'));
}

const bearers = new WeakMap<FastifyRequest, Promise<Bearer | null>>();

/** Checks the token's signature once for each request. */
export function bearerOf(ctx: Context, request: FastifyRequest): Promise<Bearer | null> {
  const bearer = bearers.get(request) ?? readBearer(ctx, request.headers.authorization);
  bearers.set(request, bearer);
  return bearer;
}

/** Reads the user, membership and role afresh, and refuses a caller who lacks `access`. */
export async function admit(
  ctx: Context,
  access: Access,
  request: FastifyRequest,
): Promise<Caller> {
  if (access === 'public') return {};
  const user = await authenticate(ctx, await bearerOf(ctx, request));
  if (access === 'user') return { user };

  const id = orgParams.safeParse(request.params).data?.id.toLowerCase();
  if (!id) throw new ApiError('invalid_request', 'The organization id is not a valid id');
  const role = requireRole(await roleIn(ctx.db, id, user.id), access);
  return { user, org: { id, role, run: (work) => ctx.db.withOrg(id, work) } };
}
