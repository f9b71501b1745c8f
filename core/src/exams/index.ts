export * from './contract';
export * from './marking';
export * from './results';
export * from './schemas';
export * from './sitting';
