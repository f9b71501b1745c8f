import { getStudentParams, type AccessCases } from '@tuition/dev/testing';

const TEACHING_STAFF = ['owner', 'assignedTeacher'];
const ALL_TEACHING_STAFF = [...TEACHING_STAFF, 'unassignedTeacher'];
const assignmentFields = { type: 'assignment', title: 'Quadratics', maxMarks: 20 };

async function buildContentInput({ owner, params }) {
  const { id: contentId } = await owner.api.content.create({ ...params, ...assignmentFields });
  return { ...params, contentId };
}

async function buildStudentContentInput(fixture, caller) {
  return { ...(await buildContentInput(fixture)), ...getStudentParams(fixture, caller) };
}

async function buildSubmissionInput(fixture) {
  const input = await buildContentInput(fixture);
  const { id } = await fixture.student.api.submissions.submit({
    ...input,
    ...fixture.student.params,
    text: 'x = 2',
  });
  return { ...input, submissionId: id };
}

export const accessCases: AccessCases = {
  'content.list': { allowed: TEACHING_STAFF, buildInput: ({ params }) => params },
  'content.get': { allowed: TEACHING_STAFF, buildInput: buildContentInput },
  'content.create': {
    allowed: TEACHING_STAFF,
    buildInput: ({ params }) => ({ ...params, ...assignmentFields }),
  },
  'content.update': {
    allowed: TEACHING_STAFF,
    buildInput: async (fixture) => ({ ...(await buildContentInput(fixture)), ...assignmentFields }),
  },
  'content.remove': { allowed: TEACHING_STAFF, buildInput: buildContentInput },
  'content.listTopics': {
    allowed: [...TEACHING_STAFF, 'student', 'classmate', 'expiredStudent'],
    buildInput: ({ params }) => params,
  },
  'content.listForStudent': { allowed: ['student', 'expiredStudent'], buildInput: getStudentParams },
  'content.getForStudent': { allowed: ['student'], buildInput: buildStudentContentInput },
  'submissions.list': { allowed: TEACHING_STAFF, buildInput: buildContentInput },
  'submissions.get': { allowed: TEACHING_STAFF, buildInput: buildSubmissionInput },
  'submissions.evaluate': {
    allowed: TEACHING_STAFF,
    buildInput: async (fixture) => ({ ...(await buildSubmissionInput(fixture)), marks: 10, version: 1 }),
  },
  'submissions.setExcused': {
    allowed: TEACHING_STAFF,
    buildInput: async (fixture) => ({ ...(await buildSubmissionInput(fixture)), isExcused: true }),
  },
  'submissions.suggest': { allowed: TEACHING_STAFF, buildInput: buildSubmissionInput },
  'submissions.remind': { allowed: TEACHING_STAFF, buildInput: buildContentInput },
  'submissions.countPending': { allowed: TEACHING_STAFF, buildInput: ({ params }) => params },
  'submissions.listPending': {
    allowed: ALL_TEACHING_STAFF,
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'submissions.getComments': {
    allowed: ALL_TEACHING_STAFF,
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'submissions.setComments': {
    allowed: ALL_TEACHING_STAFF,
    buildInput: ({ workspaceId }) => ({ workspaceId, comments: ['Neat work.'] }),
  },
  'submissions.submit': {
    allowed: ['student'],
    buildInput: async (fixture, caller) => ({
      ...(await buildStudentContentInput(fixture, caller)),
      text: 'x = 2',
    }),
  },
};
