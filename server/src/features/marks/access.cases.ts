import { getStudentParams, type AccessCases } from '@tuition/dev/testing';

const TEACHING_STAFF = ['owner', 'assignedTeacher'];

export const accessCases: AccessCases = {
  'marks.record': {
    allowed: TEACHING_STAFF,
    async buildInput({ owner, params, student }) {
      const fields = { type: 'test', answerMode: 'paper', title: 'Unit test', maxMarks: 20 };
      const { id: contentId } = await owner.api.content.create({ ...params, ...fields });
      return { ...params, contentId, entries: [{ studentId: student.studentId, marks: 12 }] };
    },
  },
  'marks.getGradebook': { allowed: TEACHING_STAFF, buildInput: ({ params }) => params },
  'marks.exportGradebook': { allowed: TEACHING_STAFF, buildInput: ({ params }) => params },
  'marks.listForStudent': {
    // An unassigned teacher is admitted, and receives no marks from this batch.
    allowed: [...TEACHING_STAFF, 'unassignedTeacher', 'student', 'expiredStudent', 'pendingStudent'],
    buildInput: (fixture, caller) => ({
      workspaceId: fixture.workspaceId,
      studentId: getStudentParams(fixture, caller).studentId,
    }),
  },
};
