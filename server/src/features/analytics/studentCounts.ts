import { addMonthsToMonth, getMonthOfDate } from '@tuition/core/common';
import { range } from 'es-toolkit';
import { getCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { defineTenantCollection, type TenantDocument } from '../../db';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';

const MONTH_COUNT = 12;

/** The last count of active students that was sampled in a month. */
interface StudentCountDocument extends TenantDocument {
  month: string;
  studentCount: number;
}

export const studentCountCollection = defineTenantCollection<StudentCountDocument>('studentCounts', {
  indexes: [{ key: { month: -1 } }],
});

/** Sampling keeps a write off every admission, and misses only the changes of a month's last hour. */
export const sampleStudentCountsJob: Job = {
  name: 'sample-student-counts',
  intervalSeconds: 3_600,
  async run(scope) {
    const month = { $dateToString: { date: scope.now, format: '%Y-%m', timezone: '$timeZone' } };
    await getUnscopedCollection(scope, workspaceCollection).aggregate([
      {
        $project: {
          _id: { $concat: ['$_id', ':', month] },
          workspaceId: 1,
          month,
          studentCount: '$usage.students',
        },
      },
      { $merge: studentCountCollection.name },
    ]);
  },
};

export async function listStudentCounts(scope: WorkspaceScope) {
  const currentMonth = getMonthOfDate(scope.today);
  const storedSamples = await getCollection(scope, studentCountCollection).find(
    { month: { $lt: currentMonth } },
    { sort: { month: -1 }, limit: MONTH_COUNT },
  );
  const samples = [{ month: currentMonth, studentCount: scope.workspace.usage.students }, ...storedSamples];
  return range(1 - MONTH_COUNT, 1).flatMap((monthOffset) => {
    const month = addMonthsToMonth(currentMonth, monthOffset);
    const latestSample = samples.find((sample) => sample.month <= month);
    return latestSample ? [{ month, studentCount: latestSample.studentCount }] : [];
  });
}
