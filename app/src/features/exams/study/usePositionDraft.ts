import type { StudentExamParams } from '@tuition/core/exams';
import { useDraft } from '../../../offline';

export type PositionDraft = ReturnType<typeof usePositionDraft>;

/** The shown question's position in this student's order, which a reopened attempt resumes at. */
export function usePositionDraft({ studentId, contentId }: StudentExamParams) {
  return useDraft(`examPosition:${studentId}:${contentId}`, { position: 0 });
}
