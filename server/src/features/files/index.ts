export * from './attachFiles';
export { deleteFiles } from './deleteFiles';
export { normalizeImage } from './normalizeImage';
export * from './readFileBytes';
export type { FileUse } from './store';
