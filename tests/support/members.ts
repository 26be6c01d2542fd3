import type { AssignableRole } from '@/lib/domain/roles';
import type { ApiClient } from './api';

/**
 * Invites `email`, who signs in and accepts. Gives their client, with their user and membership
 * ids. The address must not be a member yet.
 */
export async function addMember<Client extends ApiClient>(
  server: { signIn(email: string): Promise<Client> },
  org: { path: string; owner: ApiClient },
  email: string,
  role: AssignableRole = 'member',
) {
  const invitation = await org.owner.post(`${org.path}/invitations`, { email, role });
  const client = await server.signIn(email);
  // Joining by domain at sign-in settles an invitation to be a Member.
  const { invitations } = await client.get('/me');
  if (invitations.some(({ id }) => id === invitation.id))
    await client.post(`/me/invitations/${invitation.id}/accept`);
  const found = await org.owner.all(`${org.path}/members?q=${encodeURIComponent(email)}`);
  const { id, userId } = found.find((member) => member.email === email);
  return { ...client, memberId: id as string, userId: userId as string };
}
