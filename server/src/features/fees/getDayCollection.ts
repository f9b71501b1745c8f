import type { PageRequest } from '@tuition/core/common';
import type { PaymentMode } from '@tuition/core/fees';
import { sortBy, sumBy } from 'es-toolkit';
import { getCollection, joinUserNames, userCollection } from '../../access';
import { addId, findJoinedPage } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { joinStudentNames } from '../students';
import { ledgerEntryCollection, LISTED_ENTRY_FIELDS } from './store';

interface StaffTotals {
  _id: string | null;
  cashInr: number;
  onlineInr: number;
  reversedIds: string[];
  users: { name: string }[];
}

function buildModeSum(mode: PaymentMode) {
  return { $sum: { $cond: [{ $eq: ['$mode', mode] }, '$amountInr', 0] } };
}

function readStaffTotals(scope: WorkspaceScope, paidOn: string): Promise<StaffTotals[]> {
  return getCollection(scope, ledgerEntryCollection).aggregate<StaffTotals>([
    { $match: { paidOn } },
    {
      $group: {
        _id: '$collectedBy',
        cashInr: buildModeSum('cash'),
        onlineInr: buildModeSum('online'),
        reversedIds: { $addToSet: '$reversedEntryId' },
      },
    },
    { $lookup: { as: 'users', from: userCollection.name, localField: '_id', foreignField: '_id' } },
  ]);
}

export async function getDayCollection(scope: WorkspaceScope, request: PageRequest & { date: string }) {
  const query = {
    filter: { paidOn: request.date },
    sortField: 'recordedAt',
    direction: -1,
    fields: LISTED_ENTRY_FIELDS,
    joins: { students: joinStudentNames('studentId'), users: joinUserNames('recordedBy') },
  } as const;
  const [{ page, joined }, staffTotals] = await Promise.all([
    findJoinedPage(getCollection(scope, ledgerEntryCollection), query, request),
    readStaffTotals(scope, request.date),
  ]);
  const reversedIds = new Set(staffTotals.flatMap((totals) => totals.reversedIds));
  const byStaff = staffTotals.map(({ _id: userId, users, cashInr, onlineInr }) => ({
    userId,
    name: userId && (users[0]?.name ?? ''),
    cashInr,
    onlineInr,
  }));
  return {
    nextCursor: page.nextCursor,
    items: page.items.map((entry) => ({
      ...addId(entry),
      studentName: joined.students.get(entry.studentId)?.name ?? '',
      recordedByName: entry.recordedBy && (joined.users.get(entry.recordedBy)?.name ?? ''),
      isReversed: reversedIds.has(entry._id),
    })),
    cashInr: sumBy(staffTotals, (totals) => totals.cashInr),
    onlineInr: sumBy(staffTotals, (totals) => totals.onlineInr),
    byStaff: sortBy(byStaff, ['name']),
  };
}
