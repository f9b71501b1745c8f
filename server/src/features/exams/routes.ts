import { getCollection } from '../../access';
import { staffApi, studentApi } from '../../http';
import { createExam } from './createExam';
import { correctKey, releaseResults, resolveLateAnswers, setTopRanks } from './manageResults';
import { getExam } from './readExam';
import { updateSchedule } from './schedule';
import { saveAnswers, startAttempt, submitAttempt } from './sitExam';
import { getExamForStaff, listAttempts } from './staffViews';
import { examQuestionCollection } from './store';
import { getExamForStudent, getPaperPage, getSolution } from './studentViews';

export const examsRoutes = {
  create: staffApi.exams.create.handler(async ({ context, input }) => ({
    id: await createExam(context, input),
  })),
  get: staffApi.exams.get.handler(({ context, input }) => getExamForStaff(context, input)),
  getQuestion: staffApi.exams.getQuestion.handler(({ context, input: { batchId, contentId, index } }) =>
    getCollection(context, examQuestionCollection).findOneOrThrow({ batchId, contentId, index }),
  ),
  listAttempts: staffApi.exams.listAttempts.handler(({ context, input }) => listAttempts(context, input)),
  updateSchedule: staffApi.exams.updateSchedule.handler(({ context, input }) =>
    updateSchedule(context, input),
  ),
  correctKey: staffApi.exams.correctKey.handler(({ context, input }) => correctKey(context, input)),
  release: staffApi.exams.release.handler(async ({ context, input }) =>
    releaseResults(context, await getExam(context, input)),
  ),
  setTopRanks: staffApi.exams.setTopRanks.handler(({ context, input }) => setTopRanks(context, input)),
  resolveLateAnswers: staffApi.exams.resolveLateAnswers.handler(({ context, input }) =>
    resolveLateAnswers(context, input),
  ),

  getForStudent: studentApi.exams.getForStudent.handler(({ context, input }) =>
    getExamForStudent(context, input),
  ),
  getPaperPage: studentApi.exams.getPaperPage.handler(({ context, input }) => getPaperPage(context, input)),
  getSolution: studentApi.exams.getSolution.handler(({ context, input }) => getSolution(context, input)),
  start: studentApi.exams.start.handler(({ context, input }) => startAttempt(context, input)),
  saveAnswers: studentApi.exams.saveAnswers.handler(({ context, input }) => saveAnswers(context, input)),
  submit: studentApi.exams.submit.handler(({ context, input }) => submitAttempt(context, input)),
};
