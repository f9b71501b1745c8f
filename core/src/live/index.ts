export * from './contract';
export * from './protocol';
export * from './videoQuality';
