export * from './contracts';
export * from './frames';
export * from './states';
