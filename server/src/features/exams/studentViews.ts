import { createHash } from 'node:crypto';
import type { ApiInputs } from '@tuition/core/contract';
import {
  getMaxMarks,
  getStanding,
  getTotalMarks,
  listWeakChapters,
  markAnswer,
  markQuestions,
  PAPER_PAGE_SIZE,
  summarizeSections,
  type ExamResult,
  type MarksFrequencies,
  type StudentExamParams,
} from '@tuition/core/exams';
import { sortBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { createForbiddenError, createNotFoundError } from '../../errors';
import type { StudentScope } from '../../scope';
import { addStudentNames } from '../students';
import {
  areResultsVisible,
  buildAttemptFilter,
  getExam,
  getMarksFrequencies,
  isAttemptFinished,
} from './readExam';
import { attemptCollection, examQuestionCollection, type AttemptDocument, type ExamDocument } from './store';

const LOWEST_PUBLISHED_RANK = 10;
/** Bounds the list when many students tie. */
const MAX_TOP_RANK_ROWS = 30;

/** Shuffles within each section. The order is the same on every request of one student. */
function orderQuestions({ _id, shuffles, questions }: ExamDocument, studentId: string) {
  if (!shuffles) return questions;
  const randomBytes = createHash('shake128', { outputLength: questions.length * 2 })
    .update(_id + studentId)
    .digest();
  return sortBy(questions, ['sectionIndex', ({ index }) => randomBytes.readUInt16BE(index * 2)]);
}

async function listTopRanks(scope: StudentScope, contentId: string, frequencies: MarksFrequencies) {
  const attempts = await getCollection(scope, attemptCollection).find(
    { contentId },
    { fields: ['studentId', 'marks'], sort: { marks: -1 }, limit: MAX_TOP_RANK_ROWS },
  );
  const rows = attempts.flatMap(({ studentId, marks }) =>
    marks === null ? [] : { studentId, marks, rank: getStanding(marks, frequencies).rank },
  );
  return addStudentNames(
    scope,
    rows.filter(({ rank }) => rank <= LOWEST_PUBLISHED_RANK),
  );
}

async function buildResult(
  scope: StudentScope,
  exam: ExamDocument,
  attempt: AttemptDocument,
): Promise<ExamResult> {
  const questions = markQuestions(exam.questions, attempt.answers);
  const marks = getTotalMarks(questions);
  const frequencies = exam.type === 'test' ? await getMarksFrequencies(scope, exam._id) : null;
  return {
    marks,
    standing: frequencies && getStanding(marks, frequencies),
    sections: summarizeSections(exam.sectionNames, questions),
    weakChapters: listWeakChapters(questions),
    outcomes: questions.map(({ outcome }) => outcome),
    topRanks: frequencies && exam.showsTopRanks ? await listTopRanks(scope, exam._id, frequencies) : [],
  };
}

function findAttempt(scope: StudentScope, params: StudentExamParams) {
  return getCollection(scope, attemptCollection).findOne(buildAttemptFilter(params));
}

/** The response schema drops the key, the status and the chapter of each question. */
export async function getExamForStudent(scope: StudentScope, params: StudentExamParams) {
  const [exam, attempt] = await Promise.all([getExam(scope, params), findAttempt(scope, params)]);
  return {
    ...exam,
    maxMarks: getMaxMarks(exam.questions),
    questions: orderQuestions(exam, params.studentId),
    paperFiles: attempt || exam.releasedAt ? exam.paperFiles : [],
    attempt: attempt && {
      ...attempt,
      isFinished: isAttemptFinished(attempt, scope.now),
      hasLateAnswers: attempt.lateReceivedAt !== null,
    },
    result: attempt?.isMarked && areResultsVisible(exam) ? await buildResult(scope, exam, attempt) : null,
    serverTime: scope.now,
  };
}

/** Needs a started attempt. After the release, an absent student may read the paper too. */
export async function getPaperPage(scope: StudentScope, request: ApiInputs['exams']['getPaperPage']) {
  const { batchId, contentId, pageIndex } = request;
  const index = { $gte: pageIndex * PAPER_PAGE_SIZE, $lt: (pageIndex + 1) * PAPER_PAGE_SIZE };
  const [attempt, questions] = await Promise.all([
    getCollection(scope, attemptCollection).findOne(buildAttemptFilter(request), { fields: ['_id'] }),
    getCollection(scope, examQuestionCollection).find(
      { batchId, contentId, index },
      { fields: ['textBlocks', 'optionBlocks', 'pictures'], sort: { index: 1 } },
    ),
  ]);
  if (!attempt && (await getExam(scope, request)).releasedAt === null) throw createForbiddenError();
  return questions;
}

export async function getSolution(scope: StudentScope, request: ApiInputs['exams']['getSolution']) {
  const { contentId, index } = request;
  const [exam, attempt, body] = await Promise.all([
    getExam(scope, request),
    findAttempt(scope, request),
    getCollection(scope, examQuestionCollection).findOne(
      { contentId, index },
      { fields: ['solutionBlocks', 'solutionPictures'] },
    ),
  ]);
  const question = exam.questions[index];
  if (!question) throw createNotFoundError();
  const answer = attempt?.answers[index];
  const isAnswerFinal = answer !== undefined || (attempt !== null && isAttemptFinished(attempt, scope.now));
  const isUnlocked = exam.type === 'dpp' ? isAnswerFinal : exam.releasedAt !== null;
  if (!isUnlocked) throw createForbiddenError();
  return {
    solutionBlocks: [],
    solutionPictures: [],
    ...body,
    key: question.key,
    ...markAnswer(question, answer?.value ?? ''),
  };
}
