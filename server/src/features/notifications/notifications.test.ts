import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addMember,
  addPendingStudent,
  createClassroom,
  deliverNotifications,
  getStoredCollection,
  listNotifications,
  registerPushDevice,
  setValidUntil,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { queueNotifications } from './queueNotification';
import { notificationCollection, pushDeliveryCollection, pushDeviceCollection } from './store';

const server = await startTestServer();
const { pushSender } = server.standIns;
afterAll(() => server.stop());
afterEach(() => server.clock.resetTime());

/** The student's notification of approval is delivered and read. */
async function createClassWithStudent() {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await deliverNotifications(server);
  await student.api.notifications.markAllRead();
  return { classroom, student };
}

function sendAnnouncement({ owner, params }, title = 'Holiday') {
  return owner.api.announcements.send({ ...params, title, body: 'No class on Friday.' });
}

async function queueForAudiences({ workspaceId }, audiences, title = 'Holiday') {
  const scope = await loadWorkspaceScope(createScope(server.runtime), workspaceId);
  const message = { key: 'announcements.sentNotification', params: { title } };
  await queueNotifications(
    scope,
    audiences.map((audience) => ({ kind: 'announcements', audience, message, path: '/home' })),
  );
}

async function listAnnouncementTexts(user) {
  const notifications = await listNotifications(server, user);
  return notifications.filter(({ kind }) => kind === 'announcements').map(({ text }) => text);
}

function listPushBodies(target) {
  return pushSender.listMessages(target).map(({ body }) => body);
}

test('approval notifies the student, with the path of the batch', async () => {
  const { classroom, student } = await createClassWithStudent();
  const notifications = await listNotifications(server, student);
  expect(notifications.filter(({ kind }) => kind === 'enrolment')).toMatchObject([
    { path: `/s/${classroom.workspaceId}/${student.studentId}/batches/${classroom.batchId}` },
  ]);
});

test('a batch audience leaves out pending and expired students', async () => {
  const { classroom, student } = await createClassWithStudent();
  const pendingStudent = await addPendingStudent(classroom, 'Pooja Shah');
  await setValidUntil(classroom, student, '2020-01-31');
  await sendAnnouncement(classroom);
  expect(await listAnnouncementTexts(student)).toEqual([]);
  expect(await listAnnouncementTexts(pendingStudent)).toEqual([]);
});

test('a members audience reaches only the chosen staff', async () => {
  const classroom = await createClassroom(server);
  const manager = await addMember(classroom, 'manager');
  await queueForAudiences(classroom, [{ type: 'members', userIds: [manager.userId] }]);
  expect(await listAnnouncementTexts(manager)).toHaveLength(1);
  expect(await listAnnouncementTexts(classroom.owner)).toEqual([]);
});

test('a notification that was queued before a restart is delivered after it', async () => {
  const { classroom, student } = await createClassWithStudent();
  await sendAnnouncement(classroom);
  await server.restart();
  expect(await listAnnouncementTexts(student)).toEqual(['Announcement: Holiday']);
});

test('a fan-out that fails midway delivers once on its next run', async () => {
  const { classroom, student } = await createClassWithStudent();
  await registerPushDevice(student);
  await sendAnnouncement(classroom);
  // The validator fails the transaction's last write.
  const setValidator = (validator) =>
    server.runtime.database.command({ collMod: pushDeliveryCollection.name, validator });
  await setValidator({ _id: { $exists: false } });
  await expect(server.runJob('fan-out-notifications')).rejects.toThrow('Job step failed');
  await setValidator({});
  expect(await listAnnouncementTexts(student)).toEqual(['Announcement: Holiday']);
});

test('concurrent fan-outs deliver once', async () => {
  const { classroom, student } = await createClassWithStudent();
  await sendAnnouncement(classroom);
  await Promise.all(range(4).map(() => server.runJob('fan-out-notifications')));
  expect(await listAnnouncementTexts(student)).toEqual(['Announcement: Holiday']);
});

test('one run delivers more dispatches than fit in a transaction', async () => {
  const { classroom, student } = await createClassWithStudent();
  await queueForAudiences(
    classroom,
    range(1_200).map(() => ({ type: 'students', studentIds: [student.studentId] })),
  );
  await server.runJob('fan-out-notifications');
  expect(
    await getStoredCollection(server, notificationCollection).countDocuments({
      userId: student.userId,
      isRead: false,
    }),
  ).toBe(1_200);
});

test('the summary counts what is unread and names the newest', async () => {
  const { classroom, student } = await createClassWithStudent();
  for (const title of ['A', 'B', 'C']) await sendAnnouncement(classroom, title);
  const [newest] = await listNotifications(server, student);
  await student.api.notifications.markRead({ notificationId: newest.id });
  expect(await student.api.notifications.getSummary()).toMatchObject({
    unreadCount: 2,
    latestUnread: { message: { params: { title: 'B' } } },
  });
});

test('marking a path read leaves the notifications of other screens unread', async () => {
  const { classroom, student } = await createClassWithStudent();
  for (const title of ['A', 'B']) await sendAnnouncement(classroom, title);
  const [{ path }] = await listNotifications(server, student);
  await student.api.notifications.markPathRead({ path });
  expect((await listNotifications(server, student)).slice(0, 2)).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
});

