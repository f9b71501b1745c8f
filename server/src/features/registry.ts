import type { ServerFeature } from '../feature';
import type { ApiRouter } from '../http/createApiHandler';
import { accountFeature } from './account/feature';
import { accountRoutes } from './account/routes';
import { activityFeature } from './activity/feature';
import { activityRoutes } from './activity/routes';
import { analyticsFeature } from './analytics/feature';
import { analyticsRoutes } from './analytics/routes';
import { announcementsFeature } from './announcements/feature';
import { announcementsRoutes } from './announcements/routes';
import { attendanceFeature } from './attendance/feature';
import { attendanceRoutes } from './attendance/routes';
import { authFeature } from './auth/feature';
import { authRoutes } from './auth/routes';
import { batchesFeature } from './batches/feature';
import { batchesRoutes } from './batches/routes';
import { contentRoutes } from './classwork/contentRoutes';
import { classworkFeature } from './classwork/feature';
import { submissionsRoutes } from './classwork/submissionsRoutes';
import { doubtsFeature } from './doubts/feature';
import { doubtsRoutes } from './doubts/routes';
import { enrolmentsFeature } from './enrolments/feature';
import { enrolmentsRoutes } from './enrolments/routes';
import { examsFeature } from './exams/feature';
import { examsRoutes } from './exams/routes';
import { feesFeature } from './fees/feature';
import { feesRoutes } from './fees/routes';
import { filesFeature } from './files/feature';
import { filesRoutes } from './files/routes';
import { homeRoutes } from './home/routes';
import { importsFeature } from './imports/feature';
import { importsRoutes } from './imports/routes';
import { joiningRoutes } from './joining/routes';
import { liveFeature } from './live/feature';
import { liveRoutes } from './live/routes';
import { marksRoutes } from './marks/routes';
import { notificationsFeature } from './notifications/feature';
import { notificationsRoutes } from './notifications/routes';
import { offlineRoutes } from './offline/routes';
import { parentsFeature } from './parents/feature';
import { parentsRoutes } from './parents/routes';
import { paymentLinksFeature } from './paymentLinks/feature';
import { paymentLinksRoutes } from './paymentLinks/routes';
import { plansFeature } from './plans/feature';
import { plansRoutes } from './plans/routes';
import { questionsFeature } from './questions/feature';
import { questionsRoutes } from './questions/routes';
import { richTextRoutes } from './richText/routes';
import { studentsFeature } from './students/feature';
import { studentsRoutes } from './students/routes';
import { subscriptionsFeature } from './subscriptions/feature';
import { teamFeature } from './team/feature';
import { teamRoutes } from './team/routes';
import { timetableFeature } from './timetable/feature';
import { timetableRoutes } from './timetable/routes';
import { workspaceExportFeature } from './workspaceExport/feature';
import { workspaceExportRoutes } from './workspaceExport/routes';
import { workspacesFeature } from './workspaces/feature';
import { workspacesRoutes } from './workspaces/routes';

export const router: ApiRouter = {
  account: accountRoutes,
  activity: activityRoutes,
  analytics: analyticsRoutes,
  announcements: announcementsRoutes,
  attendance: attendanceRoutes,
  auth: authRoutes,
  batches: batchesRoutes,
  content: contentRoutes,
  doubts: doubtsRoutes,
  enrolments: enrolmentsRoutes,
  exams: examsRoutes,
  fees: feesRoutes,
  files: filesRoutes,
  home: homeRoutes,
  imports: importsRoutes,
  joining: joiningRoutes,
  live: liveRoutes,
  marks: marksRoutes,
  notifications: notificationsRoutes,
  offline: offlineRoutes,
  parents: parentsRoutes,
  paymentLinks: paymentLinksRoutes,
  plans: plansRoutes,
  questions: questionsRoutes,
  richText: richTextRoutes,
  students: studentsRoutes,
  submissions: submissionsRoutes,
  team: teamRoutes,
  timetable: timetableRoutes,
  workspaceExport: workspaceExportRoutes,
  workspaces: workspacesRoutes,
};

export const features: ServerFeature[] = [
  accountFeature,
  activityFeature,
  analyticsFeature,
  announcementsFeature,
  attendanceFeature,
  authFeature,
  batchesFeature,
  classworkFeature,
  doubtsFeature,
  enrolmentsFeature,
  examsFeature,
  feesFeature,
  filesFeature,
  importsFeature,
  liveFeature,
  notificationsFeature,
  parentsFeature,
  paymentLinksFeature,
  plansFeature,
  questionsFeature,
  studentsFeature,
  subscriptionsFeature,
  teamFeature,
  timetableFeature,
  workspaceExportFeature,
  workspacesFeature,
];
