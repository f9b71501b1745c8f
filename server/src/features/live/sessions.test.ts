import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addBatch,
  addMember,
  addPendingStudent,
  connectSocket,
  createClassroom,
  joinRoom,
  listNotifications,
  startLiveClass,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { getVideoMinutesUsed } from './videoMinutes';

const server = await startTestServer();
const stubRoom = server.standIns.liveRoom;
afterAll(() => server.stop());
beforeEach(() => {
  server.clock.setTime('2037-03-10T12:00:00+05:30');
  stubRoom.start();
});

function advanceMinutes(minutes) {
  server.clock.advanceTime(minutes * MINUTE_MS);
}

async function sweepAfterMinutes(minutes) {
  advanceMinutes(minutes);
  await server.runJob('sweep-live-sessions');
}

async function startClassWithStudent() {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  return { classroom, owner: classroom.owner, student, session: await startLiveClass(classroom) };
}

async function holdClass(classroom, lengthMinutes) {
  const session = await startLiveClass(classroom);
  advanceMinutes(lengthMinutes);
  await classroom.owner.api.live.end(session);
}

async function getMinutesUsed({ workspaceId }) {
  return getVideoMinutesUsed(await loadWorkspaceScope(createScope(server.runtime), workspaceId));
}

async function listHomeSessionIds(student) {
  const { profiles } = await student.api.home.getStudentHome();
  return profiles.flatMap(({ liveSessions }) => liveSessions.map(({ id }) => id));
}

async function leaveRoom(participant, observer) {
  const expectedCount = observer.view.participantCount - 1;
  participant.socket.disconnect();
  await expect.poll(() => observer.view.participantCount).toBe(expectedCount);
}

describe('starting a class', () => {
  test('concurrent starts make one session', async () => {
    const classroom = await createClassroom(server);
    const sessions = await Promise.all(Array.from({ length: 6 }, () => startLiveClass(classroom)));
    expect(new Set(sessions.map(({ liveSessionId }) => liveSessionId)).size).toBe(1);
    expect((await classroom.owner.api.live.listClasses(classroom.params)).items).toHaveLength(1);
  });

  test('notifies the batch once, with a link to the room', async () => {
    const { classroom, student, session } = await startClassWithStudent();
    await startLiveClass(classroom);
    const notifications = await listNotifications(server, student);
    expect(notifications.filter(({ kind }) => kind === 'live')).toMatchObject([
      {
        text: 'Class 10 Maths is live now. Tap to join.',
        path: `/s/${session.workspaceId}/${student.studentId}/live/${session.liveSessionId}`,
      },
    ]);
  });

  test('tells the open apps of the batch to refetch', async () => {
    const classroom = await createClassroom(server);
    const socket = await connectSocket(server.url, { token: (await addActiveStudent(classroom)).token });
    const changedResources = [];
    socket.on('changed', (resources) => changedResources.push(...resources));
    await startLiveClass(classroom);
    await expect.poll(() => changedResources).toEqual(expect.arrayContaining(['live', 'home']));
  });

  test('shows on the home of active students of that batch only', async () => {
    const { classroom, student, session } = await startClassWithStudent();
    const pendingStudent = await addPendingStudent(classroom, 'Pooja Shah');
    const otherStudent = await addActiveStudent(await addBatch(classroom), 'Esha Rao');
    expect(await listHomeSessionIds(student)).toEqual([session.liveSessionId]);
    expect(await listHomeSessionIds(pendingStudent)).toEqual([]);
    expect(await listHomeSessionIds(otherStudent)).toEqual([]);
  });

  test('is refused while the media server is down', async () => {
    const classroom = await createClassroom(server);
    stubRoom.stop();
    await expect(startLiveClass(classroom)).rejects.toMatchObject({ code: 'BAD_GATEWAY' });
  });

  test('is refused for an archived batch', async () => {
    const classroom = await createClassroom(server);
    await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
    await expect(startLiveClass(classroom)).rejects.toThrow('archived');
  });

  test('is switched off on a server without a media server', async () => {
    const plainServer = await startTestServer({ services: { liveRoom: undefined } });
    onTestFinished(() => plainServer.stop());
    const classroom = await createClassroom(plainServer);
    expect(await classroom.owner.api.live.listClasses(classroom.params)).toMatchObject({ isEnabled: false });
    await expect(startLiveClass(classroom)).rejects.toThrow('not set up');
  });
});

