// Bluetooth Low Energy, as far as sensors need it. UUIDs are full and lower case.

import type { Unsubscribe } from '@softpedal/shared';

export type BluetoothState = 'ready' | 'off' | 'refused';

export interface Advert {
  deviceId: string;
  name: string | null;
  services: string[];
}

export interface Characteristic {
  service: string;
  uuid: string;
}

export interface Peripheral {
  services: string[];
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Lasts until the connection ends. */
  subscribe(
    characteristic: Characteristic,
    onPacket: (packet: Uint8Array) => void
  ): void;
  /** Resolves also when the sensor has gone already. */
  disconnect(): Promise<void>;
}

export interface Bluetooth {
  /** Asks for permission the first time. */
  prepare(): Promise<BluetoothState>;
  scan(services: string[], onAdvert: (advert: Advert) => void): Unsubscribe;
  /** Rejects after a timeout. `onLost` is not called after `disconnect`. */
  connect(deviceId: string, onLost: () => void): Promise<Peripheral>;
}
