export { recordMarks } from './recordMarks';
export { listStudentMarks } from './studentMarks';
export { getMarkTotalsByStudentId } from './markTotals';
export { findDueWork } from './findDueWork';
