import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  pageRequestShape,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import { richTextSchema } from '../richText';
import { OPTION_LETTERS, QUESTION_KINDS, type AnswerKey, type QuestionKind } from './answerKey';

/** Of one import, and of one test. */
export const MAX_QUESTION_COUNT = 300;
export const MAX_QUESTION_FILE_BYTES = 400 * 1024;

export const questionKindSchema = z.enum(QUESTION_KINDS);
export const typedAnswerSchema = createTextSchema(1, 200);
const tagSchema = createTextSchema(0, 60).default('');
const tagsShape = { subject: tagSchema, chapter: tagSchema };

/** Plain text, with maths between `$` signs. */
export const questionTextsSchema = z.object({
  text: createTextSchema(1, 4_000),
  options: z.array(createTextSchema(0, 1_000)).max(OPTION_LETTERS.length).default([]),
  solution: createTextSchema(0, 8_000).default(''),
});
export type QuestionSource = z.output<typeof questionTextsSchema> & { kind: QuestionKind; key: AnswerKey };

export const questionFieldsSchema = questionTextsSchema.extend({
  ...tagsShape,
  kind: questionKindSchema,
  answer: typedAnswerSchema,
});

/** `text` is not trimmed, because problems are reported by line number. */
export const questionImportSchema = z.object({ ...tagsShape, text: z.string().min(1).max(200_000) });

/** What a student sees while answering. */
export const questionBodySchema = z.object({
  textBlocks: richTextSchema,
  optionBlocks: z.array(richTextSchema),
  pictures: z.array(fileReferenceSchema),
});
export type QuestionBody = z.infer<typeof questionBodySchema>;

export const solutionBodySchema = z.object({
  solutionBlocks: richTextSchema,
  solutionPictures: z.array(fileReferenceSchema),
});
export type SolutionBody = z.infer<typeof solutionBodySchema>;

const keyShape = { kind: questionKindSchema, key: z.array(z.string()) };
const questionSummarySchema = z.object({
  ...keyShape,
  id: z.string(),
  subject: z.string(),
  chapter: z.string(),
  text: z.string(),
  textBlocks: richTextSchema,
});

const importProblemSchema = z.object({
  line: z.number(),
  /** The start of the question, by which the tutor finds it. */
  excerpt: z.string(),
  reason: z.enum(['noAnswer', 'invalidAnswer', 'invalidOptions', 'invalidText', 'invalidMaths']),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const QUESTIONS_PATH = `${WORKSPACE_PATH}/questions`;
const QUESTION_PATH = `${QUESTIONS_PATH}/{questionId}`;
const IMPORT_PATH = `${WORKSPACE_PATH}/question-imports`;
const staffMeta = { access: { staff: 'classwork.manage' } } as const;
const importMeta = { ...staffMeta, timeoutMs: 45_000, maxBodyBytes: 1024 ** 2 };
const questionParamsSchema = workspaceParamsSchema.extend({ questionId: idSchema });
const writeShape = {
  ...questionFieldsSchema.shape,
  pictureIds: fileIdsSchema.default([]),
  solutionPictureIds: fileIdsSchema.default([]),
};

export const questionsContract = {
  list: defineRoute('GET', QUESTIONS_PATH, staffMeta)
    .input(
      workspaceParamsSchema.extend({
        ...pageRequestShape,
        ...tagsShape,
        search: createTextSchema(0, 80).default(''),
      }),
    )
    .output(createPageSchema(questionSummarySchema)),
  listTags: defineRoute('GET', `${WORKSPACE_PATH}/question-tags`, staffMeta)
    .input(workspaceParamsSchema)
    .output(z.array(z.object({ subject: z.string(), chapter: z.string() }))),
  get: defineRoute('GET', QUESTION_PATH, staffMeta)
    .input(questionParamsSchema)
    .output(
      questionSummarySchema.extend({
        ...questionBodySchema.shape,
        ...solutionBodySchema.shape,
        options: z.array(z.string()),
        solution: z.string(),
      }),
    ),
  create: defineRoute('POST', QUESTIONS_PATH, staffMeta)
    .input(workspaceParamsSchema.extend(writeShape))
    .output(idResponseSchema),
  update: defineRoute('PUT', QUESTION_PATH, staffMeta)
    .input(questionParamsSchema.extend(writeShape))
    .output(emptyResponseSchema),
  remove: defineRoute('DELETE', QUESTION_PATH, staffMeta)
    .input(questionParamsSchema)
    .output(emptyResponseSchema),
  decodeFile: defineRoute('POST', `${IMPORT_PATH}/file`, { ...importMeta, write: 'idempotent' })
    .input(workspaceParamsSchema.extend({ base64: z.base64() }))
    .output(z.object({ text: z.string() })),
  previewImport: defineRoute('POST', `${IMPORT_PATH}/preview`, { ...importMeta, write: 'idempotent' })
    .input(workspaceParamsSchema.extend({ text: questionImportSchema.shape.text }))
    .output(
      z.object({
        questions: z.array(
          questionBodySchema.extend({ ...solutionBodySchema.shape, ...keyShape, line: z.number() }),
        ),
        problems: z.array(importProblemSchema),
      }),
    ),
  import: defineRoute('POST', IMPORT_PATH, importMeta)
    .input(workspaceParamsSchema.extend(questionImportSchema.shape))
    .output(z.object({ ids: z.array(z.string()) })),
};
