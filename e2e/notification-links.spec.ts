import { NOTIFICATION_KINDS } from '@tuition/core/notifications';
import {
  addActiveStudent,
  addExtraClass,
  createAssignment,
  createClassroom,
  listNotifications,
  recordPaperTest,
  signInUser,
  startLiveClass,
  submitConsent,
} from '@tuition/dev/testing';
import { runSetPlanCommand } from '../server/src/features/plans/runSetPlanCommand';
import { expect, findText, pressButton, test } from './support';

/** Each entry is a notification's text, and a text of the screen that it must open. */
const STUDENT_LINKS = [
  [/^You are now in/, 'Worksheet 1'],
  [/^New in Class 10 Maths: Worksheet 1/, 'Your work'],
  [/^Your marks for Unit test/, '17 / 20'],
  [/^Your tutor replied/, 'Speed has no direction.'],
  [/^Announcement: Picnic/, 'Bring your lunch.'],
  [/starts in/, 'Worksheet 1'],
  [/^Your tutor is waiting/, 'Your work'],
  [/^Extra class of/, 'Extra class'],
  [/^A fee of/, 'Balance due'],
  [/is live now/, 'Waiting for the host'],
];
const OWNER_LINKS = [
  [/^New request to join/, 'Aarav Mehta'],
  [/^New doubt in/, 'Why is speed never negative?'],
  [/^A UPI payment/, /123456789012/],
  [/^A guardian withdrew/, /Nita Mehta/],
  [/^Your storage is full/, /20 GB/],
  [/^A manager accepted/, 'Manoj Kulkarni'],
  [/Growth/, 'Upgrade to Enterprise'],
];

async function followLinks(page, links) {
  for (const [notificationText, screenText] of links) {
    await test.step(`${notificationText} opens its screen`, async () => {
      await page.goto('/notifications');
      await pressButton(page, notificationText);
      await expect(page).not.toHaveURL('/notifications');
      await expect(findText(page, screenText).first()).toBeVisible();
    });
  }
}

test('each kind of notification to a student opens its screen', async ({ server, openDevice }) => {
  server.clock.setTime('2037-01-05T12:00+05:30');
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { params } = classroom;
  const { api } = classroom.owner;
  await api.submissions.remind(await createAssignment(classroom, { title: 'Worksheet 1' }));
  await recordPaperTest(classroom, { title: 'Unit test' }, [{ studentId: student.studentId, marks: 17 }]);
  const doubt = await student.api.doubts.ask({ ...student.params, text: 'Why is speed never negative?' });
  await api.doubts.reply({ ...params, doubtId: doubt.id, text: 'Speed has no direction.' });
  await api.announcements.send({ ...params, title: 'Picnic', body: 'Bring your lunch.' });
  await addExtraClass(classroom, '2037-01-20');
  server.clock.setTime('2037-01-05T17:50+05:30');
  await server.runJob('send-class-reminders');
  await startLiveClass(classroom);

  const receivedKinds = (await listNotifications(server, student)).map(({ kind }) => kind);
  expect(NOTIFICATION_KINDS.filter((kind) => !receivedKinds.includes(kind))).toEqual(['workspace']);
  await followLinks(await openDevice(student), STUDENT_LINKS);
});

test('each notification to an owner opens its screen', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { workspaceId, owner } = classroom;
  const { api } = owner;
  await student.api.doubts.ask({ ...student.params, text: 'Why is speed never negative?' });

  await api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId: 'sunrise@okbank' });
  const paymentLink = await api.paymentLinks.create(student.params);
  const report = new URLSearchParams({ amountInr: '1500', reference: '123456789012' });
  await fetch(paymentLink.url, { method: 'POST', body: report });

  const parentLink = await api.parents.createLink(student.params);
  for (const decision of ['give', 'withdraw']) await submitConsent(parentLink.url, decision, 'Nita Mehta');

  await runSetPlanCommand(server.runtime, [workspaceId, 'growth']);
  const manager = await signInUser(server, 'Manoj Kulkarni');
  await api.team.invite({ workspaceId, email: manager.email, role: 'manager', batchIds: [] });
  const [invitation] = (await manager.api.account.get()).invitations;
  await manager.api.team.acceptInvitation({ invitationId: invitation.id });

  const workspaces = server.runtime.database.collection('workspaces');
  await workspaces.updateOne({}, { $set: { 'usage.storageBytes': 20 * 1024 ** 3 } });
  const upload = { workspaceId, name: 'page.jpg', mime: 'image/jpeg', sizeBytes: 1000 };
  await expect(student.api.files.createUpload(upload)).rejects.toMatchObject({ code: 'STORAGE_FULL' });

  await followLinks(await openDevice(owner), OWNER_LINKS);
});
