export { recordMarks } from './recordMarks';
export { listStudentMarks } from './studentMarks';
export { getMarkTotalsByStudentId } from './averages';
export { findDueWork } from './findDueWork';
