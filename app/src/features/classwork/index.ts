export * from './ContentRow';
export * from './PendingSubmissionRow';
export * from './useRemoveContentAction';
