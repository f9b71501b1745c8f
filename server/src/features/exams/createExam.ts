import type { ApiInputs } from '@tuition/core/contract';
import type { ExamQuestion } from '@tuition/core/exams';
import { PDF_MIME_TYPE } from '@tuition/core/files';
import { inferQuestionKind, MAX_QUESTION_COUNT, parseKeyList } from '@tuition/core/questions';
import { pick } from 'es-toolkit';
import { getCollection } from '../../access';
import { createId, indexById } from '../../db';
import { createError, createFieldError, createNotFoundError } from '../../errors';
import type { StaffScope } from '../../scope';
import { createQuestionContent } from '../classwork';
import { questionCollection, type QuestionDocument } from '../questions';
import { attachExamFiles } from './examFiles';
import { toContentFields } from './readExam';
import { resolveSchedule } from './schedule';
import { examCollection, examQuestionCollection, type ExamDocument } from './store';

type CreateRequest = ApiInputs['exams']['create'];
type Section = CreateRequest['sections'][number];
type SectionQuestion = Pick<ExamQuestion, 'kind' | 'key' | 'optionCount' | 'chapter'> & { number?: number };

function checkQuestionCount(questionCount: number): void {
  if (questionCount > MAX_QUESTION_COUNT)
    throw createError('BAD_REQUEST', 'exams.tooManyQuestions', { maximum: MAX_QUESTION_COUNT });
}

function parseKeySection(section: Section, sectionIndex: number): SectionQuestion[] {
  const { entries, problem } = parseKeyList(section.answerKey, section.digitMeaning);
  if (problem) throw createFieldError(`sections.${sectionIndex}.answerKey`, problem.key, problem.params);
  // A section's choice questions share one kind, so that the kind does not reveal how many options are right.
  const allowsSeveralOptions =
    section.hasPartialCredit ||
    entries.some(({ key, optionCount }) => inferQuestionKind(key, optionCount) === 'multiple');
  const choiceKind = allowsSeveralOptions ? 'multiple' : 'single';
  return entries.map((entry) => ({
    ...entry,
    kind: entry.optionCount === 0 ? 'numerical' : choiceKind,
    chapter: '',
  }));
}

/** Returns the bank questions of each section. */
async function loadBankSections(scope: StaffScope, sections: Section[]) {
  const ids = sections.flatMap(({ questionIds }) => questionIds);
  checkQuestionCount(ids.length);
  const questionsById = indexById(await getCollection(scope, questionCollection).find({ _id: { $in: ids } }));
  return sections.map(({ questionIds }, sectionIndex) => {
    if (questionIds.length === 0)
      throw createFieldError(`sections.${sectionIndex}.questionIds`, 'exams.noQuestions');
    return questionIds.map((id) => {
      const question = questionsById.get(id);
      if (!question) throw createNotFoundError();
      return { ...question, optionCount: question.options.length };
    });
  });
}

function buildExamQuestions(sections: Section[], questionsBySection: SectionQuestion[][]): ExamQuestion[] {
  return sections
    .flatMap((section, sectionIndex) =>
      (questionsBySection[sectionIndex] ?? []).map((question) => ({ question, section, sectionIndex })),
    )
    .map(({ question, section, sectionIndex }, index) => ({
      ...pick(question, ['kind', 'key', 'optionCount', 'chapter']),
      index,
      number: question.number ?? index + 1,
      sectionIndex,
      marking: pick(section, ['correctMarks', 'penalty', 'hasPartialCredit']),
      status: 'counted',
    }));
}

async function copyBankQuestions(
  scope: StaffScope,
  exam: Pick<ExamDocument, '_id' | 'batchId' | 'title'>,
  questions: QuestionDocument[],
): Promise<void> {
  await attachExamFiles(
    scope,
    exam,
    'paper',
    questions.flatMap(({ pictures }) => pictures.map(({ id }) => id)),
  );
  await attachExamFiles(
    scope,
    exam,
    'solutions',
    questions.flatMap(({ solutionPictures }) => solutionPictures.map(({ id }) => id)),
  );
  await getCollection(scope, examQuestionCollection).insertMany(
    questions.map((question, index) => ({
      ...pick(question, ['textBlocks', 'optionBlocks', 'pictures', 'solutionBlocks', 'solutionPictures']),
      _id: createId(),
      batchId: exam.batchId,
      contentId: exam._id,
      index,
    })),
  );
}

/** Publishes the exam to its batch, and returns the id of its content item. */
export async function createExam(scope: StaffScope, request: CreateRequest): Promise<string> {
  const { batchId, type, source, sections } = request;
  const isPdf = source === 'pdf';
  const schedule = resolveSchedule(scope.now, type, request);
  const bankSections = isPdf ? [] : await loadBankSections(scope, sections);
  const questions = buildExamQuestions(sections, isPdf ? sections.map(parseKeySection) : bankSections);
  checkQuestionCount(questions.length);

  const fields = { ...schedule, batchId, type, source, questions };
  const exam = { ...fields, _id: await createQuestionContent(scope, toContentFields(fields)) };
  const paperFiles = isPdf ? await attachExamFiles(scope, exam, 'paper', request.paperFileIds) : [];
  if (isPdf && paperFiles[0]?.mime !== PDF_MIME_TYPE) throw createError('BAD_REQUEST', 'exams.paperRequired');
  await copyBankQuestions(scope, exam, bankSections.flat());
  await getCollection(scope, examCollection).insertOne({
    ...exam,
    shuffles: request.shuffles && !isPdf,
    releasedAt: null,
    showsTopRanks: false,
    isPaperShared: false,
    sectionNames: sections.map(({ name }) => name),
    paperFiles,
  });
  return exam._id;
}
