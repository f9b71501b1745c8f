import {
  addExtraClass,
  ALL_CALLERS,
  getServerDate,
  getStudentParams,
  STAFF_CALLERS,
  type AccessCases,
} from '@tuition/dev/testing';

const BATCH_STAFF = ['owner', 'manager', 'assignedTeacher'] as const;

function addPastClass(fixture, caller) {
  return addExtraClass(fixture, getServerDate(fixture.server, -ALL_CALLERS.indexOf(caller)));
}

export const accessCases: AccessCases = {
  'attendance.getRoster': { allowed: BATCH_STAFF, buildInput: addPastClass },
  'attendance.listTodaysRosters': {
    allowed: STAFF_CALLERS,
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'attendance.save': {
    allowed: BATCH_STAFF,
    buildInput: async (fixture, caller) => ({
      ...(await addPastClass(fixture, caller)),
      presentIds: [fixture.student.studentId],
      absentIds: [],
    }),
  },
  'attendance.delete': { allowed: BATCH_STAFF, buildInput: addPastClass },
  'attendance.getRegister': {
    allowed: BATCH_STAFF,
    buildInput: ({ params }) => ({ ...params, month: '2037-01' }),
  },
  'attendance.exportRegister': {
    allowed: BATCH_STAFF,
    buildInput: ({ params }) => ({ ...params, month: '2037-01', format: 'csv' }),
  },
  'attendance.getForStudent': {
    allowed: [...BATCH_STAFF, 'pendingStudent', 'student', 'expiredStudent'],
    buildInput: (fixture, caller) => {
      const { workspaceId, studentId } = getStudentParams(fixture, caller);
      return { workspaceId, studentId, month: '2037-01' };
    },
  },
};
