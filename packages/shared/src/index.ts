// The rules and contracts that the app and the server share. All of it is pure.

export * from './accounts';
export * from './announcer';
export * from './chat';
export * from './groups';
export * from './common';
export * from './geometry';
export * from './guidance';
export * from './live';
export * from './media';
export * from './notifications';
export * from './rides';
export * from './routes';
export * from './safety';
export * from './theme';
export * from './tracks';
