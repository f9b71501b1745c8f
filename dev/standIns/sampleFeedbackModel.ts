import type { FeedbackModel } from '../../server/src/ports/FeedbackModel';

const SAMPLE_MARKS_FRACTION = 0.75;

/** Answers without reading the work, and says so. */
export const sampleFeedbackModel: FeedbackModel = {
  async draftFeedback({ task }) {
    return {
      marks: task.maxMarks === null ? null : task.maxMarks * SAMPLE_MARKS_FRACTION,
      feedback: 'Sample suggestion, not from a model: the method is right. Check the last step.',
    };
  },
};
