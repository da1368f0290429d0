export * from './contracts';
export * from './estimate';
export * from './files';
export * from './loops';
export * from './roadMix';
export * from './stops';
