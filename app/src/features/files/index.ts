export * from './AttachmentInput';
export * from './AttachmentList';
export * from './useUploadFiles';
export { isLocalFile, isPdf, usePrefetchFiles, type Attachment } from './attachment';
export * from './FileViewer';
export * from './StoredImage';
export { usePickFiles, type FileSource } from './usePickFiles';
export * from './readAsBase64';
export * from './InlinePdf';
