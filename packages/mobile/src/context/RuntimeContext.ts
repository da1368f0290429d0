// Gives screens the runtime, and through it the device.

import { createContext, useContext } from 'react';
import type { Device } from '../device';
import type { Runtime } from '../runtime/startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside App.');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
