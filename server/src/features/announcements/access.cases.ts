import { getStudentParams, SIGNED_IN_CALLERS, STAFF_CALLERS, type AccessCases } from '@tuition/dev/testing';

const BATCH_STAFF = ['owner', 'manager', 'assignedTeacher'];
const fields = { title: 'Holiday', body: 'No class on Friday.' };

async function buildAnnouncementInput({ assignedTeacher, workspaceId, params }) {
  const { id } = await assignedTeacher.api.announcements.send({ ...params, ...fields });
  return { workspaceId, announcementId: id };
}

export const accessCases: AccessCases = {
  'announcements.list': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'announcements.send': { allowed: BATCH_STAFF, buildInput: ({ params }) => ({ ...params, ...fields }) },
  'announcements.get': { allowed: BATCH_STAFF, buildInput: buildAnnouncementInput },
  'announcements.listReceipts': {
    allowed: BATCH_STAFF,
    buildInput: async (fixture) => ({ ...(await buildAnnouncementInput(fixture)), status: 'unread' }),
  },
  'announcements.delete': { allowed: BATCH_STAFF, buildInput: buildAnnouncementInput },
  'announcements.listForStudent': { allowed: SIGNED_IN_CALLERS, buildInput: () => ({}) },
  'announcements.getForStudent': {
    allowed: ['student'],
    buildInput: async (fixture, caller) => ({
      ...(await buildAnnouncementInput(fixture)),
      studentId: getStudentParams(fixture, caller).studentId,
    }),
  },
  'announcements.markRead': { allowed: ['student', 'classmate'], buildInput: buildAnnouncementInput },
};
