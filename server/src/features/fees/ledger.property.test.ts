/**
 * Runs random rounds of concurrent, retried operations through two servers, and compares every view of the
 * money with a model that only adds up dues and entries. Set PROPERTY_SEED for other sequences.
 */
import { randomUUID } from 'node:crypto';
import { addDaysToDate, parseRupees } from '@tuition/core/common';
import {
  addActiveStudent,
  createApiClient,
  createFeeFixture,
  DEFAULT_BATCH_FIELDS,
  startTestServer,
} from '@tuition/dev/testing';
import { groupBy, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { getReceiptContent } from './buildReceiptPdf';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const STUDENT_NAMES = ['Aarav Mehta', 'श्रद्धा त्रिपाठी', '=Zoya'];

const server = await startTestServer();
const peer = await server.startPeer();
afterAll(() => server.stop());

function createOperationArbitrary(types) {
  return fc.record({
    type: fc.constantFrom(...types),
    studentIndex: fc.nat(STUDENT_NAMES.length - 1),
    amountInr: fc.oneof(fc.constantFrom(300, 1200, 1500), fc.integer({ min: 1, max: 6_000 })),
    /** Selects a record, an entry or a date, as the type needs. */
    selector: fc.nat(1_000),
    isRetried: fc.boolean(),
    usesPeer: fc.boolean(),
  });
}

const roundArbitrary = fc.record({
  elapsedDays: fc.constantFrom(0, 3, 25, 70),
  runsJobFirst: fc.boolean(),
  // The result of these depends on their order, so they run one at a time.
  sequential: fc.array(
    createOperationArbitrary(['adjust', 'concede', 'changeFee', 'toggleEnrolment', 'refundExactly']),
    { maxLength: 3 },
  ),
  concurrent: fc.array(
    createOperationArbitrary(['pay', 'pay', 'payPickedMonth', 'charge', 'refund', 'reverse']),
    { minLength: 2, maxLength: 6 },
  ),
});

class Model {
  today = '2037-01-10';
  feeInr = 1500;
  dues = [];
  entries = [];

  constructor(readonly students) {
    for (const student of students) this.billCurrentMonth(student);
  }

  findCurrentFee(student) {
    return this.dues.find((due) => due.student === student && due.key === this.today.slice(0, 7));
  }

  billCurrentMonth(student) {
    if (!student.isActive || this.findCurrentFee(student)) return;
    const amountInr = Math.max(0, this.feeInr - student.concessionInr);
    this.dues.push({
      student,
      key: this.today.slice(0, 7),
      date: this.today,
      feeInr: this.feeInr,
      standardInr: amountInr,
      amountInr,
    });
  }

  advanceDays(dayCount) {
    for (let day = 0; day < dayCount; day++) {
      this.today = addDaysToDate(this.today, 1);
      for (const student of this.students) this.billCurrentMonth(student);
    }
  }

  sumDues(predicate) {
    return sumBy(
      this.dues.filter((due) => due.date <= this.today && predicate(due)),
      (due) => due.amountInr,
    );
  }

  sumEntries(predicate) {
    return sumBy(this.entries.filter(predicate), (entry) => entry.amountInr);
  }

  getPosition(student) {
    const isOwn = (item) => item.student === student;
    const [dueInr, paidInr] = [this.sumDues(isOwn), this.sumEntries(isOwn)];
    return { balanceInr: Math.max(0, dueInr - paidInr), creditInr: Math.max(0, paidInr - dueInr) };
  }
}

function getRecordKey(record) {
  return record.kind === 'monthly' ? record.month : record.title;
}

/** Resolves to null when the request is refused with `expectedMessage`. */
function allowRefusal(request, expectedMessage) {
  return request.catch((error) => {
    expect(error.message).toMatch(expectedMessage);
    return null;
  });
}

/** Each sends one operation with `send`, and applies it to the model if the server accepted it. */
const OPERATIONS = {
  async pay({ model, student, send, amountInr, selector }, feeRecordId?) {
    const date = addDaysToDate(model.today, -(selector % 3) * 20);
    const mode = selector % 2 === 0 ? 'cash' : 'online';
    const { id, receiptNumber } = await send('fees', 'recordPayment', {
      amountInr,
      mode,
      paidOn: date,
      feeRecordId,
    });
    model.entries.push({ id, student, date, mode, amountInr, receiptNumber });
  },

  async payPickedMonth(operation) {
    const records = (await operation.getRecords()).filter((record) => record.isPosted);
    await OPERATIONS.pay(operation, records[operation.selector % records.length].id);
  },

  async charge({ model, student, send, amountInr, selector }) {
    const [key, date] = [randomUUID(), addDaysToDate(model.today, (selector % 90) - 30)];
    await send('fees', 'addCharge', { title: key, instalments: [{ amountInr, dueOn: date }] });
    model.dues.push({ student, key, date, amountInr });
  },

  async refund({ model, student, send, amountInr }) {
    const refund = await allowRefusal(
      send('fees', 'recordRefund', { amountInr, mode: 'cash', paidOn: model.today }),
      /You can refund/,
    );
    if (refund)
      model.entries.push({ id: refund.id, student, date: model.today, mode: 'cash', amountInr: -amountInr });
    return refund !== null;
  },

  async refundExactly(operation) {
    const { creditInr } = operation.model.getPosition(operation.student);
    expect(await OPERATIONS.refund({ ...operation, amountInr: creditInr + 1 })).toBe(false);
    if (creditInr > 0) expect(await OPERATIONS.refund({ ...operation, amountInr: creditInr })).toBe(true);
  },

  async reverse({ model, student, send, selector }) {
    const entries = model.entries.filter((entry) => entry.student === student && entry.id);
    const entry = entries[selector % entries.length];
    if (!entry) return;
    const request = send('fees', 'reverseEntry', { entryId: entry.id, reason: 'Mistake' });
    if (!(await allowRefusal(request, /already reversed|Reverse the refund first/))) return;
    expect(entry.isReversed).toBeUndefined();
    entry.isReversed = true;
    model.entries.push({ student, date: entry.date, mode: entry.mode, amountInr: -entry.amountInr });
  },

  async adjust({ model, student, send, getRecords, amountInr, selector }) {
    const records = await getRecords();
    const record = records[selector % records.length];
    const dueInr = selector % 3 === 0 ? 0 : amountInr;
    await send('fees', 'adjustRecord', { feeRecordId: record.id, dueInr });
    model.dues.find((due) => due.student === student && due.key === getRecordKey(record)).amountInr = dueInr;
  },

  async concede({ model, student, send, amountInr }) {
    student.concessionInr = Math.min(amountInr, model.feeInr);
    await send('fees', 'setTerms', { concessionInr: student.concessionInr });
    const due = model.findCurrentFee(student);
    if (!due || due.amountInr !== due.standardInr) return;
    due.standardInr = Math.max(0, due.feeInr - student.concessionInr);
    due.amountInr = due.standardInr;
  },

  async changeFee({ model, send, amountInr }) {
    await send('batches', 'update', { ...DEFAULT_BATCH_FIELDS, feeMonthlyInr: amountInr });
    model.feeInr = amountInr;
  },

  async toggleEnrolment({ model, student, send }) {
    await send('enrolments', student.isActive ? 'remove' : 'approve', {});
    student.isActive = !student.isActive;
    model.billCurrentMonth(student);
  },
};

function runOperation({ owner }, model, operation) {
  const student = model.students[operation.studentIndex];
  const urls = operation.usesPeer ? [peer.url, server.url] : [server.url, peer.url];

  /** A retried request is sent to both servers at once, with one idempotency key. */
  async function send(resource, action, fields) {
    const input = { ...student.params, enrolmentId: student.enrolmentId, ...fields };
    const options = { context: { idempotencyKey: randomUUID() } };
    const results = await Promise.allSettled(
      urls
        .slice(0, operation.isRetried ? 2 : 1)
        .map((url) => createApiClient(url, owner.token)[resource][action](input, options)),
    );
    const accepted = results.filter((result) => result.status === 'fulfilled');
    if (accepted.length === 0) throw results[0].reason;
    expect(accepted.at(-1).value).toEqual(accepted[0].value);
    return accepted[0].value;
  }

  const getRecords = async () => (await owner.api.fees.getStatement(student.params)).records;
  return OPERATIONS[operation.type]({ ...operation, model, student, send, getRecords });
}

async function checkStatements({ owner }, model) {
  for (const student of model.students) {
    const statement = await owner.api.fees.getStatement(student.params);
    const dues = model.dues.filter((due) => due.student === student);
    const paidInr = model.sumEntries((entry) => entry.student === student);
    expect(statement).toMatchObject(model.getPosition(student));
    expect(statement.records.map((record) => [getRecordKey(record), record.dueInr]).toSorted()).toEqual(
      dues.map((due) => [due.key, due.amountInr]).toSorted(),
    );
    expect(sumBy(statement.entries, (entry) => entry.amountInr)).toBe(paidInr);
    expect(sumBy(statement.records, (record) => record.paidInr) + statement.creditInr).toBe(paidInr);
  }
}

async function checkTotals({ owner: { api }, workspaceId }, model) {
  const balances = model.students
    .map((student) => [student.name, model.getPosition(student).balanceInr])
    .filter(([, balanceInr]) => balanceInr > 0);
  const totalInr = sumBy(balances, ([, balanceInr]) => balanceInr);
  const dues = await api.fees.listDues({ workspaceId });
  const home = await api.home.getTutorHome({ workspaceId });
  const revenue = await api.fees.getRevenue({ workspaceId });
  const collection = await api.fees.getDayCollection({ workspaceId, date: model.today });

  expect(dues.items.map((item) => [item.studentName, item.balanceInr]).toSorted()).toEqual(
    balances.toSorted(),
  );
  expect([dues.totalInr, home.feeDuesInr, sumBy(revenue.duesByAge, (bucket) => bucket.balanceInr)]).toEqual([
    totalInr,
    totalInr,
    totalInr,
  ]);
  for (const { month, dueInr, collectedInr } of [...home.revenueByMonth, ...revenue.byMonth]) {
    const isInMonth = (item) => item.date.startsWith(month);
    expect([dueInr, collectedInr]).toEqual([model.sumDues(isInMonth), model.sumEntries(isInMonth)]);
  }
  for (const mode of ['cash', 'online']) {
    expect(collection[`${mode}Inr`]).toBe(
      model.sumEntries((entry) => entry.date === model.today && entry.mode === mode),
    );
  }
}

async function checkExports({ owner, workspaceId }, model) {
  async function sumColumnByStudent(sheet, columnName) {
    const { body } = await owner.api.fees.exportSheet({
      workspaceId,
      sheet,
      format: 'xlsx',
      fromDate: '2030-01-01',
      toDate: '2050-01-01',
    });
    const [header, ...rows] = await readSheet(Buffer.from(await body.arrayBuffer()));
    return STUDENT_NAMES.map((name) =>
      sumBy(rows, (row) => (row[0] === name ? row[header.indexOf(columnName)] : 0)),
    );
  }
  expect(await sumColumnByStudent('dues', 'Balance')).toEqual(
    model.students.map((student) => model.getPosition(student).balanceInr),
  );
  expect(await sumColumnByStudent('payments', 'Amount')).toEqual(
    model.students.map((student) => model.sumEntries((entry) => entry.student === student)),
  );
}

async function checkReceipts({ workspaceId }, model) {
  const scope = await loadWorkspaceScope(createScope(server.runtime, 60_000), workspaceId);
  const payments = model.entries.filter((entry) => entry.receiptNumber);
  for (const { id, student, amountInr, isReversed = false } of payments) {
    const { blocks } = await getReceiptContent(scope, { studentId: student.studentId, paymentId: id });
    const { rows, totalRow } = blocks.find((block) => block.type === 'table');
    expect([sumBy(rows, ([, amount]) => parseRupees(amount)), parseRupees(totalRow[1])]).toEqual([
      amountInr,
      amountInr,
    ]);
    expect(blocks.some((block) => block.text?.startsWith('CANCELLED'))).toBe(isReversed);
  }
  const getStartYear = ({ date }) => Number(date.slice(0, 4)) - (Number(date.slice(5, 7)) < 4 ? 1 : 0);
  for (const [startYear, yearPayments] of Object.entries(groupBy(payments, getStartYear))) {
    const numbers = yearPayments.map(({ receiptNumber }) => receiptNumber).toSorted();
    expect(numbers.map((number) => [number.slice(0, 4), Number(number.slice(8))])).toEqual(
      range(yearPayments.length).map((index) => [startYear, index + 1]),
    );
  }
}

test(
  'statement, dues list, dashboard, export and receipts agree with the model',
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(roundArbitrary, { minLength: 4, maxLength: 7 }),
      async (rounds) => {
        const fixture = await createFeeFixture(server, { plan: 'growth' });
        const classmates = await Promise.all(
          STUDENT_NAMES.slice(1).map((name) => addActiveStudent(fixture, name)),
        );
        const model = new Model(
          [fixture.student, ...classmates].map((student) => ({
            ...student,
            isActive: true,
            concessionInr: 0,
          })),
        );

        for (const { elapsedDays, runsJobFirst, sequential, concurrent } of rounds) {
          model.advanceDays(elapsedDays);
          await fixture.setDate(model.today);
          if (runsJobFirst) await server.runJob('post-dues');
          for (const operation of sequential) await runOperation(fixture, model, operation);
          await Promise.all([
            ...concurrent.map((operation) => runOperation(fixture, model, operation)),
            server.runJob('post-dues'),
          ]);
          await checkStatements(fixture, model);
          await checkTotals(fixture, model);
        }
        await checkExports(fixture, model);
        await checkReceipts(fixture, model);
      },
    );
    // Shrinking is off: each attempt takes seconds, and a race need not recur.
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true, unbiased: true });
  },
);
