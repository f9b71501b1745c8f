import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  DEFAULT_BATCH_FIELDS,
  getStoredCollection,
  listNotifications,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import ICAL from 'ical.js';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { memberCollection, workspaceCollection } from '../../access';

const server = await startTestServer();
afterAll(() => server.stop());

// The batch meets on Monday, Wednesday and Friday at 18:00.
const MONDAY = '2037-01-05';
const TUESDAY_MORNING = { date: '2037-01-06', start: '10:00', end: '11:00' };
let classroom, student, timetable, workspaceId, mondayClass;

function setTime(indianTime) {
  server.clock.setTime(`${indianTime}+05:30`);
}

beforeEach(async () => {
  setTime(`${MONDAY}T09:00`);
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  ({ workspaceId } = classroom);
  ({ timetable } = classroom.owner.api);
  mondayClass = { ...classroom.params, classKey: `${MONDAY}_1800` };
});

async function listWeek(date = MONDAY) {
  const { classes } = await student.api.timetable.getWeekForStudent({ ...student.params, date });
  return classes.map(({ time, status }) => `${time.date.slice(5)} ${time.start} ${status}`);
}

async function listTexts(kind) {
  const notifications = await listNotifications(server, student);
  return notifications.filter((notification) => notification.kind === kind).map(({ text }) => text);
}

function addHoliday(fields = {}) {
  return timetable.addHoliday({ workspaceId, name: 'Lohri', firstDate: MONDAY, lastDate: MONDAY, ...fields });
}

function setSchedule(schedule) {
  return classroom.owner.api.batches.update({ ...classroom.params, ...DEFAULT_BATCH_FIELDS, schedule });
}

async function getNextClassStart() {
  return (await student.api.home.getStudentHome()).profiles[0].nextClass.startsAt;
}

describe('changing one class', () => {
  test('a cancellation affects that class only', async () => {
    await timetable.cancelClass(mondayClass);
    expect(await listWeek()).toEqual(['01-05 18:00 cancelled', '01-07 18:00 weekly', '01-09 18:00 weekly']);
    expect(await listWeek('2037-01-12')).toContain('01-12 18:00 weekly');
  });

  test('cancelling twice tells the students once', async () => {
    await Promise.all([1, 2].map(() => timetable.cancelClass({ ...mondayClass, note: 'Heavy rain.' })));
    expect(await listTexts('timetable')).toEqual([
      'Class 10 Maths on 05/01/2037, 6:00 PM is cancelled. Heavy rain.',
    ]);
  });

  test('a cancelled class leaves both home screens', async () => {
    await timetable.cancelClass(mondayClass);
    expect((await classroom.owner.api.home.getTutorHome({ workspaceId })).todaysClasses).toEqual([]);
    expect(await getNextClassStart()).toBe('2037-01-07T12:30:00.000Z');
  });

  test('a restored class is the next class again', async () => {
    await timetable.cancelClass(mondayClass);
    await timetable.restoreClass(mondayClass);
    expect(await getNextClassStart()).toBe('2037-01-05T12:30:00.000Z');
  });

  test('a moved class is the next class at its new time', async () => {
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING });
    expect(await getNextClassStart()).toBe('2037-01-06T04:30:00.000Z');
  });

  test('a class can move to another week', async () => {
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING, date: '2037-01-20' });
    expect(await listWeek('2037-01-12')).toHaveLength(3);
    expect(await listWeek('2037-01-19')).toContain('01-20 10:00 moved');
  });

  test('an extra class in the past notifies nobody', async () => {
    await timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING, date: '2037-01-04' });
    expect(await listTexts('timetable')).toEqual([]);
  });

  test.each([
    [{ date: MONDAY, start: '18:30', end: '19:30' }, 'already has a class'],
    [{ end: '09:00' }, 'must end after it starts'],
    [{ date: '2039-01-01' }, 'within a year'],
  ])('an extra class at %o is refused', async (fields, message) => {
    const request = timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING, ...fields });
    await expect(request).rejects.toThrow(message);
  });

  test.each([
    ['2037-01-06_1800', 404],
    ['2037-13-45_1800', 400],
  ])('cancelling the class %s answers %i', async (classKey, status) => {
    await expect(timetable.cancelClass({ ...mondayClass, classKey })).rejects.toMatchObject({ status });
  });
});

test('today is the date in the workspace time zone', async () => {
  setTime('2037-01-07T00:30');
  const { todaysClasses } = await classroom.owner.api.home.getTutorHome({ workspaceId });
  expect(todaysClasses).toMatchObject([{ startsAt: '2037-01-07T12:30:00.000Z' }]);
});

