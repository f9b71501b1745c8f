export { normalizeName } from '@tuition/core/students';
export * from './buildStudent';
export * from './findRollMatches';
export * from './addStudentNames';
export { buildSearchFilter, splitWords } from './searchTerms';
export * from './store';
export { nameNewUser, setStudentLogin } from './studentLogin';
export { anonymizeStudents } from './updateStudent';
