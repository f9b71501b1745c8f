export * from './AttachmentInput';
export * from './AttachmentList';
export * from './useUploadFiles';
