import { readFile } from 'node:fs/promises';
import { addActiveStudent, addBatch, addMember, createClassroom } from '@tuition/dev/testing';
import {
  buildBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pickDate,
  pressButton,
  test,
} from './support';
import { captureWhatsAppMessage } from './support/whatsApp';

// The batch meets on Monday, Wednesday and Friday at 18:00.
test.beforeEach(({ server }) => server.clock.setTime('2037-01-05T16:00+05:30'));

async function createClassWithStudents(server) {
  const classroom = await createClassroom(server);
  const names = ['Aarav Mehta', 'Kabir Rao', 'Meera Iyer', 'श्रद्धा त्रिपाठी'];
  return {
    ...classroom,
    students: await Promise.all(names.map((name) => addActiveStudent(classroom, name))),
  };
}

function tapStudent(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

/** Opens Home, loses the signal, and saves today's class with one absentee. */
async function saveAttendanceOffline(openDevice, user, absenteeName) {
  const page = await openDevice(user, 'about:blank', {
    serviceWorkers: 'allow',
  });
  await Promise.all([
    page.waitForResponse(/attendance\/today/),
    page.waitForResponse(/timetable\?date/),
    page.goto('/'),
  ]);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);

  await pressButton(page, /Take attendance/);
  await tapStudent(page, absenteeName);
  await pressButton(page, 'Save attendance');
  await pressButton(page, 'Done');
  return page;
}

test('a class with two absentees takes four taps from Home', async ({ server, openDevice }) => {
  const { owner, students } = await createClassWithStudents(server);
  await owner.api.students.update({ ...students[1].params, name: 'Kabir Rao', guardianPhone: '98765 43210' });
  const page = await openDevice(owner);
  await expect(findText(page, 'Take attendance')).toBeVisible();
  await captureScreen(page, 'attendance-home');

  await pressButton(page, /Take attendance/);
  await tapStudent(page, 'Kabir Rao');
  await tapStudent(page, 'Meera Iyer');
  await captureScreen(page, 'attendance-roster');
  await pressButton(page, 'Save attendance');

  await expect(findText(page, 'Saved')).toBeVisible();
  await captureScreen(page, 'attendance-tell-parents');
  expect(await captureWhatsAppMessage(page, () => pressButton(page, /parent of Kabir Rao/))).toEqual({
    phone: '919876543210',
    text: expect.stringContaining('Kabir Rao was absent from Class 10 Maths on 5 Jan 2037'),
  });
  await pressButton(page, 'Done');
  await expect(findButton(page, /Class 10 Maths.*2 of 4 present/)).toBeVisible();
});

test('attendance taken offline is sent when the signal returns', async ({ server, openDevice }) => {
  const { owner, params } = await createClassWithStudents(server);
  const page = await saveAttendanceOffline(openDevice, owner, 'Kabir Rao');
  await pressButton(page, 'See week');
  await expect(findButton(page, /Class 10 Maths/)).toHaveCount(3);
  await expect(findButton(page, /Class 10 Maths.*Waiting to send/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(page, '3 of 4 present')).toBeVisible();
  const { students } = await owner.api.attendance.getRegister({ ...params, month: '2037-01' });
  expect(students.filter(({ absentCount }) => absentCount === 1)).toMatchObject([{ name: 'Kabir Rao' }]);
});

test("attendance that would replace a colleague's is kept until it is saved again", async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassWithStudents(server);
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  const page = await saveAttendanceOffline(openDevice, teacher, 'Kabir Rao');
  const classParams = { ...classroom.params, classKey: '2037-01-05_1800' };
  const presentIds = classroom.students.map(({ studentId }) => studentId);
  await classroom.owner.api.attendance.save({ ...classParams, presentIds, absentIds: [] });

  const rosterResponse = page.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().endsWith('1800/attendance'),
  );
  await page.context().setOffline(false);
  await pressButton(page, /Class 10 Maths.*Not sent/);
  await rosterResponse;
  await expect(page.getByText('A colleague saved this attendance')).toBeVisible();
  await captureScreen(page, 'attendance-conflict');
  await pressButton(page, 'Save attendance');
  await expect(findText(page, 'Saved')).toBeVisible();
  const { students } = await classroom.owner.api.attendance.getRoster(classParams);
  expect(students.filter(({ isPresent }) => !isPresent)).toMatchObject([{ name: 'Kabir Rao' }]);
});

