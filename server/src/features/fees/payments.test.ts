import { addPendingStudent, createFeeFixture, startTestServer } from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createTwoMonthFixture() {
  const fixture = await createFeeFixture(server);
  await fixture.setDate('2037-02-05');
  await server.runJob('post-dues');
  return fixture;
}

async function getBalancesOldestFirst({ getStatement }) {
  return (await getStatement()).records.map((record) => record.balanceInr).toReversed();
}

describe('payments', () => {
  test('a payment fills the oldest due first', async () => {
    const fixture = await createTwoMonthFixture();
    await fixture.payFee(2000);
    expect(await getBalancesOldestFirst(fixture)).toEqual([0, 1000]);
  });

  test('a picked month is filled before the oldest', async () => {
    const fixture = await createTwoMonthFixture();
    await fixture.payFee(2000, { feeRecordId: (await fixture.getStatement()).records[0].id });
    expect(await getBalancesOldestFirst(fixture)).toEqual([1000, 0]);
  });

  test('an advance pays later months', async () => {
    const fixture = await createFeeFixture(server);
    await fixture.payFee(4000);
    await fixture.setDate('2037-03-01');
    await server.runJob('post-dues');
    expect(await getBalancesOldestFirst(fixture)).toEqual([0, 0, 500]);
  });

  test.each([
    [-500, 'cannot be negative'],
    [0, 'above ₹0'],
    [10.5, 'whole rupees'],
    [1e12, 'cannot be more than'],
    ['ten', 'Enter an amount in rupees'],
  ])('the amount %s is refused and nothing is saved', async (amountInr, expectedMessage) => {
    const { payFee, getStatement } = await createFeeFixture(server);
    await expect(payFee(amountInr)).rejects.toThrow(expectedMessage);
    expect(await getStatement()).toMatchObject({ balanceInr: 1500, entries: [] });
  });

  test('a date in the future is refused', async () => {
    const { payFee } = await createFeeFixture(server);
    await expect(payFee(100, { paidOn: '2037-01-11' })).rejects.toThrow('today or an earlier date');
  });

  test('an applicant cannot pay before approval', async () => {
    const fixture = await createFeeFixture(server);
    const { studentId } = await addPendingStudent(fixture, 'Pooja Shah');
    await expect(fixture.payFee(100, { studentId })).rejects.toThrow('Approve this student first');
  });

  test('receipt numbers restart on 1 April, by the date of the payment', async () => {
    const { payFee, setDate } = await createFeeFixture(server);
    await setDate('2037-04-01');
    const receiptNumbers = [];
    for (const paidOn of ['2037-03-31', '2037-04-01', '2037-03-30']) {
      receiptNumbers.push((await payFee(100, { paidOn })).receiptNumber);
    }
    expect(receiptNumbers).toEqual(['2036-37/0001', '2037-38/0001', '2036-37/0002']);
  });

  test('a student does not receive the notes of staff', async () => {
    const { payFee, student, studentParams } = await createFeeFixture(server);
    await payFee(100, { note: 'Always late' });
    const statement = await student.api.fees.getOwnStatement(studentParams);
    expect(statement.entries).toHaveLength(1);
    expect(JSON.stringify(statement)).not.toContain('Always late');
  });
});

describe('refunds', () => {
  test('a refund pays out credit', async () => {
    const { payFee, refundFee, getStatement } = await createFeeFixture(server);
    await payFee(2000);
    await refundFee(300);
    expect(await getStatement()).toMatchObject({ balanceInr: 0, creditInr: 200 });
  });

  test('a refund above the credit is refused', async () => {
    const { payFee, refundFee } = await createFeeFixture(server);
    await payFee(2000);
    await expect(refundFee(501)).rejects.toThrow('the advance of ₹500');
  });
});

describe('reversals', () => {
  test('a reversal reopens the months that its payment paid', async () => {
    const fixture = await createTwoMonthFixture();
    const { id } = await fixture.payFee(1500);
    await fixture.payFee(1500);
    await fixture.reverseEntry(id);
    expect(await getBalancesOldestFirst(fixture)).toEqual([1500, 0]);
  });

  test('a reversal is its own entry, with who and why', async () => {
    const { payFee, reverseEntry, getStatement } = await createFeeFixture(server);
    await reverseEntry((await payFee(1000)).id);
    expect((await getStatement()).entries).toMatchObject([
      { kind: 'reversal', amountInr: -1000, note: 'Wrong student', recordedByName: 'Asha Verma' },
      { kind: 'payment', amountInr: 1000, isReversed: true },
    ]);
  });

  test('an entry is reversed only once', async () => {
    const { payFee, reverseEntry } = await createFeeFixture(server);
    const { id } = await payFee(1000);
    await reverseEntry(id);
    await expect(reverseEntry(id)).rejects.toThrow('already reversed');
  });

  test('a partly refunded payment is reversed only after its refund', async () => {
    const { payFee, refundFee, reverseEntry, getStatement } = await createFeeFixture(server);
    const payment = await payFee(2000);
    const refund = await refundFee(500);
    await expect(reverseEntry(payment.id)).rejects.toThrow('Reverse the refund first');
    await reverseEntry(refund.id);
    await reverseEntry(payment.id);
    expect(await getStatement()).toMatchObject({ balanceInr: 1500, creditInr: 0 });
  });
});
