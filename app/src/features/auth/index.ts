export * from './AccountLoadingScreen';
export * from './DeletionSummary';
export * from './SignInLayout';
export * from './SignInScreen';
