import type { ApiInputs } from '@tuition/core/contract';
import {
  createImportProblem,
  MAX_QUESTION_COUNT,
  MAX_QUESTION_FILE_BYTES,
  parseQuestions,
} from '@tuition/core/questions';
import { detect as detectEncoding } from 'chardet';
import { omit, sortBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError, createFieldError, hasErrorCode } from '../../errors';
import type { StaffScope } from '../../scope';
import { createSortKey, renderQuestion } from './renderQuestion';
import { publishBankChange } from './saveQuestion';
import { questionCollection } from './store';

export function decodeTextFile(bytes: Buffer): string {
  if (bytes.length > MAX_QUESTION_FILE_BYTES) throw createError('PAYLOAD_TOO_LARGE', 'questions.notText');
  const encoding = detectEncoding(bytes) ?? 'utf-8';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0') || text.startsWith('%PDF'))
    throw createError('UNSUPPORTED_MEDIA_TYPE', 'questions.notText');
  return text;
}

export async function previewImport(text: string) {
  const parsed = parseQuestions(text);
  if (parsed.questions.length + parsed.problems.length > MAX_QUESTION_COUNT)
    throw createFieldError('text', 'questions.tooMany', { maximum: MAX_QUESTION_COUNT });

  const questions = [];
  const problems = [...parsed.problems];
  for (const { line, ...source } of parsed.questions) {
    try {
      questions.push({ ...(await renderQuestion(source)), line, pictures: [], solutionPictures: [] });
    } catch (error) {
      if (!hasErrorCode(error, 'BAD_REQUEST')) throw error;
      problems.push(createImportProblem(line, source.text, 'invalidMaths'));
    }
  }
  return { questions, problems: sortBy(problems, ['line']) };
}

/** Adds the valid questions of `text` to the bank, and returns their ids in typed order. */
export async function importQuestions(
  scope: StaffScope,
  { text, subject, chapter }: ApiInputs['questions']['import'],
): Promise<string[]> {
  const { questions } = await previewImport(text);
  const documents = questions.map((question, index) => ({
    ...omit(question, ['line']),
    _id: createId(),
    subject,
    chapter,
    sortKey: createSortKey(scope.now, index),
  }));
  await getCollection(scope, questionCollection).insertMany(documents);
  publishBankChange(scope);
  return documents.map(({ _id }) => _id);
}
