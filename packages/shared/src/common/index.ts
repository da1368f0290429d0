export * from './errors';
export * from './fields';
export * from './frames';
export * from './limits';
export * from './links';
export * from './lists';
export * from './time';
export * from './translation';
