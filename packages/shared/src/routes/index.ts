export * from './contracts';
export * from './estimate';
export * from './roadMix';
export * from './stops';
