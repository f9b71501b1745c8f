import type { AnyContractProcedure, InferContractRouterOutputs, InferSchemaOutput } from '@orpc/contract';
import { accountContract } from './account';
import { activityContract } from './activity';
import { analyticsContract } from './analytics';
import { announcementsContract } from './announcements';
import { attendanceContract } from './attendance';
import { authContract } from './auth';
import { batchesContract } from './batches';
import { contentContract, submissionsContract } from './classwork';
import { doubtsContract } from './doubts';
import { enrolmentsContract } from './enrolments';
import { examsContract } from './exams';
import { feesContract } from './fees';
import { filesContract } from './files';
import { homeContract } from './home';
import { importsContract } from './imports';
import { joiningContract } from './joining';
import { liveContract } from './live';
import { marksContract } from './marks';
import { notificationsContract } from './notifications';
import { offlineContract } from './offline';
import { parentsContract } from './parents';
import { paymentLinksContract } from './paymentLinks';
import { plansContract } from './plans';
import { questionsContract } from './questions';
import { richTextContract } from './richText';
import { studentsContract } from './students';
import { teamContract } from './team';
import { timetableContract } from './timetable';
import { workspaceExportContract } from './workspaceExport';
import { workspacesContract } from './workspaces';

export const contract = {
  account: accountContract,
  activity: activityContract,
  analytics: analyticsContract,
  announcements: announcementsContract,
  attendance: attendanceContract,
  auth: authContract,
  batches: batchesContract,
  content: contentContract,
  doubts: doubtsContract,
  enrolments: enrolmentsContract,
  exams: examsContract,
  fees: feesContract,
  files: filesContract,
  home: homeContract,
  imports: importsContract,
  joining: joiningContract,
  live: liveContract,
  marks: marksContract,
  notifications: notificationsContract,
  offline: offlineContract,
  parents: parentsContract,
  paymentLinks: paymentLinksContract,
  plans: plansContract,
  questions: questionsContract,
  richText: richTextContract,
  students: studentsContract,
  submissions: submissionsContract,
  team: teamContract,
  timetable: timetableContract,
  workspaceExport: workspaceExportContract,
  workspaces: workspacesContract,
};

export type Contract = typeof contract;

type ParsedInputs<Router> = Router extends AnyContractProcedure
  ? InferSchemaOutput<NonNullable<Router['~orpc']['inputSchema']>>
  : { [Name in keyof Router]: ParsedInputs<Router[Name]> };

/** Each endpoint's input as its handler receives it, such as `ApiInputs['batches']['create']`. */
export type ApiInputs = ParsedInputs<Contract>;
/** Each endpoint's response as the client receives it. */
export type ApiOutputs = InferContractRouterOutputs<Contract>;
