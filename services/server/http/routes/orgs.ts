import * as routes from '@/lib/contract/orgs';
import type { Context } from '../../context';
import { readAudit } from '../../features/orgs/audit';
import {
  readInvitations,
  sendInvitation,
  withdrawInvitation,
} from '../../features/orgs/invitations';
import {
  changeMemberRole,
  dismissMember,
  handOver,
  leaveOrganization,
  readMembers,
} from '../../features/orgs/members';
import {
  createOrganization,
  deleteOrganization,
  updateOrganization,
} from '../../features/orgs/organizations';
import { readOrg } from '../../features/orgs/read';
import type { Serve } from '../api';

export function orgsRoutes(serve: Serve, ctx: Context): void {
  serve(routes.createOrg, ({ user, body }) => createOrganization(ctx, user, body));
  serve(routes.getOrg, ({ org, user }) => org.run((tx) => readOrg(tx, user)));
  serve(routes.updateOrg, (call) => updateOrganization(ctx, call, call.body));
  serve(routes.deleteOrg, (call) => deleteOrganization(ctx, call));

  serve(routes.listMembers, ({ org, query }) => org.run((tx) => readMembers(tx, query)));
  serve(routes.changeRole, (call) =>
    changeMemberRole(ctx, call, call.params.memberId, call.body.role),
  );
  serve(routes.removeMember, (call) => dismissMember(ctx, call, call.params.memberId));
  serve(routes.leaveOrg, (call) => leaveOrganization(ctx, call));
  serve(routes.transferOwnership, (call) => handOver(ctx, call, call.body.memberId));

  serve(routes.invite, (call) => sendInvitation(ctx, call, call.body));
  serve(routes.listInvitations, ({ org, query }) =>
    org.run((tx) => readInvitations(tx, ctx.now(), query)),
  );
  serve(routes.revokeInvitation, (call) => withdrawInvitation(ctx, call, call.params.invitationId));

  serve(routes.listAudit, ({ org, query }) => org.run((tx) => readAudit(tx, query)));
}
