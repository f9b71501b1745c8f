import { addDaysToDate, getDateInZone } from '@tuition/core/common';
import { enrolmentCollection, getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { queueNotifications, type NotificationRequest } from '../notifications';
import type { Ledger } from './ledger/Ledger';
import { readLedgers } from './ledger/readLedgers';
import { saveLedgers } from './ledger/saveLedgers';
import { RENEWAL_NOTICE_DAYS } from './validity';

async function remindExpiringStudents(scope: WorkspaceScope): Promise<void> {
  const expiring = await getCollection(scope, enrolmentCollection).find(
    {
      status: 'active',
      validUntil: { $gte: scope.today, $lte: addDaysToDate(scope.today, RENEWAL_NOTICE_DAYS) },
    },
    { fields: ['studentId'] },
  );
  const expiringIds = new Set(expiring.map((enrolment) => enrolment._id));
  const studentIds = expiring.map((enrolment) => enrolment.studentId);

  const changedLedgers = new Set<Ledger>();
  const notifications: NotificationRequest[] = [];
  for (const ledger of await readLedgers(scope, studentIds)) {
    for (const { _id, studentId, batchTitle, validUntil, terms } of ledger.enrolments) {
      if (!expiringIds.has(_id) || !validUntil || terms.remindedValidUntil === validUntil) continue;
      terms.remindedValidUntil = validUntil;
      changedLedgers.add(ledger);
      notifications.push({
        kind: 'fees',
        audience: { type: 'students', studentIds: [studentId] },
        message: {
          key: 'fees.notifications.validityEnding',
          params: { batch: batchTitle, date: validUntil },
        },
        path: '/fees',
      });
    }
  }
  await saveLedgers(scope, [...changedLedgers]);
  await queueNotifications(scope, notifications);
}

export const remindOfExpiryJob: Job = {
  name: 'remind-of-expiry',
  intervalSeconds: 3_600,
  async run(scope) {
    // Every time zone's date is within a day of the UTC date.
    const utcDate = getDateInZone(scope.now, 'UTC');
    const validUntil = {
      $gte: addDaysToDate(utcDate, -1),
      $lte: addDaysToDate(utcDate, RENEWAL_NOTICE_DAYS + 1),
    };
    const candidates = await getUnscopedCollection(scope, enrolmentCollection).find(
      { status: 'active', validUntil },
      { fields: ['workspaceId'] },
    );
    await runInEachWorkspace(
      scope.runtime,
      candidates.map((enrolment) => enrolment.workspaceId),
      (workspaceScope) => runSerialTransaction(workspaceScope, remindExpiringStudents),
    );
  },
};
