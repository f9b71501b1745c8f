import { getCollection } from '../../access';
import { addId } from '../../db';
import { staffApi } from '../../http';
import { decodeTextFile, importQuestions, previewImport } from './importQuestions';
import { listQuestions, listTags } from './listQuestions';
import { createQuestion, removeQuestion, updateQuestion } from './saveQuestion';
import { questionCollection } from './store';

export const questionsRoutes = {
  list: staffApi.questions.list.handler(({ context, input }) => listQuestions(context, input)),

  listTags: staffApi.questions.listTags.handler(({ context }) => listTags(context)),

  get: staffApi.questions.get.handler(async ({ context, input }) =>
    addId(await getCollection(context, questionCollection).findOneOrThrow({ _id: input.questionId })),
  ),

  create: staffApi.questions.create.handler(async ({ context, input }) => ({
    id: await createQuestion(context, input),
  })),

  update: staffApi.questions.update.handler(({ context, input }) => updateQuestion(context, input)),

  remove: staffApi.questions.remove.handler(({ context, input }) =>
    removeQuestion(context, input.questionId),
  ),

  decodeFile: staffApi.questions.decodeFile.handler(({ input }) => ({
    text: decodeTextFile(Buffer.from(input.base64, 'base64')),
  })),

  previewImport: staffApi.questions.previewImport.handler(({ input }) => previewImport(input.text)),

  import: staffApi.questions.import.handler(async ({ context, input }) => ({
    ids: await importQuestions(context, input),
  })),
};
