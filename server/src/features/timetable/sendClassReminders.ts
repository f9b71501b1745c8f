import {
  formatTimeOfDay,
  getDateInZone,
  getUtcOffsetMinutes,
  getWeekday,
  MINUTE_MS,
} from '@tuition/core/common';
import { range } from 'es-toolkit';
import { getCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { Scope, WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { batchCollection, listRunningBatches } from '../batches';
import { queueNotifications } from '../notifications';
import { listClasses, type ClassDetails } from './readTimetable';
import { classReminderCollection, timetableEntryCollection } from './store';

const REMINDER_LEAD_MINUTES = 30;

function getWindowEnd({ now }: Scope): Date {
  return new Date(now.getTime() + REMINDER_LEAD_MINUTES * MINUTE_MS);
}

function buildReminderId({ batchId, startsAt }: ClassDetails): string {
  return `${batchId}:${startsAt.toISOString()}`;
}

/** Matches at least the weekly slots that start within the reminder window in `timeZone`. */
function buildUpcomingSlotFilter(scope: Scope, timeZone: string) {
  const instants = range(REMINDER_LEAD_MINUTES + 1).map(
    (minuteCount) => new Date(scope.now.getTime() + minuteCount * MINUTE_MS),
  );
  const weekdays = new Set(instants.map((instant) => getWeekday(getDateInZone(instant, timeZone))));
  const timesOfDay = instants.map((instant) =>
    formatTimeOfDay(Math.floor(instant.getTime() / MINUTE_MS) + getUtcOffsetMinutes(instant, timeZone)),
  );
  return { schedule: { $elemMatch: { day: { $in: [...weekdays] }, start: { $in: timesOfDay } } } };
}

/** Lists the workspaces that may have a class in the window, so that the others cost nothing. */
async function listCandidateWorkspaceIds(scope: Scope): Promise<string[]> {
  const timeZones = await getUnscopedCollection(scope, workspaceCollection).aggregate<{ _id: string }>([
    { $sort: { timeZone: 1 } },
    { $group: { _id: '$timeZone' } },
  ]);
  const candidateLists = await Promise.all([
    getUnscopedCollection(scope, timetableEntryCollection).find(
      { startsAt: { $gt: scope.now, $lte: getWindowEnd(scope) } },
      { fields: ['workspaceId'] },
    ),
    ...timeZones.map(({ _id: timeZone }) =>
      getUnscopedCollection(scope, batchCollection).find(
        { archived: false, ...buildUpcomingSlotFilter(scope, timeZone) },
        { fields: ['workspaceId'] },
      ),
    ),
  ]);
  return candidateLists.flat().map(({ workspaceId }) => workspaceId);
}

async function queueDueReminders(scope: WorkspaceScope): Promise<void> {
  // Two days, because the window can cross midnight.
  const upcomingClasses = (await listClasses(scope, await listRunningBatches(scope), 2)).filter(
    ({ startsAt }) => startsAt > scope.now && startsAt <= getWindowEnd(scope),
  );
  const reminders = getCollection(scope, classReminderCollection);
  const queuedReminders = await reminders.find({ _id: { $in: upcomingClasses.map(buildReminderId) } });
  const dueClasses = upcomingClasses.filter(
    (details) => !queuedReminders.some(({ _id }) => _id === buildReminderId(details)),
  );
  await reminders.insertMany(
    dueClasses.map((details) => ({ _id: buildReminderId(details), startsAt: details.startsAt })),
  );
  await queueNotifications(
    scope,
    dueClasses.map(({ batchId, batchTitle, startsAt }) => ({
      kind: 'classReminders',
      audience: { type: 'batch', batchId },
      message: {
        key: 'timetable.notifications.reminder',
        params: {
          batch: batchTitle,
          count: Math.ceil((startsAt.getTime() - scope.now.getTime()) / MINUTE_MS),
        },
      },
      path: `/batches/${batchId}`,
    })),
  );
}

export const sendClassRemindersJob: Job = {
  name: 'send-class-reminders',
  intervalSeconds: 60,
  async run(scope) {
    await runInEachWorkspace(scope.runtime, await listCandidateWorkspaceIds(scope), (workspaceScope) =>
      runTransaction(workspaceScope, queueDueReminders),
    );
  },
};
