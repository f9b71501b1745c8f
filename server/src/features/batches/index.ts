export {
  addBatchTitles,
  findBatchDefinitions,
  findBatchTitle,
  getBatchDefinitions,
  type BatchDefinition,
  type BatchDefinitions,
} from './batchDefinitions';
export { createBatch } from './createBatch';
export * from './readBatches';
export * from './store';
export { toBatchSummary, toStudentBatch } from './views';
