export * from './AccountLoadingScreen';
export * from './SignInScreen';
