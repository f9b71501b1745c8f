export * from './contract';
export * from './nextGrade';
export * from './status';
export * from './studentFields';
