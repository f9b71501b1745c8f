import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tuition/core/common';
import { liveRequestSchemas } from '@tuition/core/live';
import {
  addActiveStudent,
  addBatch,
  addMember,
  addPendingStudent,
  connectToRoom,
  createClassroom,
  joinRoom,
  setValidUntil,
  startLiveClass,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { renewConnections } from './room/heartbeat';

const server = await startTestServer();
const peer = await server.startPeer();
const stubRoom = server.standIns.liveRoom;
afterAll(() => server.stop());
beforeEach(() => {
  server.clock.setTime('2037-03-10T12:00:00+05:30');
  stubRoom.start();
});

/** The host and the guest are connected to different server processes. */
async function openRoom() {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const student = await addActiveStudent(classroom);
  const session = await startLiveClass(classroom);
  const host = await joinRoom(classroom.owner, session);
  const guest = await joinRoom(student, session, peer.url);
  return { classroom, student, session, host, guest, participantId: student.studentId };
}

async function publishFeed(participant) {
  const { feedId } = await participant.sendRequest('publishFeed', { offerSdp: 'v=0' });
  await participant.sendRequest('describeFeed', { hasAudio: true, videoSource: 'camera' });
  return feedId;
}

function getForwarding(feedId) {
  return stubRoom.feedsById.get(feedId)?.permissions;
}

function sendMessage(participant, text, key = randomUUID()) {
  return participant.sendRequest('sendMessage', { key, text });
}

function removeStudent({ owner, workspaceId }, { enrolmentId }) {
  return owner.api.enrolments.remove({ workspaceId, enrolmentId });
}

describe('admission', () => {
  test.each([
    ['pending', (classroom) => addPendingStudent(classroom), () => {}],
    ['expired', addActiveStudent, (classroom, student) => setValidUntil(classroom, student, '2037-03-09')],
    ['removed', addActiveStudent, removeStudent],
  ])('a %s student gets "Class not available"', async (_status, addStudent, changeStatus) => {
    const classroom = await createClassroom(server);
    const student = await addStudent(classroom);
    await changeStatus(classroom, student);
    await expect(joinRoom(student, await startLiveClass(classroom))).rejects.toThrow('Class not available');
  });

  test.each([undefined, 42, 'not-a-token'])('the token %s is refused', async (token) => {
    await expect(connectToRoom(server.url, token)).rejects.toThrow('FORBIDDEN');
  });

  test('a sign-in token is not a role token', async () => {
    const { owner } = await createClassroom(server);
    await expect(connectToRoom(server.url, owner.token)).rejects.toThrow('FORBIDDEN');
  });

  test('a role token expires', async () => {
    const classroom = await createClassroom(server);
    const { token } = await classroom.owner.api.live.createToken(await startLiveClass(classroom));
    server.clock.advanceTime(3 * MINUTE_MS);
    await expect(connectToRoom(server.url, token)).rejects.toThrow('FORBIDDEN');
  });

  test('a token from before the student was removed from the batch is refused', async () => {
    const { classroom, student, session } = await openRoom();
    const { token } = await student.api.live.createToken({ ...session, studentId: student.studentId });
    await removeStudent(classroom, student);
    await expect(connectToRoom(server.url, token)).rejects.toThrow('FORBIDDEN');
  });

  test('a student who names no Student gets no token', async () => {
    const { student, session } = await openRoom();
    await expect(student.api.live.createToken(session)).rejects.toThrow('Class not available');
  });

  test('joining on a second device closes the first', async () => {
    const { student, session, guest } = await openRoom();
    const secondDevice = await joinRoom(student, session);
    await expect.poll(() => guest.closeReason).toBe('replaced');
    expect(secondDevice.view.participantCount).toBe(2);
  });
});

describe('losing access during a class', () => {
  test('a student who is removed from the batch is disconnected', async () => {
    const { classroom, student, guest } = await openRoom();
    await removeStudent(classroom, student);
    await expect.poll(() => guest.closeReason).toBe('notAvailable');
  });

  test('a teacher who is removed from the team is disconnected', async () => {
    const { classroom, session } = await openRoom();
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    const secondHost = await joinRoom(teacher, session, peer.url);
    await classroom.owner.api.team.removeMember({
      workspaceId: classroom.workspaceId,
      userId: teacher.userId,
    });
    await expect.poll(() => secondHost.closeReason).toBe('notAvailable');
  });

  test('a revoked sign-in is disconnected', async () => {
    const { classroom, host } = await openRoom();
    await classroom.owner.api.auth.signOut();
    await server.runJob('sweep-live-sessions');
    await expect.poll(() => host.closeReason).toBe('notAvailable');
  });
});

describe('presence and hands', () => {
  test('the host sees raised hands first, in the order in which they went up', async () => {
    const { classroom, session, host } = await openRoom();
    for (const name of ['Zoya Khan', 'Meera Iyer']) {
      const guest = await joinRoom(await addActiveStudent(classroom, name), session, peer.url);
      await guest.sendRequest('setHandRaised', { isRaised: true });
    }
    await expect
      .poll(() => host.view.others.map(({ name, isHandRaised }) => [name, isHandRaised]))
      .toEqual([
        ['Zoya Khan', true],
        ['Meera Iyer', true],
        ['Aarav Mehta', false],
      ]);
  });

  test('a guest receives a count of the listeners, not a list', async () => {
    const { classroom, session } = await openRoom();
    const { view } = await joinRoom(await addActiveStudent(classroom, 'Esha Rao'), session);
    expect(view).toMatchObject({ participantCount: 3, others: [{ name: 'Asha Verma' }] });
  });

  test.each([
    ['lowerHand', {}],
    ['setPermissions', { canSpeak: true }],
  ])('%s lowers a raised hand', async (name, fields) => {
    const { host, guest, participantId } = await openRoom();
    await guest.sendRequest('setHandRaised', { isRaised: true });
    await expect.poll(() => guest.view.self.isHandRaised).toBe(true);
    await host.sendRequest(name, { participantId, ...fields });
    await expect.poll(() => guest.view.self.isHandRaised).toBe(false);
  });

  test('permissions and hands survive a restart', async () => {
    const { student, session, host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canShowVideo: true });
    await guest.sendRequest('setHandRaised', { isRaised: true });
    await server.restart();
    const { view } = await joinRoom(student, session);
    expect(view.self).toMatchObject({ canSpeak: false, canShowVideo: true, isHandRaised: true });
  });

  test('someone whose process stopped drops off the list', async () => {
    const { guest } = await openRoom();
    await server.restart();
    server.clock.advanceTime(20_000);
    await renewConnections(peer.runtime);
    server.clock.advanceTime(11_000);
    await server.runJob('sweep-live-sessions');
    await expect.poll(() => guest.view.others).toEqual([]);
  });
});

