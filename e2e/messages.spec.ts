import {
  addActiveStudent,
  createClassroom,
  createNotebookPhoto,
  getStoredCollection,
} from '@tuition/dev/testing';
import { pushDeviceCollection } from '../server/src/features/notifications/store';
import {
  buildStudentBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickFiles,
  pressButton,
  test,
} from './support';

const TIME_DEPENDENT_KINDS = ['classReminders', 'fees'];
const QUESTION = 'Why is the discriminant negative in Q4?';
const announcement = {
  title: 'No class on Friday',
  body: 'The centre is closed for Sankranti. We meet on Monday as usual.',
};

/** The student has read the notifications of their admission, and gets no reminders. */
async function createClassWithStudent(server) {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  for (const kind of TIME_DEPENDENT_KINDS)
    await student.api.notifications.setPreference({ kind, isEnabled: false });
  await server.runJob('fan-out-notifications');
  await student.api.notifications.markAllRead();
  return { classroom, student };
}

async function waitForPushTarget(server, { userId }) {
  const findDevice = () => getStoredCollection(server, pushDeviceCollection).findOne({ userId });
  await expect.poll(findDevice).not.toBeNull();
  return (await findDevice()).target;
}

test('acceptance check 5: a published practice set is pushed to the student and listed', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  const page = await openDevice(student, buildStudentBatchPath(student));
  const target = await waitForPushTarget(server, student);

  await classroom.owner.api.content.create({ ...classroom.params, type: 'dpp', title: 'Trigonometry set 1' });

  await expect
    .poll(() => server.standIns.pushSender.listMessages(target).map(({ body }) => body))
    .toContain('New in Class 10 Maths: Trigonometry set 1');
  await expect(findText(page, 'Trigonometry set 1')).toBeVisible();
});

test('acceptance check 9: a doubt posted offline waits, and is sent once the connection is back', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  const page = await openDevice(student, `${buildStudentBatchPath(student)}?section=doubts`);
  await expect(findText(page, 'No doubts yet')).toBeVisible();
  await captureScreen(page, 'student-doubts-empty');

  await page.context().setOffline(true);
  await pressButton(page, 'Ask a doubt');
  await fillField(page, 'Your doubt', QUESTION);
  await pressButton(page, 'Post doubt');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  await captureScreen(page, 'student-doubts-waiting');

  await page.context().setOffline(false);
  await expect(findText(page, 'Unanswered')).toBeVisible();
  await expect(findText(page, 'Waiting to send')).toBeHidden();
  const inbox = await classroom.owner.api.doubts.listInbox(classroom.params);
  expect(inbox.items).toMatchObject([{ excerpt: QUESTION }]);
});

test('a doubt with a photo reaches the inbox, is answered live and is resolved', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  const tutorPage = await openDevice(classroom.owner);
  await openTab(tutorPage, 'Messages');
  await expect(findText(tutorPage, 'No doubts yet')).toBeVisible();
  await captureScreen(tutorPage, 'messages-empty');

  const studentPage = await openDevice(student, `${buildStudentBatchPath(student)}/ask-doubt`);
  await fillField(studentPage, 'Your doubt', QUESTION);
  await pickFiles(studentPage, 'Take photo', await createNotebookPhoto());
  await studentPage.getByRole('button', { name: /^Remove/ }).waitFor();
  await studentPage.getByRole('checkbox', { name: /Keep this private/ }).click();
  await captureScreen(studentPage, 'ask-doubt');
  await pressButton(studentPage, 'Post doubt');
  await pressButton(studentPage, /discriminant.*Unanswered/);

  await expect(findText(tutorPage, 'Private')).toBeVisible();
  await captureScreen(tutorPage, 'messages-inbox');
  await pressButton(tutorPage, /discriminant/);
  await fillField(tutorPage, 'Write a reply', 'Check the sign of c: it is −6, so b² − 4ac is 49.');
  await pressButton(tutorPage, 'Send reply');

  await expect(studentPage.getByText('Check the sign of c')).toBeVisible();
  await captureScreen(studentPage, 'doubt-thread');
  await pressButton(studentPage, 'Mark resolved');
  await expect(findButton(tutorPage, 'Reopen')).toBeVisible();
  await captureScreen(tutorPage, 'doubt-thread-resolved');
});

test('without a socket, a reply arrives by polling after 30 seconds', async ({ server, openDevice }) => {
  const { classroom, student } = await createClassWithStudent(server);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: QUESTION });
  const page = await openDevice(student, '/healthz', { hasFakeTimers: true });
  await page.routeWebSocket(/\/api\/socket/, (socket) => socket.close());
  await page.goto(`${buildStudentBatchPath(student)}/doubts/${doubtId}`);
  await expect(findField(page, 'Write a reply')).toBeVisible();

  await classroom.owner.api.doubts.reply({ ...classroom.params, doubtId, text: 'Check the sign of c.' });
  await page.clock.fastForward(30_000);

  await expect(findText(page, 'Check the sign of c.')).toBeVisible();
});

