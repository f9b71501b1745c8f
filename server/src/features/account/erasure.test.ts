import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addExtraClass,
  addMember,
  createClassroom,
  createNotebookPhoto,
  deliverNotifications,
  getServerDate,
  registerPushDevice,
  signInUser,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { joinRoom, startLiveClass } from '../../../../dev/support/liveRoom';
import { uploadProfilePhoto } from '../../../../dev/support/profilePhoto';
import { listStoredObjects, searchDatabase } from '../../../../dev/testing/searchStorage';

/** Everything that the person types, and everything that is typed about them, contains one of these. */
const NAME = 'Ishvari Quazi';
const EMAIL = 'ishvari.quazi@gmail.com';
const PHONE = '9000054321';
const UPI_REFERENCE = '777755553333';
const GOOGLE_SUBJECT = 'google-subject-of-the-person';
const PERSONAL_TERMS = ['Ishvari', 'Quazi', PHONE, UPI_REFERENCE, GOOGLE_SUBJECT];

const photo = { ...(await createNotebookPhoto()), name: 'ishvari.jpg' };

function useTestServer() {
  const context = { server: null };
  beforeAll(async () => void (context.server = await startTestServer()));
  afterAll(() => context.server.stop());
  return context;
}

async function runErasureJob(server, name = 'erase-accounts') {
  server.clock.advanceTime(10 * MINUTE_MS);
  await deliverNotifications(server);
  await server.runJob(name);
}

async function playProfile({ server, owner }, student) {
  await server.anonymousApi.auth.signInWithGoogle({
    idToken: JSON.stringify({ sub: GOOGLE_SUBJECT, email: EMAIL, email_verified: true }),
  });
  await server.anonymousApi.auth.requestCode({ email: EMAIL });
  await student.api.account.update({ phone: PHONE });
  await uploadProfilePhoto(student, photo.buffer);
  await registerPushDevice(student);
  await student.api.notifications.setPreference({ kind: 'timetable', isEnabled: false });
  await student.api.timetable.createFeed(student.params);
  await owner.api.students.update({
    ...student.params,
    name: NAME,
    phone: PHONE,
    email: EMAIL,
    guardianName: 'Farah Quazi',
    guardianPhone: PHONE,
  });
  await owner.api.parents.createLink(student.params);
  await owner.api.team.invite({ ...student.params, email: EMAIL, role: 'teacher', batchIds: [] });
}

async function playClasswork({ owner, workspaceId, params }, student) {
  for (const isEvaluated of [true, false]) {
    const { id: contentId } = await owner.api.content.create({
      ...params,
      type: 'assignment',
      title: 'Quadratics',
      maxMarks: 20,
    });
    const fileIds = [await uploadFile(student, workspaceId, photo)];
    const { id: submissionId } = await student.api.submissions.submit({
      ...student.params,
      contentId,
      text: 'Answer of Ishvari',
      fileIds,
    });
    if (isEvaluated)
      await owner.api.submissions.evaluate({
        ...params,
        contentId,
        submissionId,
        marks: 17,
        version: 1,
        feedback: 'Well done, Ishvari',
      });
  }
}

async function playMessages({ owner, workspaceId, params }, student, classmate) {
  const fileIds = [await uploadFile(student, workspaceId, photo)];
  const ownDoubt = await student.api.doubts.ask({ ...student.params, text: 'Doubt of Ishvari', fileIds });
  await owner.api.doubts.reply({ ...params, doubtId: ownDoubt.id, text: 'Factorise it, Ishvari' });
  const otherDoubt = await classmate.api.doubts.ask({ ...classmate.params, text: 'Why is x two?' });
  await student.api.doubts.reply({ ...student.params, doubtId: otherDoubt.id, text: 'Reply of Ishvari' });
  const announcement = await owner.api.announcements.send({
    ...params,
    title: 'Holiday',
    body: 'No class on Friday.',
  });
  await student.api.announcements.markRead({ ...student.params, announcementId: announcement.id });
}

async function playFees({ server, owner, workspaceId }, student) {
  const payment = { ...student.params, mode: 'cash', paidOn: getServerDate(server), note: 'From Mrs Quazi' };
  await owner.api.fees.recordPayment({ ...payment, amountInr: 600 });
  const mistake = await owner.api.fees.recordPayment({ ...payment, amountInr: 50 });
  await owner.api.fees.reverseEntry({ ...student.params, entryId: mistake.id, reason: 'Not from Ishvari' });
  await owner.api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId: 'asha@okbank' });
  const { url } = await owner.api.paymentLinks.create(student.params);
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ reference: UPI_REFERENCE, amountInr: '400' }),
  });
  const [report] = await owner.api.paymentLinks.listReports({ workspaceId });
  await owner.api.paymentLinks.confirmReport({ workspaceId, reportId: report.id });
}

async function playClasses(classroom, student) {
  const { server, owner } = classroom;
  const session = await startLiveClass(classroom);
  const participant = await joinRoom(student, session);
  await participant.sendRequest('sendMessage', { text: 'Chat of Ishvari', key: randomUUID() });
  await owner.api.live.end(session);
  const extraClass = await addExtraClass(classroom, getServerDate(server, -1));
  await owner.api.attendance.save({ ...extraClass, presentIds: [student.studentId], absentIds: [] });
}

/** Creates a student who has used every feature, and a classmate. */
async function createBusyStudent(server) {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const classmate = await addActiveStudent(classroom, 'Chirag Jain');
  const student = await addActiveStudent(classroom, await signInUser(server, NAME, EMAIL));
  for (const playFeature of [playProfile, playClasswork, playMessages, playFees, playClasses])
    await playFeature(classroom, student, classmate);
  await deliverNotifications(server);
  return { ...classroom, student, classmate };
}

