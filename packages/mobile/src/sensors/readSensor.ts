// Turns one connection's packets into the readings in the store, and takes them
// away again when the packets stop.

import {
  SECOND_MS,
  type SensorKind,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Device } from '../device';
import type { Peripheral } from '../device/bluetooth';
import type { Core } from '../services/core';
import {
  sensorConnected,
  sensorDisconnected,
  sensorRead,
  type SensorReading,
} from '../store/riding/sensorReadings';
import type { PairedSensor } from '../store/riding/sensors';
import { watchBattery } from './battery';
import { createCadence } from './cadence';
import { MEASUREMENTS } from './characteristics';
import { decodePower } from './powerPacket';
import { decodeRadar } from './radarPacket';
import { createTraffic } from './traffic';

const STALE_AFTER_MS = 3 * SECOND_MS;
const DEAD_AFTER_MS = 30 * SECOND_MS;
const SILENCE = { powerW: null, cadenceRpm: null, vehicleDistancesM: null };

/** Gives null for a packet that holds no reading. */
type Interpreter = (bytes: Uint8Array) => Partial<SensorReading> | null;

const INTERPRETERS: Record<SensorKind, (device: Device) => Interpreter> = {
  power({ clock }) {
    const cadenceAt = createCadence();
    return bytes => {
      const packet = decodePower(bytes);
      if (!packet) return null;
      return {
        powerW: Math.max(packet.powerW, 0),
        cadenceRpm: packet.crank ? cadenceAt(packet.crank, clock.now()) : null,
      };
    };
  },
  radar({ clock, display, sound }) {
    const trafficAt = createTraffic();
    return bytes => {
      const vehicles = decodeRadar(bytes);
      if (!vehicles) return null;
      const { distancesM, hasNewcomer } = trafficAt(vehicles, clock.now());
      if (hasNewcomer) {
        // The tone is the warning: Android drops a vibration to save battery.
        void sound.playTone('vehicle');
        display.vibrate();
      }
      return { vehicleDistancesM: distancesM };
    };
  },
};

/** `onDead` means that the connection stands, yet has long brought no reading. */
export function readSensor(
  { device, store }: Core,
  { id, kind }: PairedSensor,
  peripheral: Peripheral,
  onDead: () => void
): Unsubscribe {
  const { clock } = device;
  const interpret = INTERPRETERS[kind](device);
  let isOver = false;
  let lastReport = '';
  let stopTimer = clock.after(DEAD_AFTER_MS, onDead);

  function report(changes: Partial<SensorReading>): void {
    // A radar repeats itself up to eight times a second.
    const text = JSON.stringify(changes);
    if (text !== lastReport) store.dispatch(sensorRead({ id, changes }));
    lastReport = text;
  }

  function fallSilent(): void {
    report(SILENCE);
    stopTimer = clock.after(DEAD_AFTER_MS, onDead);
  }

  store.dispatch(sensorConnected(id));
  // Before the battery is read, or one model of radar stays silent.
  peripheral.subscribe(MEASUREMENTS[kind], bytes => {
    const reading = isOver ? null : interpret(bytes);
    if (!reading) return;
    stopTimer();
    stopTimer = clock.after(STALE_AFTER_MS, fallSilent);
    report(reading);
  });
  const stopBattery = watchBattery(peripheral, device, batteryPercent =>
    report({ batteryPercent })
  );

  return () => {
    isOver = true;
    stopTimer();
    stopBattery();
    store.dispatch(sensorDisconnected(id));
  };
}
