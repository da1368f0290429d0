import type { Runtime } from './startRuntime';

export function syncNotifications(_runtime: Runtime): void {}
