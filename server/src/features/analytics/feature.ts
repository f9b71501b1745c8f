import type { ServerFeature } from '../../feature';
import { discardProgress, markProgressChanged, refreshProgressJob } from './refreshProgress';
import { batchProgressCollection, progressChangeCollection, studentProgressCollection } from './store';
import { sampleStudentCountsJob, studentCountCollection } from './studentCounts';

export const analyticsFeature: ServerFeature = {
  collections: [
    studentCountCollection,
    studentProgressCollection,
    batchProgressCollection,
    progressChangeCollection,
  ],
  jobs: [sampleStudentCountsJob, refreshProgressJob],
  listeners: {
    progressChanged: (scope, { batchIds }) => markProgressChanged(scope, batchIds),
    enrolmentAccessChanged: (scope, { changes }) =>
      markProgressChanged(
        scope,
        changes.map(({ after }) => after.batchId),
      ),
    planChanged: discardProgress,
    timeZoneChanged: discardProgress,
  },
};
