import type { Runtime } from './startRuntime';

export function syncRides(_runtime: Runtime): void {}
