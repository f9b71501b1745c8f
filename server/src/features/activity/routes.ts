import { getCollection, joinUserNames } from '../../access';
import { findJoinedPage, mapPage } from '../../db';
import { staffApi } from '../../http';
import { joinStudentNames } from '../students';
import { activityCollection } from './store';

export const activityRoutes = {
  list: staffApi.activity.list.handler(async ({ context, input }) => {
    const { page, joined } = await findJoinedPage(
      getCollection(context, activityCollection),
      {
        filter: input.category ? { category: input.category } : {},
        sortField: 'at',
        direction: -1,
        fields: ['category', 'message', 'studentId', 'memberUserId', 'actorId', 'at'],
        joins: {
          students: joinStudentNames('studentId'),
          members: joinUserNames('memberUserId'),
          actors: joinUserNames('actorId'),
        },
      },
      input,
    );
    const deletedName = context.translate('account.deletedUser');
    return mapPage(page, ({ _id, category, message, studentId, memberUserId, actorId, at }) => {
      const params = { ...message.params };
      if (studentId) params.student = joined.students.get(studentId)?.name || deletedName;
      if (memberUserId) params.member = joined.members.get(memberUserId)?.name ?? deletedName;
      const actor = actorId ? { name: joined.actors.get(actorId)?.name ?? null } : null;
      return { id: _id, category, at, message: { key: message.key, params }, actor };
    });
  }),
};
