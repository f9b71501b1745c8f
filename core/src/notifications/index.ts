export * from './contract';
export * from './kinds';
