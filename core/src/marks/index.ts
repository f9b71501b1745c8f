export * from './contract';
export * from './percent';