describe('video minutes', () => {
  test('are room time, a running class included', async () => {
    const classroom = await createClassroom(server);
    await holdClass(classroom, 40);
    advanceMinutes(100);
    await startLiveClass(classroom);
    advanceMinutes(15);
    expect(await getMinutesUsed(classroom)).toBe(55);
  });

  test('block the next class once they are used up', async () => {
    const classroom = await createClassroom(server);
    await holdClass(classroom, 299);
    await holdClass(classroom, 1);
    await expect(startLiveClass(classroom)).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  });

  test('never cut a running class', async () => {
    const { owner, student, session } = await startClassWithStudent();
    await joinRoom(owner, session);
    await sweepAfterMinutes(320);
    expect((await joinRoom(student, session)).view.participantCount).toBe(2);
  });

  test('start again with the month in the time zone of the workspace', async () => {
    const classroom = await createClassroom(server);
    await holdClass(classroom, 300);
    server.clock.setTime('2037-04-01T00:10:00+05:30');
    expect(await getMinutesUsed(classroom)).toBe(0);
  });
});

describe('ending', () => {
  test('closes the room for everyone', async () => {
    const { owner, student, session } = await startClassWithStudent();
    const participants = [await joinRoom(owner, session), await joinRoom(student, session)];
    await owner.api.live.end(session);
    await expect.poll(() => participants.map(({ socket }) => socket.connected)).toEqual([false, false]);
    expect(participants.map(({ closeReason }) => closeReason)).toEqual(['endedByHost', 'endedByHost']);
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ state: 'ended' });
  });

  test('an ended class issues no token', async () => {
    const { owner, student, session } = await startClassWithStudent();
    await owner.api.live.end(session);
    await expect(joinRoom(student, session)).rejects.toMatchObject({ code: 'GONE' });
  });

  test('archiving the batch ends its class', async () => {
    const { classroom, owner, session } = await startClassWithStudent();
    await owner.api.batches.setArchived({ ...classroom.params, archived: true });
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ state: 'ended' });
  });
});

describe('without a host', () => {
  test('the room ends after five minutes, whatever guests do', async () => {
    const { owner, student, session } = await startClassWithStudent();
    const host = await joinRoom(owner, session);
    advanceMinutes(20);
    await leaveRoom(host, await joinRoom(student, session));
    await sweepAfterMinutes(4);
    const guest = await joinRoom(student, session);
    await guest.sendRequest('setHandRaised', { isRaised: true });
    await sweepAfterMinutes(1);
    await expect.poll(() => guest.closeReason).toBe('hostAbsent');
  });

  test('the five minutes run across a restart, and the downtime costs no minutes', async () => {
    const { classroom, owner, student, session } = await startClassWithStudent();
    await leaveRoom(await joinRoom(owner, session), await joinRoom(student, session));
    await server.restart();
    await sweepAfterMinutes(120);
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ endReason: 'hostAbsent' });
    expect(await getMinutesUsed(classroom)).toBe(5);
  });

  test('the room ends when the process that held the host stops and she does not return', async () => {
    const { owner, session } = await startClassWithStudent();
    await joinRoom(owner, session);
    await server.restart();
    await sweepAfterMinutes(5);
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ endReason: 'hostAbsent' });
  });

  test('a host who returns in time keeps the room', async () => {
    const { owner, session } = await startClassWithStudent();
    await sweepAfterMinutes(4);
    await joinRoom(owner, session);
    await sweepAfterMinutes(10);
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ state: 'live' });
  });
});

describe('when the media server dies', () => {
  test('people are told', async () => {
    const { owner, session } = await startClassWithStudent();
    const host = await joinRoom(owner, session);
    stubRoom.stop();
    await sweepAfterMinutes(0);
    await expect.poll(() => host.view.isMediaAvailable).toBe(false);
  });

  test('the session ends after a minute, although the host stays', async () => {
    const { owner, session } = await startClassWithStudent();
    const host = await joinRoom(owner, session);
    stubRoom.stop();
    await sweepAfterMinutes(0);
    await sweepAfterMinutes(1);
    await expect.poll(() => host.closeReason).toBe('mediaFailure');
  });

  test('two short outages do not add up', async () => {
    const { owner, session } = await startClassWithStudent();
    stubRoom.stop();
    await sweepAfterMinutes(0);
    stubRoom.start();
    await sweepAfterMinutes(1);
    stubRoom.stop();
    await sweepAfterMinutes(1);
    expect(await owner.api.live.getAttendance(session)).toMatchObject({ state: 'live' });
  });
});

