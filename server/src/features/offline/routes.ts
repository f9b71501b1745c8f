import { listActiveEnrolments } from '../../access/listActiveEnrolments';
import { accountApi } from '../../http';

export const offlineRoutes = {
  listActiveEnrolments: accountApi.offline.listActiveEnrolments.handler(({ context }) =>
    listActiveEnrolments(context),
  ),
};
