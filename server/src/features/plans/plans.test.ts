import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  createInstitute,
  createWorksheetPdf,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { buildLocalReceipt } from '../../../../dev/standIns/localReceipt';
import { runSetPlanCommand } from './runSetPlanCommand';

const server = await startTestServer();
afterAll(() => server.stop());

function setPlanAsOperator(...commandArguments) {
  return runSetPlanCommand(server.runtime, commandArguments);
}

async function readPlan({ owner }) {
  return (await owner.api.account.get()).memberships[0].plan;
}

test('the overview shows the usage of all five limits', async () => {
  server.clock.setTime('2037-01-15T10:00:00Z');
  const classroom = await createClassroom(server, { plan: 'growth' });
  const { owner, workspaceId, params } = classroom;
  const pdf = await createWorksheetPdf();
  await Promise.all([
    addActiveStudent(classroom),
    addMember(classroom, 'manager'),
    uploadFile(owner, workspaceId, pdf),
  ]);
  const { id: liveSessionId } = await owner.api.live.startClass(params);
  server.clock.advanceTime(44.5 * 60_000);
  await owner.api.live.end({ workspaceId, liveSessionId });
  const { usage } = await owner.api.plans.get({ workspaceId });
  expect(usage).toMatchObject({ batches: 1, students: 1, teamMembers: 1, storageBytes: pdf.buffer.length });
  expect(usage.videoMinutes).toBeGreaterThan(0);
});

test.each([
  ['growth', null],
  ['enterprise', { email: 'priority@tuition.example', phone: '+919000000100' }],
])('the priority support contact on %s is %j', async (plan, contact) => {
  const { owner, workspaceId } = await createInstitute(server, { plan });
  expect((await owner.api.plans.get({ workspaceId })).prioritySupport).toEqual(contact);
});

test('a store with no settings verifies nothing', async () => {
  const { owner, workspaceId } = await createInstitute(server);
  const receipt = buildLocalReceipt(workspaceId, 'growth');
  await expect(owner.api.plans.verifyPurchase({ workspaceId, store: 'appStore', receipt })).rejects.toThrow(
    'not sold',
  );
});

describe('a lapsed plan', () => {
  async function createLapsedInstitute() {
    const institute = await createInstitute(server);
    await setPlanAsOperator(institute.workspaceId, 'growth');
    for (const subject of ['Maths', 'Physics', 'Biology', 'Hindi']) await addBatch(institute, { subject });
    const manager = await addMember(institute, 'manager');
    await setPlanAsOperator(institute.workspaceId, 'basic');
    return { ...institute, manager };
  }

  test('keeps its batches and its team', async () => {
    const { manager, workspaceId } = await createLapsedInstitute();
    expect(await manager.api.batches.list({ workspaceId })).toHaveLength(4);
  });

  test('blocks additions past the Basic limits', async () => {
    await expect(addBatch(await createLapsedInstitute())).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  });
});

describe('the set-plan command', () => {
  test('finds a workspace by its owner’s address', async () => {
    const institute = await createInstitute(server);
    await setPlanAsOperator(institute.owner.email.toUpperCase(), 'enterprise');
    expect(await readPlan(institute)).toBe('enterprise');
  });

  test('keeps the plan through its last day in the workspace’s time zone', async () => {
    server.clock.setTime('2037-03-01T00:00:00+05:30');
    const institute = await createInstitute(server);
    await setPlanAsOperator(institute.workspaceId, 'growth', '2037-03-31');
    const plans = [];
    for (const time of ['2037-03-31T23:50:00+05:30', '2037-04-01T00:00:00+05:30']) {
      server.clock.setTime(time);
      await server.runJob('check-subscriptions');
      plans.push(await readPlan(institute));
    }
    expect(plans).toEqual(['growth', 'basic']);
  });

  test('does not take away a plan that was bought', async () => {
    const { owner, workspaceId } = await createInstitute(server);
    await owner.api.plans.verifyPurchase({
      workspaceId,
      store: 'play',
      receipt: buildLocalReceipt(workspaceId, 'growth'),
    });
    expect(await setPlanAsOperator(workspaceId, 'basic')).toContain('is on growth, because');
  });

  test('lists the choices when the owner has several workspaces', async () => {
    const { owner } = await createInstitute(server);
    const { id } = await owner.api.workspaces.create({ name: 'Apex', city: 'Kota' });
    await expect(setPlanAsOperator(owner.email, 'growth')).rejects.toThrow(`${id}  "Apex"`);
  });

  test.each([
    [[], 'Usage'],
    [['asha@example.com', 'gold'], 'Usage'],
    [['asha@example.com', 'growth', '31/03/2037'], 'Usage'],
    [['nobody@example.com', 'growth'], 'No workspace'],
  ])('refuses the arguments %j', async (commandArguments, message) => {
    await expect(setPlanAsOperator(...commandArguments)).rejects.toThrow(message);
  });
});
