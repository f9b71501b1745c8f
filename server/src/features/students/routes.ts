import { getCollection } from '../../access';
import { accountApi, publicApi, staffApi } from '../../http';
import { recordActivity } from '../activity';
import {
  claimPersonalLink,
  createPersonalLink,
  previewPersonalLink,
  signInByPersonalLink,
} from './personalLinks';
import { getStudentDetails, listRoll } from './readRoll';
import { studentCollection } from './store';
import { setStudentLogin } from './studentLogin';
import { updateStudent } from './updateStudent';

export const studentsRoutes = {
  list: staffApi.students.list.handler(({ context, input }) => listRoll(context, input)),

  get: staffApi.students.get.handler(({ context, input }) => getStudentDetails(context, input.studentId)),

  update: staffApi.students.update.handler(async ({ context, input: { studentId, ...fields } }) => {
    const student = await getCollection(context, studentCollection).findOneOrThrow({ _id: studentId });
    await updateStudent(context, student, fields);
    await recordActivity(context, [
      { category: 'students', studentId, message: { key: 'students.activity.updated' } },
    ]);
  }),

  createLink: staffApi.students.createLink.handler(({ context, input }) =>
    createPersonalLink(context, input.studentId),
  ),

  revokeAccess: staffApi.students.revokeAccess.handler(async ({ context, input: { studentId } }) => {
    const student = await getCollection(context, studentCollection).findOneOrThrow({ _id: studentId });
    await setStudentLogin(context, student, null);
    await recordActivity(context, [
      { category: 'students', studentId, message: { key: 'students.activity.revoked' } },
    ]);
  }),

  previewLink: publicApi.students.previewLink.handler(({ context, input }) =>
    previewPersonalLink(context, input.token),
  ),

  claimLink: accountApi.students.claimLink.handler(({ context, input }) =>
    claimPersonalLink(context, input.token),
  ),

  signInByLink: publicApi.students.signInByLink.handler(({ context, input }) =>
    signInByPersonalLink(context, input.token, context.request.idempotencyKey),
  ),
};
