export * from './RootNavigator';
export type * from './routes';
