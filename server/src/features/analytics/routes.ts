import { staffApi } from '../../http';
import { requirePlanFeature } from '../workspaces';
import { getProgress } from './getProgress';
import { listStudentCounts } from './studentCounts';

export const analyticsRoutes = {
  listStudentCounts: staffApi.analytics.listStudentCounts.handler(({ context }) => {
    requirePlanFeature(context, 'analytics');
    return listStudentCounts(context);
  }),

  getProgress: staffApi.analytics.getProgress.handler(({ context, input }) => {
    requirePlanFeature(context, 'analytics');
    return getProgress(context, input.batchId);
  }),
};
