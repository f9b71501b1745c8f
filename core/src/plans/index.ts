export * from './contract';
export * from './products';