test('an announcement reaches Student Home, and the tutor sees who has read it', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  await addActiveStudent(classroom, 'Meera Iyer');
  const studentPage = await openDevice(student, '/study/announcements');
  await expect(findText(studentPage, 'No announcements yet')).toBeVisible();
  await captureScreen(studentPage, 'student-announcements-empty');
  await openTab(studentPage, 'Home');

  const tutorPage = await openDevice(
    classroom.owner,
    `/w/${classroom.workspaceId}/messages?section=announcements`,
  );
  await pressButton(tutorPage, 'New announcement');
  await fillField(tutorPage, 'Title', announcement.title);
  await fillField(tutorPage, 'Message', announcement.body);
  await captureScreen(tutorPage, 'new-announcement');
  await pressButton(tutorPage, 'Send announcement');
  await expect(findText(tutorPage, 'Read by 0 of 2')).toBeVisible();

  await expect(findText(studentPage, announcement.title)).toBeVisible();
  await captureScreen(studentPage, 'student-home-announcement');
  await findText(studentPage, announcement.title).click();
  await expect(studentPage.getByRole('heading', { name: announcement.title })).toBeVisible();
  await captureScreen(studentPage, 'student-announcement');

  await expect(findText(tutorPage, 'Read by 1 of 2')).toBeVisible();
  await expect(findText(tutorPage, 'Meera Iyer')).toBeVisible();
  await captureScreen(tutorPage, 'announcement-receipts');
  await chooseOption(tutorPage, 'Read');
  await expect(findText(tutorPage, 'Aarav Mehta')).toBeVisible();
  await pressButton(tutorPage, 'Back');
  await captureScreen(tutorPage, 'messages-announcements');
});

test('with notifications denied, news arrives as an in-app banner that opens it', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  const page = await openDevice(student, '/healthz');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  const blockedNotice = page.getByText('Notifications are blocked');
  // On a weak signal the banner's code can arrive after the unread count has been fetched.
  await page.route('**/NotificationListener-*.js', async (route) => {
    await blockedNotice.waitFor();
    await route.continue();
  });
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(blockedNotice).toBeVisible();

  await classroom.owner.api.announcements.send({ ...classroom.params, ...announcement });

  await expect(findText(page, `Announcement: ${announcement.title}`)).toBeVisible();
  await captureScreen(page, 'notification-banner');
  await pressButton(page, 'Open');
  await expect(page.getByRole('heading', { name: announcement.title })).toBeVisible();
});

test('the bell counts unread notifications, and a tap opens the right screen', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClassWithStudent(server);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: QUESTION });
  await classroom.owner.api.doubts.reply({ ...classroom.params, doubtId, text: 'Check the sign of c.' });
  await classroom.owner.api.announcements.send({ ...classroom.params, ...announcement });
  const page = await openDevice(student);

  await pressButton(page, 'Notifications, 2 unread');
  await expect(findText(page, 'Your tutor replied to your doubt')).toBeVisible();
  await captureScreen(page, 'notifications');
  await pressButton(page, /Your tutor replied/);
  await expect(findText(page, 'Check the sign of c.')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('a reply that arrives in the open thread does not stay unread', async ({ server, openDevice }) => {
  const { classroom, student } = await createClassWithStudent(server);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: QUESTION });
  const page = await openDevice(student, `${buildStudentBatchPath(student)}/doubts/${doubtId}`);
  await findField(page, 'Write a reply').waitFor();

  await classroom.owner.api.doubts.reply({ ...classroom.params, doubtId, text: 'Check the sign of c.' });

  await expect
    .poll(async () => (await student.api.notifications.list({})).items[0])
    .toMatchObject({ kind: 'doubts', isRead: true });
});

test('a student turns a kind of notification off', async ({ server, openDevice }) => {
  const { student } = await createClassWithStudent(server);
  const page = await openDevice(student, '/notifications');
  await pressButton(page, 'Notification settings');
  await page.getByRole('checkbox', { name: 'Marks and feedback' }).click();
  await expect
    .poll(() => student.api.notifications.getPreferences())
    .toEqual({ mutedKinds: [...TIME_DEPENDENT_KINDS, 'marks'] });
  await captureScreen(page, 'notification-settings');
});

test('signing out offline gives up the device’s push token', async ({ server, openDevice }) => {
  const { student } = await createClassWithStudent(server);
  const page = await openDevice(student, '/study/more');
  const { token } = await waitForPushTarget(server, student);
  const readDeviceToken = () => page.evaluate(() => localStorage.getItem('dev:pushToken'));
  expect(await readDeviceToken()).toBe(token);
  await findButton(page, 'Sign out').waitFor();

  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');

  await expect.poll(readDeviceToken).toBeNull();
});
