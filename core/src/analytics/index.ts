export * from './concerns';
export * from './contract';
