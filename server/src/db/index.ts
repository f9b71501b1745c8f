export * from './definition';
export { isDuplicateKeyError } from './errors';
export * from './findPage';

export * from './findJoined';
export { RevisionCache } from './RevisionCache';
