export * from './contracts';
export * from './frames';
