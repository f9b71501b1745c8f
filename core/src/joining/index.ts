export * from './contract';
export * from './joinCode';
