export * from './passkeys';
export * from './progress';
export * from './sensors';
export * from './signIn';
export * from './subscription';
export * from './support';
export * from './users';
