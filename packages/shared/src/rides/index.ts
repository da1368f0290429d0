export * from './contracts';
export * from './frames';
export * from './home';
export * from './notices';
export * from './permissions';
export * from './requests';
export * from './states';
export * from './watching';
