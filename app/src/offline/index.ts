export type { OutboxItem } from './Outbox';
export * from './OutboxItemStatus';
export { useAllOutboxItems, useOutbox, useOutboxItems } from './OutboxProvider';
export { getDownloadsDirectory, getDraftKeyPrefix, getUnsentDirectory } from './storageKeys';
export { uploadLocalFile, type LocalFile } from './transferFiles';
export { useReleaseFiles } from './unsentFiles';
export * from './useDraft';
export * from './useLeaveDevice';
export * from './fileQueries';
