export * from './errors';
export * from './marks';
export * from './money';
export * from './paging';
export * from './route';
export * from './schemas';
export * from './spreadsheet';
export * from './time';
