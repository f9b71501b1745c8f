import { getCollection } from '../../access';
import { staffApi } from '../../http';
import { recordActivity } from '../activity';
import { getStudentDetails, listRoll } from './readRoll';
import { studentCollection } from './store';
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
};
