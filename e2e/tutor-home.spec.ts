import {
  addBatch,
  addMember,
  addPendingStudent,
  createClassroom,
  createInstitute,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import {
  captureScreen,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  test,
} from './support';

/** Opens Home on a Monday at 14:30, with batches "Room 10" to "Room 21" that each meet for the hour in their name. */
async function openBusyInstitute({ server, openDevice }) {
  server.clock.setTime('2037-01-05T14:30+05:30');
  const institute = await createInstitute(server, { plan: 'growth' });
  for (const hour of range(10, 22)) {
    const schedule = [{ day: 1, start: `${hour}:00`, end: `${hour + 1}:00` }];
    await addBatch(institute, { grade: 'JEE', name: `Room ${hour}`, schedule });
  }
  return openDevice(institute.owner);
}

test('the checklist leads a new tutor to her first batch and first student', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice((await createInstitute(server)).owner);
  await expect(findText(page, 'Done')).toHaveCount(1);
  await captureScreen(page, 'checklist-batch');

  await pressButton(page, 'New batch');
  await fillField(page, 'Subject', 'Maths');
  await fillField(page, 'Class or grade', 'Class 10');
  await fillField(page, 'Monthly fee (₹)', '1500');
  await pressButton(page, 'Save batch');
  await findButton(page, 'Share code, link or QR').waitFor();
  await pressButton(page, 'Back');
  await expect(findText(page, 'Done')).toHaveCount(2);
  await captureScreen(page, 'checklist-student');

  await pressButton(page, 'Add by name');
  await fillField(page, 'Student’s name', 'Aarav Mehta');
  await pressButton(page, 'Save student');
  await page.getByRole('heading', { name: 'Aarav Mehta' }).waitFor();
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Active students 1')).toBeVisible();
  await expect(findText(page, 'Get started')).toHaveCount(0);
});

test('the checklist opens the join code of the first batch', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner);
  await pressButton(page, 'Invite students');
  await expect(findText(page, classroom.joinCode)).toBeVisible();
});

test('the checklist stays until the first request is approved', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  await addPendingStudent(classroom);
  const page = await openDevice(classroom.owner);
  await expect(findText(page, 'Get started')).toBeVisible();
  await pressButton(page, 'Review');
  await pressButton(page, 'Approve Aarav Mehta');
  await openTab(page, 'Home');
  await expect(findButton(page, 'Active students 1')).toBeVisible();
  await expect(findText(page, 'Get started')).toHaveCount(0);
});

test('Home offers each role only the shortcuts that it may use', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const managerPage = await openDevice(await addMember(classroom, 'manager'));
  await pressButton(managerPage, 'Collect fees');
  await expect(findText(managerPage, 'Total to collect')).toBeVisible();

  const teacherPage = await openDevice(await addMember(classroom, 'teacher', [classroom.batchId]));
  await expect(findButton(teacherPage, 'Announce')).toBeVisible();
  await expect(findButton(teacherPage, /Collect fees|Add student|Invite students/)).toHaveCount(0);
});

test('a busy day on Home starts at the running class and expands on request', async ({
  server,
  openDevice,
}) => {
  const page = await openBusyInstitute({ server, openDevice });
  const classRows = findButton(page, /Take attendance/);
  await expect(classRows).toHaveText([/Room 14/, /Room 15/, /Room 16/, /Room 17/, /Room 18/]);
  await captureScreen(page, 'tutor-home-busy');
  await pressButton(page, /all 12/i);
  await expect(classRows).toHaveCount(12);
});

test('a long list of batches is searched by words in any order', async ({ server, openDevice }) => {
  const page = await openBusyInstitute({ server, openDevice });
  await openTab(page, 'Batches');
  await fillField(page, 'Search', '21 maths');
  await expect(findButton(page, /JEE Maths/)).toHaveText([/Room 21/]);
  await fillField(page, 'Search', 'physics');
  await expect(findText(page, 'Nothing matches “physics”')).toBeVisible();
});

test('a long batch picker is searched', async ({ server, openDevice }) => {
  const page = await openBusyInstitute({ server, openDevice });
  await openTab(page, 'Students');
  await pressButton(page, 'Add student');
  await pressButton(page, 'Batch: No batch');
  await fillField(page, 'Search', 'room 21');
  await expect(findButton(page, /JEE Maths/)).toHaveCount(1);
  await pressButton(page, /JEE Maths/);
  await expect(findButton(page, 'Batch: JEE Maths · Room 21')).toBeVisible();
});

test('the week on a phone starts at today until earlier days are asked for', async ({
  server,
  openDevice,
}) => {
  server.clock.setTime('2037-01-05T09:00+05:30');
  const { owner } = await createClassroom(server);
  server.clock.setTime('2037-01-09T09:00+05:30');
  const page = await openDevice(owner);
  await pressButton(page, 'See week');
  await findButton(page, 'Show earlier days').waitFor();
  await expect(findButton(page, /Class 10 Maths/)).toHaveCount(1);
  await pressButton(page, 'Show earlier days');
  await expect(findButton(page, /Class 10 Maths/)).toHaveCount(3);
});
