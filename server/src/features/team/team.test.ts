import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY_MS } from '@tuition/core/common';
import { translateToEnglish } from '@tuition/core/i18n';
import {
  addBatch,
  addMember,
  connectSocket,
  createClassroom,
  setPlan,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function createGrowthClassroom() {
  return createClassroom(server, { plan: 'growth' });
}

async function inviteTeacher({ owner, workspaceId, batchId }, email = `${randomUUID()}@example.com`) {
  const { id, isMailSent } = await owner.api.team.invite({
    workspaceId,
    email,
    role: 'teacher',
    batchIds: [batchId],
  });
  return { invitationId: id, isMailSent, email };
}

async function acceptAsInvitee({ invitationId, email }) {
  const invitee = await signInUser(server, 'Tara Nair', email);
  await invitee.api.team.acceptInvitation({ invitationId });
  return invitee;
}

async function getTeamUsage({ owner, workspaceId }) {
  return (await owner.api.plans.get({ workspaceId })).usage.teamMembers;
}

describe('an invitation', () => {
  test('is mailed with a link', async () => {
    const { email } = await inviteTeacher(await createGrowthClassroom());
    expect(server.mailCatcher.mails.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(`${server.url}/invitations`),
    });
  });

  test('gives its role and batches to someone who had no account', async () => {
    const classroom = await createGrowthClassroom();
    await addBatch(classroom, { subject: 'Science' });
    const teacher = await acceptAsInvitee(await inviteTeacher(classroom));
    expect(await teacher.api.batches.list({ workspaceId: classroom.workspaceId })).toMatchObject([
      { id: classroom.batchId, admission: null },
    ]);
  });

  test('matches the address without case', async () => {
    await inviteTeacher(await createGrowthClassroom(), ' Tara@Example.COM ');
    const { api } = await signInUser(server, 'Tara', 'tara@example.com');
    expect((await api.account.get()).invitations).toMatchObject([
      { workspaceName: 'Sunrise Classes', role: 'teacher' },
    ]);
  });

  test('stands when its mail fails', async () => {
    vi.spyOn(server.standIns.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    const invitation = await inviteTeacher(await createGrowthClassroom());
    expect(invitation.isMailSent).toBe(false);
    await acceptAsInvitee(invitation);
  });

  test('is refused on Basic', async () => {
    await expect(inviteTeacher(await createClassroom(server))).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  });

  test('is refused for a member', async () => {
    const classroom = await createGrowthClassroom();
    await expect(inviteTeacher(classroom, classroom.owner.email)).rejects.toThrow('already on your team');
  });

  test('is refused for another workspace’s batch', async () => {
    const [classroom, { batchId }] = await Promise.all([createGrowthClassroom(), createGrowthClassroom()]);
    await expect(inviteTeacher({ ...classroom, batchId })).rejects.toThrow('no longer exists');
  });

  test('counts toward the limit, even for parallel requests', async () => {
    const classroom = await createGrowthClassroom();
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => inviteTeacher(classroom)));
    expect(results.filter((result) => result.reason?.code === 'PLAN_LIMIT')).toHaveLength(5);
  });

  test('counts once when it is sent again and then accepted', async () => {
    const classroom = await createGrowthClassroom();
    const { email } = await inviteTeacher(classroom);
    await acceptAsInvitee(await inviteTeacher(classroom, email));
    expect(await getTeamUsage(classroom)).toBe(1);
  });

  test('stops counting when it is cancelled', async () => {
    const classroom = await createGrowthClassroom();
    const { invitationId } = await inviteTeacher(classroom);
    await classroom.owner.api.team.cancelInvitation({ workspaceId: classroom.workspaceId, invitationId });
    expect(await getTeamUsage(classroom)).toBe(0);
  });

  test('stops counting when it is declined', async () => {
    const classroom = await createGrowthClassroom();
    const { invitationId, email } = await inviteTeacher(classroom);
    await (await signInUser(server, 'Tara', email)).api.team.declineInvitation({ invitationId });
    expect(await getTeamUsage(classroom)).toBe(0);
  });

  test('cannot be accepted after seven days', async () => {
    const invitation = await inviteTeacher(await createGrowthClassroom());
    server.clock.advanceTime(7 * DAY_MS);
    await expect(acceptAsInvitee(invitation)).rejects.toThrow('has expired');
  });

  test('is released once when it expires and is then cancelled', async () => {
    const classroom = await createGrowthClassroom();
    const { invitationId } = await inviteTeacher(classroom);
    server.clock.advanceTime(7 * DAY_MS);
    await server.runJob('expire-invitations');
    expect(await getTeamUsage(classroom)).toBe(0);
    await classroom.owner.api.team.cancelInvitation({ workspaceId: classroom.workspaceId, invitationId });
    expect(await getTeamUsage(classroom)).toBe(0);
  });

  test('that has expired makes room before the job runs', async () => {
    const classroom = await createGrowthClassroom();
    await Promise.all([1, 2, 3].map(() => inviteTeacher(classroom)));
    server.clock.advanceTime(7 * DAY_MS);
    await inviteTeacher(classroom);
    expect(await getTeamUsage(classroom)).toBe(1);
  });

  test('cannot be accepted after the plan has lapsed', async () => {
    const classroom = await createGrowthClassroom();
    const invitation = await inviteTeacher(classroom);
    await setPlan(classroom, 'basic');
    await expect(acceptAsInvitee(invitation)).rejects.toThrow('cannot take new members');
  });
});