describe('an extra class on a weekday without a slot', () => {
  beforeEach(async () => {
    await timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING });
    setTime(`${TUESDAY_MORNING.date}T09:00`);
  });

  test('is on Tutor Home', async () => {
    const { todaysClasses } = await classroom.owner.api.home.getTutorHome({ workspaceId });
    expect(todaysClasses).toMatchObject([{ time: TUESDAY_MORNING }]);
  });

  test('is not on the Tutor Home of a teacher of other batches', async () => {
    const teacher = await addMember(classroom, 'teacher');
    expect((await teacher.api.home.getTutorHome({ workspaceId })).todaysClasses).toEqual([]);
  });
});

test('an expired student has no classes', async () => {
  await setValidUntil(classroom, student, '2037-01-04');
  expect(await listWeek()).toEqual([]);
});

describe('holidays', () => {
  test('a holiday removes the classes of its days', async () => {
    await timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING });
    await addHoliday({ lastDate: '2037-01-07' });
    expect(await listWeek()).toEqual(['01-09 18:00 weekly']);
  });

  test('students are told of a holiday', async () => {
    await addHoliday({ lastDate: '2037-01-07' });
    expect(await listTexts('timetable')).toEqual(['Holiday for Lohri from 05/01/2037 to 07/01/2037.']);
  });

  test('an extra class can be added on a holiday', async () => {
    await addHoliday({ lastDate: '2037-01-11' });
    await timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING });
    expect(await listWeek()).toEqual(['01-06 10:00 extra']);
  });

  test("a student does not see another batch's holiday", async () => {
    await addHoliday({ batchId: (await addBatch(classroom)).batchId });
    const week = await student.api.timetable.getWeekForStudent({ ...student.params, date: MONDAY });
    expect(week).toMatchObject({ classes: { length: 3 }, holidays: [] });
  });

  test('past holidays are listed after those ahead', async () => {
    await addHoliday({ name: 'New Year', firstDate: '2037-01-01', lastDate: '2037-01-01' });
    await addHoliday();
    expect(await timetable.listHolidays({ workspaceId })).toMatchObject([
      { name: 'Lohri' },
      { name: 'New Year' },
    ]);
  });

  test("a teacher does not list another batch's holiday", async () => {
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    await addHoliday({ batchId: classroom.batchId });
    await addHoliday({ batchId: (await addBatch(classroom, { subject: 'Science' })).batchId });
    expect(await teacher.api.timetable.listHolidays({ workspaceId })).toMatchObject([
      { batchTitle: 'Class 10 Maths' },
    ]);
  });

  test('removing a holiday brings its classes back', async () => {
    const { id: holidayId } = await addHoliday();
    await timetable.removeHoliday({ workspaceId, holidayId });
    expect(await listWeek()).toHaveLength(3);
  });
});

describe('changing the weekly schedule', () => {
  test('classes that have started keep their time', async () => {
    setTime('2037-01-06T09:00');
    await setSchedule([{ day: 4, start: '07:00', end: '08:00' }]);
    expect(await listWeek()).toEqual(['01-05 18:00 weekly', '01-08 07:00 weekly']);
  });

  test("a cancellation follows its day's new time", async () => {
    await timetable.cancelClass(mondayClass);
    await setSchedule([{ day: 1, start: '17:00', end: '18:00' }]);
    expect(await listWeek()).toEqual(['01-05 17:00 cancelled']);
  });

  test('a moved class whose day is dropped stays as an extra class', async () => {
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING });
    await setSchedule([]);
    expect(await listWeek()).toEqual(['01-06 10:00 extra']);
  });

  test('the same slots in another order notify nobody', async () => {
    await setSchedule(DEFAULT_BATCH_FIELDS.schedule.toReversed());
    expect(await listTexts('timetable')).toEqual([]);
  });
});

describe('clashes', () => {
  const scienceFields = { subject: 'Science', schedule: [{ day: 1, start: '18:30', end: '19:30' }] };

  async function listClashingTitles() {
    const { classes } = await timetable.getWeek({ workspaceId, date: MONDAY });
    return classes.flatMap(({ clashingBatchTitle }) => clashingBatchTitle ?? []);
  }

  test("a teacher's overlapping classes are both marked", async () => {
    const science = await addBatch(classroom, scienceFields);
    await addMember(classroom, 'teacher', [classroom.batchId, science.batchId]);
    expect(await listClashingTitles()).toEqual(['Class 10 Science', 'Class 10 Maths']);
  });

  test('classes of different teachers do not clash', async () => {
    await addMember(classroom, 'teacher', [(await addBatch(classroom, scienceFields)).batchId]);
    expect(await listClashingTitles()).toEqual([]);
  });

  test('a cancelled class clashes with nothing', async () => {
    await addBatch(classroom, scienceFields);
    await timetable.cancelClass(mondayClass);
    expect(await listClashingTitles()).toEqual([]);
  });

  test.each([
    ['19:25', 1],
    ['19:30', 0],
  ])('a class from %s has %i clashes with one that ends at 19:30', async (start, expectedCount) => {
    await addBatch(classroom, scienceFields);
    const clashes = await timetable.listClashes({ ...classroom.params, date: MONDAY, start, end: '20:30' });
    expect(clashes).toHaveLength(expectedCount);
  });
});

