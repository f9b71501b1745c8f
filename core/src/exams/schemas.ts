import * as z from 'zod';
import {
  createIntegerSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  marksSchema,
} from '../common';
import { DIGIT_MEANINGS, MAX_QUESTION_COUNT, questionKindSchema, typedAnswerSchema } from '../questions';

export const MAX_SECTION_COUNT = 12;
/** A paper is downloaded in pages, so that the first question shows early on a weak signal. */
export const PAPER_PAGE_SIZE = 15;
export const MAX_ANSWER_LENGTH = 17;

const markingSchema = z.object({
  correctMarks: z.number(),
  penalty: z.number(),
  hasPartialCredit: z.boolean(),
});
export type Marking = z.infer<typeof markingSchema>;

export const outcomeSchema = z.enum(['correct', 'partial', 'wrong', 'blank', 'dropped', 'bonus']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const questionStatusSchema = z.enum(['counted', 'dropped', 'bonus']);

/** What a student may know of a question before its key is released. */
export const questionOutlineSchema = z.object({
  /** Identifies the question: its zero-based position in the unshuffled test. */
  index: z.number(),
  /** As printed on a PDF paper, where each section may start again at 1. */
  number: z.number(),
  sectionIndex: z.number(),
  kind: questionKindSchema,
  optionCount: z.number(),
  marking: markingSchema,
});
export type QuestionOutline = z.infer<typeof questionOutlineSchema>;

export const examQuestionSchema = questionOutlineSchema.extend({
  key: z.array(z.string()),
  status: questionStatusSchema,
  chapter: z.string(),
});
export type ExamQuestion = z.infer<typeof examQuestionSchema>;

const answerSchema = z.object({
  /** Increases with each change, so that a repeated or delayed request cannot undo a newer one. */
  revision: z.number().int().min(0),
  value: z
    .string()
    .max(MAX_ANSWER_LENGTH)
    .regex(/^([A-F]*|[\d.-]*)$/),
  isMarkedForReview: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

/** Keyed by question index. */
export const answersSchema = z.record(z.string().regex(/^(0|[1-9]\d{0,2})$/), answerSchema);
export type Answers = z.infer<typeof answersSchema>;

const sectionFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  correctMarks: marksSchema.pipe(z.number().min(0.01).max(30)),
  penalty: marksSchema.pipe(z.number().max(30)),
  hasPartialCredit: z.boolean(),
  /** Used when the source is `bank`. */
  questionIds: z.array(idSchema).max(MAX_QUESTION_COUNT).default([]),
  /** Used when the source is `pdf`. */
  answerKey: createTextSchema(0, 8_000).default(''),
  digitMeaning: z.enum(DIGIT_MEANINGS).nullable().default(null),
});

/** A practice set uses only `title`, `opensAt` and `closesAt`, which is its due time. */
export const examScheduleSchema = z.object({
  title: createTextSchema(1, 120),
  opensAt: createOptionalSchema(instantInputSchema),
  closesAt: createOptionalSchema(instantInputSchema),
  durationMinutes: createOptionalSchema(createIntegerSchema(1, 600)),
  releasesAtClose: z.boolean().default(true),
});
export type ExamSchedule = z.output<typeof examScheduleSchema>;

export const examFieldsSchema = examScheduleSchema.extend({
  type: z.enum(['test', 'dpp']),
  source: z.enum(['bank', 'pdf']),
  shuffles: z.boolean().default(false),
  sections: z.array(sectionFieldsSchema).min(1).max(MAX_SECTION_COUNT),
});
export type ExamFields = z.output<typeof examFieldsSchema>;

export const keyCorrectionSchema = z.object({ answer: typedAnswerSchema, status: questionStatusSchema });
