export { recordMarks } from './recordMarks';
export { listStudentMarks } from './studentMarks';
export { findPastDueWork, listStudentWorkStats, listSubmissionRates } from './workStats';
