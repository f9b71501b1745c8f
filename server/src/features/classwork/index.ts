export { buildSubmission } from './buildSubmission';
export { publishSubmissionChange } from './evaluateSubmission';
export { getPublishedContentSummary } from './getContent';
export { listDueWork } from './listDueWork';
export { getPendingSubmissions } from './pendingSubmissions';
export * from './questionContent';
export {
  contentCollection,
  STUDENT_MARKS_INDEX_KEY,
  submissionCollection,
  type ContentSummaryDocument,
  type SubmissionDocument,
} from './store';
export { buildContentPath } from './views';
