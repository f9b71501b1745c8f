export * from './AccountLoadingScreen';
export * from './DeletionSummary';
export * from './LanguageChoice';
export * from './SignInLayout';
export * from './SignInScreen';
