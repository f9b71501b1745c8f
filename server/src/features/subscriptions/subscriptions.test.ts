import {
  addActiveStudent,
  connectSocket,
  createClassroom,
  deliverNotifications,
  startTestServer,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { MAX_SIMULTANEOUS_REFETCHES } from '../../realtime/ChangeRelay';

const server = await startTestServer();
const peer = await server.startPeer();
afterAll(() => server.stop());

/** Resolves once the peer has handled every event that the server has sent, such as the reset after an approval. */
async function waitForPeer() {
  server.runtime.changeRelay.flushEvents();
  const marker = crypto.randomUUID();
  const markerReceived = new Promise((resolve) => peer.runtime.sockets.once(marker, resolve));
  // A marker that is sent before the peer's change stream has opened is lost.
  const timer = setInterval(() => server.runtime.sockets.serverSideEmit(marker), 50);
  await markerReceived;
  clearInterval(timer);
}

async function openSocket({ url }, user) {
  const socket = await connectSocket(url, { token: user.token });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

function waitForChange(socket, resource) {
  return new Promise((resolve) =>
    socket.on('changed', (resources) => resources.includes(resource) && resolve(resources)),
  );
}

async function createClassWithStudent() {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: 'Why?' });
  await waitForPeer();
  return { classroom, student, doubtId };
}

function removeStudent({ owner, workspaceId }, { enrolmentId }) {
  return owner.api.enrolments.remove({ workspaceId, enrolmentId });
}

test('a reply reaches a socket on another server', async () => {
  const { classroom, student, doubtId } = await createClassWithStudent();
  const change = waitForChange(await openSocket(peer, student), 'doubts');
  await classroom.owner.api.doubts.reply({ ...classroom.params, doubtId, text: 'Factorise' });
  expect(await change).toEqual(['doubts']);
});

test('removing a student disconnects their socket on another server', async () => {
  const { classroom, student } = await createClassWithStudent();
  const socket = await openSocket(peer, student);
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
  await removeStudent(classroom, student);
  expect(await disconnection).toBe('io server disconnect');
});

test('a removed student who reconnects is not subscribed to the batch', async () => {
  const { classroom, student } = await createClassWithStudent();
  await removeStudent(classroom, student);
  await waitForPeer();
  const { id } = await openSocket(peer, student);
  const channels = [...peer.runtime.sockets.sockets.sockets.get(id).rooms].filter((room) => room !== id);
  expect(channels.map((channel) => channel.split(':')[0])).toEqual(['user', 'session', 'student']);
});

test('a revoked session cannot connect', async () => {
  const { student } = await createClassWithStudent();
  await student.api.auth.signOut();
  await expect(openSocket(server, student)).rejects.toThrow('UNAUTHORIZED');
});

test('fan-out tells an open app to refresh its notifications', async () => {
  const { student } = await createClassWithStudent();
  const change = waitForChange(await openSocket(peer, student), 'notifications');
  await deliverNotifications(server);
  expect(await change).toEqual(['notifications']);
});

test('a change that many apps hear asks them to spread their refetches', async () => {
  const { classroom, student } = await createClassWithStudent();
  const [socket] = await Promise.all(
    range(MAX_SIMULTANEOUS_REFETCHES + 1).map(() => openSocket(server, student)),
  );
  const change = new Promise((resolve) => socket.once('changedInBulk', (...event) => resolve(event)));
  await classroom.owner.api.announcements.send({
    workspaceId: classroom.workspaceId,
    title: 'Holiday',
    body: 'No class.',
  });
  expect(await change).toEqual([['announcements', 'home'], 505]);
});