describe('moderation', () => {
  test.each(['setPermissions', 'lowerHand', 'muteAll', 'removeParticipant'])(
    'a guest cannot send %s',
    async (name) => {
      const { guest, participantId } = await openRoom();
      await expect(guest.sendRequest(name, { participantId, canSpeak: true })).rejects.toThrow('FORBIDDEN');
    },
  );

  test('a student cannot publish until the host allows it', async () => {
    const { guest } = await openRoom();
    await expect(publishFeed(guest)).rejects.toThrow('FORBIDDEN');
  });

  test('a student who may speak has only audio forwarded', async () => {
    const { host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canSpeak: true });
    expect(getForwarding(await publishFeed(guest))).toEqual({ canSpeak: true, canShowVideo: false });
  });

  test('a mute reaches the media server before the host is answered', async () => {
    const { host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canSpeak: true });
    const feedId = await publishFeed(guest);
    await host.sendRequest('setPermissions', { participantId, canSpeak: false });
    expect(getForwarding(feedId).canSpeak).toBe(false);
  });

  test('a mute applies to the feed that a student publishes after rejoining', async () => {
    const { student, session, host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canSpeak: true, canShowVideo: true });
    await host.sendRequest('muteAll', {});
    guest.socket.disconnect();
    const feedId = await publishFeed(await joinRoom(student, session));
    expect(getForwarding(feedId)).toEqual({ canSpeak: false, canShowVideo: true });
  });

  test('mute all silences guests and not the host', async () => {
    const { host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canSpeak: true });
    const feedIds = [await publishFeed(host), await publishFeed(guest)];
    await host.sendRequest('muteAll', {});
    expect(feedIds.map((feedId) => getForwarding(feedId).canSpeak)).toEqual([true, false]);
  });

  test('mute all also applies to someone who joins a meeting later', async () => {
    const {
      classroom: { owner, workspaceId },
      student,
    } = await openRoom();
    const fields = { workspaceId, title: 'Review', studentIds: [student.studentId], staffUserIds: [] };
    const meeting = { workspaceId, liveSessionId: (await owner.api.live.startMeeting(fields)).id };
    await (await joinRoom(owner, meeting)).sendRequest('muteAll', {});
    expect((await joinRoom(student, meeting)).view.self.canSpeak).toBe(false);
  });

  test('removing someone ends their media', async () => {
    const { host, guest, participantId } = await openRoom();
    await host.sendRequest('setPermissions', { participantId, canSpeak: true });
    const feedId = await publishFeed(guest);
    await host.sendRequest('removeParticipant', { participantId });
    await expect.poll(() => guest.closeReason).toBe('removed');
    await expect.poll(() => getForwarding(feedId)).toBeUndefined();
  });

  test('someone who was removed cannot rejoin', async () => {
    const { student, session, host, participantId } = await openRoom();
    await host.sendRequest('removeParticipant', { participantId });
    await expect(joinRoom(student, session)).rejects.toThrow('Class not available');
  });

  test('a ninth guest cannot publish', async () => {
    const { classroom, session, host } = await openRoom();
    async function publishAsNewStudent(name) {
      const student = await addActiveStudent(classroom, name);
      const guest = await joinRoom(student, session);
      await host.sendRequest('setPermissions', { participantId: student.studentId, canSpeak: true });
      return publishFeed(guest);
    }
    await Promise.all(Array.from({ length: 8 }, (_, index) => publishAsNewStudent(`Student ${index}`)));
    await expect(publishAsNewStudent('Ninth Student')).rejects.toThrow('tooManyPublishers');
  });
});

