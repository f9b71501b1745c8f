export * from './useSelectedStudents';
