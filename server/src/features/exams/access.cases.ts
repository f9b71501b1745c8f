import { getStudentParams, type AccessCases } from '@tuition/dev/testing';
import { buildAnswers, buildExamFields, createExam, sitExam } from '../../../../dev/support/exams';

const TEACHING_STAFF = ['owner', 'assignedTeacher'];

function buildStaffCase(fields = {}) {
  return {
    allowed: TEACHING_STAFF,
    buildInput: async (fixture) => ({ ...(await createExam(fixture)), ...fields }),
  };
}

/** The student has answered the first question of a practice set, so every student route has something to serve. */
function buildStudentCase(fields = {}) {
  async function buildInput(fixture, caller) {
    const params = await createExam(fixture, { type: 'dpp' });
    await sitExam(fixture.student, params, ['B']);
    return { ...params, ...getStudentParams(fixture, caller), ...fields };
  }
  return { allowed: ['student'], buildInput };
}

export const accessCases: AccessCases = {
  'exams.create': { allowed: TEACHING_STAFF, buildInput: (fixture) => buildExamFields(fixture) },
  'exams.get': buildStaffCase(),
  'exams.getQuestion': buildStaffCase({ index: 0 }),
  'exams.listAttempts': buildStaffCase(),
  'exams.updateSchedule': buildStaffCase({
    title: 'Mock 2',
    closesAt: '2098-01-01T00:00:00Z',
    durationMinutes: 45,
  }),
  'exams.correctKey': buildStaffCase({ index: 0, answer: 'C', status: 'counted' }),
  'exams.release': buildStaffCase(),
  'exams.setTopRanks': buildStaffCase({ showsTopRanks: true }),
  'exams.resolveLateAnswers': {
    allowed: TEACHING_STAFF,
    async buildInput(fixture) {
      const params = await createExam(fixture);
      await sitExam(fixture.student, params, ['B']);
      const { items } = await fixture.owner.api.exams.listAttempts(params);
      return { ...params, attemptId: items[0].id, isAccepted: true };
    },
  },
  'exams.getForStudent': buildStudentCase(),
  'exams.getPaperPage': buildStudentCase({ pageIndex: 0 }),
  'exams.getSolution': buildStudentCase({ index: 0 }),
  'exams.start': buildStudentCase(),
  'exams.saveAnswers': buildStudentCase({ answers: buildAnswers(['B']) }),
  'exams.submit': buildStudentCase({ answers: {} }),
};
