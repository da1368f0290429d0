export * from './sharing';
export * from './sos';
export * from './zones';
