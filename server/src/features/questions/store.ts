import type { QuestionBody, QuestionSource, SolutionBody } from '@tuition/core/questions';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface QuestionDocument extends TenantDocument, QuestionSource, QuestionBody, SolutionBody {
  subject: string;
  chapter: string;
  /** Descending order gives the newest questions first, and one import's questions in their typed order. */
  sortKey: number;
}

export const questionCollection = defineTenantCollection<QuestionDocument>('questions', {
  indexes: [{ key: { sortKey: -1, _id: -1 } }, { key: { subject: 1, chapter: 1, sortKey: -1, _id: -1 } }],
});
