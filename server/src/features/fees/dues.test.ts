import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createFeeFixture,
  DEFAULT_BATCH_FIELDS,
  listNotifications,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { addOpeningBalances, setOwnMonthlyFees } from '.';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { runTransaction } from '../../writes';

const server = await startTestServer();
afterAll(() => server.stop());

async function getDuesByMonth({ getStatement }) {
  return (await getStatement()).records.map(({ month, dueInr }) => [month, dueInr]).toReversed();
}

async function postDuesOn({ setDate }, date) {
  await setDate(date);
  await server.runJob('post-dues');
}

function setConcession({ owner, studentParams, student }, concessionInr) {
  return owner.api.fees.setTerms({ ...studentParams, enrolmentId: student.enrolmentId, concessionInr });
}

async function adjustLatestRecord({ owner, studentParams, getStatement }, dueInr) {
  const [record] = (await getStatement()).records;
  await owner.api.fees.adjustRecord({ ...studentParams, feeRecordId: record.id, dueInr, reason: 'Unwell' });
}

async function runInWorkspace({ workspaceId }, operation) {
  return runTransaction(await loadWorkspaceScope(createScope(server.runtime), workspaceId), operation);
}

describe('monthly dues', () => {
  test('months that passed while the server was down are billed once each', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.setDate('2037-03-02');
    await Promise.all([server.runJob('post-dues'), server.runJob('post-dues')]);
    expect(await getDuesByMonth(fixture)).toEqual([
      ['2037-01', 1500],
      ['2037-02', 1500],
      ['2037-03', 1500],
    ]);
  });

  test.each([
    ['2037-01-31T23:50:00+05:30', 1500],
    ['2037-02-01T00:01:00+05:30', 3000],
  ])('a month starts in the workspace time zone: at %s the balance is %i', async (instant, expected) => {
    const { getStatement } = await createFeeFixture(server);
    server.clock.setTime(instant);
    await server.runJob('post-dues');
    expect((await getStatement()).balanceInr).toBe(expected);
  });

  test.each([
    ['2037-01-31', 1500],
    ['2037-02-01', 3000],
  ])('a month needs one active day: validity until %s bills %i', async (validUntil, expected) => {
    const fixture = await createFeeFixture(server);
    await setValidUntil(fixture, fixture.student, validUntil);
    await postDuesOn(fixture, '2037-04-05');
    await server.runJob('expire-enrolments');
    expect((await fixture.getStatement()).balanceInr).toBe(expected);
  });

  test('a removed student keeps what is owed and is billed no further', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.owner.api.enrolments.remove({
      workspaceId: fixture.workspaceId,
      enrolmentId: fixture.student.enrolmentId,
    });
    await postDuesOn(fixture, '2037-03-02');
    expect(await getDuesByMonth(fixture)).toEqual([['2037-01', 1500]]);
  });

  test('a student who returns in the same month is not billed again', async () => {
    const { owner, workspaceId, student, getStatement } = await createFeeFixture(server);
    await owner.api.enrolments.remove({ workspaceId, enrolmentId: student.enrolmentId });
    await owner.api.enrolments.approve({ workspaceId, enrolmentId: student.enrolmentId });
    expect((await getStatement()).balanceInr).toBe(1500);
  });

  test('a changed fee applies from next month, even before the job has billed this one', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.setDate('2037-02-01');
    await fixture.owner.api.batches.update({
      ...fixture.params,
      ...DEFAULT_BATCH_FIELDS,
      feeMonthlyInr: 1800,
    });
    await postDuesOn(fixture, '2037-03-01');
    expect(await getDuesByMonth(fixture)).toEqual([
      ['2037-01', 1500],
      ['2037-02', 1500],
      ['2037-03', 1800],
    ]);
  });

  test('a move bills the month once and keeps the concession', async () => {
    const fixture = await createFeeFixture(server);
    const target = await addBatch(fixture, { feeMonthlyInr: 2000 });
    await setConcession(fixture, 300);
    await fixture.owner.api.enrolments.move({
      workspaceId: fixture.workspaceId,
      enrolmentId: fixture.student.enrolmentId,
      targetBatchId: target.batchId,
    });
    await postDuesOn(fixture, '2037-02-01');
    expect(await getDuesByMonth(fixture)).toEqual([
      ['2037-01', 1200],
      ['2037-02', 1700],
    ]);
  });

  test('the student is notified once of each fee that falls due', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.payFee(2000);
    await postDuesOn(fixture, '2037-02-01');
    await server.runJob('post-dues');
    const notifications = await listNotifications(server, fixture.student);
    expect(notifications.filter(({ kind }) => kind === 'fees').map(({ text }) => text)).toEqual([
      'A fee of ₹1,000 is due.',
      'A fee of ₹1,500 is due.',
    ]);
  });
});