test('nobody can mark another user’s notification read', async () => {
  const { classroom, student } = await createClassWithStudent();
  await sendAnnouncement(classroom);
  const [notification] = await listNotifications(server, student);
  await classroom.owner.api.notifications.markRead({ notificationId: notification.id });
  expect((await student.api.notifications.getSummary()).unreadCount).toBe(1);
});

test('a kind is delivered only while it is turned on', async () => {
  const { classroom, student } = await createClassWithStudent();
  await student.api.notifications.setPreference({ kind: 'announcements', isEnabled: false });
  await sendAnnouncement(classroom, 'Muted');
  await deliverNotifications(server);
  await student.api.notifications.setPreference({ kind: 'announcements', isEnabled: true });
  await sendAnnouncement(classroom, 'Heard');
  expect(await listAnnouncementTexts(student)).toEqual(['Announcement: Heard']);
});

test('a push carries the institute, the text and the screen, and is sent once', async () => {
  const { classroom, student } = await createClassWithStudent();
  const target = await registerPushDevice(student);
  await sendAnnouncement(classroom);
  await deliverNotifications(server);
  const [{ id, path }] = await listNotifications(server, student);
  expect(pushSender.listMessages(target)).toEqual([
    { notificationId: id, path, title: 'Sunrise Classes', body: 'Announcement: Holiday' },
  ]);
});

test('overlapping runs of the job send a push once', async () => {
  const { classroom, student } = await createClassWithStudent();
  const target = await registerPushDevice(student);
  await sendAnnouncement(classroom);
  await server.runJob('fan-out-notifications');
  await Promise.all([server.runJob('send-pushes'), server.runJob('send-pushes')]);
  expect(listPushBodies(target)).toEqual(['Announcement: Holiday']);
});

test('a long text is cut to fit a Web Push message', async () => {
  const { classroom, student } = await createClassWithStudent();
  const target = await registerPushDevice(student);
  await queueForAudiences(classroom, [{ type: 'workspace' }], '😀'.repeat(5_000));
  await deliverNotifications(server);
  expect(Buffer.byteLength(JSON.stringify(pushSender.listMessages(target)[0]))).toBeLessThan(3_993);
});

test('a failed push leaves the notification in the app', async () => {
  const { classroom, student } = await createClassWithStudent();
  pushSender.setBehavior(await registerPushDevice(student), 'unavailable');
  await sendAnnouncement(classroom);
  expect(await listAnnouncementTexts(student)).toEqual(['Announcement: Holiday']);
});

test('a failed push is retried after its delay', async () => {
  const { classroom, student } = await createClassWithStudent();
  const target = await registerPushDevice(student);
  pushSender.setBehavior(target, 'unavailable');
  await sendAnnouncement(classroom);
  await deliverNotifications(server);
  pushSender.setBehavior(target, 'sent');

  await deliverNotifications(server);
  expect(listPushBodies(target)).toEqual([]);
  server.clock.advanceTime(MINUTE_MS);
  await deliverNotifications(server);
  expect(listPushBodies(target)).toEqual(['Announcement: Holiday']);
});

test('a push is given up after six failures', async () => {
  const { classroom, student } = await createClassWithStudent();
  pushSender.setBehavior(await registerPushDevice(student), 'unavailable');
  await sendAnnouncement(classroom);
  const pendingCounts = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    await deliverNotifications(server);
    pendingCounts.push(
      await getStoredCollection(server, pushDeliveryCollection).countDocuments({
        workspaceId: classroom.workspaceId,
      }),
    );
    server.clock.advanceTime(120 * MINUTE_MS);
  }
  expect(pendingCounts).toEqual([1, 1, 1, 1, 1, 0]);
});

test.each([
  ['unregistered', 0],
  ['rejected', 1],
])('after the outcome %s, %i devices remain', async (outcome, expectedCount) => {
  const { classroom, student } = await createClassWithStudent();
  pushSender.setBehavior(await registerPushDevice(student), outcome);
  await sendAnnouncement(classroom);
  await deliverNotifications(server);
  expect(
    await getStoredCollection(server, pushDeviceCollection).countDocuments({ userId: student.userId }),
  ).toBe(expectedCount);
});

test('signing out stops the pushes to that device only', async () => {
  const { classroom, student } = await createClassWithStudent();
  const signedOutTarget = await registerPushDevice(student);
  const otherTarget = await registerPushDevice(await signInUser(server, student.name, student.email));
  await student.api.auth.signOut();
  await sendAnnouncement(classroom);
  await deliverNotifications(server);
  expect(listPushBodies(signedOutTarget)).toEqual([]);
  expect(listPushBodies(otherTarget)).toEqual(['Announcement: Holiday']);
});

test('a phone that changes hands gets none of the previous user’s pending pushes', async () => {
  const { classroom, student } = await createClassWithStudent();
  const target = await registerPushDevice(student);
  await sendAnnouncement(classroom);
  await server.runJob('fan-out-notifications');
  await (await signInUser(server, 'Next User')).api.notifications.registerDevice({ target });
  await deliverNotifications(server);
  expect(listPushBodies(target)).toEqual([]);
});

test('a session’s new token replaces its old one', async () => {
  const { classroom, student } = await createClassWithStudent();
  const oldTarget = await registerPushDevice(student);
  const newTarget = await registerPushDevice(student);
  await sendAnnouncement(classroom);
  await deliverNotifications(server);
  expect([listPushBodies(oldTarget), listPushBodies(newTarget)]).toEqual([[], ['Announcement: Holiday']]);
});
