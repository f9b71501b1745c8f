import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addMember,
  addPendingStudent,
  createClassroom,
  joinRoom,
  startLiveClass,
} from '@tuition/dev/testing';
import {
  buildBatchPath,
  buildStudentBatchPath,
  captureScreen,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  test,
} from './support';
import { chooseGuestAction, endClassOnScreen, joinClassOnScreen, openClassOnScreens } from './support/live';

const STUB_LABEL = 'Stub room: no real sound or video';

test('a tutor starts a class, a student takes part, and ending it removes everyone', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const studentPage = await openDevice(student, `${buildStudentBatchPath(student)}?section=live`);
  await expect(findText(studentPage, 'No live classes yet')).toBeVisible();
  const tutorPage = await openDevice(classroom.owner, buildBatchPath(classroom));
  await openTab(tutorPage, 'Live');
  await expect(findText(tutorPage, 'No live classes yet')).toBeVisible();
  await captureScreen(tutorPage, 'live-section-empty');

  await pressButton(tutorPage, 'Start');
  await expect(findButton(studentPage, 'Join live')).toBeVisible();
  await captureScreen(studentPage, 'live-student-batch');
  await pressButton(studentPage, 'Join live');
  await expect(findText(studentPage, STUB_LABEL)).toBeVisible();
  await pressButton(studentPage, 'Make the video larger');
  await captureScreen(studentPage, 'live-room-enlarged');
  await pressButton(studentPage, 'Show people and chat');

  await fillField(studentPage, 'Message', 'Ma’am, please explain step 3 again');
  await pressButton(studentPage, 'Send');
  await pressButton(studentPage, 'Raise hand');
  await expect(findText(tutorPage, 'Hand up')).toBeVisible();
  await captureScreen(tutorPage, 'live-room-host');

  await pressButton(tutorPage, 'Let speak: Aarav Mehta');
  await chooseGuestAction(tutorPage, 'Aarav Mehta', 'Let show video');
  await expect(findText(studentPage, 'You may speak now. Tap Unmute.')).toBeVisible();
  await pressButton(studentPage, 'Unmute');
  await expect(findText(studentPage, 'You may show your video now. Tap Start video.')).toBeVisible();
  await pressButton(studentPage, 'Start video');
  await expect(findText(tutorPage, STUB_LABEL)).toHaveCount(2);
  await captureScreen(studentPage, 'live-room-student');
  await pressButton(tutorPage, 'Mute all');
  await expect(findButton(studentPage, 'Unmute')).toBeVisible();
  await openTab(tutorPage, 'Chat · 1 new');
  await expect(findText(tutorPage, 'Ma’am, please explain step 3 again')).toBeVisible();

  await endClassOnScreen(tutorPage);
  await expect(findText(studentPage, 'This class has ended')).toBeVisible();
  await captureScreen(studentPage, 'live-ended');
  expect((await classroom.owner.api.live.listClasses(classroom.params)).items).toMatchObject([
    { state: 'ended' },
  ]);
  await pressButton(studentPage, 'Done');
  await expect(findText(studentPage, 'Attended')).toBeVisible();
  await expect(findButton(studentPage, 'Join live')).toBeHidden();
  await pressButton(tutorPage, 'Who attended');
  await expect(findText(tutorPage, 'Aarav Mehta')).toBeVisible();
  await captureScreen(tutorPage, 'live-attendance');
  await pressButton(tutorPage, 'Back');
  await expect(tutorPage.getByText('1 joined')).toBeVisible();
  await captureScreen(tutorPage, 'live-section');
});

test('everyone rejoins by themselves after the server restarts', async ({ server, openDevice }) => {
  const { tutorPage, studentPage } = await openClassOnScreens(server, openDevice);
  const { subscriptions } = server.standIns.liveRoom;
  await expect.poll(() => subscriptions.size).toBe(1);
  const [firstSubscription] = subscriptions;
  await server.restart();
  await expect.poll(() => subscriptions.size === 1 && !subscriptions.has(firstSubscription)).toBe(true);
  await pressButton(studentPage, 'Raise hand');
  await expect(findText(tutorPage, 'Hand up')).toBeVisible();
});

test('a student whom the tutor removes cannot come back', async ({ server, openDevice }) => {
  const { tutorPage, studentPage } = await openClassOnScreens(server, openDevice);
  await chooseGuestAction(tutorPage, 'Aarav Mehta', 'Remove from the room');
  await pressButton(tutorPage, 'Remove');
  await expect(findText(studentPage, 'The host removed you from the room.')).toBeVisible();
  await studentPage.reload();
  await expect(findText(studentPage, 'Class not available')).toBeVisible();
});

test('a pending student who opens the link of a class gets "Class not available"', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addPendingStudent(classroom);
  const { workspaceId, liveSessionId } = await startLiveClass(classroom);
  const page = await openDevice(student, `/s/${workspaceId}/${student.studentId}/live/${liveSessionId}`);
  await expect(findText(page, 'Class not available')).toBeVisible();
});

test('offline, "Join live" says that it needs a connection', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(await addActiveStudent(classroom));
  await startLiveClass(classroom);
  await expect(findButton(page, 'Join live')).toBeEnabled();
  await captureScreen(page, 'live-student-home');
  await page.context().setOffline(true);
  await expect(findText(page, 'Live classes need a connection.')).toBeVisible();
  await expect(findButton(page, 'Join live')).toBeDisabled();
});

test('with the video minutes used up, Start leads to the plans', async ({ server, openDevice }) => {
  server.clock.setTime('2037-03-10T09:00:00+05:30');
  const classroom = await createClassroom(server);
  const session = await startLiveClass(classroom);
  await joinRoom(classroom.owner, session);
  server.clock.advanceTime(300 * MINUTE_MS);
  await classroom.owner.api.live.end(session);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=live`);
  await pressButton(page, 'Start');
  await expect(page.getByText('300 video minutes are used up')).toBeVisible();
  await expect(findButton(page, 'See plans')).toBeVisible();
});

test('a tutor meets a chosen student and a manager', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const student = await addActiveStudent(classroom);
  await Promise.all([addActiveStudent(classroom, 'Esha Rao'), addMember(classroom, 'manager')]);
  const tutorPage = await openDevice(classroom.owner);
  await openTab(tutorPage, 'More');
  await pressButton(tutorPage, 'Meetings');
  await expect(findText(tutorPage, 'No meetings yet')).toBeVisible();
  await captureScreen(tutorPage, 'live-meetings-empty');
  await pressButton(tutorPage, 'New meeting');
  await fillField(tutorPage, 'Topic', 'Board exam plan');
  await tutorPage.getByRole('checkbox', { name: 'Manoj Kulkarni' }).click();
  await tutorPage.getByRole('checkbox', { name: 'Aarav Mehta' }).click();
  await captureScreen(tutorPage, 'live-new-meeting');
  await pressButton(tutorPage, 'Start meeting');

  const studentPage = await joinClassOnScreen(openDevice, student);
  await pressButton(studentPage, 'Unmute');
  await expect(findText(tutorPage, 'Microphone on')).toBeVisible();

  await pressButton(tutorPage, 'Back');
  await pressButton(tutorPage, 'Leave');
  await expect(studentPage.getByText('The host is not here')).toBeVisible();
  await expect(findText(tutorPage, 'Live now')).toBeVisible();
  await captureScreen(tutorPage, 'live-meetings');
});
