// Follows a connected sensor's battery.

import { MINUTE_MS, type Unsubscribe } from '@softpedal/shared';
import type { Device } from '../device';
import type { Peripheral } from '../device/bluetooth';
import { BATTERY_LEVEL } from './characteristics';

const READ_EVERY_MS = 5 * MINUTE_MS;

export function decodeBattery([percent]: Uint8Array): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}

/** It asks, because many sensors never announce a change. */
export function watchBattery(
  peripheral: Peripheral,
  { clock, log }: Device,
  onLevel: (percent: number | null) => void
): Unsubscribe {
  function read(): void {
    if (peripheral.services.includes(BATTERY_LEVEL.service))
      void peripheral
        .read(BATTERY_LEVEL)
        .then(decodeBattery, log.errorIn('read a battery'))
        .then(onLevel);
  }

  read();
  return clock.every(READ_EVERY_MS, read);
}
