import {
  getMaxMarks,
  type ExamParams,
  type MarksFrequencies,
  type StudentExamParams,
} from '@tuition/core/exams';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { attemptCollection, examCollection, type AttemptDocument, type ExamDocument } from './store';

/** Includes `batchId`, because that is the id that the guard checked. */
export function buildExamFilter({ batchId, contentId }: ExamParams) {
  return { _id: contentId, batchId };
}

export function buildAttemptFilter({ batchId, contentId, studentId }: StudentExamParams) {
  return { batchId, contentId, studentId };
}

export function getExam(scope: WorkspaceScope, params: ExamParams): Promise<ExamDocument> {
  return getCollection(scope, examCollection).findOneOrThrow(buildExamFilter(params));
}

export function isAttemptFinished({ endsAt }: Pick<AttemptDocument, 'endsAt'>, now: Date): boolean {
  return endsAt !== null && endsAt <= now;
}

/** A practice set has no release: a student sees their result on submitting. */
export function areResultsVisible({ type, releasedAt }: Pick<ExamDocument, 'type' | 'releasedAt'>): boolean {
  return type === 'dpp' || releasedAt !== null;
}

export function getMarksFrequencies(scope: WorkspaceScope, contentId: string): Promise<MarksFrequencies> {
  return getCollection(scope, attemptCollection).aggregate<MarksFrequencies[number]>([
    { $match: { contentId, marks: { $gt: -Infinity } } },
    { $group: { _id: '$marks', count: { $sum: 1 } } },
    { $project: { marks: '$_id', count: 1 } },
  ]);
}

export function toContentFields(
  exam: Pick<ExamDocument, 'type' | 'title' | 'opensAt' | 'closesAt' | 'questions'>,
) {
  const { type, title, opensAt, closesAt, questions } = exam;
  return { type, title, opensAt, dueAt: closesAt, maxMarks: getMaxMarks(questions) };
}

export function publishExamChange(scope: WorkspaceScope, batchId: string): void {
  publishChange(scope, [`batch:${batchId}`], ['exams']);
}
