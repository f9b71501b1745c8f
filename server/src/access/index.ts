export * from './collections';
export * from './store';
export * from './users';
