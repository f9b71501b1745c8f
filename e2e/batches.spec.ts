import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createClassroom,
  getServerDate,
} from '@tuition/dev/testing';
import {
  buildBatchPath,
  buildStudentBatchPath,
  captureScreen,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickDate,
  pressButton,
  test,
} from './support';

test('acceptance check 2: a fourth batch on Basic is blocked with a link to Plan', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await Promise.all([
    addBatch(classroom, { subject: 'Science' }),
    addBatch(classroom, { subject: 'English' }),
  ]);
  const page = await openDevice(classroom.owner);
  await openTab(page, 'Batches');
  await captureScreen(page, 'batches');
  await pressButton(page, 'New batch');
  await fillField(page, 'Subject', 'Physics');
  await fillField(page, 'Monthly fee (₹)', '2000');
  await pressButton(page, 'Save batch');
  await expect(page.getByRole('alert')).toContainText('Your plan allows 3 active batches');
  await pressButton(page, 'See plans');
  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
});

test('acceptance check 4: an approved student is active and can open content', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addPendingStudent(classroom);
  await classroom.owner.api.content.create({
    ...classroom.params,
    type: 'material',
    title: 'Notes',
    body: 'Read chapter 4',
  });
  const tutorPage = await openDevice(classroom.owner);
  await pressButton(tutorPage, 'Review');
  await pressButton(tutorPage, 'Approve Aarav Mehta');
  await expect(findText(tutorPage, 'Nobody is waiting')).toBeVisible();
  expect((await student.api.batches.getForStudent(student.params)).status).toBe('active');
  const studentPage = await openDevice(student, buildStudentBatchPath(student));
  await pressButton(studentPage, /Notes/);
  await expect(findText(studentPage, 'Read chapter 4')).toBeVisible();
});

test('the tutor rejects one request and approves the rest at once', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  await Promise.all(
    ['Kabir Rao', 'Meera Iyer', 'Unknown Person'].map((name) => addPendingStudent(classroom, name)),
  );
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await pressButton(page, 'More actions for Unknown Person');
  await pressButton(page, 'Reject request');
  await captureScreen(page, 'confirm-reject');
  await pressButton(page, 'Reject request');
  await expect(findText(page, 'Unknown Person')).toBeHidden();
  await pressButton(page, 'Approve all');
  await expect(findText(page, '2 students approved')).toBeVisible();
});

test('a past expiry date leaves the student with titles only', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await classroom.owner.api.content.create({ ...classroom.params, type: 'material', title: 'Notes' });
  const studentPage = await openDevice(student, buildStudentBatchPath(student));
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await pressButton(tutorPage, 'More actions for Aarav Mehta');
  await pressButton(tutorPage, 'Set expiry date');
  await pickDate(tutorPage, 'Valid until', getServerDate(server, -2));
  await pressButton(tutorPage, 'Save');
  await expect(findText(studentPage, 'Locked')).toBeVisible();
  await expect(findButton(studentPage, /Notes/)).toBeHidden();
});

test('a removed student loses the batch at once', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const studentPage = await openDevice(student, buildStudentBatchPath(student));
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await pressButton(tutorPage, 'More actions for Aarav Mehta');
  await pressButton(tutorPage, 'Remove from batch');
  await pressButton(tutorPage, 'Remove from batch');
  await expect(findText(studentPage, 'You are not in this batch')).toBeVisible();
});

test('the owner edits a batch and archives it', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, buildBatchPath(classroom));
  await pressButton(page, 'More actions for Class 10 Maths');
  await pressButton(page, 'Edit batch');
  await fillField(page, 'Batch name', 'Evening A');
  await pressButton(page, 'Save batch');
  await pressButton(page, 'More actions for Class 10 Maths · Evening A');
  await pressButton(page, 'Archive batch');
  await pressButton(page, 'Archive batch');
  await expect(findButton(page, 'Restore batch')).toBeVisible();
});

test('leaving a half-filled form asks first', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const page = await openDevice(owner, `/w/${workspaceId}/new-batch`);
  await fillField(page, 'Subject', 'Physics');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
  await expect(findField(page, 'Subject')).toHaveValue('Physics');
});

test('an 18:00 class shows as 16:30 on a phone in Dubai', async ({ server, openDevice }) => {
  const student = await addActiveStudent(await createClassroom(server));
  const page = await openDevice(student, '/', { timezoneId: 'Asia/Dubai' });
  await expect(findText(page, /Mon, Wed, Fri · 4:30\sPM/)).toBeVisible();
});
