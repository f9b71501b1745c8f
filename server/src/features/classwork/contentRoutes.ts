import type { PageRequest } from '@tuition/core/common';
import { getCollection } from '../../access';
import { addId, findPage, mapPage } from '../../db';
import { staffApi, studentApi } from '../../http';
import type { WorkspaceScope } from '../../scope';
import { getContent } from './getContent';
import { publishContent } from './publishContent';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  SUBMISSION_SUMMARY_FIELDS,
  submissionCollection,
} from './store';

function findContentPage(scope: WorkspaceScope, request: PageRequest & { batchId: string }) {
  return findPage(
    getCollection(scope, contentCollection),
    {
      filter: { batchId: request.batchId },
      sortField: 'publishedAt',
      direction: -1,
      fields: CONTENT_SUMMARY_FIELDS,
    },
    request,
  );
}

export const contentRoutes = {
  list: staffApi.content.list.handler(async ({ context, input }) =>
    mapPage(await findContentPage(context, input), addId),
  ),

  get: staffApi.content.get.handler(async ({ context, input }) => addId(await getContent(context, input))),

  create: staffApi.content.create.handler(async ({ context, input }) => ({
    id: await publishContent(context, input),
  })),

  listForStudent: studentApi.content.listForStudent.handler(async ({ context, input }) => {
    const { studentId, studentName } = context.enrolment;
    const page = await findContentPage(context, input);
    const submissions = await getCollection(context, submissionCollection).find(
      { studentId, contentId: { $in: page.items.map((content) => content._id) } },
      { fields: SUBMISSION_SUMMARY_FIELDS },
    );
    const submissionsByContentId = new Map(
      submissions.map((submission) => [submission.contentId, { ...addId(submission), studentName }]),
    );
    return mapPage(page, (content) => ({
      ...addId(content),
      submission: submissionsByContentId.get(content._id) ?? null,
    }));
  }),

  getForStudent: studentApi.content.getForStudent.handler(async ({ context, input }) => {
    const { studentId, studentName } = context.enrolment;
    const [content, submission] = await Promise.all([
      getContent(context, input),
      getCollection(context, submissionCollection).findOne({ contentId: input.contentId, studentId }),
    ]);
    return { ...addId(content), submission: submission && { ...addId(submission), studentName } };
  }),
};
