import { getCollection } from '../../access';
import { addId } from '../../db';
import { createNotFoundError } from '../../errors';
import { callerApi, staffApi, studentApi } from '../../http';
import { createContent } from './createContent';
import { getContent } from './getContent';
import { listContent, listContentForStudent, listTopics } from './listContent';
import { removeContent } from './removeContent';
import { submissionCollection } from './store';
import { updateContent } from './updateContent';
import { toSubmissionView } from './views';

export const contentRoutes = {
  list: staffApi.content.list.handler(({ context, input }) => listContent(context, input)),

  listTopics: callerApi.content.listTopics.handler(({ context, input }) =>
    listTopics(context, input.batchId),
  ),

  get: staffApi.content.get.handler(async ({ context, input }) => addId(await getContent(context, input))),

  create: staffApi.content.create.handler(async ({ context, input }) => ({
    id: await createContent(context, input),
  })),

  update: staffApi.content.update.handler(({ context, input }) => updateContent(context, input)),

  remove: staffApi.content.remove.handler(({ context, input }) => removeContent(context, input)),

  listForStudent: studentApi.content.listForStudent.handler(({ context, input }) =>
    listContentForStudent(context, input),
  ),

  getForStudent: studentApi.content.getForStudent.handler(async ({ context, input }) => {
    const { contentId, studentId } = input;
    const [content, submission] = await Promise.all([
      getContent(context, input),
      getCollection(context, submissionCollection).findOne({ contentId, studentId }),
    ]);
    if (content.state !== 'published') throw createNotFoundError();
    return { ...addId(content), submission: submission && toSubmissionView(submission) };
  }),
};
