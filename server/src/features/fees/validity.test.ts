import {
  addActiveStudent,
  addBatch,
  createFeeFixture,
  getStoredCollection,
  listNotifications,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { enrolmentCollection } from '../../access';

const server = await startTestServer();
afterAll(() => server.stop());

function getEnrolment({ enrolmentId }) {
  return getStoredCollection(server, enrolmentCollection).findOneOrThrow({ _id: enrolmentId });
}

async function createExpiringFixture(options?) {
  const fixture = await createFeeFixture(server, options);
  await setValidUntil(fixture, fixture.student, '2037-01-31');
  return fixture;
}

/** January is paid, the enrolment expired on 31 January, and today is 10 June. */
async function createLapsedFixture(options?) {
  const fixture = await createExpiringFixture(options);
  await fixture.payFee(1500, { extendsValidity: false });
  await fixture.setDate('2037-06-10');
  await server.runJob('expire-enrolments');
  return fixture;
}

test('₹1,000 then ₹500 extends once, and the next fee extends to 31 March', async () => {
  const { payFee, student } = await createExpiringFixture();
  const dates = [];
  for (const amountInr of [1000, 500, 1500]) {
    await payFee(amountInr);
    dates.push((await getEnrolment(student)).validUntil);
  }
  expect(dates).toEqual(['2037-01-31', '2037-02-28', '2037-03-31']);
});

test('a payment does not extend when staff untick it', async () => {
  const { payFee, student } = await createExpiringFixture();
  await payFee(1500, { extendsValidity: false });
  expect((await getEnrolment(student)).validUntil).toBe('2037-01-31');
});

test('a payment gives no expiry date to an enrolment that has none', async () => {
  const { payFee, student } = await createFeeFixture(server);
  await payFee(1500);
  expect((await getEnrolment(student)).validUntil).toBeNull();
});

test('the fee after a concession buys a month', async () => {
  const { owner, payFee, student, studentParams } = await createExpiringFixture();
  await owner.api.fees.setTerms({ ...studentParams, enrolmentId: student.enrolmentId, concessionInr: 300 });
  await payFee(2400);
  expect((await getEnrolment(student)).validUntil).toBe('2037-03-31');
});

test('money that pays a one-off charge does not extend', async () => {
  const { owner, payFee, student, studentParams } = await createExpiringFixture();
  await owner.api.fees.addCharge({
    ...studentParams,
    title: 'Admission',
    instalments: [{ dueOn: '2037-01-01', amountInr: 1500 }],
  });
  await payFee(1500);
  expect((await getEnrolment(student)).validUntil).toBe('2037-01-31');
});

test('one payment for two batches extends both', async () => {
  const fixture = await createExpiringFixture();
  const science = await addActiveStudent(await addBatch(fixture, { feeMonthlyInr: 1200 }), fixture.student);
  await setValidUntil(fixture, science, '2037-01-31');
  const { extensions } = await fixture.payFee(2 * 2700);
  expect(extensions.map(({ validUntil }) => validUntil)).toEqual(['2037-03-31', '2037-03-31']);
});

test('expired on 31 January, one fee on 10 June makes the student active until 30 June', async () => {
  const { payFee, student } = await createLapsedFixture();
  await payFee(1500);
  expect(await getEnrolment(student)).toMatchObject({ status: 'active', validUntil: '2037-06-30' });
});

test('a renewal pays the current month, and lapsed months are not billed', async () => {
  const { payFee, getStatement } = await createLapsedFixture();
  await payFee(1500);
  expect((await getStatement()).records).toMatchObject([
    { month: '2037-06', balanceInr: 0 },
    { month: '2037-01', balanceInr: 0 },
  ]);
});

test('with the batch full, the payment is kept and the student stays expired', async () => {
  const fixture = await createLapsedFixture({ capacity: 1 });
  await addActiveStudent(fixture, 'Zoya Khan');
  expect((await fixture.payFee(1500)).extensions).toMatchObject([
    { validUntil: '2037-06-30', isActive: false },
  ]);
  expect((await getEnrolment(fixture.student)).status).toBe('expired');
});

test('reversing a renewal expires the student again', async () => {
  const { payFee, reverseEntry, student } = await createLapsedFixture();
  await reverseEntry((await payFee(1500)).id);
  expect(await getEnrolment(student)).toMatchObject({ status: 'expired', validUntil: '2037-01-31' });
});

test('reversing the first of two part payments takes their month back', async () => {
  const { payFee, reverseEntry, student } = await createExpiringFixture();
  const { id } = await payFee(1000);
  await payFee(500);
  await reverseEntry(id);
  expect((await getEnrolment(student)).validUntil).toBe('2037-01-31');
});

test('refunding an advance takes its month back', async () => {
  const { payFee, refundFee, student } = await createExpiringFixture();
  await payFee(3000);
  await refundFee(1500);
  expect((await getEnrolment(student)).validUntil).toBe('2037-02-28');
});

test('reversing a refund restores its month', async () => {
  const { payFee, refundFee, reverseEntry, student } = await createExpiringFixture();
  await payFee(3000);
  await reverseEntry((await refundFee(1500)).id);
  expect((await getEnrolment(student)).validUntil).toBe('2037-03-31');
});

test('a student is reminded once, three days before validity ends', async () => {
  const { setDate, student } = await createExpiringFixture();
  const reminderCounts = [];
  for (const date of ['2037-01-27', '2037-01-28', '2037-01-29']) {
    await setDate(date);
    await server.runJob('remind-of-expiry');
    const notifications = await listNotifications(server, student);
    reminderCounts.push(notifications.filter(({ text }) => text.includes('ends on 31/01/2037')).length);
  }
  expect(reminderCounts).toEqual([0, 1, 1]);
});
