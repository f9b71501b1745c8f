import { hasAttendedLiveClass } from '@tuition/core/attendance';
import { formatTimeOfDay, getDateInZone, getInstantInZone, MINUTE_MS } from '@tuition/core/common';
import { buildClassId, buildDateRange, type ClassPlan, type ClassTime } from '@tuition/core/timetable';
import { clamp, maxBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { DomainEvents, WorkspaceScope } from '../../scope';
import { getBatch } from '../batches';
import { buildExtraPlan, loadTimetable, storeClassPlan, type ClassDetails } from '../timetable';
import { liveAttendanceCollection } from './store';

type LiveClass = DomainEvents['liveClassEnded'];

/** A room that opens this long after a class's end, or closes this long before its start, still belongs to it. */
const MAX_GAP_MS = 30 * MINUTE_MS;
const LAST_MINUTE_OF_DAY = 1439;

/** Negative when there is a gap between the class and the room. */
function getOverlapMs({ startsAt, endsAt }: ClassDetails, { startedAt, endedAt }: LiveClass): number {
  return Math.min(endsAt.getTime(), endedAt.getTime()) - Math.max(startsAt.getTime(), startedAt.getTime());
}

function getRoomTime({ startedAt, endedAt }: LiveClass, timeZone: string): ClassTime {
  const date = getDateInZone(startedAt, timeZone);
  const midnightMs = getInstantInZone(date, '00:00', timeZone).getTime();
  const getMinuteOfDay = (instant: Date) => Math.floor((instant.getTime() - midnightMs) / MINUTE_MS);
  const startMinute = Math.min(getMinuteOfDay(startedAt), LAST_MINUTE_OF_DAY - 1);
  const endMinute = clamp(getMinuteOfDay(endedAt), startMinute + 1, LAST_MINUTE_OF_DAY);
  return { date, start: formatTimeOfDay(startMinute), end: formatTimeOfDay(endMinute) };
}

/** A room outside the timetable is recorded as an extra class. */
async function findOrAddClass(scope: WorkspaceScope, liveClass: LiveClass): Promise<ClassPlan> {
  const time = getRoomTime(liveClass, scope.workspace.timeZone);
  const batch = await getBatch(scope, liveClass.batchId);
  const { runningClasses } = await loadTimetable(scope, [batch], buildDateRange(time.date, 2));
  const nearestClass = maxBy(runningClasses, (details) => getOverlapMs(details, liveClass));
  if (nearestClass && getOverlapMs(nearestClass, liveClass) >= -MAX_GAP_MS) return nearestClass;

  const plan = buildExtraPlan(scope, batch._id, time);
  await storeClassPlan(scope, plan);
  return plan;
}

export async function prefillFromLiveClass(scope: WorkspaceScope, liveClass: LiveClass): Promise<void> {
  const roomSeconds = (liveClass.endedAt.getTime() - liveClass.startedAt.getTime()) / 1000;
  const studentIds = liveClass.attendees
    .filter(({ durationSeconds }) => hasAttendedLiveClass(durationSeconds, roomSeconds))
    .map(({ studentId }) => studentId);
  if (studentIds.length === 0) return;

  const plan = await findOrAddClass(scope, liveClass);
  // A class can have several rooms, for example after the host's connection dropped.
  await getCollection(scope, liveAttendanceCollection).updateOne(
    { _id: buildClassId(plan) },
    { $addToSet: { studentIds: { $each: studentIds } } },
    { upsert: true },
  );
  publishChange(scope, [`staff:${scope.workspace._id}`], ['attendance']);
}
