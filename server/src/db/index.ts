export * from './definition';
export { isDuplicateKeyError } from './errors';
export * from './findPage';