describe('reminders', () => {
  async function runReminderJobAt(indianTime) {
    setTime(indianTime);
    await server.runJob('send-class-reminders');
    return listTexts('classReminders');
  }

  test('a reminder is sent once, however often the job runs', async () => {
    setTime(`${MONDAY}T17:30`);
    await Promise.all([1, 2].map(() => server.runJob('send-class-reminders')));
    expect(await runReminderJobAt(`${MONDAY}T17:45`)).toEqual(['Class 10 Maths starts in 30 minutes.']);
  });

  test.each(['17:20', '18:01'])('no reminder is sent at %s', async (time) => {
    expect(await runReminderJobAt(`${MONDAY}T${time}`)).toEqual([]);
  });

  test.each([
    ['cancelled', () => timetable.cancelClass(mondayClass)],
    ['moved away', () => timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING })],
    ['on a holiday', () => addHoliday()],
  ])('a class that is %s has no reminder', async (_name, changeTimetable) => {
    await changeTimetable();
    expect(await runReminderJobAt(`${MONDAY}T17:45`)).toEqual([]);
  });

  test('a class that moves after its reminder gets another', async () => {
    await runReminderJobAt(`${MONDAY}T17:45`);
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING });
    expect(await runReminderJobAt('2037-01-06T09:40')).toHaveLength(2);
  });

  test('an extra class just after midnight is announced the evening before', async () => {
    await timetable.addClass({ ...classroom.params, ...TUESDAY_MORNING, start: '00:10' });
    expect(await runReminderJobAt(`${MONDAY}T23:50`)).toEqual(['Class 10 Maths starts in 20 minutes.']);
  });

  test("a reminder uses the workspace's time zone", async () => {
    await getStoredCollection(server, workspaceCollection).updateOne(
      { _id: workspaceId },
      { $set: { timeZone: 'Asia/Dubai' } },
    );
    expect(await runReminderJobAt(`${MONDAY}T17:45`)).toEqual([]);
    expect(await runReminderJobAt(`${MONDAY}T19:15`)).toHaveLength(1);
  });
});

describe('the calendar feed', () => {
  async function createFeed(user, params) {
    await user.api.timetable.createFeed(params);
    return (await user.api.timetable.getFeed(params)).url;
  }

  async function fetchEvents(url) {
    const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
    return calendar.getAllSubcomponents('vevent').map((component) => {
      const { uid, startDate, summary, description } = new ICAL.Event(component);
      return { uid, summary, description, start: startDate.toJSDate().toISOString() };
    });
  }

  test('a moved class keeps its event id', async () => {
    const url = await createFeed(student, student.params);
    const [{ uid }] = await fetchEvents(url);
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING });
    expect((await fetchEvents(url))[0]).toMatchObject({ uid, start: '2037-01-06T04:30:00.000Z' });
  });

  test('a cancelled class is left out', async () => {
    await timetable.cancelClass(mondayClass);
    const events = await fetchEvents(await createFeed(classroom.owner, { workspaceId }));
    expect(events[0].start).toBe('2037-01-07T12:30:00.000Z');
  });

  test("a student's feed has only their batches", async () => {
    await addBatch(classroom, { subject: 'Science' });
    const events = await fetchEvents(await createFeed(student, student.params));
    expect(new Set(events.map(({ summary }) => summary))).toEqual(new Set(['Class 10 Maths']));
  });

  test('a note with iCalendar syntax stays text', async () => {
    const note = 'गणित; bring, notes\nEND:VEVENT';
    await timetable.moveClass({ ...mondayClass, ...TUESDAY_MORNING, note });
    expect((await fetchEvents(await createFeed(student, student.params)))[0].description).toBe(note);
  });

  test('a revoked address stays dead after a new one is made', async () => {
    const revokedUrl = await createFeed(student, student.params);
    await student.api.timetable.revokeFeed(student.params);
    await createFeed(student, student.params);
    expect((await fetch(revokedUrl)).status).toBe(404);
  });

  test("a removed teacher's feed stops", async () => {
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    const url = await createFeed(teacher, { workspaceId });
    await getStoredCollection(server, memberCollection).deleteOne({ userId: teacher.userId });
    expect((await fetch(url)).status).toBe(404);
  });
});
