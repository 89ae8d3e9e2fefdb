export * from './DisplayNameForm';
export * from './SessionWatcher';
export * from './SignInScreen';
export * from './use-open-sign-in';
export * from './use-run-signed-in';
