export * from './buildStudent';
export * from './getStudentNames';
export * from './store';
export { anonymizeStudents } from './updateStudent';
