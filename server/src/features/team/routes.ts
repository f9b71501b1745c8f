import { getCollection } from '../../access';
import { createError } from '../../errors';
import { accountApi, staffApi } from '../../http';
import { getTeam } from './getTeam';
import { acceptInvitation, deleteInvitation, loadReceivedInvitation } from './invitations';
import { inviteMember } from './inviteMember';
import { removeMember, transferOwnership, updateMember } from './members';
import { invitationCollection } from './store';

export const teamRoutes = {
  get: staffApi.team.get.handler(({ context }) => getTeam(context)),

  invite: staffApi.team.invite.handler(({ context, input }) => inviteMember(context, input)),

  cancelInvitation: staffApi.team.cancelInvitation.handler(async ({ context, input }) => {
    const invitation = await getCollection(context, invitationCollection).findOneOrThrow({
      _id: input.invitationId,
    });
    await deleteInvitation(context, invitation);
  }),

  acceptInvitation: accountApi.team.acceptInvitation.handler(({ context, input }) =>
    acceptInvitation(context, input.invitationId),
  ),

  declineInvitation: accountApi.team.declineInvitation.handler(async ({ context, input }) => {
    const { scope, invitation } = await loadReceivedInvitation(context, input.invitationId);
    await deleteInvitation(scope, invitation);
  }),

  updateMember: staffApi.team.updateMember.handler(({ context, input }) =>
    updateMember(context, input.userId, input),
  ),

  removeMember: staffApi.team.removeMember.handler(({ context, input }) =>
    removeMember(context, input.userId),
  ),

  leave: staffApi.team.leave.handler(({ context }) => {
    if (context.member.role === 'owner') throw createError('FORBIDDEN', 'team.ownerCannotLeave');
    return removeMember(context, context.userId);
  }),

  transferOwnership: staffApi.team.transferOwnership.handler(({ context, input }) =>
    transferOwnership(context, input.userId),
  ),
};
