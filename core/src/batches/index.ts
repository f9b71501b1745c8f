export * from './contract';
export * from './schedule';
export * from './title';
