export * from './AccountLoadingScreen';
export * from './SignInLayout';
export * from './SignInScreen';
