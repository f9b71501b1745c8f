import { listActiveEnrolments } from '../../access/listActiveEnrolments';
import { enrolledAccountApi } from '../../http';

export const offlineRoutes = {
  listActiveEnrolments: enrolledAccountApi.offline.listActiveEnrolments.handler(({ context }) =>
    listActiveEnrolments(context),
  ),
};