test('the monthly register shows percentages to staff and to the student', async ({ server, openDevice }) => {
  const classroom = await createClassWithStudents(server);
  const [aaravId, ...otherIds] = classroom.students.map(({ studentId }) => studentId);
  server.clock.setTime('2037-01-31T10:00+05:30');
  for (const day of ['05', '07', '09', '12', '14', '16', '19', '21', '23', '26', '28', '30']) {
    const isAbsent = ['07', '09', '19', '28'].includes(day);
    await classroom.owner.api.attendance.save({
      ...classroom.params,
      classKey: `2037-01-${day}_1800`,
      presentIds: isAbsent ? otherIds : [aaravId, ...otherIds],
      absentIds: isAbsent ? [aaravId] : [],
    });
  }
  const page = await openDevice(classroom.owner);
  await openTab(page, 'More');
  await pressButton(page, 'Attendance');
  await captureScreen(page, 'attendance-batches');
  await pressButton(page, /Class 10 Maths/);
  await expect(findText(page, '67%')).toBeVisible();
  await captureScreen(page, 'attendance-register');
  await pressButton(page, /More actions/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export as CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Aarav Mehta,P,A,A,P,P,P,A,P,P,P,A,P,8,4,67',
  );
  await pressButton(page, 'Previous month');
  await expect(findText(page, 'No attendance this month')).toBeVisible();
  await captureScreen(page, 'attendance-register-empty');
  await page.goto(`/w/${classroom.workspaceId}/students/${aaravId}?section=attendance`);
  await expect(findText(page, '8 of 12 classes')).toBeVisible();
  await captureScreen(page, 'attendance-student-section');

  const studentPage = await openDevice(classroom.students[0]);
  await openTab(studentPage, 'Timetable');
  await openTab(studentPage, 'Attendance');
  await expect(findText(studentPage, '8 of 12 classes')).toBeVisible();
  await captureScreen(studentPage, 'attendance-student');
});

test('a student in Dubai sees each timetable change in local time', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const studentPage = await openDevice(
    student,
    `/s/${classroom.workspaceId}/${student.studentId}/timetable?date=2037-01-07`,
    {
      timezoneId: 'Asia/Dubai',
    },
  );
  await expect(findText(studentPage, '4:30 PM – 5:30 PM')).toHaveCount(3);

  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/timetable`);
  await findButton(page, /Class 10 Maths/)
    .first()
    .click();
  await captureScreen(page, 'timetable-class');
  await pressButton(page, 'Cancel class');
  await fillField(page, /Note for students/, 'Heavy rain');
  await pressButton(page, 'Cancel class');
  await expect(findText(studentPage, 'Heavy rain')).toBeVisible();

  await findButton(page, /Class 10 Maths/)
    .nth(1)
    .click();
  await pressButton(page, 'Move class');
  await pickDate(page, 'Date', '2037-01-08');
  await pressButton(page, /Starts:/);
  await chooseOption(page, '4');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move class');
  await expect(findText(studentPage, '2:30 PM – 3:30 PM')).toBeVisible();

  await pressButton(page, 'Add extra class');
  await pickDate(page, 'Date', '2037-01-11');
  await pressButton(page.getByRole('dialog'), 'Add extra class');
  await expect(findText(studentPage, 'Extra class')).toBeVisible();

  await pressButton(page, /More actions/);
  await pressButton(page, 'Holidays');
  await expect(findText(page, 'No holidays yet')).toBeVisible();
  await pressButton(page, 'Add holiday');
  await fillField(page, 'Occasion', 'Annual day');
  await pickDate(page, 'First day', '2037-01-09');
  await captureScreen(page, 'timetable-holiday-form');
  await pressButton(page, 'Save holiday');
  await expect(findText(studentPage, 'Annual day')).toBeVisible();
  await captureScreen(page, 'timetable-holidays');
  await captureScreen(studentPage, 'timetable-student');

  await pressButton(studentPage, /More actions/);
  await pressButton(studentPage, 'Add to my calendar');
  await pressButton(studentPage, 'Create calendar link');
  const feedUrl = await studentPage.getByText(/\.ics$/).innerText();
  expect(await (await fetch(feedUrl)).text()).toContain('DTSTART:20370108T103000Z');
  await captureScreen(studentPage, 'timetable-feed');
});

test("a teacher's clashing classes are pointed out", async ({ server, openDevice }) => {
  const maths = await createClassroom(server);
  await addBatch(maths, {
    subject: 'Science',
    schedule: [1, 4].map((day) => ({ day, start: '18:30', end: '19:30' })),
  });
  const page = await openDevice(maths.owner, `${buildBatchPath(maths)}/edit`);
  await expect(page.getByText('The same teacher has Class 10 Science at this time on Mon.')).toBeVisible();

  await page.goto(`/w/${maths.workspaceId}/timetable`);
  await expect(findText(page, 'Clash')).toHaveCount(2);
  await captureScreen(page, 'timetable-staff');
  await pressButton(page, 'Add extra class');
  await pickDate(page, 'Date', '2037-01-08');
  await expect(findText(page, 'The same teacher has Class 10 Science at this time.')).toBeVisible();
  await captureScreen(page, 'timetable-extra-class');
});
