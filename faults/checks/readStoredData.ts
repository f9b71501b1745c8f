import { getStoredCollection } from '../../dev/support/classroom';
import type { RunningServer } from '../../dev/support/users';
import { enrolmentCollection, memberCollection, workspaceCollection } from '../../server/src/access';
import type { BaseDocument, CollectionDefinition } from '../../server/src/db';
import { studentProgressCollection } from '../../server/src/features/analytics/store';
import { batchCollection } from '../../server/src/features/batches/store';
import { submissionCollection } from '../../server/src/features/classwork/store';
import { attemptCollection } from '../../server/src/features/exams/store';
import {
  feeAccountCollection,
  feeRecordCollection,
  feeTotalsCollection,
  ledgerEntryCollection,
  receiptCounterCollection,
} from '../../server/src/features/fees/store';
import { fileCollection } from '../../server/src/features/files/store';
import { notificationCollection } from '../../server/src/features/notifications/store';
import { studentCollection } from '../../server/src/features/students/store';

export type StoredData = Awaited<ReturnType<typeof readStoredData>>;

export async function readStoredData(server: RunningServer) {
  const readAll = <Stored extends BaseDocument>(definition: CollectionDefinition<Stored>) =>
    getStoredCollection(server, definition).find({});
  return {
    workspaces: await readAll(workspaceCollection),
    members: await readAll(memberCollection),
    batches: await readAll(batchCollection),
    students: await readAll(studentCollection),
    enrolments: await readAll(enrolmentCollection),
    notifications: await readAll(notificationCollection),
    files: await readAll(fileCollection),
    submissions: await readAll(submissionCollection),
    attempts: await readAll(attemptCollection),
    studentProgress: await readAll(studentProgressCollection),
    payments: await readAll(ledgerEntryCollection),
    feeRecords: await readAll(feeRecordCollection),
    feeAccounts: await readAll(feeAccountCollection),
    feeTotals: await readAll(feeTotalsCollection),
    receiptCounters: await readAll(receiptCounterCollection),
  };
}
