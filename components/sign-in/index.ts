export * from './DisplayNameForm';
export * from './SessionWatcher';
export * from './SignInScreen';
export * from './use-run-signed-in';
