export { recordMarks } from './recordMarks';
export { listStudentMarks } from './studentMarks';
export { listStudentWorkStats, listSubmissionRates } from './workStats';
