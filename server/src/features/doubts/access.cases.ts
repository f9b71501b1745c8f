import { getStudentParams, STUDENT_CALLERS, type AccessCases } from '@tuition/dev/testing';

const ANSWERING_STAFF = ['owner', 'assignedTeacher'];
const PARTICIPANTS = [...ANSWERING_STAFF, 'student'];

async function buildDoubtInput(fixture, caller) {
  const { id: doubtId } = await fixture.student.api.doubts.ask({ ...fixture.student.params, text: 'Why?' });
  return {
    ...(STUDENT_CALLERS.includes(caller) ? getStudentParams(fixture, caller) : fixture.params),
    doubtId,
  };
}

async function buildReplyInput(fixture, caller) {
  const input = await buildDoubtInput(fixture, caller);
  const reply = await fixture.student.api.doubts.reply({
    ...input,
    ...fixture.student.params,
    text: 'In Q2',
  });
  return { ...input, replyId: reply.id };
}

export const accessCases: AccessCases = {
  'doubts.listInbox': { allowed: ANSWERING_STAFF, buildInput: ({ params }) => params },
  'doubts.listForStudent': { allowed: ['student'], buildInput: getStudentParams },
  'doubts.ask': {
    allowed: ['student'],
    buildInput: (fixture, caller) => ({ ...getStudentParams(fixture, caller), text: 'Why?' }),
  },
  'doubts.getThread': { allowed: PARTICIPANTS, buildInput: buildDoubtInput },
  'doubts.reply': {
    allowed: PARTICIPANTS,
    buildInput: async (fixture, caller) => ({
      ...(await buildDoubtInput(fixture, caller)),
      text: 'Factorise',
    }),
  },
  'doubts.setResolved': {
    allowed: PARTICIPANTS,
    buildInput: async (fixture, caller) => ({
      ...(await buildDoubtInput(fixture, caller)),
      isResolved: true,
    }),
  },
  'doubts.delete': { allowed: PARTICIPANTS, buildInput: buildDoubtInput },
  'doubts.deleteReply': { allowed: PARTICIPANTS, buildInput: buildReplyInput },
};
