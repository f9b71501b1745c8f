export * from './contentContract';
export * from './submissionsContract';
