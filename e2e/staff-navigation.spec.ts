import { addActiveStudent, addMember, createClassroom } from '@tuition/dev/testing';
import { DESKTOP_VIEWPORT } from '../dev/testing/chromium';
import { buildBatchPath, captureScreen, expect, findButton, findText, pressButton, test } from './support';
import { joinClassOnScreen, openClassOnScreens, startClassOnScreen } from './support/live';

const DESKTOP_OPTIONS = { viewport: DESKTOP_VIEWPORT };

function findSidebar(page) {
  return page.getByRole('navigation', { name: 'Main menu' });
}

function findCurrentLink(page) {
  return findSidebar(page).locator('[aria-current="page"]');
}

test('the side bar marks the section of a nested screen that a link opened', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/edit`, DESKTOP_OPTIONS);
  await expect(findCurrentLink(page)).toHaveText('Batches');
});

test('a student has the side bar when My marks is the first screen on a device', async ({
  server,
  openDevice,
}) => {
  const student = await addActiveStudent(await createClassroom(server));
  const page = await openDevice(student, '/my-marks', DESKTOP_OPTIONS);
  await expect(findCurrentLink(page)).toHaveText('My marks');
});

test('the side bar leaves administrative screens to More', async ({ server, openDevice }) => {
  const page = await openDevice((await createClassroom(server)).owner, '/', DESKTOP_OPTIONS);
  await pressButton(findSidebar(page), 'More');
  await expect(findButton(findSidebar(page), 'Plan')).toHaveCount(0);
  await captureScreen(page, 'more-owner');
  await pressButton(page, 'Plan');
  await expect(findText(page, 'Current plan')).toBeVisible();
  await expect(findCurrentLink(page)).toHaveText('More');
});

test('a link to a form that the role may not use shows a refusal', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  const page = await openDevice(teacher, `/w/${classroom.workspaceId}/new-batch`);
  await expect(findText(page, 'You do not have access to this.')).toBeVisible();
  await expect(findButton(page, 'Save batch')).toHaveCount(0);
});

test('a side bar link asks the host, then leaves the live room', async ({ server, openDevice }) => {
  const { tutorPage, studentPage } = await openClassOnScreens(server, openDevice);
  await expect(findText(studentPage, /^Stub room/)).toHaveCount(1);
  await tutorPage.setViewportSize(DESKTOP_VIEWPORT);
  await pressButton(findSidebar(tutorPage), 'Fees');
  await pressButton(tutorPage.getByRole('dialog'), 'Leave');
  await expect(findText(tutorPage, 'Total to collect')).toBeVisible();
  await expect(findText(studentPage, /^Stub room/)).toHaveCount(0);
});

test('a screen that covers the live room leaves it until the user returns', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const tutorPage = await startClassOnScreen(openDevice, classroom);
  const studentPage = await joinClassOnScreen(openDevice, student);
  // Without the permission, a notification arrives as an in-app banner.
  await studentPage.context().clearPermissions();
  await Promise.all([studentPage.waitForResponse(/notifications\/summary/), studentPage.reload()]);
  await findButton(studentPage, 'Leave').waitFor();
  const guestMenu = findButton(tutorPage, 'More actions for Aarav Mehta');
  await expect(guestMenu).toBeVisible();

  await classroom.owner.api.announcements.send({
    ...classroom.params,
    title: 'Unit test',
    body: 'On Monday.',
  });
  await pressButton(studentPage, 'Open');
  await expect(guestMenu).toHaveCount(0);
  await pressButton(studentPage, 'Back');
  await expect(guestMenu).toBeVisible();
});