describe('feeds', () => {
  test('a feed of another room cannot be subscribed to', async () => {
    const { classroom, guest } = await openRoom();
    const otherHost = await joinRoom(classroom.owner, await startLiveClass(await addBatch(classroom)));
    const feedId = await publishFeed(otherHost);
    await expect(guest.sendRequest('subscribeToFeed', { feedId })).rejects.toThrow('NOT_FOUND');
  });

  test('the publisher and the subscriber are told when the media server drops a feed', async () => {
    const { host, guest } = await openRoom();
    const feedId = await publishFeed(host);
    await expect.poll(() => guest.view.others[0].feedId).toBe(feedId);
    await guest.sendRequest('subscribeToFeed', { feedId });
    stubRoom.stop();
    await expect.poll(() => [host.lostFeedIds, guest.lostFeedIds]).toEqual([[feedId], [feedId]]);
  });
});

describe('chat', () => {
  test('a message reaches everyone, with the name of its sender', async () => {
    const { host, guest } = await openRoom();
    await sendMessage(guest, '<b>Sir</b>, question 4?');
    await expect
      .poll(() => host.messages)
      .toMatchObject([{ name: 'Aarav Mehta', text: '<b>Sir</b>, question 4?' }]);
  });

  test('a late joiner receives the earlier messages, a repeated one once', async () => {
    const { classroom, session, host } = await openRoom();
    const key = randomUUID();
    await sendMessage(host, 'Open page 12', key);
    await sendMessage(host, 'Open page 12', key);
    const lateGuest = await joinRoom(await addActiveStudent(classroom, 'Esha Rao'), session);
    await expect.poll(() => lateGuest.messages).toMatchObject([{ text: 'Open page 12' }]);
  });

  test('the twenty-first message in a minute is refused', async () => {
    const { guest } = await openRoom();
    for (let index = 0; index < 20; index++) await sendMessage(guest, 'Hello');
    await expect(sendMessage(guest, 'Hello')).rejects.toThrow('TOO_MANY_REQUESTS');
  });

  test('an overlong message is refused', async () => {
    const { guest } = await openRoom();
    await expect(sendMessage(guest, 'a'.repeat(501))).rejects.toThrow('BAD_REQUEST validation.tooLong');
  });
});

test('every request refuses a payload that is not an object', async () => {
  const { host } = await openRoom();
  for (const name of Object.keys(liveRequestSchemas)) {
    await expect(host.sendRequest(name, null)).rejects.toThrow('BAD_REQUEST');
  }
});
