import type { Runtime } from './startRuntime';

export function syncSafety(_runtime: Runtime): void {}
