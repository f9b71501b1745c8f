import { getStudentParams, STAFF_CALLERS, type AccessCases, type AccessFixture } from '@tuition/dev/testing';

const BATCH_HOSTS = ['owner', 'assignedTeacher'] as const;
const MEETING_HOSTS = [...BATCH_HOSTS, 'unassignedTeacher'] as const;

async function startClass({ owner, params, workspaceId }: AccessFixture) {
  const { id: liveSessionId } = await owner.api.live.startClass(params);
  return { workspaceId, liveSessionId };
}

export const accessCases: AccessCases = {
  'live.listClasses': { allowed: BATCH_HOSTS, buildInput: ({ params }) => params },
  'live.startClass': { allowed: BATCH_HOSTS, buildInput: ({ params }) => params },
  'live.listMeetings': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'live.listInvitees': { allowed: MEETING_HOSTS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'live.startMeeting': {
    allowed: MEETING_HOSTS,
    buildInput: ({ workspaceId, manager }) => ({
      workspaceId,
      title: 'Fee review',
      studentIds: [],
      staffUserIds: [manager.userId],
    }),
  },
  'live.getAttendance': { allowed: BATCH_HOSTS, buildInput: startClass },
  'live.end': { allowed: BATCH_HOSTS, buildInput: startClass },
  'live.createToken': {
    allowed: [...BATCH_HOSTS, 'student', 'classmate'],
    async buildInput(fixture, caller) {
      const user = caller === 'anonymous' ? fixture.student : fixture[caller];
      return { ...(await startClass(fixture)), studentId: 'studentId' in user ? user.studentId : undefined };
    },
  },
  'live.listForStudent': { allowed: ['student', 'expiredStudent'], buildInput: getStudentParams },
  'live.listJoinable': {
    allowed: ['pendingStudent', 'student', 'expiredStudent'],
    buildInput: getStudentParams,
  },
};