describe('a member', () => {
  async function createTeacher() {
    const classroom = await createGrowthClassroom();
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    return {
      ...classroom,
      teacher,
      memberParams: { workspaceId: classroom.workspaceId, userId: teacher.userId },
    };
  }

  test('loses an unassigned batch on the next request', async () => {
    const { owner, teacher, params, memberParams } = await createTeacher();
    await owner.api.team.updateMember({ ...memberParams, role: 'teacher', batchIds: [] });
    await expect(teacher.api.batches.get(params)).rejects.toMatchObject({ status: 403 });
  });

  test('has a new role on the next request', async () => {
    const { owner, teacher, params, memberParams } = await createTeacher();
    await owner.api.team.updateMember({ ...memberParams, role: 'manager', batchIds: [] });
    expect((await teacher.api.batches.get(params)).admission).toMatchObject({ feeMonthlyInr: 1500 });
    await expect(teacher.api.content.list(params)).rejects.toMatchObject({ status: 403 });
  });

  test('who is removed loses the workspace on the next request', async () => {
    const { owner, teacher, params, memberParams } = await createTeacher();
    await owner.api.team.removeMember(memberParams);
    await expect(teacher.api.batches.get(params)).rejects.toMatchObject({ status: 404 });
  });

  test('who is removed is disconnected', async () => {
    const { owner, teacher, memberParams } = await createTeacher();
    const disconnection = once(await connectSocket(server.url, { token: teacher.token }), 'disconnect');
    await owner.api.team.removeMember(memberParams);
    expect(await disconnection).toContain('io server disconnect');
  });

  test('who leaves stops counting', async () => {
    const classroom = await createTeacher();
    await classroom.teacher.api.team.leave({ workspaceId: classroom.workspaceId });
    expect(await getTeamUsage(classroom)).toBe(0);
  });

  test.each(['updateMember', 'removeMember', 'transferOwnership'])(
    'cannot be the owner in %s',
    async (routeName) => {
      const { owner, workspaceId } = await createGrowthClassroom();
      const input = { workspaceId, userId: owner.userId, role: 'manager', batchIds: [] };
      await expect(owner.api.team[routeName](input)).rejects.toMatchObject({ status: 404 });
    },
  );

  test('becomes the owner, and the old owner a manager', async () => {
    const { owner, teacher, workspaceId, memberParams } = await createTeacher();
    await owner.api.team.transferOwnership(memberParams);
    expect((await teacher.api.team.get({ workspaceId })).members).toMatchObject([
      { userId: teacher.userId, role: 'owner' },
      { userId: owner.userId, role: 'manager' },
    ]);
  });

  test('is the only new owner after two parallel transfers', async () => {
    const classroom = await createTeacher();
    const { owner, workspaceId, teacher } = classroom;
    const candidates = [teacher, await addMember(classroom, 'manager')];
    const results = await Promise.allSettled(
      candidates.map(({ userId }) => owner.api.team.transferOwnership({ workspaceId, userId })),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

test('the activity log tells a member’s history, newest first', async () => {
  const classroom = await createGrowthClassroom();
  const { owner, workspaceId } = classroom;
  const { userId } = await acceptAsInvitee(await inviteTeacher(classroom));
  await owner.api.team.updateMember({ workspaceId, userId, role: 'manager', batchIds: [] });
  await owner.api.team.removeMember({ workspaceId, userId });
  const { items } = await owner.api.activity.list({ workspaceId, category: 'roles' });
  expect(
    items.map(({ actor, message }) => `${actor.name}: ${translateToEnglish(message.key, message.params)}`),
  ).toEqual([
    'Asha Verma: Tara Nair was removed from the team',
    'Asha Verma: Tara Nair is now a manager',
    'Tara Nair: Tara Nair joined as a teacher',
    'Asha Verma: A teacher was invited',
  ]);
});
