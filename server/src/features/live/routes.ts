import type { PageRequest } from '@tuition/core/common';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { findJoinedPage, findPage, mapPage } from '../../db';
import { createForbiddenError } from '../../errors';
import { callerApi, staffApi, studentApi } from '../../http';
import type { StudentScope, WorkspaceScope } from '../../scope';
import { getStaffRole, listJoinableSessions } from './admission';
import { endSession } from './endSession';
import { listInvitees } from './invitees';
import { createRoleToken } from './roleTokens';
import { startClass, startMeeting } from './startSession';
import { liveSessionCollection, participantCollection, type LiveSessionDocument } from './store';
import { addParticipantNames, SUMMARY_FIELDS, toSeconds, toSessionSummary } from './views';

async function listSessions(
  scope: WorkspaceScope,
  filter: Filter<LiveSessionDocument>,
  request: PageRequest,
) {
  const page = await findPage(
    getCollection(scope, liveSessionCollection),
    { filter, sortField: 'startedAt', direction: -1, fields: SUMMARY_FIELDS },
    request,
  );
  return {
    ...mapPage(page, (session) => toSessionSummary(scope, session)),
    isEnabled: scope.runtime.services.liveRoom !== undefined,
  };
}

async function listAttendedSessions(scope: StudentScope, request: PageRequest) {
  const { workspaceId, batchId, studentId } = scope.enrolment;
  const attendances = {
    from: participantCollection,
    localField: '_id',
    foreignField: 'liveSessionId',
    filter: { workspaceId, participantId: studentId },
    fields: ['liveSessionId', 'attendedMs'],
  } as const;
  const { page, joined } = await findJoinedPage(
    getCollection(scope, liveSessionCollection),
    {
      filter: { batchId },
      sortField: 'startedAt',
      direction: -1,
      fields: SUMMARY_FIELDS,
      joins: { attendances },
    },
    request,
  );
  const secondsBySessionId = new Map(
    Array.from(joined.attendances.values(), ({ liveSessionId, attendedMs }) => [
      liveSessionId,
      toSeconds(attendedMs),
    ]),
  );
  return mapPage(page, (session) => ({
    ...toSessionSummary(scope, session),
    attendedSeconds: secondsBySessionId.get(session._id) ?? null,
  }));
}

function getSession(scope: WorkspaceScope, liveSessionId: string): Promise<LiveSessionDocument> {
  return getCollection(scope, liveSessionCollection).findOneOrThrow({ _id: liveSessionId });
}

export const liveRoutes = {
  listClasses: staffApi.live.listClasses.handler(({ context, input }) =>
    listSessions(context, { batchId: input.batchId }, input),
  ),

  startClass: staffApi.live.startClass.handler(async ({ context, input }) => ({
    id: await startClass(context, input.batchId),
  })),

  listMeetings: staffApi.live.listMeetings.handler(({ context, input }) => {
    const inviteeFilter = context.member.role === 'owner' ? {} : { staffUserIds: context.userId };
    return listSessions(context, { batchId: null, ...inviteeFilter }, input);
  }),

  listInvitees: staffApi.live.listInvitees.handler(({ context, input }) =>
    listInvitees(context, input.search),
  ),

  startMeeting: staffApi.live.startMeeting.handler(async ({ context, input }) => ({
    id: await startMeeting(context, input),
  })),

  getAttendance: staffApi.live.getAttendance.handler(async ({ context, input: { liveSessionId } }) => {
    const [session, participants] = await Promise.all([
      getSession(context, liveSessionId),
      getCollection(context, participantCollection).find(
        { liveSessionId },
        { fields: ['participantId', 'isStudent', 'role', 'joinedAt', 'attendedMs'], sort: { joinedAt: 1 } },
      ),
    ]);
    if (!getStaffRole(context.member, session)) throw createForbiddenError();
    const items = (await addParticipantNames(context, participants)).map((participant) => ({
      id: participant.participantId,
      name: participant.name,
      isHost: participant.role === 'host',
      joinedAt: participant.joinedAt,
      attendedSeconds: toSeconds(participant.attendedMs),
    }));
    return { ...toSessionSummary(context, session), items };
  }),

  end: staffApi.live.end.handler(async ({ context, input }) => {
    const session = await getSession(context, input.liveSessionId);
    if (getStaffRole(context.member, session) !== 'host') throw createForbiddenError();
    if (session.state === 'live') await endSession(context, session, 'endedByHost');
  }),

  createToken: callerApi.live.createToken.handler(async ({ context, input }) => ({
    token: await createRoleToken(context, input.liveSessionId, input.studentId),
  })),

  listForStudent: studentApi.live.listForStudent.handler(({ context, input }) =>
    listAttendedSessions(context, input),
  ),

  listJoinable: studentApi.live.listJoinable.handler(({ context }) =>
    listJoinableSessions(context, context.enrolments),
  ),
};
