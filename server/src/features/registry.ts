import type { ServerFeature } from '../feature';
import type { ApiRouter } from '../http/createApiHandler';
import { accountRoutes } from './account/routes';
import { activityFeature } from './activity/feature';
import { authFeature } from './auth/feature';
import { authRoutes } from './auth/routes';
import { batchesFeature } from './batches/feature';
import { batchesRoutes } from './batches/routes';
import { contentRoutes } from './classwork/contentRoutes';
import { classworkFeature } from './classwork/feature';
import { submissionsRoutes } from './classwork/submissionsRoutes';
import { enrolmentsFeature } from './enrolments/feature';
import { enrolmentsRoutes } from './enrolments/routes';
import { feesFeature } from './fees/feature';
import { feesRoutes } from './fees/routes';
import { filesFeature } from './files/feature';
import { filesRoutes } from './files/routes';
import { homeRoutes } from './home/routes';
import { joiningRoutes } from './joining/routes';
import { notificationsFeature } from './notifications/feature';
import { studentsFeature } from './students/feature';
import { subscriptionsFeature } from './subscriptions/feature';
import { workspacesRoutes } from './workspaces/routes';

export const router: ApiRouter = {
  account: accountRoutes,
  auth: authRoutes,
  batches: batchesRoutes,
  content: contentRoutes,
  enrolments: enrolmentsRoutes,
  fees: feesRoutes,
  files: filesRoutes,
  home: homeRoutes,
  joining: joiningRoutes,
  submissions: submissionsRoutes,
  workspaces: workspacesRoutes,
};

export const features: ServerFeature[] = [
  activityFeature,
  authFeature,
  batchesFeature,
  classworkFeature,
  enrolmentsFeature,
  feesFeature,
  filesFeature,
  notificationsFeature,
  studentsFeature,
  subscriptionsFeature,
];
