export * from './channels';
export * from './characters';
export * from './frames';
export * from './history';
export * from './messages';
