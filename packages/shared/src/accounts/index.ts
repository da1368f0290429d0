export * from './signIn';
export * from './users';
