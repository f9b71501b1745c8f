import {
  addActiveStudent,
  createClassroom,
  deliverNotifications,
  listNotifications,
  registerPushDevice,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, student, device;

beforeEach(async () => {
  server.clock.setTime('2037-01-20T12:00+05:30');
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  await classroom.owner.api.content.create({
    ...classroom.params,
    type: 'assignment',
    title: 'Quadratics',
    dueAt: '2037-01-25T18:29:00Z',
  });
  await deliverNotifications(server);
  device = await registerPushDevice(student);
});

async function runJobAt(time, jobName) {
  server.clock.setTime(time);
  await server.runJob(jobName);
  await deliverNotifications(server);
}

async function listPushBodiesAt(time) {
  server.clock.setTime(time);
  await deliverNotifications(server);
  return server.standIns.pushSender.listMessages(device).map(({ body }) => body);
}

test('a fee that is posted after midnight is pushed at 07:00', async () => {
  await runJobAt('2037-02-01T00:02+05:30', 'post-dues');
  expect(await listPushBodiesAt('2037-02-01T06:59+05:30')).toEqual([]);
  expect(await listPushBodiesAt('2037-02-01T07:00+05:30')).toEqual([expect.stringContaining('₹1,500')]);
});

test('a notification with a deferred push is listed at once', async () => {
  await runJobAt('2037-02-01T00:02+05:30', 'post-dues');
  const [newestNotification] = await listNotifications(server, student);
  expect(newestNotification.kind).toBe('fees');
});

test('a work reminder from before midnight is pushed the next morning', async () => {
  await runJobAt('2037-01-24T23:59+05:30', 'remind-due-work');
  expect(await listPushBodiesAt('2037-01-25T06:59+05:30')).toEqual([]);
  expect(await listPushBodiesAt('2037-01-25T07:00+05:30')).toEqual([expect.stringContaining('Quadratics')]);
});

test('a fee that is posted in the daytime is pushed at once', async () => {
  await runJobAt('2037-02-01T15:00+05:30', 'post-dues');
  expect(await listPushBodiesAt('2037-02-01T15:01+05:30')).toHaveLength(1);
});

test('a tutor’s announcement at night is pushed at once', async () => {
  server.clock.setTime('2037-01-20T23:00+05:30');
  await classroom.owner.api.announcements.send({ ...classroom.params, title: 'No class', body: 'Rain.' });
  expect(await listPushBodiesAt('2037-01-20T23:01+05:30')).toEqual([expect.stringContaining('No class')]);
});
