// Bluetooth with nothing in range.

import type { Bluetooth } from '../../src/device/bluetooth';
import type { Clock } from '../../src/device/clock';
import type { World } from './world';

export function createBluetooth(world: World, _clock: Clock): Bluetooth {
  return {
    prepare: async () => world.get().bluetooth,
    scan: () => () => undefined,
    connect: () => Promise.reject(new Error('Out of range.')),
  };
}
