import { addActiveStudent, addBatch, addPendingStudent, createClassroom } from '@tuition/dev/testing';
import { addRollStudent, createLinkToken } from '../dev/support/roll';
import { DESKTOP_VIEWPORT } from '../dev/testing/chromium';
import {
  buildBatchPath,
  buildStudentBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  signInWithEmail,
  test,
} from './support';

test('a child added by name signs in by personal link, until the tutor revokes it', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const tutor = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await pressButton(tutor, 'Add by name');
  await fillField(tutor, 'Student’s name', 'Kabir Rao');
  await captureScreen(tutor, 'add-student');
  await pressButton(tutor, 'Save student');
  await pressButton(tutor, 'Create personal link');
  const child = await openDevice(undefined, await findText(tutor, /\/connect\//).innerText());
  await captureScreen(tutor, 'personal-link');
  await pressButton(tutor, 'Close');

  await captureScreen(child, 'link-sign-in');
  await pressButton(child, 'Continue as Kabir Rao');
  await expect(findButton(child, /Class 10 Maths Mon, Wed, Fri/)).toBeVisible();

  await expect(findText(tutor, 'Signs in by personal link')).toBeVisible();
  await pressButton(tutor, 'Revoke access');
  await pressButton(tutor.getByRole('dialog'), 'Revoke access');
  await expect(findField(child, 'Email address')).toBeVisible();
});

test('a personal link connects a student to an email login', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(
    undefined,
    `/connect/${await createLinkToken(classroom, await addRollStudent(classroom))}`,
  );
  await pressButton(page, 'Sign in with email instead');
  await signInWithEmail(page, server, 'rao@example.com');
  await expect(findText(page, 'You are signed in as rao@example.com.')).toBeVisible();
  await captureScreen(page, 'connect-student');
  await pressButton(page, 'Add to my login');
  await expect(findButton(page, /Class 10 Maths Mon, Wed, Fri/)).toBeVisible();
});

test('the table of requests marks one that matches a roll entry', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  await addRollStudent(classroom);
  await addPendingStudent(classroom, 'Kabir');
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`, {
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(findText(page, 'May already be on your roll')).toBeVisible();
  await captureScreen(page, 'roll-match-table');
});

test('approval offers the matching roll entry', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const entry = await addRollStudent(classroom, { guardianName: 'Suresh Rao', guardianPhone: '9000000205' });
  const applicant = await addPendingStudent(classroom, 'Kabir');
  const student = await openDevice(applicant, buildStudentBatchPath(applicant));
  await expect(findText(student, 'Waiting for approval')).toBeVisible();
  const tutor = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await expect(findText(tutor, 'May already be on your roll')).toBeVisible();
  await captureScreen(tutor, 'batch-requests');
  await pressButton(tutor, 'Approve Kabir');
  await captureScreen(tutor, 'roll-match');
  await pressButton(tutor, 'Same student as Kabir Rao');
  await expect(student).toHaveURL(buildStudentBatchPath({ params: entry }));
});

test('a sibling joins the same batch, and the switch is remembered', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(await addActiveStudent(classroom));
  await openTab(page, 'More');
  await pressButton(page, 'Add a brother or sister');
  await fillField(page, 'Join code', classroom.joinCode);
  await pressButton(page, 'Find batch');
  await fillField(page, 'Student’s name', 'Diya Mehta');
  await pressButton(page, 'Ask to join');
  await expect(findText(page, 'Waiting for approval')).toBeVisible();
  await page.goto('/');
  await expect(findText(page, 'Pending')).toBeVisible();
  await openTab(page, 'Aarav');
  await expect(findText(page, 'Pending')).toBeHidden();
  await captureScreen(page, 'sibling-home');
});

test('the tutor finds a student by phone and moves them', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  await addBatch(classroom, { subject: 'Science' });
  await addRollStudent(classroom, { name: 'Zoya Khan' });
  await addRollStudent(classroom, {
    rollNumber: '12',
    phone: '9000000105',
    guardianName: 'Suresh Rao',
    guardianPhone: '9000000205',
  });
  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/students`);
  await expect(findText(page, 'Zoya Khan')).toBeVisible();
  await fillField(page, 'Search name, phone or roll number', '0205');
  await expect(findText(page, 'Zoya Khan')).toBeHidden();
  await pressButton(page, /Kabir Rao/);
  await expect(findButton(page, 'WhatsApp Suresh Rao')).toBeVisible();
  await captureScreen(page, 'student-page');
  await pressButton(page, 'More actions for Kabir Rao');
  await pressButton(page, 'Move to another batch');
  await chooseOption(page, 'Class 10 Science');
  await pressButton(page, 'Move student');
  await expect(findButton(page, /Class 10 Science.*Active/)).toBeVisible();
});

test("the owner promotes a batch to next year's", async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  for (const name of ['Kabir Rao', 'Meera Iyer', 'Zoya Khan']) await addRollStudent(classroom, { name });
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=students`);
  await pressButton(page, 'Promote');
  await page.getByRole('checkbox', { name: 'Zoya Khan' }).click();
  await captureScreen(page, 'promote-batch');
  await pressButton(page, 'Promote 2 students');
  await expect(page.getByRole('heading', { name: 'Class 11 Maths' })).toBeVisible();
  await expect(findText(page, /^(Kabir Rao|Meera Iyer|Zoya Khan)$/)).toHaveText(['Kabir Rao', 'Meera Iyer']);
});

test("a mistyped guardian's phone is corrected in place", async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { workspaceId, studentId } = await addRollStudent(classroom);
  const page = await openDevice(classroom.owner, `/w/${workspaceId}/students/${studentId}`);
  await pressButton(page, /Add a phone number/);
  await fillField(page, 'Guardian’s phone', '90000');
  await pressButton(page, 'Save student');
  await expect(findText(page, /Enter a 10-digit number/)).toBeVisible();
  await captureScreen(page, 'edit-student');
  await fillField(page, 'Guardian’s phone', '9000000205');
  await pressButton(page, 'Save student');
  await expect(findButton(page, 'Call Guardian')).toBeVisible();
});
