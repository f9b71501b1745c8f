import {
  addExtraClass,
  ALL_CALLERS,
  getServerDate,
  getStudentParams,
  STAFF_CALLERS,
  type AccessCases,
} from '@tuition/dev/testing';

const BATCH_STAFF = ['owner', 'manager', 'assignedTeacher'] as const;
const OWN_STUDENTS = ['pendingStudent', 'student', 'expiredStudent'] as const;

/** Each caller gets its own date, because a batch's classes cannot overlap. */
function buildClassTime({ server }, caller) {
  return { date: getServerDate(server, ALL_CALLERS.indexOf(caller)), start: '03:00', end: '04:00' };
}

async function buildClassInput(fixture, caller) {
  const time = buildClassTime(fixture, caller);
  return { ...(await addExtraClass(fixture, time.date)), ...time };
}

function buildHolidayInput({ server, workspaceId }) {
  return { workspaceId, name: 'Diwali', firstDate: getServerDate(server), lastDate: getServerDate(server) };
}

function buildTimeInput(fixture, caller) {
  return { ...fixture.params, ...buildClassTime(fixture, caller) };
}

export const accessCases: AccessCases = {
  'timetable.getWeek': {
    allowed: STAFF_CALLERS,
    buildInput: ({ workspaceId }) => ({ workspaceId, date: '2037-01-05' }),
  },
  'timetable.getWeekForStudent': {
    allowed: OWN_STUDENTS,
    buildInput: (fixture, caller) => ({ ...getStudentParams(fixture, caller), date: '2037-01-05' }),
  },
  'timetable.addClass': { allowed: BATCH_STAFF, buildInput: buildTimeInput },
  'timetable.moveClass': { allowed: BATCH_STAFF, buildInput: buildClassInput },
  'timetable.cancelClass': { allowed: BATCH_STAFF, buildInput: buildClassInput },
  'timetable.restoreClass': { allowed: BATCH_STAFF, buildInput: buildClassInput },
  'timetable.listClashes': { allowed: BATCH_STAFF, buildInput: buildTimeInput },
  'timetable.listTeacherSchedules': { allowed: ['owner'], buildInput: ({ params }) => params },
  'timetable.listHolidays': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'timetable.addHoliday': { allowed: ['owner', 'manager'], buildInput: buildHolidayInput },
  'timetable.removeHoliday': {
    allowed: ['owner', 'manager'],
    async buildInput(fixture) {
      const { id } = await fixture.owner.api.timetable.addHoliday(buildHolidayInput(fixture));
      return { workspaceId: fixture.workspaceId, holidayId: id };
    },
  },
  'timetable.getFeed': { allowed: OWN_STUDENTS, buildInput: getStudentParams },
  'timetable.createFeed': { allowed: OWN_STUDENTS, buildInput: getStudentParams },
  'timetable.revokeFeed': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
};
