import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { activityCollection } from './store';

/** No user has this id, so the log shows it as a deleted user. */
const DELETED_USER_ID = 'deleted';

export const activityFeature: ServerFeature = {
  collections: [activityCollection],

  async erasePerson(scope, { userId }) {
    const entries = getCollection(scope, activityCollection);
    await entries.updateMany({ actorId: userId }, { $set: { actorId: DELETED_USER_ID } });
    await entries.updateMany(
      { category: 'roles', memberUserId: userId },
      { $set: { memberUserId: DELETED_USER_ID } },
    );
  },
};
