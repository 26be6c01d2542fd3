import type { FastifyRequest } from 'fastify';
import { orgParams } from '@/lib/contract/common';
import type { Access } from '@/lib/contract/route';
import { hasRole } from '@/lib/domain/roles';
import type { Context } from '../context';
import type { OrgTx } from '../db/database';
import { ApiError, notFound } from '../errors';
import { authenticate, type SignedInUser } from '../features/auth/authenticate';
import { roleIn } from '../features/orgs/directory';
import type { Role } from '@/lib/domain/roles';

export type OrgAccess = {
  id: string;
  role: Role;
  /** `withOrg` for the organization that the caller was admitted to. */
  run<T>(work: (tx: OrgTx) => Promise<T>): Promise<T>;
};

export type Caller = { user?: SignedInUser; org?: OrgAccess };

/** Reads the user, membership and role afresh, and refuses a caller who lacks `access`. */
export async function admit(
  ctx: Context,
  access: Access,
  request: FastifyRequest,
): Promise<Caller> {
  if (access === 'public') return {};
  const user = await authenticate(ctx, request.headers.authorization);
  if (access === 'user') return { user };

  const id = orgParams.safeParse(request.params).data?.id.toLowerCase();
  if (!id) throw new ApiError('invalid_request', 'The organization id is not a valid id');
  const role = await roleIn(ctx, id, user.id);
  if (!role) throw notFound('Organization');
  if (!hasRole(role, access)) throw new ApiError('forbidden', 'Admins only');
  return { user, org: { id, role, run: (work) => ctx.db.withOrg(id, work) } };
}
