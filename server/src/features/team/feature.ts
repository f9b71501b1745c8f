import type { ServerFeature } from '../../feature';
import { expireInvitationsJob } from './invitations';
import { invitationCollection } from './store';

export const teamFeature: ServerFeature = {
  collections: [invitationCollection],
  jobs: [expireInvitationsJob],
};
