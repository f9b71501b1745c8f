export * from './study/StudentContentRow';
export * from './PendingSubmissionRow';
export * from './useRemoveContentAction';
export * from './useRemindRest';
