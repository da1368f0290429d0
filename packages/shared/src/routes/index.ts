export * from './contracts';
export * from './estimate';
export * from './loops';
export * from './roadMix';
export * from './stops';
