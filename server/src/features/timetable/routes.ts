import { getWeekRange, type FeedParams } from '@tuition/core/timetable';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createForbiddenError } from '../../errors';
import { callerApi, staffApi, studentApi } from '../../http';
import type { CallerScope } from '../../scope';
import { buildFeedUrl, findActiveBatches } from './calendarFeed';
import { addClass, cancelClass, moveClass, restoreClass } from './changeClass';
import { getWeekWithClashes, listClashes, listTeacherSchedules } from './clashes';
import { addHoliday, listHolidays, removeHoliday } from './holidays';
import { loadTimetable } from './readTimetable';
import { calendarFeedCollection } from './store';

/** A feed is personal: a member's own, or that of a Student who is linked to the caller. */
function buildFeedFilter({ userId, member, enrolments }: CallerScope, { studentId }: FeedParams) {
  const isOwnFeed = studentId ? enrolments.length > 0 : member !== null;
  if (!isOwnFeed) throw createForbiddenError();
  return { userId, studentId: studentId ?? null };
}

export const timetableRoutes = {
  getWeek: staffApi.timetable.getWeek.handler(({ context, input }) =>
    getWeekWithClashes(context, input.date),
  ),
  getWeekForStudent: studentApi.timetable.getWeekForStudent.handler(async ({ context, input }) =>
    loadTimetable(context, await findActiveBatches(context, context.enrolments), getWeekRange(input.date)),
  ),

  addClass: staffApi.timetable.addClass.handler(({ context, input }) => addClass(context, input)),
  moveClass: staffApi.timetable.moveClass.handler(({ context, input }) => moveClass(context, input)),
  cancelClass: staffApi.timetable.cancelClass.handler(({ context, input }) => cancelClass(context, input)),
  restoreClass: staffApi.timetable.restoreClass.handler(({ context, input }) => restoreClass(context, input)),

  listClashes: staffApi.timetable.listClashes.handler(({ context, input }) =>
    listClashes(context, input.batchId, input),
  ),
  listTeacherSchedules: staffApi.timetable.listTeacherSchedules.handler(({ context, input }) =>
    listTeacherSchedules(context, input.batchId),
  ),

  listHolidays: staffApi.timetable.listHolidays.handler(({ context }) => listHolidays(context)),
  addHoliday: staffApi.timetable.addHoliday.handler(({ context, input }) => addHoliday(context, input)),
  removeHoliday: staffApi.timetable.removeHoliday.handler(({ context, input }) =>
    removeHoliday(context, input.holidayId),
  ),

  getFeed: callerApi.timetable.getFeed.handler(async ({ context, input }) => {
    const feed = await getCollection(context, calendarFeedCollection).findOne(
      buildFeedFilter(context, input),
    );
    return { calendarName: context.workspace.name, url: feed && buildFeedUrl(context, feed._id) };
  }),
  createFeed: callerApi.timetable.createFeed.handler(async ({ context, input }) => {
    await getCollection(context, calendarFeedCollection).updateOne(
      buildFeedFilter(context, input),
      { $setOnInsert: { _id: createId() } },
      { upsert: true },
    );
  }),
  revokeFeed: callerApi.timetable.revokeFeed.handler(async ({ context, input }) => {
    await getCollection(context, calendarFeedCollection).deleteOne(buildFeedFilter(context, input));
  }),
};
