import { getCollection } from '../../access';
import { addId, findPage } from '../../db';
import { staffApi, studentApi } from '../../http';
import { addStudentNames, getStudentName } from '../students';
import { evaluateSubmission } from './evaluateSubmission';
import { getContent } from './getContent';
import { SUBMISSION_SUMMARY_FIELDS, submissionCollection } from './store';
import { submitWork } from './submitWork';

export const submissionsRoutes = {
  list: staffApi.submissions.list.handler(async ({ context, input }) => {
    const filter = { batchId: input.batchId, contentId: input.contentId };
    const page = await findPage(
      getCollection(context, submissionCollection),
      { filter, sortField: 'submittedAt', direction: 1, fields: SUBMISSION_SUMMARY_FIELDS },
      input,
    );
    return { ...page, items: await addStudentNames(context, page.items.map(addId)) };
  }),

  get: staffApi.submissions.get.handler(async ({ context, input }) => {
    const [content, submission] = await Promise.all([
      getContent(context, input),
      getCollection(context, submissionCollection).findOneOrThrow({
        _id: input.submissionId,
        contentId: input.contentId,
      }),
    ]);
    const studentName = await getStudentName(context, submission.studentId);
    return { ...addId(submission), studentName, contentTitle: content.title, maxMarks: content.maxMarks };
  }),

  evaluate: staffApi.submissions.evaluate.handler(({ context, input }) => evaluateSubmission(context, input)),

  submit: studentApi.submissions.submit.handler(async ({ context, input }) => ({
    id: await submitWork(context, input),
  })),
};
