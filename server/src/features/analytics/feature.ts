import type { ServerFeature } from '../../feature';
import { refreshProgressJob } from './refreshProgress';
import { studentProgressCollection } from './store';
import { sampleStudentCountsJob, studentCountCollection } from './studentCounts';

export const analyticsFeature: ServerFeature = {
  collections: [studentCountCollection, studentProgressCollection],
  jobs: [sampleStudentCountsJob, refreshProgressJob],
};
