import { Readable } from 'node:stream';
import { startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createCourse, Workload } from '../workload/Workload';
import { findDataViolations } from './findDataViolations';

const server = await startTestServer();
afterAll(() => server.stop());
const workload = new Workload([server.url]);
await workload.playStudent(await createCourse(server));
await server.runJob('fan-out-notifications');
await server.runJob('mark-finished-attempts');

/** Returns the collection, and restores its documents when the test finishes. */
async function openCollection(name: string) {
  const collection = server.runtime.database.collection(name);
  const documents = await collection.find().toArray();
  onTestFinished(async () => {
    await collection.deleteMany({});
    await collection.insertMany(documents);
  });
  return collection;
}

async function getReport() {
  return (await findDataViolations(server, workload.journal)).join('\n');
}

test('intact data has no violation', async () => {
  expect(await getReport()).toBe('');
});

test('a deleted payment is reported as lost', async () => {
  await (await openCollection('payments')).deleteOne({});
  expect(await getReport()).toContain('Lost: payment');
});

test('a copied payment is reported as doubled', async () => {
  const payments = await openCollection('payments');
  await payments.insertOne({ ...(await payments.findOne()), _id: 'copy' });
  expect(await getReport()).toContain('Doubled: payment');
});

test('a copied notification is reported as doubled', async () => {
  const notifications = await openCollection('notifications');
  const notification = await notifications.findOne({ 'message.key': 'enrolments.approvedNotification' });
  await notifications.insertOne({ ...notification, _id: 'copy' });
  expect(await getReport()).toContain('Doubled: approvalNotification');
});

test('a truncated file is reported as lost', async () => {
  const spy = vi
    .spyOn(server.standIns.fileStore, 'readObject')
    .mockImplementation(async () => Readable.from(Buffer.from('%PDF')));
  onTestFinished(() => spy.mockRestore());
  expect(await getReport()).toContain('Lost: upload');
});

test('a missing rollup is reported', async () => {
  await (await openCollection('feeTotals')).deleteMany({});
  expect(await getReport()).toContain('collectedInr is 0');
});

test.each([
  ['Lost: approval', 'enrolments', { $set: { status: 'pending' } }],
  ['Lost: testAnswer', 'examAttempts', { $unset: { 'answers.1': true } }],
  ['Lost: submission', 'submissions', { $min: { version: 1 } }],
  ['Doubled: submission', 'submissions', { $mul: { version: 2 } }],
  ['Wrong total: batch', 'batches', { $inc: { activeCount: 1 } }],
  ['Wrong total: workspace', 'workspaces', { $inc: { 'usage.storageBytes': 1 } }],
  ['Wrong total: studentProgress', 'studentProgress', { $inc: { 'figures.marks': 1 } }],
  ['Wrong total: feeAccount', 'feeAccounts', { $inc: { balanceInr: 1 } }],
  ['Wrong total: feeTotals', 'feeTotals', { $inc: { paidInr: 1 } }],
])('"%s" is reported after a change to %s', async (expectedText, collectionName, update) => {
  await (await openCollection(collectionName)).updateMany({}, update);
  expect(await getReport()).toContain(expectedText);
});
