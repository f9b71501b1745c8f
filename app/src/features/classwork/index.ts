export * from './ContentRow';
export * from './PendingSubmissionRow';