describe('after a student’s account is erased', () => {
  const context = useTestServer();
  let fixture;
  let before;

  beforeAll(async () => {
    const { server } = context;
    fixture = await createBusyStudent(server);
    const download = await fetch(`${server.url}/api/account/data`, {
      headers: { authorization: `Bearer ${fixture.student.token}` },
    });
    before = {
      hits: await searchDatabase(server, PERSONAL_TERMS),
      objects: await listStoredObjects(server),
      exportText: await download.text(),
    };
    await fixture.student.api.account.delete();
    await runErasureJob(server);
  });

  test('no collection holds their name, contacts, words or user id', async () => {
    expect(before.hits).toEqual(
      expect.arrayContaining(['users: Ishvari', 'doubts: Ishvari', `students: ${PHONE}`]),
    );
    expect(await searchDatabase(context.server, [...PERSONAL_TERMS, fixture.student.userId])).toEqual([]);
  });

  test('the file store holds none of their files', async () => {
    expect(before.objects.length).toBeGreaterThanOrEqual(4);
    expect(await listStoredObjects(context.server)).toEqual([]);
  });

  test('their sign-in code is gone', async () => {
    expect(await context.server.runtime.database.collection('signInCodes').countDocuments()).toBe(0);
  });

  test('the ledger keeps its totals under an anonymous name', async () => {
    const { items } = await fixture.owner.api.fees.listDues({ workspaceId: fixture.workspaceId });
    expect(items).toContainEqual(
      expect.objectContaining({ studentName: 'Deleted student', balanceInr: 500 }),
    );
  });

  test('their seat, storage and invitation no longer count', async () => {
    const { usage } = await fixture.owner.api.plans.get({ workspaceId: fixture.workspaceId });
    expect(usage).toMatchObject({ students: 1, storageBytes: 0, teamMembers: 0 });
  });

  test('a classmate’s doubt stays', async () => {
    const { items } = await fixture.classmate.api.doubts.listForStudent(fixture.classmate.params);
    expect(items).toMatchObject([{ excerpt: 'Why is x two?', replyCount: 0 }]);
  });

  test.each([
    EMAIL,
    PHONE,
    'Farah Quazi',
    'Answer of Ishvari',
    'Well done, Ishvari',
    'Doubt of Ishvari',
    'Reply of Ishvari',
    'ishvari.jpg',
    UPI_REFERENCE,
  ])('the data that they downloaded first holds %j', (text) => expect(before.exportText).toContain(text));

  test('the data that they downloaded first holds nothing of a classmate, and no join code', () => {
    expect(before.exportText).not.toMatch(
      new RegExp(`Chirag|Why is x two|${fixture.classmate.studentId}|${fixture.joinCode}`),
    );
  });
});

describe('the account erasure job', () => {
  const context = useTestServer();

  test('reaches a team that the person had already left', async () => {
    const { server } = context;
    const classroom = await createClassroom(server, { plan: 'growth' });
    const { workspaceId, params } = classroom;
    const [teacher, student] = await Promise.all([
      addMember(classroom, 'teacher', [classroom.batchId]),
      addActiveStudent(classroom),
    ]);
    const doubt = await student.api.doubts.ask({ ...student.params, text: 'Why?' });
    const fileIds = [await uploadFile(teacher, workspaceId, photo)];
    await teacher.api.doubts.reply({ ...params, doubtId: doubt.id, text: 'Reply of Tara Nair', fileIds });
    await teacher.api.announcements.send({
      ...params,
      title: 'Note of Tara Nair',
      body: 'Tara Nair is away.',
    });
    await teacher.api.submissions.setComments({ workspaceId, comments: ['Seen by Tara Nair'] });
    await teacher.api.team.leave({ workspaceId });
    await teacher.api.account.delete();
    await runErasureJob(server);
    expect(await searchDatabase(server, [teacher.name, teacher.email, teacher.userId])).toEqual([]);
    expect(await listStoredObjects(server)).toEqual([]);
  });

  test('finishes on its next run after a failure', async () => {
    const { server } = context;
    const classroom = await createClassroom(server);
    const student = await addActiveStudent(classroom, NAME);
    await uploadProfilePhoto(student, photo.buffer);
    await student.api.account.delete();
    vi.spyOn(server.standIns.fileStore, 'deleteObject').mockRejectedValueOnce(
      new Error('Disk is unavailable'),
    );
    await expect(runErasureJob(server)).rejects.toThrow('failed for 1 documents');
    await runErasureJob(server);
    expect([
      ...(await searchDatabase(server, [student.userId])),
      ...(await listStoredObjects(server)),
    ]).toEqual([]);
  });
});

describe('the workspace erasure job', () => {
  const context = useTestServer();

  test('leaves nothing of that workspace, and all of another', async () => {
    const { server } = context;
    const [{ owner, workspaceId }, other] = await Promise.all([
      createBusyStudent(server),
      createClassroom(server),
    ]);
    await owner.api.workspaces.delete({ workspaceId, confirmedName: 'Sunrise Classes' });
    await runErasureJob(server, 'erase-workspaces');
    // The stored response to a student's join holds the id until its key expires.
    expect(await searchDatabase(server, [workspaceId])).toEqual([`idempotencyKeys: ${workspaceId}`]);
    expect((await listStoredObjects(server)).join()).not.toContain(workspaceId);
    expect(await other.owner.api.batches.list({ workspaceId: other.workspaceId })).toHaveLength(1);
  });
});
