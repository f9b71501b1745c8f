import * as z from 'zod';
import { contentParamsSchema, studentContentParamsSchema } from '../classwork';
import {
  BATCH_PATH,
  batchParamsSchema,
  createPageSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_BATCH_PATH,
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import { MAX_QUESTION_COUNT, questionBodySchema, solutionBodySchema } from '../questions';
import {
  answersSchema,
  examFieldsSchema,
  examQuestionSchema,
  examScheduleSchema,
  keyCorrectionSchema,
  outcomeSchema,
  questionOutlineSchema,
} from './schemas';

const examSummarySchema = z.object({
  title: z.string(),
  type: examFieldsSchema.shape.type,
  source: examFieldsSchema.shape.source,
  opensAt: instantSchema,
  closesAt: instantSchema.nullable(),
  durationMinutes: z.number().nullable(),
  releasedAt: instantSchema.nullable(),
  sectionNames: z.array(z.string()),
  maxMarks: z.number(),
  paperFiles: z.array(fileReferenceSchema),
});

const staffExamSchema = examSummarySchema.extend({
  releasesAtClose: z.boolean(),
  showsTopRanks: z.boolean(),
  questions: z.array(examQuestionSchema.extend({ correctCount: z.number() })),
  markedCount: z.number(),
  averageMarks: z.number().nullable(),
  highestMarks: z.number().nullable(),
  distribution: z.array(z.object({ fromPercent: z.number(), toPercent: z.number(), count: z.number() })),
});
export type StaffExam = z.infer<typeof staffExamSchema>;

const groupScoreSchema = z.object({
  name: z.string(),
  marks: z.number(),
  maxMarks: z.number(),
  correctCount: z.number(),
  wrongCount: z.number(),
  blankCount: z.number(),
});

const examResultSchema = z.object({
  marks: z.number(),
  /** Null for a practice set. */
  standing: z.object({ rank: z.number(), percentile: z.number(), studentCount: z.number() }).nullable(),
  sections: z.array(groupScoreSchema),
  weakChapters: z.array(groupScoreSchema),
  /** By question index. */
  outcomes: z.array(outcomeSchema),
  topRanks: z.array(z.object({ rank: z.number(), studentName: z.string(), marks: z.number() })),
});
export type ExamResult = z.infer<typeof examResultSchema>;

const studentExamSchema = examSummarySchema.extend({
  serverTime: instantSchema,
  /** In this student's order. */
  questions: z.array(questionOutlineSchema),
  attempt: z
    .object({
      endsAt: instantSchema.nullable(),
      isFinished: z.boolean(),
      answers: answersSchema,
      hasLateAnswers: z.boolean(),
    })
    .nullable(),
  result: examResultSchema.nullable(),
});
export type StudentExam = z.infer<typeof studentExamSchema>;

const paperPageSchema = z.array(questionBodySchema);
const markedSolutionSchema = solutionBodySchema.extend({
  key: z.array(z.string()),
  outcome: outcomeSchema,
  marks: z.number(),
});

/** What `getPaperPage` and `getSolution` answer for question `index`. `solution` is null while it is withheld. */
const questionAtPositionSchema = z.object({
  index: z.number(),
  page: paperPageSchema,
  solution: markedSolutionSchema.nullable(),
});

const attemptRowSchema = z.object({
  id: z.string(),
  studentName: z.string(),
  isFinished: z.boolean(),
  marks: z.number().nullable(),
  rank: z.number().nullable(),
  lateAnswerCount: z.number(),
  lateReceivedAt: instantSchema.nullable(),
});

const EXAM_PATH = `${BATCH_PATH}/exams/{contentId}`;
const STUDENT_EXAM_PATH = `${STUDENT_BATCH_PATH}/exams/{contentId}`;
const staffMeta = { access: { staff: 'classwork.manage' } } as const;
const bulkMeta = { ...staffMeta, timeoutMs: 45_000 };
const studentMeta = { access: { student: 'active' } } as const;
/** A whole batch sends these at the same moment, so they may queue for longer than other requests. */
const sittingMeta = { ...studentMeta, write: 'idempotent', timeoutMs: 30_000 } as const;
const indexSchema = z.coerce.number<number>().int().min(0).max(MAX_QUESTION_COUNT);
const answersRequestSchema = studentContentParamsSchema.extend({ answers: answersSchema });

export type ExamParams = z.infer<typeof contentParamsSchema>;
export type StudentExamParams = z.infer<typeof studentContentParamsSchema>;

export const examsContract = {
  create: defineRoute('POST', `${BATCH_PATH}/exams`, bulkMeta)
    .input(
      batchParamsSchema.extend({ ...examFieldsSchema.shape, paperFileIds: fileIdsSchema.max(1).default([]) }),
    )
    .output(idResponseSchema),
  get: defineRoute('GET', EXAM_PATH, staffMeta).input(contentParamsSchema).output(staffExamSchema),
  getQuestion: defineRoute('GET', `${EXAM_PATH}/questions/{index}`, staffMeta)
    .input(contentParamsSchema.extend({ index: indexSchema }))
    .output(questionBodySchema.extend(solutionBodySchema.shape)),
  listAttempts: defineRoute('GET', `${EXAM_PATH}/attempts`, staffMeta)
    .input(contentParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(attemptRowSchema)),
  updateSchedule: defineRoute('PUT', `${EXAM_PATH}/schedule`, bulkMeta)
    .input(contentParamsSchema.extend(examScheduleSchema.shape))
    .output(emptyResponseSchema),
  correctKey: defineRoute('PUT', `${EXAM_PATH}/questions/{index}/key`, bulkMeta)
    .input(contentParamsSchema.extend({ ...keyCorrectionSchema.shape, index: indexSchema }))
    .output(emptyResponseSchema),
  release: defineRoute('POST', `${EXAM_PATH}/release`, bulkMeta)
    .input(contentParamsSchema)
    .output(emptyResponseSchema),
  setTopRanks: defineRoute('PUT', `${EXAM_PATH}/top-ranks`, staffMeta)
    .input(contentParamsSchema.extend({ showsTopRanks: z.boolean() }))
    .output(emptyResponseSchema),
  resolveLateAnswers: defineRoute('POST', `${EXAM_PATH}/attempts/{attemptId}/late-answers`, staffMeta)
    .input(contentParamsSchema.extend({ attemptId: idSchema, isAccepted: z.boolean() }))
    .output(emptyResponseSchema),

  /** With `position`, an index into `questions`, it adds that question if the student may read the paper. */
  getForStudent: defineRoute('GET', STUDENT_EXAM_PATH, studentMeta)
    .input(studentContentParamsSchema.extend({ position: indexSchema.optional() }))
    .output(studentExamSchema.extend({ questionAtPosition: questionAtPositionSchema.optional() })),
  getPaperPage: defineRoute('GET', `${STUDENT_EXAM_PATH}/pages/{pageIndex}`, studentMeta)
    .input(studentContentParamsSchema.extend({ pageIndex: indexSchema }))
    .output(paperPageSchema),
  getSolution: defineRoute('GET', `${STUDENT_EXAM_PATH}/solutions/{index}`, studentMeta)
    .input(studentContentParamsSchema.extend({ index: indexSchema }))
    .output(markedSolutionSchema),
  start: defineRoute('POST', `${STUDENT_EXAM_PATH}/attempt`, sittingMeta)
    .input(studentContentParamsSchema)
    .output(emptyResponseSchema),
  saveAnswers: defineRoute('PATCH', `${STUDENT_EXAM_PATH}/answers`, { ...studentMeta, write: 'idempotent' })
    .input(answersRequestSchema)
    .output(emptyResponseSchema),
  submit: defineRoute('POST', `${STUDENT_EXAM_PATH}/submission`, sittingMeta)
    .input(answersRequestSchema)
    .output(emptyResponseSchema),
};
