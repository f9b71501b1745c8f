import { addDaysToDate } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { buildClassId } from '@tuition/core/timetable';
import { Router } from 'express';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import { enrolmentCollection, getCollection, memberCollection, type EnrolmentDocument } from '../../access';
import { createScope } from '../../access/crossWorkspace';
import { buildLinkToken, openLink } from '../../access/linkTokens';
import { createNotFoundError } from '../../errors';
import type { Runtime, Scope, WorkspaceScope } from '../../scope';
import { findBatchDefinitions, listRunningBatches, type BatchDefinition } from '../batches';
import { loadTimetable } from './readTimetable';
import { calendarFeedCollection, type CalendarFeedDocument } from './store';

const PAST_DAY_COUNT = 14;
const FUTURE_DAY_COUNT = 60;
const REFRESH_INTERVAL_SECONDS = 3_600;

export function buildFeedUrl(scope: Scope, feedId: string): string {
  return `${scope.runtime.settings.publicUrl}/calendar/${buildLinkToken(scope, calendarFeedCollection.name, feedId)}.ics`;
}

export function findActiveBatches(scope: WorkspaceScope, enrolments: EnrolmentDocument[]) {
  const batchIds = enrolments
    .filter((enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active')
    .map((enrolment) => enrolment.batchId);
  return findBatchDefinitions(scope, batchIds);
}

/** Checks access on every fetch, so that a feed ends with its owner's membership or link to the Student. */
async function findFeedBatches(
  scope: WorkspaceScope,
  { userId, studentId }: CalendarFeedDocument,
): Promise<BatchDefinition[]> {
  if (studentId === null) {
    return listRunningBatches(scope, await getCollection(scope, memberCollection).findOneOrThrow({ userId }));
  }
  const enrolments = await getCollection(scope, enrolmentCollection).find({ studentId, userId });
  if (enrolments.length === 0) throw createNotFoundError();
  return findActiveBatches(scope, enrolments);
}

async function renderFeed(publicScope: Scope, token: string): Promise<string> {
  const { scope, record: feed } = await openLink(publicScope, calendarFeedCollection, token);
  const { runningClasses } = await loadTimetable(scope, await findFeedBatches(scope, feed), {
    firstDate: addDaysToDate(scope.today, -PAST_DAY_COUNT),
    lastDate: addDaysToDate(scope.today, FUTURE_DAY_COUNT),
  });
  // A subscribed calendar replaces its events on each fetch, so a cancelled class is simply left out.
  const events = runningClasses.map((details) => ({
    id: buildClassId(details),
    stamp: scope.now,
    start: details.startsAt,
    end: details.endsAt,
    summary: details.batchTitle,
    description: details.note || null,
    location: scope.workspace.name,
    status: ICalEventStatus.CONFIRMED,
  }));
  return createCalendar({ name: scope.workspace.name, ttl: REFRESH_INTERVAL_SECONDS, events }).toString();
}

export function createCalendarRouter(runtime: Runtime): Router {
  return Router().get('/calendar/:token.ics', async (request, response) => {
    const calendar = await renderFeed(createScope(runtime), request.params.token);
    response.set({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' }).type('text/calendar');
    response.send(calendar);
  });
}
