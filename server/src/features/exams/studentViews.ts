import { createHash } from 'node:crypto';
import type { ApiInputs } from '@tuition/core/contract';
import {
  getMaxMarks,
  getPaperPageIndex,
  getStanding,
  getTotalMarks,
  listWeakChapters,
  markAnswer,
  markQuestions,
  PAPER_PAGE_SIZE,
  summarizeSections,
  type ExamQuestion,
  type ExamResult,
  type MarksFrequencies,
  type StudentExamParams,
} from '@tuition/core/exams';
import type { SolutionBody } from '@tuition/core/questions';
import { sortBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { createForbiddenError, createNotFoundError } from '../../errors';
import type { StudentScope } from '../../scope';
import { addStudentNames } from '../students';
import {
  areResultsVisible,
  buildAttemptFilter,
  buildExamFilter,
  getExam,
  getMarksFrequencies,
  isAttemptFinished,
} from './readExam';
import {
  attemptCollection,
  examCollection,
  examQuestionCollection,
  type AttemptDocument,
  type ExamDocument,
} from './store';

const LOWEST_PUBLISHED_RANK = 10;
/** Bounds the list when many students tie. */
const MAX_TOP_RANK_ROWS = 30;

type AttemptAnswers = Pick<AttemptDocument, 'answers' | 'endsAt'>;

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

/** Needs a started attempt. After the release, an absent student may read the paper too. */
function canReadPaper(exam: ExamDocument, attempt: AttemptDocument | null): boolean {
  return attempt !== null || exam.releasedAt !== null;
}

function canReadSolution(
  exam: Pick<ExamDocument, 'type' | 'releasedAt'>,
  attempt: AttemptAnswers | null,
  index: number,
  now: Date,
) {
  if (exam.type === 'test') return exam.releasedAt !== null;
  return attempt !== null && (attempt.answers[index] !== undefined || isAttemptFinished(attempt, now));
}

function findPaperPage(scope: StudentScope, { batchId, contentId }: StudentExamParams, pageIndex: number) {
  const index = { $gte: pageIndex * PAPER_PAGE_SIZE, $lt: (pageIndex + 1) * PAPER_PAGE_SIZE };
  return getCollection(scope, examQuestionCollection).find(
    { batchId, contentId, index },
    { fields: ['textBlocks', 'optionBlocks', 'pictures'], sort: { index: 1 } },
  );
}

function findSolutionBody(scope: StudentScope, contentId: string, index: number) {
  return getCollection(scope, examQuestionCollection).findOne(
    { contentId, index },
    { fields: ['solutionBlocks', 'solutionPictures'] },
  );
}

/** `body` is null for a question on a PDF paper. */
function buildSolution(question: ExamQuestion, attempt: AttemptAnswers | null, body: SolutionBody | null) {
  return {
    solutionBlocks: [],
    solutionPictures: [],
    ...body,
    key: question.key,
    ...markAnswer(question, attempt?.answers[question.index]?.value ?? ''),
  };
}

/** The response schema drops the key, the status and the chapter of each question. */
export async function getExamForStudent(scope: StudentScope, request: ApiInputs['exams']['getForStudent']) {
  const [exam, attempt] = await Promise.all([getExam(scope, request), findAttempt(scope, request)]);
  const questions = orderQuestions(exam, request.studentId);

  async function readQuestionAtPosition() {
    const question = request.position === undefined ? undefined : questions[request.position];
    if (!question || !canReadPaper(exam, attempt)) return undefined;
    const { index } = question;
    const hasSolution = canReadSolution(exam, attempt, index, scope.now);
    const [page, solutionBody] = await Promise.all([
      findPaperPage(scope, request, getPaperPageIndex(index)),
      hasSolution ? findSolutionBody(scope, exam._id, index) : null,
    ]);
    return { index, page, solution: hasSolution ? buildSolution(question, attempt, solutionBody) : null };
  }

  const [result, questionAtPosition] = await Promise.all([
    attempt?.isMarked && areResultsVisible(exam) ? buildResult(scope, exam, attempt) : null,
    readQuestionAtPosition(),
  ]);
  return {
    ...exam,
    maxMarks: getMaxMarks(exam.questions),
    questions,
    paperFiles: canReadPaper(exam, attempt) ? exam.paperFiles : [],
    attempt: attempt && {
      ...attempt,
      isFinished: isAttemptFinished(attempt, scope.now),
      hasLateAnswers: attempt.lateReceivedAt !== null,
    },
    result,
    questionAtPosition,
    serverTime: scope.now,
  };
}

export async function getPaperPage(scope: StudentScope, request: ApiInputs['exams']['getPaperPage']) {
  const [attempt, page] = await Promise.all([
    getCollection(scope, attemptCollection).findOne(buildAttemptFilter(request), { fields: ['_id'] }),
    findPaperPage(scope, request, request.pageIndex),
  ]);
  if (!attempt && !canReadPaper(await getExam(scope, request), attempt)) throw createForbiddenError();
  return page;
}

/** It reads one question and one answer, because a test may have hundreds. */
export async function getSolution(scope: StudentScope, request: ApiInputs['exams']['getSolution']) {
  const { contentId, index } = request;
  const [[exam], [attempt = null], body] = await Promise.all([
    getCollection(scope, examCollection).aggregate<
      Pick<ExamDocument, 'type' | 'releasedAt'> & { question?: ExamQuestion }
    >([
      { $match: buildExamFilter(request) },
      { $project: { type: 1, releasedAt: 1, question: { $arrayElemAt: ['$questions', index] } } },
    ]),
    getCollection(scope, attemptCollection).aggregate<AttemptAnswers>([
      { $match: buildAttemptFilter(request) },
      { $project: { endsAt: 1, [`answers.${index}`]: 1 } },
    ]),
    findSolutionBody(scope, contentId, index),
  ]);
  if (!exam?.question) throw createNotFoundError();
  if (!canReadSolution(exam, attempt, index, scope.now)) throw createForbiddenError();
  return buildSolution(exam.question, attempt, body);
}
