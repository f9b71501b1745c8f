export * from './contract';
export * from './plans';
