/** Every figure here comes from the monthly rollups, so its cost does not depend on the number of students. */
import { addMonthsToMonth, getMonthOfDate } from '@tuition/core/common';
import { ageBucketSchema, getAgeBucket, type MonthlyRevenue, type Revenue } from '@tuition/core/fees';
import { hasPlanFeature } from '@tuition/core/workspaces';
import { dropWhile, orderBy, range, sumBy } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { requirePlanFeature } from '../workspaces';
import { feeTotalsCollection, type FeeTotalsDocument } from './store';

const HOME_MONTH_COUNT = 6;
const REVENUE_MONTH_COUNT = 12;

/** Reads the sum of all dues, and the totals of the months that Tutor Home shows. */
async function readOverviewTotals(scope: WorkspaceScope) {
  const firstMonth = addMonthsToMonth(getMonthOfDate(scope.today), 1 - HOME_MONTH_COUNT);
  const monthTotals = { month: '$month', dueInr: '$dueInr', collectedInr: '$collectedInr' };
  const [totals] = await getCollection(scope, feeTotalsCollection).aggregate<{
    balanceInr: number;
    months: MonthlyRevenue[];
  }>([
    { $match: { batchId: null } },
    {
      $group: {
        _id: null,
        balanceInr: { $sum: { $subtract: ['$dueInr', '$paidInr'] } },
        months: { $push: { $cond: [{ $gte: ['$month', firstMonth] }, monthTotals, '$$REMOVE'] } },
      },
    },
  ]);
  return totals ?? { balanceInr: 0, months: [] };
}

/** Returns up to `monthCount` months that end with the current one, from the first with any money in it. */
function listRecentMonths(
  scope: WorkspaceScope,
  totals: MonthlyRevenue[],
  monthCount: number,
): MonthlyRevenue[] {
  const months = range(1 - monthCount, 1).map((offset) => {
    const month = addMonthsToMonth(getMonthOfDate(scope.today), offset);
    return totals.find((monthTotals) => monthTotals.month === month) ?? { month, dueInr: 0, collectedInr: 0 };
  });
  return dropWhile(months, ({ dueInr, collectedInr }) => dueInr === 0 && collectedInr === 0);
}

export async function getTotalDuesInr(scope: WorkspaceScope): Promise<number> {
  return (await readOverviewTotals(scope)).balanceInr;
}

/** The fee figures of Tutor Home. `revenueByMonth` is null on a plan without analytics. */
export async function getFeeOverview(scope: WorkspaceScope) {
  const { balanceInr, months } = await readOverviewTotals(scope);
  const hasAnalytics = hasPlanFeature(scope.workspace.plan, 'analytics');
  return {
    feeDuesInr: balanceInr,
    revenueByMonth: hasAnalytics ? listRecentMonths(scope, months, HOME_MONTH_COUNT) : null,
  };
}

function groupDuesByAge(scope: WorkspaceScope, totals: FeeTotalsDocument[]): Revenue['duesByAge'] {
  const balances = totals.flatMap(({ balanceByDueDate = {} }) => Object.entries(balanceByDueDate));
  return ageBucketSchema.options.map((bucket) => ({
    bucket,
    balanceInr: sumBy(balances, ([dueOn, balanceInr]) =>
      getAgeBucket(dueOn, scope.today) === bucket ? balanceInr : 0,
    ),
  }));
}

async function listBatchRevenue(
  scope: WorkspaceScope,
  monthTotals: FeeTotalsDocument[],
): Promise<Revenue['byBatch']> {
  const batchTotals = monthTotals.flatMap(({ batchId, dueInr, paidInr }) =>
    batchId ? [{ batchId, dueInr, paidInr }] : [],
  );
  const workspaceTotals = monthTotals.find(({ batchId }) => batchId === null);
  const otherCharges = {
    batchId: null,
    batchTitle: '',
    dueInr: (workspaceTotals?.dueInr ?? 0) - sumBy(batchTotals, ({ dueInr }) => dueInr),
    paidInr: (workspaceTotals?.paidInr ?? 0) - sumBy(batchTotals, ({ paidInr }) => paidInr),
  };
  const batches = orderBy(await addBatchTitles(scope, batchTotals), ['dueInr'], ['desc']);
  return [...batches, otherCharges].filter(({ dueInr }) => dueInr > 0);
}

export async function getRevenue(
  scope: WorkspaceScope,
  month = getMonthOfDate(scope.today),
): Promise<Revenue> {
  requirePlanFeature(scope, 'analytics');
  const collection = getCollection(scope, feeTotalsCollection);
  const [workspaceTotals, monthTotals] = await Promise.all([
    collection.find({ batchId: null }),
    collection.find({ month }),
  ]);
  return {
    byMonth: listRecentMonths(scope, workspaceTotals, REVENUE_MONTH_COUNT),
    byBatch: await listBatchRevenue(scope, monthTotals),
    duesByAge: groupDuesByAge(scope, workspaceTotals),
  };
}
