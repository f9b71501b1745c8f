import type { ApiInputs } from '@tuition/core/contract';
import { parseAnswerKeyOfKind, type QuestionSource } from '@tuition/core/questions';
import { dropRightWhile } from 'es-toolkit';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createFieldError, createNotFoundError } from '../../errors';
import { publishChange } from '../../realtime';
import type { StaffScope } from '../../scope';
import { attachFiles, detachFiles, type FileUse } from '../files';
import { createSortKey, renderQuestion } from './renderQuestion';
import { questionCollection } from './store';

type QuestionRequest = ApiInputs['questions']['create'];

const MIN_OPTION_COUNT = 2;
const FILE_LABEL_LENGTH = 60;

function parseSource({
  kind,
  text,
  solution,
  answer,
  options: typedOptions,
}: QuestionRequest): QuestionSource {
  const options = kind === 'numerical' ? [] : dropRightWhile(typedOptions, (option) => option === '');
  if (options.includes('')) throw createFieldError(`options.${options.indexOf('')}`, 'validation.required');
  if (kind !== 'numerical' && options.length < MIN_OPTION_COUNT)
    throw createFieldError(`options.${options.length}`, 'validation.required');
  const key = parseAnswerKeyOfKind(answer, kind, options.length);
  if (!key) throw createFieldError('answer', 'questions.invalidAnswer');
  return { kind, text, options, key, solution };
}

async function resolveFields(scope: StaffScope, questionId: string, request: QuestionRequest) {
  const use: FileUse = {
    kind: 'question',
    ownerId: questionId,
    label: request.text.slice(0, FILE_LABEL_LENGTH),
    batchId: null,
    staffPermission: 'classwork.manage',
    students: 'none',
  };
  return {
    ...(await renderQuestion(parseSource(request))),
    subject: request.subject,
    chapter: request.chapter,
    pictures: await attachFiles(scope, request.pictureIds, use),
    solutionPictures: await attachFiles(scope, request.solutionPictureIds, use),
  };
}

export function publishBankChange(scope: StaffScope): void {
  publishChange(scope, [`staff:${scope.workspace._id}`], ['questions']);
}

export async function createQuestion(scope: StaffScope, request: QuestionRequest): Promise<string> {
  const _id = createId();
  const fields = await resolveFields(scope, _id, request);
  await getCollection(scope, questionCollection).insertOne({
    ...fields,
    _id,
    sortKey: createSortKey(scope.now),
  });
  publishBankChange(scope);
  return _id;
}

export async function updateQuestion(
  scope: StaffScope,
  request: ApiInputs['questions']['update'],
): Promise<void> {
  const questions = getCollection(scope, questionCollection);
  const { _id } = await questions.findOneOrThrow({ _id: request.questionId }, { fields: ['_id'] });
  await questions.updateOne({ _id }, { $set: await resolveFields(scope, _id, request) });
  await detachFiles(scope, _id, [...request.pictureIds, ...request.solutionPictureIds]);
  publishBankChange(scope);
}

export async function removeQuestion(scope: StaffScope, questionId: string): Promise<void> {
  const deletedCount = await getCollection(scope, questionCollection).deleteOne({ _id: questionId });
  if (deletedCount === 0) throw createNotFoundError();
  await detachFiles(scope, questionId);
  publishBankChange(scope);
}
