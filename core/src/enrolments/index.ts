export * from './contract';
export * from './status';
export * from './studentFields';
