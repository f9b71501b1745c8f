import { DAY_MS } from '@tuition/core/common';
import { buildInvitationsUrl, INVITATION_LIFETIME_DAYS, type InvitationFields } from '@tuition/core/team';
import { getCollection, memberCollection, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createId } from '../../db';
import { createFieldError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import { publishChange } from '../../realtime';
import type { StaffScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { requirePlanFeature, reserveUsage } from '../workspaces';
import { expireInvitations } from './invitations';
import { recordTeamChange, validateMemberAccess } from './members';
import { invitationCollection } from './store';

const INVITATION_RATE_LIMIT: RateLimit = { name: 'invitations', maxAttempts: 50, windowSeconds: 3_600 };

async function saveInvitation(scope: StaffScope, { email, ...requested }: InvitationFields): Promise<string> {
  const access = await validateMemberAccess(scope, requested);
  const invitee = await getUnscopedCollection(scope, userCollection).findOne({ email }, { fields: ['_id'] });
  if (invitee && (await getCollection(scope, memberCollection).findOne({ userId: invitee._id })))
    throw createFieldError('email', 'team.alreadyMember');

  await expireInvitations(scope);
  const invitations = getCollection(scope, invitationCollection);
  const previous = await invitations.findOne({ email });
  if (previous?.state !== 'pending') await reserveUsage(scope, 'teamMembers', 1);

  const invitationId = previous?._id ?? createId();
  const expiresAt = new Date(scope.now.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
  await invitations.updateOne(
    { _id: invitationId },
    { $set: { ...access, email, state: 'pending', expiresAt } },
    { upsert: true },
  );
  await recordTeamChange(scope, `team.activity.invited.${access.role}`);
  if (invitee) publishChange(scope, [`user:${invitee._id}`], ['account']);
  return invitationId;
}

/** The invitation stands when its mail fails, because the owner can share the link instead. */
export async function inviteMember(scope: StaffScope, fields: InvitationFields) {
  requirePlanFeature(scope, 'team');
  await getRateCounter(scope, INVITATION_RATE_LIMIT, scope.workspace._id).consumeAttempt();
  const id = await runSerialTransaction(scope, (transactionScope) =>
    saveInvitation(transactionScope, fields),
  );

  const { services, settings, logger } = scope.runtime;
  const params = {
    workspace: scope.workspace.name,
    email: fields.email,
    url: buildInvitationsUrl(settings.publicUrl),
    days: INVITATION_LIFETIME_DAYS,
  };
  try {
    await services.mailer.sendMail({
      to: fields.email,
      subject: scope.translate(`team.mailSubject.${fields.role}`, params),
      text: scope.translate('team.mailBody', params),
    });
    return { id, isMailSent: true };
  } catch (error) {
    logger.warn({ err: error }, 'Invitation mail was not accepted');
    return { id, isMailSent: false };
  }
}
