import { buffer as readBuffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { getObjectKey } from '../../server/src/features/files/store';
import type { FileStore } from '../../server/src/ports/FileStore';
import { formatFact, hashBytes } from '../workload/Journal';
import type { StoredData } from './readStoredData';

async function listUploadFacts({ files }: StoredData, fileStore: FileStore): Promise<string[]> {
  const facts = [];
  for (const file of files.filter(({ state }) => state === 'stored')) {
    const body = await fileStore.readObject(getObjectKey(file));
    if (body) facts.push(formatFact('upload', file._id, hashBytes(await readBuffer(body))));
  }
  return facts;
}

/** Describes the stored data in the journal's terms. */
export async function listStoredFacts(data: StoredData, fileStore: FileStore): Promise<string[]> {
  return [
    ...data.students.map(({ _id, userId }) => formatFact('join', userId, _id)),
    ...data.enrolments
      .filter(({ status }) => status === 'active')
      .map(({ studentId }) => formatFact('approval', studentId)),
    ...data.notifications
      .filter(({ message }) => message.key === 'enrolments.approvedNotification')
      .map(({ studentId }) => formatFact('approvalNotification', studentId)),
    ...data.payments.map(({ _id, studentId, amountInr, receiptNumber }) =>
      formatFact('payment', studentId, amountInr, _id, receiptNumber),
    ),
    ...data.files.map(({ _id }) => formatFact('uploadReservation', _id)),
    ...(await listUploadFacts(data, fileStore)),
    ...data.submissions.flatMap(({ _id, version, files, marks }) => [
      ...range(version).map(() => formatFact('submission', _id)),
      ...files.map(({ id }) => formatFact('attachment', _id, id)),
      ...(marks === null ? [] : [formatFact('evaluation', _id, marks)]),
    ]),
    ...data.attempts.flatMap(({ studentId, answers }) => [
      formatFact('testStart', studentId),
      ...Object.entries(answers).map(([index, { value }]) =>
        formatFact('testAnswer', studentId, index, value),
      ),
    ]),
    ...data.attempts
      .filter(({ isMarked }) => isMarked)
      .map(({ studentId, marks }) => formatFact('testSubmission', studentId, marks)),
  ];
}
