import { account } from './account';
import { auth } from './auth';
import { batches } from './batches';
import { common, errors, validation } from './common';
import { content } from './content';
import { enrolments } from './enrolments';
import { fees } from './fees';
import { files } from './files';
import { home } from './home';
import { joining } from './joining';
import { offline } from './offline';
import { plans } from './plans';
import { submissions } from './submissions';
import { workspaces } from './workspaces';

export const en = {
  account,
  auth,
  batches,
  common,
  content,
  enrolments,
  errors,
  fees,
  files,
  home,
  joining,
  offline,
  plans,
  submissions,
  validation,
  workspaces,
};
