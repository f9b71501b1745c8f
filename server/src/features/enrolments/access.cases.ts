import { addActiveStudent, addPendingStudent, type AccessCases } from '@tuition/dev/testing';

async function buildPendingInput(fixture) {
  return { workspaceId: fixture.workspaceId, enrolmentId: (await addPendingStudent(fixture)).enrolmentId };
}

async function buildActiveInput(fixture) {
  return { workspaceId: fixture.workspaceId, enrolmentId: (await addActiveStudent(fixture)).enrolmentId };
}

export const accessCases: AccessCases = {
  'enrolments.list': {
    allowed: ['owner', 'manager', 'assignedTeacher'],
    buildInput: ({ params }) => ({ ...params, status: 'active' }),
  },
  'enrolments.approve': { allowed: ['owner', 'manager'], buildInput: buildPendingInput },
  'enrolments.approveAll': {
    allowed: ['owner', 'manager'],
    buildInput: ({ params }) => params,
    isDestructive: true,
  },
  'enrolments.reject': { allowed: ['owner', 'manager'], buildInput: buildPendingInput },
  'enrolments.remove': { allowed: ['owner', 'manager'], buildInput: buildActiveInput },
  'enrolments.setExpiry': {
    allowed: ['owner', 'manager'],
    buildInput: ({ workspaceId, student }) => ({
      workspaceId,
      enrolmentId: student.enrolmentId,
      validUntil: '2099-01-31',
    }),
  },
  'enrolments.addStudent': {
    allowed: ['owner', 'manager'],
    buildInput: ({ params }) => ({ ...params, name: 'Kabir Rao' }),
  },
  'enrolments.enrol': {
    allowed: ['owner', 'manager'],
    buildInput: ({ student, otherBatch }) => ({ ...student.params, batchId: otherBatch.batchId }),
  },
  'enrolments.move': {
    allowed: ['owner', 'manager'],
    buildInput: async (fixture) => ({
      ...(await buildActiveInput(fixture)),
      targetBatchId: fixture.otherBatch.batchId,
    }),
  },
  'enrolments.promote': {
    allowed: ['owner', 'manager'],
    buildInput: ({ params, otherBatch }) => ({ ...params, target: { batchId: otherBatch.batchId } }),
    isDestructive: true,
  },
};
