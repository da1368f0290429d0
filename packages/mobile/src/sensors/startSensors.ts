import type { Online } from '../runtime/startRuntime';

export type Sensors = object;

export function startSensors(_online: Online): Sensors {
  return {};
}
