import { getCollection, getUserNames } from '../../access';
import { addId, findPage, mapPage } from '../../db';
import { staffApi } from '../../http';
import { addStudentNames } from '../students';
import { activityCollection } from './store';

export const activityRoutes = {
  list: staffApi.activity.list.handler(async ({ context, input }) => {
    const page = await findPage(
      getCollection(context, activityCollection),
      { filter: input.category ? { category: input.category } : {}, sortField: 'at', direction: -1 },
      input,
    );
    const [userNames, students] = await Promise.all([
      getUserNames(
        context,
        page.items.flatMap((entry) => [entry.actorId, entry.memberUserId ?? null]),
      ),
      addStudentNames(
        context,
        page.items.flatMap(({ studentId }) => (studentId ? [{ studentId }] : [])),
      ),
    ]);
    const studentNames = new Map(students.map((student) => [student.studentId, student.studentName]));
    const deletedName = context.translate('account.deletedUser');

    return mapPage(page, ({ message, studentId, memberUserId, actorId, ...entry }) => {
      const params = { ...message.params };
      if (studentId) params.student = studentNames.get(studentId) || deletedName;
      if (memberUserId) params.member = userNames.get(memberUserId) ?? deletedName;
      const actor = actorId ? { name: userNames.get(actorId) ?? null } : null;
      return { ...addId(entry), message: { key: message.key, params }, actor };
    });
  }),
};
