import { DAY_MS } from '@tuition/core/common';
import { MARKING_PRESETS, type Answers, type ExamParams } from '@tuition/core/exams';
import type { ApiClient } from './apiClient';
import type { Classroom, EnrolledStudent } from './classroom';

type CreateInput = Parameters<ApiClient['exams']['create']>[0];
type ExamClassroom = Pick<Classroom, 'server' | 'owner' | 'params'>;

export const QUESTION_FIELDS = {
  kind: 'single' as const,
  text: 'Which of these is a vector?',
  options: ['Speed', 'Velocity'],
  answer: 'B',
};

/** One question of each kind. `RIGHT_ANSWERS` answers them all. */
export const QUESTIONS_TEXT = `1. What is the SI unit of force?
(a) joule (b) newton (c) watt (d) pascal
Ans: b
Solution: Force is mass times acceleration.

2. Which of these are vectors?
(a) Velocity (b) Speed (c) Force (d) Mass
Ans: a, c

3. Two resistors in the ratio 1:2 add up to 68.7 ohm. Find the larger.
Ans: 45.8 ± 0.2`;
export const RIGHT_ANSWERS = ['B', 'AC', '46'];

/** Imports `text`, and builds a 30-minute test of its questions, marked +4 and −1, that is open for a day. */
export async function buildExamFields(
  { server, owner, params }: ExamClassroom,
  text = QUESTIONS_TEXT,
): Promise<CreateInput> {
  const { ids } = await owner.api.questions.import({
    workspaceId: params.workspaceId,
    text,
    subject: 'Physics',
    chapter: 'Mechanics',
  });
  return {
    ...params,
    type: 'test',
    source: 'bank',
    title: 'Mock test 1',
    closesAt: new Date(server.runtime.services.clock.now().getTime() + DAY_MS).toISOString(),
    durationMinutes: 30,
    sections: [{ name: 'Physics', ...MARKING_PRESETS.jeeMain, questionIds: ids }],
  };
}

export async function createExam(
  classroom: ExamClassroom,
  fields: Partial<CreateInput> = {},
): Promise<ExamParams> {
  const { id } = await classroom.owner.api.exams.create({ ...(await buildExamFields(classroom)), ...fields });
  return { ...classroom.params, contentId: id };
}

/** `values` are by question index. */
export function buildAnswers(values: string[], revision = 1): Answers {
  return Object.fromEntries(
    values.map((value, index) => [index, { revision, value, isMarkedForReview: false }]),
  );
}

export async function sitExam(
  { api, studentId }: Pick<EnrolledStudent, 'api' | 'studentId'>,
  params: ExamParams,
  values: string[],
): Promise<void> {
  await api.exams.start({ ...params, studentId });
  await api.exams.submit({ ...params, studentId, answers: buildAnswers(values) });
}
