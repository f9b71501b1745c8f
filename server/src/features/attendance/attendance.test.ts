import {
  addActiveStudent,
  addBatch,
  addMember,
  buildDailySchedule,
  createClassroom,
  DEFAULT_BATCH_FIELDS,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { emitEvent } from '../../events';
import { buildAttendanceSheet, exportPersonAttendance } from './exportAttendance';
import { listAttendanceTotals } from './listAttendanceTotals';

const server = await startTestServer();
afterAll(() => server.stop());

const TODAY = '2037-01-05';
const MORNING = `${TODAY}_0700`;
const EVENING = `${TODAY}_1700`;
const schedule = [...buildDailySchedule('07:00', '08:00'), ...buildDailySchedule('17:00', '18:00')];
let classroom, owner, params, aarav, meera;

beforeEach(async () => {
  server.clock.setTime(`${TODAY}T21:00+05:30`);
  classroom = await createClassroom(server, { schedule });
  ({ owner, params } = classroom);
  aarav = await addActiveStudent(classroom, 'Aarav');
  meera = await addActiveStudent(classroom, 'Meera');
});

function saveAttendance(classKey, absentees, { user = owner, ...fields } = {}) {
  const absentIds = absentees.map(({ studentId }) => studentId);
  const presentIds = [aarav.studentId, meera.studentId].filter((id) => !absentIds.includes(id));
  return user.api.attendance.save({ ...params, classKey, presentIds, absentIds, ...fields });
}

async function getRosterMarks(classKey) {
  const { students } = await owner.api.attendance.getRoster({ ...params, classKey });
  return Object.fromEntries(students.map(({ name, isPresent }) => [name, isPresent]));
}

async function getRegisterMarks() {
  const { students } = await owner.api.attendance.getRegister({ ...params, month: '2037-01' });
  return Object.fromEntries(students.map(({ name, marks }) => [name, marks]));
}

function advanceToTomorrow() {
  server.clock.setTime('2037-01-06T09:00+05:30');
}

function loadScope() {
  return loadWorkspaceScope(createScope(server.runtime), params.workspaceId);
}

describe('the roster', () => {
  test('everyone starts as present', async () => {
    expect(await getRosterMarks(MORNING)).toEqual({ Aarav: true, Meera: true });
  });

  test('a student is not listed before the day of joining', async () => {
    advanceToTomorrow();
    await addActiveStudent(classroom, 'Zoya');
    expect(await getRosterMarks(MORNING)).not.toHaveProperty('Zoya');
  });

  test('a student is listed up to the expiry date', async () => {
    advanceToTomorrow();
    await setValidUntil(classroom, meera, TODAY);
    expect(await getRosterMarks(MORNING)).toHaveProperty('Meera');
    expect(await getRosterMarks('2037-01-06_0700')).not.toHaveProperty('Meera');
  });

  test('a saved roster is incomplete when a student joins on its day', async () => {
    await saveAttendance(EVENING, []);
    await addActiveStudent(classroom, 'Zoya');
    expect((await owner.api.attendance.getRoster({ ...params, classKey: EVENING })).source).toBe(
      'incomplete',
    );
  });

  test("a teacher does not receive a guardian's phone", async () => {
    await owner.api.students.update({ ...aarav.params, name: 'Aarav', guardianPhone: '9876543210' });
    const teacher = await addMember(classroom, 'teacher', [params.batchId]);
    const input = { ...params, classKey: MORNING };
    expect(JSON.stringify(await owner.api.attendance.getRoster(input))).toContain('+919876543210');
    expect(JSON.stringify(await teacher.api.attendance.getRoster(input))).not.toContain('+919876543210');
  });
});

describe('saving', () => {
  test('absent at 07:00 and present at 17:00 are two records', async () => {
    await saveAttendance(EVENING, []);
    await saveAttendance(MORNING, [aarav]);
    expect(await getRegisterMarks()).toEqual({ Aarav: [false, true], Meera: [true, true] });
  });

  test('a correction replaces the record', async () => {
    await saveAttendance(MORNING, [aarav]);
    await saveAttendance(MORNING, [meera]);
    expect(await getRegisterMarks()).toEqual({ Aarav: [true], Meera: [false] });
  });

  test("Tutor Home shows each class's totals", async () => {
    await saveAttendance(MORNING, [aarav]);
    const { todaysClasses } = await owner.api.home.getTutorHome(params);
    expect(todaysClasses.map(({ attendance }) => attendance)).toEqual([
      { presentCount: 1, absentCount: 1 },
      null,
    ]);
  });

  test("a colleague's record is replaced only by someone who has seen it", async () => {
    const teacher = await addMember(classroom, 'teacher', [params.batchId]);
    await saveAttendance(MORNING, [aarav]);
    await expect(saveAttendance(MORNING, [], { user: teacher })).rejects.toThrow('A colleague saved');
    await saveAttendance(MORNING, [], { user: teacher, version: 1 });
    expect(await getRosterMarks(MORNING)).toEqual({ Aarav: true, Meera: true });
  });

  test('attendance that waited offline is accepted after the schedule and the roll changed', async () => {
    advanceToTomorrow();
    await owner.api.batches.update({ ...params, ...DEFAULT_BATCH_FIELDS, schedule: [] });
    await owner.api.enrolments.remove({ ...params, enrolmentId: meera.enrolmentId });
    await saveAttendance(MORNING, [meera]);
    expect(await getRegisterMarks()).toEqual({ Aarav: [true], Meera: [false] });
  });

  test("tomorrow's class is refused", async () => {
    await expect(saveAttendance('2037-01-06_0700', [])).rejects.toThrow('from the day of the class');
  });

  test('a cancelled class is refused', async () => {
    await owner.api.timetable.cancelClass({ ...params, classKey: MORNING });
    await expect(saveAttendance(MORNING, [])).rejects.toThrow('is cancelled');
  });

  test("another batch's student is refused", async () => {
    const stranger = await addActiveStudent(await addBatch(classroom), 'Zoya');
    await expect(saveAttendance(MORNING, [stranger])).rejects.toThrow('not in this batch');
  });

  test('a student who is both present and absent is refused', async () => {
    const request = saveAttendance(MORNING, [aarav], { presentIds: [aarav.studentId] });
    await expect(request).rejects.toThrow('Mark each student once');
  });
});

describe('a saved record', () => {
  beforeEach(async () => {
    await saveAttendance(MORNING, [aarav]);
  });

  test('survives a changed weekly schedule', async () => {
    const input = { ...params, month: '2037-01' };
    const register = await owner.api.attendance.getRegister(input);
    await owner.api.batches.update({ ...params, ...DEFAULT_BATCH_FIELDS });
    expect(await owner.api.attendance.getRegister(input)).toEqual(register);
    expect(await getRosterMarks(MORNING)).toEqual({ Aarav: false, Meera: true });
  });

  test('keeps its class in the timetable when a holiday is declared', async () => {
    await owner.api.timetable.addHoliday({ ...params, name: 'Rain', firstDate: TODAY, lastDate: TODAY });
    expect(await owner.api.attendance.listTodaysRosters(params)).toMatchObject([{ classKey: MORNING }]);
  });

  test('blocks cancelling its class', async () => {
    const request = owner.api.timetable.cancelClass({ ...params, classKey: MORNING });
    await expect(request).rejects.toThrow('Attendance is saved');
  });

  test('leaves the register when it is deleted', async () => {
    await owner.api.attendance.delete({ ...params, classKey: MORNING });
    expect(await getRegisterMarks()).toEqual({});
  });

  test('does not count for a student who joined later', async () => {
    advanceToTomorrow();
    await saveAttendance('2037-01-06_0700', [await addActiveStudent(classroom, 'Zoya')]);
    expect((await getRegisterMarks()).Zoya).toEqual([null, false]);
  });

  test('is exported with percentages', async () => {
    await saveAttendance(EVENING, []);
    const { body } = await owner.api.attendance.exportRegister({
      ...params,
      month: '2037-01',
      format: 'csv',
    });
    expect((await body.text()).trim().split('\n')).toEqual([
      'Student,"05/01/2037, 7:00 AM","05/01/2037, 5:00 PM",Present,Absent,Attendance %',
      'Aarav,A,P,1,1,50',
      'Meera,P,P,2,0,100',
    ]);
  });

  test("adds to each student's totals", async () => {
    await saveAttendance(EVENING, []);
    expect(await listAttendanceTotals(await loadScope(), params.batchId, TODAY)).toContainEqual({
      studentId: aarav.studentId,
      presentCount: 1,
      absentCount: 1,
    });
  });

  test("is one row of the workspace's export", async () => {
    const rows = [];
    for await (const row of buildAttendanceSheet(await loadScope()).rows) rows.push(row);
    expect(rows).toEqual([['Class 10 Maths', { date: TODAY }, '07:00', 'Aarav', 'Meera']]);
  });

  test("is in the person's own data", async () => {
    const person = { userId: aarav.userId, studentIds: [aarav.studentId] };
    expect(await exportPersonAttendance(await loadScope(), person)).toMatchObject({
      attendance: [{ batchTitle: 'Class 10 Maths', isPresent: false }],
    });
  });

  test("shows a student their own mark and no classmate's", async () => {
    const batches = await aarav.api.attendance.getForStudent({ ...aarav.params, month: '2037-01' });
    expect(batches).toMatchObject([{ presentCount: 0, absentCount: 1, classes: [{ isPresent: false }] }]);
    expect(JSON.stringify(batches)).not.toContain(meera.studentId);
  });

  test("is hidden from the teacher of the student's other batch", async () => {
    const science = await addBatch(classroom);
    await addActiveStudent(science, aarav);
    const teacher = await addMember(classroom, 'teacher', [science.batchId]);
    const input = { workspaceId: params.workspaceId, studentId: aarav.studentId, month: '2037-01' };
    expect(await teacher.api.attendance.getForStudent(input)).toEqual([]);
  });
});

describe('a live class', () => {
  async function endLiveClass(start, end, ...attendances) {
    await emitEvent(await loadScope(), 'liveClassEnded', {
      batchId: params.batchId,
      startedAt: new Date(`${TODAY}T${start}+05:30`),
      endedAt: new Date(`${TODAY}T${end}+05:30`),
      attendees: attendances.map(([{ studentId }, durationSeconds]) => ({ studentId, durationSeconds })),
    });
  }

  test('prefills the class that it overlaps', async () => {
    await endLiveClass('17:05', '18:10', [aarav, 3_000], [meera, 20]);
    expect(await getRosterMarks(EVENING)).toEqual({ Aarav: true, Meera: false });
    expect(await getRosterMarks(MORNING)).toEqual({ Aarav: true, Meera: true });
  });

  test('counts for nothing until staff save it', async () => {
    await endLiveClass('17:00', '18:00', [aarav, 3_000]);
    expect(await getRegisterMarks()).toEqual({});
  });

  test('adds up the rooms of one class', async () => {
    await endLiveClass('17:00', '17:20', [aarav, 1_000]);
    await endLiveClass('17:25', '18:00', [meera, 1_000]);
    expect(await owner.api.attendance.getRoster({ ...params, classKey: EVENING })).toMatchObject({
      source: 'live',
      students: [{ isPresent: true }, { isPresent: true }],
    });
  });

  test('does not change saved attendance', async () => {
    await saveAttendance(EVENING, [aarav]);
    await endLiveClass('17:00', '18:00', [aarav, 3_000]);
    expect(await getRosterMarks(EVENING)).toEqual({ Aarav: false, Meera: true });
  });

  test('outside the timetable becomes an extra class', async () => {
    await endLiveClass('12:00', '12:45', [aarav, 2_000]);
    expect((await owner.api.attendance.listTodaysRosters(params))[1]).toMatchObject({
      status: 'extra',
      source: 'live',
      time: { start: '12:00', end: '12:45' },
    });
  });
});
