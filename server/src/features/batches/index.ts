export { createBatch } from './createBatch';
export * from './readBatches';
export * from './store';
export { toBatchSummary, toStudentBatch } from './views';
