import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { createCalendarRouter } from './calendarFeed';
import { buildChangesSheet } from './exportSheet';
import { followScheduleChange } from './followScheduleChange';
import { sendClassRemindersJob } from './sendClassReminders';
import { calendarFeedCollection, classReminderCollection, timetableEntryCollection } from './store';

export const timetableFeature: ServerFeature = {
  collections: [timetableEntryCollection, classReminderCollection, calendarFeedCollection],
  jobs: [sendClassRemindersJob],
  listeners: { batchScheduleChanged: followScheduleChange },
  createHttpRouter: createCalendarRouter,
  listExportSheets: (scope) => [buildChangesSheet(scope)],
  async erasePerson(scope, { userId }) {
    await getCollection(scope, calendarFeedCollection).deleteMany({ userId });
  },
};
