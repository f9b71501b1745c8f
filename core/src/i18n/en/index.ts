import { account } from './account';
import { activity } from './activity';
import { analytics } from './analytics';
import { announcements } from './announcements';
import { attendance } from './attendance';
import { auth } from './auth';
import { batches } from './batches';
import { common, errors, validation } from './common';
import { content } from './content';
import { doubts } from './doubts';
import { enrolments } from './enrolments';
import { exams } from './exams';
import { fees } from './fees';
import { files } from './files';
import { home } from './home';
import { imports } from './imports';
import { joining } from './joining';
import { live } from './live';
import { marks } from './marks';
import { notifications } from './notifications';
import { offline } from './offline';
import { parents } from './parents';
import { paymentLinks } from './paymentLinks';
import { plans } from './plans';
import { questions } from './questions';
import { richText } from './richText';
import { students } from './students';
import { submissions } from './submissions';
import { team } from './team';
import { timetable } from './timetable';
import { workspaceExport } from './workspaceExport';
import { workspaces } from './workspaces';

export const en = {
  account,
  activity,
  analytics,
  announcements,
  attendance,
  auth,
  batches,
  common,
  content,
  doubts,
  enrolments,
  errors,
  exams,
  fees,
  files,
  home,
  imports,
  joining,
  live,
  marks,
  notifications,
  offline,
  parents,
  paymentLinks,
  plans,
  questions,
  richText,
  students,
  submissions,
  team,
  timetable,
  validation,
  workspaceExport,
  workspaces,
};
