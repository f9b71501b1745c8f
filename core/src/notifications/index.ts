export * from './contract';
export * from './kinds';
export * from './paths';
export * from './push';
