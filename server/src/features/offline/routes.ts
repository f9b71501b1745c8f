import { getDateInZone } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import {
  enrolmentCollection,
  workspaceCollection,
  type EnrolmentDocument,
  type WorkspaceDocument,
} from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { accountApi } from '../../http';

export const offlineRoutes = {
  listActiveEnrolments: accountApi.offline.listActiveEnrolments.handler(async ({ context }) => {
    const enrolments = await getUnscopedCollection(context, enrolmentCollection).aggregate<
      EnrolmentDocument & { workspace: WorkspaceDocument }
    >([
      { $match: { userId: context.userId, status: 'active' } },
      {
        $lookup: {
          from: workspaceCollection.name,
          localField: 'workspaceId',
          foreignField: '_id',
          as: 'workspace',
        },
      },
      { $unwind: '$workspace' },
    ]);
    return enrolments.filter(
      (enrolment) =>
        getEffectiveStatus(enrolment, getDateInZone(context.now, enrolment.workspace.timeZone)) === 'active',
    );
  }),
};
