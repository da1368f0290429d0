export * from './logo';
export * from './tokens';
