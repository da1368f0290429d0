import type { Runtime } from './startRuntime';

export function syncChat(_runtime: Runtime): void {}
