export * from './attachFiles';
export { deleteFiles } from './deleteFiles';
export { normalizeImage } from './normalizeImage';
export * from './readFileBytes';
export { fileCollection, getObjectKey, type FileUse } from './store';
