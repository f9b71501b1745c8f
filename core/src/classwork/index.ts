export * from './annotations';
export * from './contentContract';
export * from './contentType';
export * from './params';
export * from './rules';
export * from './submissionsContract';