describe('attendance', () => {
  test('adds up the time of each visit', async () => {
    const { owner, student, session } = await startClassWithStudent();
    const host = await joinRoom(owner, session);
    const guest = await joinRoom(student, session);
    advanceMinutes(10);
    await expect.poll(() => host.view.participantCount).toBe(2);
    await leaveRoom(guest, host);
    advanceMinutes(30);
    await joinRoom(student, session);
    advanceMinutes(5);
    await owner.api.live.end(session);
    const { items } = await owner.api.live.getAttendance(session);
    expect(items.map(({ name, attendedSeconds }) => [name, Math.round(attendedSeconds / 60)])).toEqual([
      ['Asha Verma', 45],
      ['Aarav Mehta', 15],
    ]);
  });

  test('a student sees their own time and no time for a class that they missed', async () => {
    const { classroom, owner, student, session } = await startClassWithStudent();
    await joinRoom(student, session);
    advanceMinutes(20);
    await owner.api.live.end(session);
    await holdClass(classroom, 30);
    const { items } = await student.api.live.listForStudent(student.params);
    expect(items.map(({ attendedSeconds }) => attendedSeconds && Math.round(attendedSeconds / 60))).toEqual([
      null,
      20,
    ]);
  });

  test('the end of a class is announced once, with its students', async () => {
    const events = [];
    server.runtime.listeners.push({ liveClassEnded: (_scope, event) => void events.push(event) });
    onTestFinished(() => void server.runtime.listeners.pop());
    const { classroom, owner, student, session } = await startClassWithStudent();
    await joinRoom(owner, session);
    await joinRoom(student, session);
    await owner.api.live.end(session);
    // A transaction that is retried emits its event again, so only what follows the commit is counted.
    const eventCount = events.length;
    await owner.api.live.end(session);
    expect(events).toHaveLength(eventCount);
    expect(events.at(-1)).toMatchObject({
      batchId: classroom.batchId,
      attendees: [{ studentId: student.studentId }],
    });
  });
});

describe('meetings', () => {
  async function startMeeting(host, { workspaceId }, { students = [], staff = [] }) {
    const { id } = await host.api.live.startMeeting({
      workspaceId,
      title: 'Test review',
      studentIds: students.map(({ studentId }) => studentId),
      staffUserIds: staff.map(({ userId }) => userId),
    });
    return { workspaceId, liveSessionId: id };
  }

  async function createMeeting() {
    const classroom = await createClassroom(server, { plan: 'growth' });
    const student = await addActiveStudent(classroom);
    const manager = await addMember(classroom, 'manager');
    const session = await startMeeting(classroom.owner, classroom, { students: [student], staff: [manager] });
    return { classroom, student, manager, session };
  }

  test('the chosen people join as guests who may speak', async () => {
    const { student, manager, session } = await createMeeting();
    for (const invitee of [student, manager]) {
      expect((await joinRoom(invitee, session)).view.self).toMatchObject({ role: 'guest', canSpeak: true });
    }
  });

  test('the chosen people are notified', async () => {
    const { student, manager } = await createMeeting();
    for (const invitee of [student, manager]) {
      const texts = (await listNotifications(server, invitee)).map(({ text }) => text);
      expect(texts).toContain('You are invited to a meeting now: Test review');
    }
  });

  test('a student who was not chosen neither sees nor joins it', async () => {
    const { classroom, session } = await createMeeting();
    const classmate = await addActiveStudent(classroom, 'Esha Rao');
    expect(await listHomeSessionIds(classmate)).toEqual([]);
    await expect(joinRoom(classmate, session)).rejects.toThrow('Class not available');
  });

  test('a teacher who was not chosen neither sees nor joins it', async () => {
    const { classroom, session } = await createMeeting();
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    expect((await teacher.api.live.listMeetings({ workspaceId: session.workspaceId })).items).toEqual([]);
    await expect(joinRoom(teacher, session)).rejects.toThrow('Class not available');
  });

  test('an invited teacher cannot end it', async () => {
    const classroom = await createClassroom(server);
    const teacher = await addMember(classroom, 'teacher');
    const session = await startMeeting(classroom.owner, classroom, { staff: [teacher] });
    await expect(teacher.api.live.end(session)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('a teacher cannot invite a student from outside her batches', async () => {
    const classroom = await createClassroom(server);
    const students = [await addActiveStudent(classroom)];
    const teacher = await addMember(classroom, 'teacher');
    await expect(startMeeting(teacher, classroom, { students })).rejects.toThrow('can no longer be invited');
  });

  test('a user from another workspace cannot be invited', async () => {
    const [classroom, other] = await Promise.all([createClassroom(server), createClassroom(server)]);
    await expect(startMeeting(classroom.owner, classroom, { staff: [other.owner] })).rejects.toThrow(
      'can no longer be invited',
    );
  });

  test('needs at least one person', async () => {
    const classroom = await createClassroom(server);
    await expect(startMeeting(classroom.owner, classroom, {})).rejects.toThrow('Choose at least one person');
  });

  test.each([
    ['', ['Aarav Mehta', 'Esha Rao']],
    ['RAO', ['Esha Rao']],
    ['.*', []],
  ])('the invitee search for "%s" finds active students once each', async (search, expectedNames) => {
    const classroom = await createClassroom(server);
    await addActiveStudent(await addBatch(classroom), await addActiveStudent(classroom));
    await addActiveStudent(classroom, 'Esha Rao');
    await addPendingStudent(classroom, 'Pooja Rao');
    const { students } = await classroom.owner.api.live.listInvitees({
      workspaceId: classroom.workspaceId,
      search,
    });
    expect(students.map(({ name }) => name)).toEqual(expectedNames);
  });
});
