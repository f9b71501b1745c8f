import type { PageRequest } from '@tuition/core/common';
import type { PaymentMode } from '@tuition/core/fees';
import { sortBy, sumBy } from 'es-toolkit';
import { getCollection, getUserNames } from '../../access';
import { addId, findPage } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { addStudentNames } from '../students';
import { ledgerEntryCollection } from './store';

interface StaffTotals {
  _id: string | null;
  cashInr: number;
  onlineInr: number;
  reversedIds: string[];
}

function buildModeSum(mode: PaymentMode) {
  return { $sum: { $cond: [{ $eq: ['$mode', mode] }, '$amountInr', 0] } };
}

export async function getDayCollection(scope: WorkspaceScope, request: PageRequest & { date: string }) {
  const entries = getCollection(scope, ledgerEntryCollection);
  const filter = { paidOn: request.date };
  const [page, staffTotals] = await Promise.all([
    findPage(entries, { filter, sortField: 'recordedAt', direction: -1 }, request),
    entries.aggregate<StaffTotals>([
      { $match: filter },
      {
        $group: {
          _id: '$collectedBy',
          cashInr: buildModeSum('cash'),
          onlineInr: buildModeSum('online'),
          reversedIds: { $addToSet: '$reversedEntryId' },
        },
      },
    ]),
  ]);
  const [items, namesByUserId] = await Promise.all([
    addStudentNames(scope, page.items),
    getUserNames(scope, [
      ...staffTotals.map(({ _id }) => _id),
      ...page.items.map((entry) => entry.recordedBy),
    ]),
  ]);
  const getName = (userId: string | null) => userId && (namesByUserId.get(userId) ?? '');
  const reversedIds = new Set(staffTotals.flatMap((totals) => totals.reversedIds));
  const byStaff = staffTotals.map((totals) => ({ ...totals, userId: totals._id, name: getName(totals._id) }));
  return {
    nextCursor: page.nextCursor,
    items: items.map((entry) => ({
      ...addId(entry),
      recordedByName: getName(entry.recordedBy),
      isReversed: reversedIds.has(entry._id),
    })),
    cashInr: sumBy(staffTotals, (totals) => totals.cashInr),
    onlineInr: sumBy(staffTotals, (totals) => totals.onlineInr),
    byStaff: sortBy(byStaff, ['name']),
  };
}
