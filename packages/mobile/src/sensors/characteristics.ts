// Where each sensor keeps its readings.

import type { SensorKind } from '@softpedal/shared';
import type { Characteristic } from '../device/bluetooth';

function standardUuid(shortId: string): string {
  return `0000${shortId}-0000-1000-8000-00805f9b34fb`;
}

export const MEASUREMENTS: Record<SensorKind, Characteristic> = {
  power: { service: standardUuid('1818'), uuid: standardUuid('2a63') },
  radar: {
    service: '6a4e3200-667b-11e3-949a-0800200c9a66',
    uuid: '6a4e3203-667b-11e3-949a-0800200c9a66',
  },
};

export const BATTERY_LEVEL: Characteristic = {
  service: standardUuid('180f'),
  uuid: standardUuid('2a19'),
};

/** All that some Varia radars advertise. Garmin's watches advertise it too. */
export const GARMIN_SERVICE = standardUuid('fe1f');
