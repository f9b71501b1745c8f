import type { Answers, ExamFields, ExamQuestion } from '@tuition/core/exams';
import type { FileReference } from '@tuition/core/files';
import type { QuestionBody, SolutionBody } from '@tuition/core/questions';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** A test or practice set with questions. Its `_id` is that of its content item. */
export interface ExamDocument
  extends TenantDocument, Pick<ExamFields, 'type' | 'source' | 'shuffles' | 'title' | 'releasesAtClose'> {
  batchId: string;
  opensAt: Date;
  /** The due time of a practice set, which stays open afterwards. */
  closesAt: Date | null;
  /** Null for a practice set. */
  durationMinutes: number | null;
  releasedAt: Date | null;
  showsTopRanks: boolean;
  /** True once students have been granted the paper's files. */
  isPaperShared: boolean;
  sectionNames: string[];
  questions: ExamQuestion[];
  paperFiles: FileReference[];
}

export const examCollection = defineTenantCollection<ExamDocument>('exams', {
  indexes: [{ key: { batchId: 1 } }],
  crossWorkspaceIndexes: [
    { key: { releasedAt: 1, closesAt: 1 }, partialFilterExpression: { releasesAtClose: true } },
  ],
});

/** A copy of a bank question, so that a later edit of the bank does not change an exam. */
interface ExamQuestionDocument extends TenantDocument, QuestionBody, SolutionBody {
  batchId: string;
  contentId: string;
  index: number;
}

export const examQuestionCollection = defineTenantCollection<ExamQuestionDocument>('examQuestions', {
  indexes: [{ key: { contentId: 1, index: 1 }, unique: true }],
});

export interface AttemptDocument extends TenantDocument {
  batchId: string;
  contentId: string;
  studentId: string;
  startedAt: Date;
  /** The deadline, or the time of an earlier submission. Null until a practice set is submitted. */
  endsAt: Date | null;
  answers: Answers;
  /** Changes that arrived after `endsAt`. They count only once the tutor accepts them. */
  lateAnswers: Answers;
  lateReceivedAt: Date | null;
  /** False while `marks` and `correctIndexes` do not reflect `answers`. */
  isMarked: boolean;
  marks: number | null;
  correctIndexes: number[];
}

export const attemptCollection = defineTenantCollection<AttemptDocument>('examAttempts', {
  indexes: [{ key: { studentId: 1, contentId: 1 }, unique: true }, { key: { contentId: 1, marks: -1 } }],
  crossWorkspaceIndexes: [{ key: { endsAt: 1 }, partialFilterExpression: { isMarked: false } }],
});
