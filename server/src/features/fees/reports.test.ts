import {
  addActiveStudent,
  addMember,
  createFeeFixture,
  createNotebookPhoto,
  getStoredCollection,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { readSheet } from 'read-excel-file/node';
import { afterAll, describe, expect, test } from 'vitest';
import { workspaceCollection } from '../../access';

const server = await startTestServer();
afterAll(() => server.stop());

async function exportSheet({ owner, workspaceId }, fields) {
  const { body } = await owner.api.fees.exportSheet({
    workspaceId,
    fromDate: '2037-01-01',
    toDate: '2037-12-31',
    ...fields,
  });
  return Buffer.from(await body.arrayBuffer());
}

describe('lists', () => {
  test('the dues list pages from the longest owing', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.setDate('2037-01-20');
    await addActiveStudent(fixture, 'Aadhya Rao');
    const request = { workspaceId: fixture.workspaceId, limit: 1 };
    const firstPage = await fixture.owner.api.fees.listDues(request);
    const secondPage = await fixture.owner.api.fees.listDues({ ...request, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ owingSince }) => owingSince)).toEqual([
      '2037-01-10',
      '2037-01-20',
    ]);
  });

  test('the dues list is searched by name', async () => {
    const fixture = await createFeeFixture(server);
    await addActiveStudent(fixture, 'Zoya Khan');
    const { items } = await fixture.owner.api.fees.listDues({
      workspaceId: fixture.workspaceId,
      search: 'kha',
    });
    expect(items).toMatchObject([{ studentName: 'Zoya Khan' }]);
  });

  test('a reversal corrects the collection of the day and the staff member that it belongs to', async () => {
    const fixture = await createFeeFixture(server);
    const manager = await addMember(fixture, 'manager');
    const transfer = { ...fixture.studentParams, mode: 'online', paidOn: '2037-01-10' };
    await fixture.payFee(100);
    await manager.api.fees.recordPayment({ ...transfer, amountInr: 200 });
    const mistake = await manager.api.fees.recordPayment({ ...transfer, amountInr: 400 });
    await fixture.setDate('2037-01-12');
    await fixture.reverseEntry(mistake.id);
    const collection = await fixture.owner.api.fees.getDayCollection({
      workspaceId: fixture.workspaceId,
      date: '2037-01-10',
    });
    expect(collection.byStaff).toMatchObject([
      { name: 'Asha Verma', cashInr: 100, onlineInr: 0 },
      { name: 'Manoj Kulkarni', cashInr: 0, onlineInr: 200 },
    ]);
  });
});

describe('revenue', () => {
  test('the Basic plan is refused', async () => {
    const { owner, workspaceId } = await createFeeFixture(server);
    await expect(owner.api.fees.getRevenue({ workspaceId })).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  });

  test('Tutor Home on the Basic plan has dues but no revenue', async () => {
    const { owner, workspaceId } = await createFeeFixture(server);
    expect(await owner.api.home.getTutorHome({ workspaceId })).toMatchObject({
      feeDuesInr: 1500,
      revenueByMonth: null,
    });
  });

  test('dues are grouped by age', async () => {
    const { owner, workspaceId, setDate, payFee } = await createFeeFixture(server, { plan: 'growth' });
    await setDate('2037-04-20');
    await payFee(1000);
    const { duesByAge } = await owner.api.fees.getRevenue({ workspaceId });
    expect(duesByAge.map(({ balanceInr }) => balanceInr)).toEqual([1500, 1500, 1500, 500]);
  });

  test('charges of no batch are listed apart from the batches', async () => {
    const { owner, workspaceId, studentParams, payFee } = await createFeeFixture(server, { plan: 'growth' });
    await owner.api.fees.addCharge({
      ...studentParams,
      title: 'Admission',
      instalments: [{ dueOn: '2037-01-01', amountInr: 400 }],
    });
    await payFee(1000);
    expect((await owner.api.fees.getRevenue({ workspaceId })).byBatch).toMatchObject([
      { batchTitle: 'Class 10 Maths', dueInr: 1500, paidInr: 600 },
      { batchId: null, dueInr: 400, paidInr: 400 },
    ]);
  });
});

describe('export', () => {
  test('a name that starts with = stays text in xlsx', async () => {
    const fixture = await createFeeFixture(server);
    await addActiveStudent(fixture, '=SUM(A1)');
    const rows = await readSheet(await exportSheet(fixture, { sheet: 'dues', format: 'xlsx' }));
    expect(rows).toContainEqual([
      '=SUM(A1)',
      null,
      'Class 10 Maths, January 2037',
      new Date('2037-01-10'),
      1500,
      0,
      1500,
      'Due',
    ]);
  });

  test('a name that starts with = stays text in CSV', async () => {
    const fixture = await createFeeFixture(server);
    await addActiveStudent(fixture, '=SUM(A1)');
    expect(String(await exportSheet(fixture, { sheet: 'dues', format: 'csv' }))).toContain("\n'=SUM(A1),");
  });

  test('a batch charge is exported under its own title', async () => {
    const fixture = await createFeeFixture(server);
    const instalments = [{ dueOn: '2037-01-10', amountInr: 400 }];
    await fixture.owner.api.fees.addBatchCharge({ ...fixture.params, title: 'Books', instalments });
    expect(String(await exportSheet(fixture, { sheet: 'dues', format: 'csv' }))).toContain(
      ',Books,10/01/2037,400,',
    );
  });

  test('only payments within the dates are exported', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.payFee(111, { paidOn: '2036-12-31' });
    await fixture.payFee(222, { paidOn: '2037-01-01' });
    const csv = String(await exportSheet(fixture, { sheet: 'payments', format: 'csv' }));
    expect(csv.trim().split('\n').slice(1)).toEqual([
      'Aarav Mehta,,01/01/2037,Payment,2036-37/0002,222,Cash,,,Asha Verma,10/01/2037',
    ]);
  });
});

describe('receipts', () => {
  test('a receipt carries the logo of the institute', async () => {
    const { owner, workspaceId, studentParams, payFee } = await createFeeFixture(server);
    const logoFileId = await uploadFile(owner, workspaceId, await createNotebookPhoto());
    await getStoredCollection(server, workspaceCollection).updateOne(
      { _id: workspaceId },
      { $set: { logoFileId } },
    );
    const { body } = await owner.api.fees.downloadReceipt({
      ...studentParams,
      paymentId: (await payFee(1000)).id,
    });
    expect(await body.text()).toContain('/Subtype /Image');
  });

  test('a classmate cannot fetch a receipt under their own student id', async () => {
    const fixture = await createFeeFixture(server);
    const classmate = await addActiveStudent(fixture, 'Zoya Khan');
    const { id: paymentId } = await fixture.payFee(1000);
    await expect(
      classmate.api.fees.downloadReceipt({ ...classmate.params, paymentId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
