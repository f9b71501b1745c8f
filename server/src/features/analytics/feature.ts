import type { ServerFeature } from '../../feature';
import { sampleStudentCountsJob, studentCountCollection } from './studentCounts';

export const analyticsFeature: ServerFeature = {
  collections: [studentCountCollection],
  jobs: [sampleStudentCountsJob],
};
