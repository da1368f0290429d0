import type { Runtime } from './startRuntime';

export function syncLiveRide(_runtime: Runtime): void {}
