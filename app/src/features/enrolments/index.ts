export * from './EnrolmentList';
export * from './EnrolmentStatusBadge';
export * from './options';
export * from './StudentBatchesSection';
