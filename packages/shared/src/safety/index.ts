export * from './contacts';
export * from './follows';
export * from './sharing';
export * from './sos';
export * from './zones';
