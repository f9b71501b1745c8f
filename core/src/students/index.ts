export * from './contract';
export * from './normalizeName';
export * from './personalLink';
export * from './getShortName';
