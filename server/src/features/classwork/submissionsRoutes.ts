import { getCollection } from '../../access';
import { createId } from '../../db';
import { staffApi, studentApi } from '../../http';
import { publishChange } from '../../realtime';
import { evaluateSubmission, setLatenessExcused } from './evaluateSubmission';
import { getSubmissionForEvaluation } from './getSubmission';
import { listRoster } from './listRoster';
import { countPendingByContent, listPendingSubmissions } from './pendingSubmissions';
import { sendManualReminder } from './reminders';
import { savedCommentsCollection } from './store';
import { submitWork } from './submitWork';
import { suggestFeedback } from './suggestFeedback';

export const submissionsRoutes = {
  list: staffApi.submissions.list.handler(({ context, input }) => listRoster(context, input)),

  listPending: staffApi.submissions.listPending.handler(({ context, input }) =>
    listPendingSubmissions(context, input),
  ),

  countPending: staffApi.submissions.countPending.handler(async ({ context, input }) => ({
    countsByContentId: await countPendingByContent(context, input.batchId),
  })),

  get: staffApi.submissions.get.handler(({ context, input }) => getSubmissionForEvaluation(context, input)),

  evaluate: staffApi.submissions.evaluate.handler(({ context, input }) => evaluateSubmission(context, input)),

  setExcused: staffApi.submissions.setExcused.handler(({ context, input }) =>
    setLatenessExcused(context, input),
  ),

  suggest: staffApi.submissions.suggest.handler(({ context, input }) => suggestFeedback(context, input)),

  remind: staffApi.submissions.remind.handler(({ context, input }) => sendManualReminder(context, input)),

  getComments: staffApi.submissions.getComments.handler(async ({ context }) => {
    const saved = await getCollection(context, savedCommentsCollection).findOne({ userId: context.userId });
    return { comments: saved?.comments ?? null };
  }),

  setComments: staffApi.submissions.setComments.handler(async ({ context, input }) => {
    await getCollection(context, savedCommentsCollection).updateOne(
      { userId: context.userId },
      { $set: { comments: [...new Set(input.comments)] }, $setOnInsert: { _id: createId() } },
      { upsert: true },
    );
    publishChange(context, [`user:${context.userId}`], ['submissions']);
  }),

  submit: studentApi.submissions.submit.handler(async ({ context, input }) => ({
    id: await submitWork(context, input),
  })),
};
