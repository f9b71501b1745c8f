import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addBatch,
  addPaperMarks,
  addRollStudent,
  createAssignment,
  createClassroom,
  createLinkToken,
  findSignInCode,
  getServerDate,
  listNotifications,
  setValidUntil,
} from '@tuition/dev/testing';
import {
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  test,
} from './support';

test('a new student gets from an invite link to "Waiting for approval" in four screens', async ({
  server,
  openDevice,
}) => {
  const { joinCode } = await createClassroom(server);
  const page = await openDevice(undefined, `/join/${joinCode}`);

  // Each screen gets one field and one tap, so a screen in between fails the next step.
  await test.step('screen 1 takes the email address', async () => {
    await fillField(page, 'Email address', 'aarav@example.com');
    await pressButton(page, 'Send code');
  });
  await test.step('screen 2 takes the code', async () => {
    await findButton(page, 'Sign in').waitFor();
    await fillField(page, '6-digit code', findSignInCode(server.mailCatcher, 'aarav@example.com'));
    await pressButton(page, 'Sign in');
  });
  await test.step('screen 3 takes the name', async () => {
    await fillField(page, 'Student’s name', 'Aarav Mehta');
    await pressButton(page, 'Ask to join');
  });
  await test.step('screen 4 is the waiting screen', async () => {
    await expect(findText(page, 'Waiting for approval')).toBeVisible();
  });
});

test('Home shows overdue work, and then that it is waiting to send', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await createAssignment(classroom, {
    dueAt: new Date(server.clock.now().getTime() - 60 * MINUTE_MS).toISOString(),
  });
  const page = await openDevice(student);
  await pressButton(page, /^Quadratics Maths.*Overdue/);
  await fillField(page, /^Typed answer/, 'x = 2');
  await page.context().setOffline(true);
  await pressButton(page, 'Submit');
  await pressButton(page, 'Back');
  await expect(findButton(page, /^Quadratics.*Waiting to send/)).toBeVisible();
});

test('opening an item marks its notification read', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await createAssignment(classroom);
  await pressButton(await openDevice(student), /^Quadratics/);
  await expect
    .poll(() => listNotifications(server, student))
    .toContainEqual(expect.objectContaining({ kind: 'content', isRead: true }));
});

test('Home leads an expired student to the renewal', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await setValidUntil(classroom, student, getServerDate(server, -1));
  const page = await openDevice(student);
  await expect(findText(page, /^Your access to Class 10 Maths has ended/)).toBeVisible();
  await expect(findText(page, 'Due work')).toBeHidden();
  await captureScreen(page, 'student-home-expired');
  await pressButton(page, 'See fees');
  await expect(findButton(page, 'Pay ₹1,500')).toBeVisible();
});

test('a finished batch is listed under the earlier batches', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await addActiveStudent(await addBatch(classroom, { grade: 'Class 11' }), student);
  await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
  const page = await openDevice(student);
  await pressButton(page, 'Show earlier batches');
  await pressButton(page, /Class 10 Maths.*Finished/);
  await expect(findText(page, /^This batch has finished/)).toBeVisible();
});

test('My marks switches between institutes and siblings', async ({ server, openDevice }) => {
  const [classroom, otherClassroom] = [await createClassroom(server), await createClassroom(server)];
  const workspaces = server.runtime.database.collection('workspaces');
  await workspaces.updateOne({ _id: otherClassroom.workspaceId }, { $set: { name: 'Vidya Academy' } });
  const aarav = await addActiveStudent(classroom);
  const diya = await addActiveStudent(classroom, { ...aarav, name: 'Diya Mehta' });
  await addPaperMarks(classroom, diya.params, 'Fractions', 18);
  await addPaperMarks(otherClassroom, (await addActiveStudent(otherClassroom, aarav)).params, 'Optics', 11);

  const page = await openDevice(aarav);
  await pressButton(page, 'My marks');
  await chooseOption(page, 'Vidya Academy');
  await expect(findText(page, '11 / 20')).toBeVisible();
  await captureScreen(page, 'my-marks-siblings');
  await openTab(page, 'Diya');
  await expect(findText(page, '18 / 20')).toBeVisible();
});

test('a child who signed in by personal link is warned before signing out', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const token = await createLinkToken(classroom, await addRollStudent(classroom));
  const page = await openDevice(undefined, `/connect/${token}`);
  await pressButton(page, 'Continue as Kabir Rao');
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('you need a new link');
});

test("a parent pays the dues from the parents' page", async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { url } = await classroom.owner.api.parents.createLink(await addRollStudent(classroom));
  const page = await openDevice(undefined, url);
  await pressButton(page, 'Pay ₹1,500');
  await expect(page).toHaveURL(/\/pay\/\w+$/);
  await pressButton(page, 'Pay ₹1,500');
  await expect(findText(page, 'Nothing is due')).toBeVisible();
});
