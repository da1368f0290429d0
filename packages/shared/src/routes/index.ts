export * from './contracts';
export * from './estimate';
export * from './files';
export * from './loops';
export * from './plannedStops';
export * from './roadMix';
export * from './stopNotes';
export * from './stops';