describe('concessions and adjustments', () => {
  test('₹1,500 less ₹300 is ₹1,200, next month too', async () => {
    const fixture = await createFeeFixture(server);
    await setConcession(fixture, 300);
    await postDuesOn(fixture, '2037-02-01');
    expect(await getDuesByMonth(fixture)).toEqual([
      ['2037-01', 1200],
      ['2037-02', 1200],
    ]);
  });

  test('a concession above the fee is refused', async () => {
    await expect(setConcession(await createFeeFixture(server), 1501)).rejects.toThrow(
      'more than the fee of ₹1,500',
    );
  });

  test('a concession leaves a waived month waived', async () => {
    const fixture = await createFeeFixture(server);
    await adjustLatestRecord(fixture, 0);
    await setConcession(fixture, 300);
    expect((await fixture.getStatement()).balanceInr).toBe(0);
  });

  test('a waiver records who, when and why', async () => {
    const fixture = await createFeeFixture(server);
    await adjustLatestRecord(fixture, 0);
    expect((await fixture.getStatement()).records[0].adjustments).toEqual([
      {
        fromInr: 1500,
        toInr: 0,
        reason: 'Unwell',
        byName: 'Asha Verma',
        at: expect.stringMatching(/^2037-01-10/),
      },
    ]);
  });

  test('reducing a paid month turns the difference into credit', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.payFee(1500);
    await adjustLatestRecord(fixture, 900);
    expect(await fixture.getStatement()).toMatchObject({ balanceInr: 0, creditInr: 600 });
  });
});

describe('charges', () => {
  test('each instalment of a ₹1,20,000 course is owed from its date', async () => {
    const fixture = await createFeeFixture(server, { feeMonthlyInr: 0 });
    const instalments = ['2037-01-10', '2037-03-15', '2037-06-15'].map((dueOn) => ({
      dueOn,
      amountInr: '40,000',
    }));
    await fixture.owner.api.fees.addCharge({ ...fixture.studentParams, title: 'JEE course', instalments });
    const balances = [];
    for (const date of ['2037-03-14', '2037-03-15', '2037-07-01']) {
      await postDuesOn(fixture, date);
      balances.push((await fixture.getStatement()).balanceInr);
    }
    expect(balances).toEqual([40_000, 80_000, 120_000]);
  });

  test('a batch charge reaches only the active students', async () => {
    const fixture = await createFeeFixture(server, { feeMonthlyInr: 0 });
    await addActiveStudent(fixture, 'Zoya Khan');
    await addPendingStudent(fixture, 'Pooja Shah');
    const { api } = fixture.owner;
    await api.fees.addBatchCharge({
      ...fixture.params,
      title: 'Books',
      instalments: [{ dueOn: '2037-01-10', amountInr: 400 }],
    });
    expect((await api.fees.listDues({ workspaceId: fixture.workspaceId })).items).toMatchObject([
      { studentName: 'Aarav Mehta', balanceInr: 400 },
      { studentName: 'Zoya Khan', balanceInr: 400 },
    ]);
  });

  test('a student of another workspace answers 404', async () => {
    const { owner, workspaceId } = await createFeeFixture(server);
    const { studentId } = (await createFeeFixture(server)).student;
    const charge = { title: 'Books', instalments: [{ dueOn: '2037-01-10', amountInr: 400 }] };
    await expect(owner.api.fees.addCharge({ workspaceId, studentId, ...charge })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('imported students', () => {
  test('an opening balance is added once', async () => {
    const fixture = await createFeeFixture(server);
    const balances = [{ studentId: fixture.student.studentId, amountInr: 700 }];
    await runInWorkspace(fixture, (scope) => addOpeningBalances(scope, balances));
    await fixture.payFee(700);
    await runInWorkspace(fixture, (scope) => addOpeningBalances(scope, balances));
    expect((await fixture.getStatement()).records).toMatchObject([
      { kind: 'monthly', balanceInr: 1500 },
      { kind: 'opening', balanceInr: 0 },
    ]);
  });

  test('an own fee that is set before activation applies to the first month', async () => {
    const fixture = await createFeeFixture(server);
    const { studentId, enrolmentId, params } = await addPendingStudent(fixture, 'Zoya Khan');
    await runInWorkspace(fixture, (scope) =>
      setOwnMonthlyFees(scope, [{ enrolment: { _id: enrolmentId, studentId }, feeInr: 900 }]),
    );
    await fixture.owner.api.enrolments.approve({ workspaceId: fixture.workspaceId, enrolmentId });
    expect((await fixture.owner.api.fees.getStatement(params)).balanceInr).toBe(900);
  });
});
