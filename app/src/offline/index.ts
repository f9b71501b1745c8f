export type { OutboxItem } from './Outbox';
export * from './OutboxItemStatus';
export { useOutbox, useOutboxItems } from './OutboxProvider';
export { uploadLocalFile, type LocalFile } from './transferFiles';
export * from './useDraft';
export * from './useSavedFile';
export { getDownloadsDirectory, getUnsentDirectory } from './storageKeys';
