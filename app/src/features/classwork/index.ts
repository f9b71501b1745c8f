export * from './ContentRow';
export * from './SubmissionBadges';
