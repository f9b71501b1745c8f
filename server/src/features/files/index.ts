export * from './attachFiles';
export { normalizeImage } from './normalizeImage';
export * from './readFileBytes';
export { fileCollection, getObjectKey, type FileUse } from './store';
