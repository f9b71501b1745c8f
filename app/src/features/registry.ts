import type { AppFeature } from '../navigation';
import { accountFeature } from './account/feature';
import { activityFeature } from './activity/feature';
import { analyticsFeature } from './analytics/feature';
import { announcementsFeature } from './announcements/feature';
import { attendanceFeature } from './attendance/feature';
import { batchesFeature } from './batches/feature';
import { classworkFeature } from './classwork/feature';
import { doubtsFeature } from './doubts/feature';
import { enrolmentsFeature } from './enrolments/feature';
import { examsFeature } from './exams/feature';
import { feesFeature } from './fees/feature';
import { filesFeature } from './files/feature';
import { homeFeature } from './home/feature';
import { importsFeature } from './imports/feature';
import { joiningFeature } from './joining/feature';
import { liveFeature } from './live/feature';
import { marksFeature } from './marks/feature';
import { notificationsFeature } from './notifications/feature';
import { offlineFeature } from './offline/feature';
import { parentsFeature } from './parents/feature';
import { paymentLinksFeature } from './paymentLinks/feature';
import { plansFeature } from './plans/feature';
import { questionsFeature } from './questions/feature';
import { studentsFeature } from './students/feature';
import { teamFeature } from './team/feature';
import { timetableFeature } from './timetable/feature';
import { workspaceExportFeature } from './workspaceExport/feature';
import { workspacesFeature } from './workspaces/feature';

export const features: AppFeature[] = [
  accountFeature,
  activityFeature,
  analyticsFeature,
  announcementsFeature,
  attendanceFeature,
  batchesFeature,
  classworkFeature,
  doubtsFeature,
  enrolmentsFeature,
  examsFeature,
  feesFeature,
  filesFeature,
  homeFeature,
  importsFeature,
  joiningFeature,
  liveFeature,
  marksFeature,
  notificationsFeature,
  offlineFeature,
  parentsFeature,
  paymentLinksFeature,
  plansFeature,
  questionsFeature,
  studentsFeature,
  teamFeature,
  timetableFeature,
  workspaceExportFeature,
  workspacesFeature,
];
